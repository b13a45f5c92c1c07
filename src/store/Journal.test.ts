import { createMemoryFileSystem } from '../../dev/stand-ins/memoryFileSystem';
import {
  buildId,
  buildMoment,
  buildMomentInput,
  buildMoments,
  buildPhoto,
} from '../../test/builders';
import {
  buildPhotoBytes,
  createPickedPhoto,
  createStorageServices,
  openTestJournal,
  seedJournal,
} from '../../test/testJournal';
import { toMomentForm } from '../domain/capture/momentForm';
import { Timeline } from '../domain/timeline/Timeline';
import { StorageFullError } from '../services/errors';
import { saveDraft } from './commands/drafts';
import { deleteMoment, discardMoment, saveMoment, toggleFavorite } from './commands/moments';
import { Journal } from './Journal';
import { getJournalRecords } from './journalRecords';
import { NewerDatabaseError } from './recordDatabase';
import { SCAN_UNLOCKED_AT } from './storedValues';

test('every field of a moment survives a restart', async () => {
  const moment = buildMoment({
    name: '1664',
    producer: '\ufffdBrasserie',
    note: '\ufffc',
    venue: "Robert'); DROP TABLE records;--",
    price: '007\u0000',
    favorite: true,
    rating: 4.5,
    photos: [buildPhoto()],
  });
  const { services } = await openTestJournal({ moments: [moment] });

  const reopened = await Journal.open(services);

  expect(reopened.records.getActiveMoments()).toEqual([moment]);
});

test('one command stores more rows than SQLite has variables', async () => {
  const { services } = await openTestJournal({ moments: buildMoments(12_000) });

  const reopened = await Journal.open(services);

  expect(reopened.records.getActiveMoments()).toHaveLength(12_000);
});

test('a disk that fills partway through a large command changes nothing', async () => {
  const moments = buildMoments(3);
  const { journal, services } = await openTestJournal({ moments });
  await services.database.executeScript('PRAGMA max_page_count = 100');

  const command = seedJournal(journal, services.fileSystem, { moments: buildMoments(3000) });

  await expect(command).rejects.toThrow(StorageFullError);
  expect(journal.records.getActiveMoments()).toEqual(moments);
  expect((await Journal.open(services)).records.getActiveMoments()).toEqual(moments);
});

test('failing each write of a save in turn leaves the old records and files', async () => {
  const { journal, services } = await openTestJournal({ moments: buildMoments(9) });
  const { faults, fileSystem } = services;
  const photos = [createPickedPhoto(fileSystem), createPickedPhoto(fileSystem)];
  const input = buildMomentInput({ photos, tags: ['Smoky'], people: ['Sam'] });
  const expectedRecords = getJournalRecords(journal.records);
  const expectedFiles = new Map(fileSystem.files);

  let failureCount = 0;
  for (; ; failureCount += 1) {
    faults.failWriteAfter(failureCount);
    const [result] = await Promise.allSettled([saveMoment(journal, buildId(), input)]);
    if (result.status === 'fulfilled') break;
    expect(getJournalRecords(journal.records)).toEqual(expectedRecords);
    expect(getJournalRecords((await Journal.open(services)).records)).toEqual(expectedRecords);
    expect(fileSystem.files).toEqual(expectedFiles);
    expect(result.reason).toBeInstanceOf(StorageFullError);
  }

  expect(failureCount).toBeGreaterThan(photos.length);
});

test('concurrent commands each see the result of the one before', async () => {
  const moment = buildMoment();
  const { journal } = await openTestJournal({ moments: [moment] });

  await Promise.all([toggleFavorite(journal, moment.id), toggleFavorite(journal, moment.id)]);

  expect(journal.records.getActiveMoment(moment.id).favorite).toBe(false);
});

test('a damaged record rejects the load and leaves the file unchanged', async () => {
  const { services } = await openTestJournal({ moments: buildMoments(2) });
  await services.database.executeScript("UPDATE records SET json = '{' WHERE rowid = 1");
  const expectedBytes = services.database.exportBytes();

  await expect(Journal.open(services)).rejects.toThrow();

  expect(services.database.exportBytes()).toEqual(expectedBytes);
});

