import {
  createBackupBytes,
  exportBytes,
  hashFiles,
  importBytes,
  openPhotoJournal,
  openSession,
  PASSWORD,
} from '../../test/backupFiles';
import {
  buildId,
  buildLabel,
  buildMoment,
  buildMoments,
  buildPhoto,
  buildPreset,
} from '../../test/builders';
import { TEST_NOW } from '../../test/fakes/fakeClock';
import { openTestJournal } from '../../test/testJournal';
import { toMomentForm } from '../domain/capture/momentForm';
import { EMPTY_CRITERIA } from '../domain/filterPreset';
import { TAG_BYTE_COUNT } from '../services/crypto';
import { StorageFullError } from '../services/errors';
import { saveDraft } from '../store/commands/drafts';
import { getJournalRecords } from '../store/journalRecords';
import { CHUNK_BYTE_COUNT } from './archiveFile';
import { HEADER_BYTE_COUNT } from './encryptionHeader';
import { exportBackup } from './exportBackup';

const TAG = buildLabel({ label: 'Rosé' });
const PERSON = buildLabel({ label: '美咲' });
const FULL_JOURNAL = {
  moments: [
    buildMoment({
      name: 'Côtes du Rhône',
      note: 'Line one\n“Line two” 🍷',
      tagIds: [TAG.id],
      personIds: [PERSON.id],
      photos: [buildPhoto(), buildPhoto(), buildPhoto()].reverse(),
    }),
  ],
  tags: [TAG],
  people: [PERSON],
  presets: [buildPreset()],
  scanUnlockedAt: TEST_NOW,
};

describe.each([
  ['plain', undefined],
  ['encrypted', PASSWORD],
])('%s', (_kind, password) => {
  test.each([
    ['no moments', {}],
    ['moments without photos', { moments: buildMoments(3) }],
    ['every kind of record, and photos in order', FULL_JOURNAL],
  ])('a journal with %s is identical after a restore on a fresh install', async (_, records) => {
    const source = await openTestJournal(records);
    const target = await openTestJournal();

    await importBytes(target, await exportBytes(source, password), { password });

    expect(getJournalRecords(target.journal.records)).toEqual(
      getJournalRecords(source.journal.records),
    );
    expect(await hashFiles(target.services)).toEqual(await hashFiles(source.services));
  });

  test('photos that span several chunks keep their bytes', async () => {
    const source = await openPhotoJournal(5, 2.5 * CHUNK_BYTE_COUNT + 1);
    const target = await openTestJournal();

    await importBytes(target, await exportBytes(source, password), { password });

    expect(await hashFiles(target.services)).toEqual(await hashFiles(source.services));
  });

  test('failing each write of an export in turn rejects and leaves no file', async () => {
    const device = await openTestJournal(FULL_JOURNAL);
    const { faults } = device.services;
    const initialFiles = await hashFiles(device.services);
    const initialWriteCount = faults.writeCount;
    await exportBytes(device, password);
    const writeCount = faults.writeCount - initialWriteCount;

    for (let skipCount = 0; skipCount < writeCount; skipCount += 1) {
      faults.failWriteAfter(skipCount);
      await expect(exportBytes(device, password)).rejects.toThrow(StorageFullError);
      expect(await hashFiles(device.services)).toEqual(initialFiles);
    }
    expect(writeCount).toBeGreaterThan(3);
  });
});

test('an archive that ends exactly at a chunk boundary is restored', async () => {
  // Two entry headers, a manifest of two blocks and the end marker take six 512-byte blocks.
  const source = await openPhotoJournal(1, CHUNK_BYTE_COUNT - 6 * 512);
  const target = await openTestJournal();
  const bytes = await exportBytes(source, PASSWORD);
  expect(bytes.length).toBe(HEADER_BYTE_COUNT + CHUNK_BYTE_COUNT + 2 * TAG_BYTE_COUNT);

  await importBytes(target, bytes, { password: PASSWORD });

  expect(await hashFiles(target.services)).toEqual(await hashFiles(source.services));
});

test('an encrypted backup shows none of the journal', async () => {
  const bytes = await createBackupBytes(FULL_JOURNAL, PASSWORD);

  expect(new TextDecoder().decode(bytes)).not.toMatch(/Line one|JPEG|manifest/);
});

test('each encrypted backup has its own salt', async () => {
  const first = await createBackupBytes({}, PASSWORD);
  const second = await createBackupBytes({}, PASSWORD);

  expect(first.slice(16, 32)).not.toEqual(second.slice(16, 32));
});

test('a backup holds no content of deleted records or drafts', async () => {
  const deletedAt = TEST_NOW;
  const device = await openTestJournal({
    moments: [buildMoment({ name: 'Secret', photos: [buildPhoto()], deletedAt })],
    tags: [buildLabel({ label: 'Secret', deletedAt })],
    people: [buildLabel({ label: 'Secret', deletedAt })],
    presets: [
      buildPreset({ name: 'Secret', criteria: { ...EMPTY_CRITERIA, query: 'Secret' }, deletedAt }),
    ],
  });
  await saveDraft(device.journal, {
    id: buildId(),
    ...toMomentForm({ name: 'Secret', utcOffsetMinutes: 0 }),
  });

  const bytes = await exportBytes(device);

  expect(new TextDecoder().decode(bytes)).not.toMatch(/Secret|JPEG/);
});

test('closing the session stops an export and deletes its file', async () => {
  const device = await openPhotoJournal(20, 100);
  const initialFiles = await hashFiles(device.services);
  const session = openSession(device);
  const onProgress = jest.fn(() => session.close());

  await expect(exportBackup(session, { onProgress })).rejects.toMatchObject({ name: 'AbortError' });
  await onProgress.mock.results[0].value;

  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(await hashFiles(device.services)).toEqual(initialFiles);
});
