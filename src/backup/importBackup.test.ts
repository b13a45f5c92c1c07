import {
  createBackupBytes,
  exportBytes,
  hashFiles,
  importBytes,
  openSession,
  PICKED_URI,
  type Device,
} from '../../test/backupFiles';
import {
  buildId,
  buildLabel,
  buildMoment,
  buildMomentInput,
  buildPhoto,
} from '../../test/builders';
import { TEST_NOW } from '../../test/fakes/fakeClock';
import { openTestJournal } from '../../test/testJournal';
import { mergeRecords } from '../domain/mergeRecords';
import { StorageFullError } from '../services/errors';
import { deleteMoment, saveMoment } from '../store/commands/moments';
import { listRecentlyDeleted, purgeMoments } from '../store/commands/recentlyDeleted';
import { Journal } from '../store/Journal';
import { getJournalRecords } from '../store/journalRecords';
import { LAST_BACKUP_AT } from './backupValues';
import { importBackup } from './importBackup';
import { stageBackup } from './stageBackup';

const PHOTO = buildPhoto();
const BAROLO = buildMoment({ name: 'Barolo', photos: [PHOTO] });

/** Returns the records in memory, the records in the database, and the files. */
async function captureState({ journal, services }: Device) {
  return {
    loaded: getJournalRecords(journal.records),
    stored: getJournalRecords((await Journal.open(services)).records),
    files: await hashFiles(services),
  };
}

async function stageBytes(device: Device, bytes: Uint8Array) {
  device.services.fileSystem.files.set(PICKED_URI, bytes);
  const session = openSession(device);
  return { session, manifest: await stageBackup(session, PICKED_URI) };
}

test.each(['merge', 'replace'] as const)(
  'failing each write of a %s in turn leaves the old state',
  async (mode) => {
    const local = {
      moments: [
        { ...BAROLO, note: 'Edited', updatedAt: TEST_NOW },
        buildMoment({ photos: [buildPhoto()] }),
      ],
    };
    const bytes = await createBackupBytes({
      moments: [BAROLO, buildMoment({ photos: [buildPhoto(), buildPhoto()] })],
      tags: [buildLabel()],
    });
    const reference = await openTestJournal(local);
    const initialWriteCount = reference.services.faults.writeCount;
    await importBytes(reference, bytes, { mode });
    const writeCount = reference.services.faults.writeCount - initialWriteCount;
    const device = await openTestJournal(local);
    const oldState = await captureState(device);

    for (let skipCount = 0; skipCount < writeCount; skipCount += 1) {
      device.services.faults.failWriteAfter(skipCount);
      await expect(importBytes(device, bytes, { mode })).rejects.toThrow(StorageFullError);
      expect(await captureState(device)).toEqual(oldState);
    }
    // The picked file's move; an open, a write and a move per new photo; the rows; the commit.
    expect(writeCount).toBe(9);
  },
);

test('a merge keeps an edit that was made after the backup was staged', async () => {
  const device = await openTestJournal();
  const { session, manifest } = await stageBytes(
    device,
    await createBackupBytes({ moments: [BAROLO] }),
  );
  await saveMoment(device.journal, BAROLO.id, buildMomentInput({ name: 'Edited' }));

  await importBackup(session, manifest, 'merge');

  expect(device.journal.records.getActiveMoments()).toMatchObject([{ name: 'Edited' }]);
});

test('a replace removes a moment that was added after the backup was staged', async () => {
  const device = await openTestJournal();
  const { session, manifest } = await stageBytes(
    device,
    await createBackupBytes({ moments: [BAROLO] }),
  );
  await saveMoment(device.journal, buildId(), buildMomentInput({ name: 'Later' }));

  await importBackup(session, manifest, 'replace');

  expect(listRecentlyDeleted(device.journal.records)).toMatchObject([{ name: 'Later' }]);
});

test('an import fails rather than restore a moment whose photo was purged after staging', async () => {
  const device = await openTestJournal({ moments: [BAROLO] });
  const { session, manifest } = await stageBytes(device, await exportBytes(device));
  await deleteMoment(device.journal, BAROLO.id);
  await purgeMoments(device.journal, [BAROLO.id]);

  await expect(importBackup(session, manifest, 'replace')).rejects.toThrow('No file');

  expect(device.journal.records.getActiveMoments()).toEqual([]);
});

test.each(['merge', 'replace'] as const)(
  'a %s of its own backup keeps Recently Deleted',
  async (mode) => {
    const device = await openTestJournal({ moments: [BAROLO] });
    await deleteMoment(device.journal, BAROLO.id);
    const oldState = await captureState(device);

    await importBytes(device, await exportBytes(device), { mode });

    expect(await captureState(device)).toEqual(oldState);
  },
);

test('syncing with a device that restored a backup keeps Recently Deleted', async () => {
  const source = await openTestJournal({ moments: [BAROLO] });
  await deleteMoment(source.journal, BAROLO.id);
  const target = await openTestJournal();
  await importBytes(target, await exportBytes(source));

  const changes = mergeRecords(
    getJournalRecords(source.journal.records),
    getJournalRecords(target.journal.records),
  );

  expect(changes.moments).toEqual([]);
});

test('a backup made before a photo arrived restores the moment with its reference', async () => {
  const source = await openTestJournal({ moments: [BAROLO] });
  await source.journal.momentPhotos.deletePhoto(PHOTO.id);
  const target = await openTestJournal();

  await importBytes(target, await exportBytes(source));

  expect(target.journal.records.getActiveMoments()).toEqual([BAROLO]);
});

test('a merge supplies the missing photo of an unchanged moment', async () => {
  const device = await openTestJournal({ moments: [BAROLO] });
  const bytes = await exportBytes(device);
  await device.journal.momentPhotos.deletePhoto(PHOTO.id);

  await importBytes(device, bytes);

  expect(device.journal.momentPhotos.hasPhoto(PHOTO.id)).toBe(true);
});

test('a merge does not bring back a photo that a later edit removed', async () => {
  const device = await openTestJournal({
    moments: [{ ...BAROLO, photos: [], updatedAt: TEST_NOW }],
  });

  await importBytes(device, await createBackupBytes({ moments: [BAROLO] }));

  expect(await hashFiles(device.services)).toEqual({});
});

test('purging the copy of an overwritten moment keeps the photo that the two share', async () => {
  const device = await openTestJournal({
    moments: [{ ...BAROLO, note: 'Edited', updatedAt: TEST_NOW }],
  });
  await importBytes(device, await createBackupBytes({ moments: [BAROLO] }), { mode: 'replace' });
  const [copy] = listRecentlyDeleted(device.journal.records);

  await purgeMoments(device.journal, [copy.id]);

  expect(device.journal.momentPhotos.hasPhoto(PHOTO.id)).toBe(true);
});

test.each([
  ['a fresh install', [], TEST_NOW],
  ['a journal with other moments', [buildMoment()], undefined],
])(
  'an import into %s sets the last backup only if it holds everything',
  async (_, moments, expected) => {
    const device = await openTestJournal({ moments });

    await importBytes(device, await createBackupBytes({ moments: [BAROLO] }));

    expect(device.journal.records.getValue(LAST_BACKUP_AT)).toBe(expected);
  },
);