test('a database from a newer version is refused', async () => {
  const services = await createStorageServices();
  await services.database.executeScript('PRAGMA user_version = 99');

  await expect(Journal.open(services)).rejects.toThrow(NewerDatabaseError);
});

test('photos are found after the documents directory moves', async () => {
  const photo = buildPhoto();
  const { services } = await openTestJournal({ moments: [buildMoment({ photos: [photo] })] });
  const fileSystem = createMemoryFileSystem({ containerUri: 'file:///moved' });
  for (const [uri, bytes] of services.fileSystem.files) {
    fileSystem.files.set(uri.replace('file:///container', 'file:///moved'), bytes);
  }

  const reopened = await Journal.open({ ...services, fileSystem });

  const bytes = await fileSystem.readFile(reopened.momentPhotos.getPhotoUri(photo.id));
  expect(bytes).toEqual(buildPhotoBytes(photo.id));
});

test('deleting one of two photos that had the same file name keeps the other', async () => {
  const { journal, services } = await openTestJournal();
  const [removedPhoto, keptPhoto] = [1, 2].map(() => createPickedPhoto(services.fileSystem));
  const removedId = buildId();
  await saveMoment(journal, removedId, buildMomentInput({ photos: [removedPhoto] }));
  await saveMoment(journal, buildId(), buildMomentInput({ photos: [keptPhoto] }));

  await discardMoment(journal, removedId);

  const keptUri = journal.momentPhotos.getPhotoUri(keptPhoto.id);
  expect(await services.fileSystem.readFile(keptUri)).toEqual(buildPhotoBytes(keptPhoto.id));
  expect(journal.momentPhotos.hasPhoto(removedPhoto.id)).toBe(false);
});

test('a photo that two moments share outlives one of them', async () => {
  const photo = buildPhoto();
  const moments = buildMoments(2, { photos: [photo] });
  const { journal } = await openTestJournal({ moments });

  await discardMoment(journal, moments[0].id);

  expect(journal.momentPhotos.hasPhoto(photo.id)).toBe(true);
});

test('clean-up deletes a file that no record references', async () => {
  const { journal, services } = await openTestJournal();
  const orphanUri = journal.momentPhotos.getPhotoUri(buildId());
  await services.fileSystem.writeFile(orphanUri, new Uint8Array(1));

  await journal.deleteOrphanPhotos();

  expect(services.fileSystem.hasFile(orphanUri)).toBe(false);
});

test('clean-up spares the photos of a draft', async () => {
  const { journal, services } = await openTestJournal();
  const photo = createPickedPhoto(services.fileSystem);
  const form = toMomentForm(buildMomentInput({ photos: [photo] }));
  await saveDraft(journal, { id: buildId(), ...form });

  await journal.deleteOrphanPhotos();

  expect(journal.momentPhotos.hasPhoto(photo.id)).toBe(true);
});

test('clean-up spares the photos of a recently deleted moment', async () => {
  const moment = buildMoment({ photos: [buildPhoto()] });
  const { journal } = await openTestJournal({ moments: [moment] });
  await deleteMoment(journal, moment.id);

  await journal.deleteOrphanPhotos();

  expect(journal.momentPhotos.hasPhoto(moment.photos[0].id)).toBe(true);
});

test('editing one of nine moments does not unlock Scan', async () => {
  const moments = buildMoments(9);
  const { journal } = await openTestJournal({ moments });

  await toggleFavorite(journal, moments[0].id);

  expect(journal.records.getValue(SCAN_UNLOCKED_AT)).toBeUndefined();
});

test('Scan stays unlocked after the tenth moment is deleted', async () => {
  const { journal } = await openTestJournal({ moments: buildMoments(9) });
  const tenthId = buildId();
  await saveMoment(journal, tenthId, buildMomentInput());

  await deleteMoment(journal, tenthId);

  expect(journal.records.getValue(SCAN_UNLOCKED_AT)).toBeDefined();
});

test.each([2, 2000])('an existing index reflects a commit of %s moments', async (momentCount) => {
  const { journal, services } = await openTestJournal();
  journal.records.getIndex(Timeline);

  await seedJournal(journal, services.fileSystem, { moments: buildMoments(momentCount) });

  expect(journal.records.getIndex(Timeline).entries).toHaveLength(momentCount);
});
