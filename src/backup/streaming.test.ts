import {
  exportBytes,
  hashFiles,
  importBytes,
  openPhotoJournal,
  openSession,
  PASSWORD,
  PICKED_URI,
  type Device,
} from '../../test/backupFiles';
import { openTestJournal } from '../../test/testJournal';
import { exportBackup } from './exportBackup';
import { stageBackup } from './stageBackup';

const PHOTO_COUNT = 1400;
const PHOTO_BYTE_COUNT = 40_000;
const MAX_BUFFERED_BYTE_COUNT = (PHOTO_COUNT * PHOTO_BYTE_COUNT) / 5;

/** Tracks the bytes that were read from one file and not yet written to another. */
function trackBufferedBytes({ services }: Device) {
  const { fileSystem } = services;
  const usage = { byteCount: 0, peakByteCount: 0 };

  function countRead(bytes: Uint8Array) {
    usage.byteCount += bytes.length;
    usage.peakByteCount = Math.max(usage.peakByteCount, usage.byteCount);
    return bytes;
  }

  function countWrite(bytes: Uint8Array) {
    usage.byteCount -= bytes.length;
    return bytes;
  }

  services.fileSystem = {
    ...fileSystem,
    readFile: (uri) => fileSystem.readFile(uri).then(countRead),
    async openReader(uri) {
      const reader = await fileSystem.openReader(uri);
      return { ...reader, readBytes: (byteCount) => reader.readBytes(byteCount).then(countRead) };
    },
    async openWriter(uri) {
      const writer = await fileSystem.openWriter(uri);
      return { ...writer, writeBytes: (bytes) => writer.writeBytes(countWrite(bytes)) };
    },
  };
  return usage;
}

async function createLargeBackup() {
  return exportBytes(await openPhotoJournal(PHOTO_COUNT, PHOTO_BYTE_COUNT), PASSWORD);
}

test('an encrypted export of 1,400 photos buffers a bounded part of them', async () => {
  const device = await openPhotoJournal(PHOTO_COUNT, PHOTO_BYTE_COUNT);
  const usage = trackBufferedBytes(device);

  await exportBackup(openSession(device), { password: PASSWORD });

  expect(usage.peakByteCount).toBeGreaterThan(0);
  expect(usage.peakByteCount).toBeLessThan(MAX_BUFFERED_BYTE_COUNT);
});

test('an encrypted import of 1,400 photos buffers a bounded part of them', async () => {
  const device = await openTestJournal();
  const usage = trackBufferedBytes(device);

  await importBytes(device, await createLargeBackup(), { password: PASSWORD });

  expect(device.services.fileSystem.files.size).toBe(PHOTO_COUNT);
  expect(usage.peakByteCount).toBeLessThan(MAX_BUFFERED_BYTE_COUNT);
});

test('an import of 1,400 photos that is interrupted halfway changes nothing', async () => {
  const device = await openTestJournal();
  device.services.fileSystem.files.set(PICKED_URI, await createLargeBackup());
  const session = openSession(device);
  const onProgress = (fraction) => fraction === 0.5 && session.close();

  const staging = stageBackup(session, PICKED_URI, { password: PASSWORD, onProgress });

  await expect(staging).rejects.toMatchObject({ name: 'AbortError' });
  await session.close();
  expect(device.journal.records.getRecords('moments')).toEqual([]);
  expect(await hashFiles(device.services)).toEqual({});
});
