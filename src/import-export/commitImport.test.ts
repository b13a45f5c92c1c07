import { buildLabel } from '../../test/builders';
import { importFile, readFixture } from '../../test/importFiles';
import { openTestJournal } from '../../test/testJournal';
import { mergeRecords } from '../domain/mergeRecords';
import { journalRecordsSchema } from '../domain/recordSchemas';
import { deleteMoment, rateMoment } from '../store/commands/moments';
import { listRecentlyDeleted, purgeMoments } from '../store/commands/recentlyDeleted';
import { Journal } from '../store/Journal';
import { getJournalRecords, putJournalRecords } from '../store/journalRecords';
import { getLabelDirectory } from '../store/labelDirectories';
import { undoImport } from './undoImport';

const FILE = 'Wine,Tags,Date\nBarolo,Gift,2024-03-29 20:00\nSoave,Picnic,2024-06-01';

async function openImportedJournal(timeZone = 'UTC') {
  const device = await openTestJournal();
  await importFile(device.journal, FILE, timeZone);
  return { ...device, baroloId: device.journal.records.getActiveMoments()[0].id };
}

function listNames(journal) {
  return journal.records.getActiveMoments().map(({ name }) => name);
}

function listTags(journal) {
  return getLabelDirectory(journal.records, 'tags').labels.map(({ label }) => label);
}

function mergeJournal(source, target) {
  const changes = mergeRecords(
    getJournalRecords(target.records),
    getJournalRecords(source.records),
  );
  return target.runCommand((transaction) => putJournalRecords(transaction, changes));
}

test('importing a file again adds nothing', async () => {
  const { journal } = await openImportedJournal();

  expect(await importFile(journal, FILE)).toBe(0);
  expect(listNames(journal)).toEqual(['Barolo', 'Soave']);
});

test('an existing tag is reused in another letter case', async () => {
  const { journal } = await openTestJournal({ tags: [buildLabel({ label: 'GIFT' })] });

  await importFile(journal, FILE);

  expect(listTags(journal)).toEqual(['GIFT', 'Picnic']);
});

test('a write that fails partway through stores no row', async () => {
  const { journal, services } = await openTestJournal();
  const rows = Array.from({ length: 600 }, (_, index) => `Cuvée ${index},Gift`);
  services.faults.failWriteAfter(1);

  await expect(importFile(journal, ['Wine,Tags', ...rows].join('\n'))).rejects.toThrow();

  const { records } = await Journal.open(services);
  expect(getJournalRecords(records)).toMatchObject({ moments: [], tags: [] });
});

test('imported and undone records pass the validation of backups and sync', async () => {
  const { journal } = await openImportedJournal();
  await importFile(journal, readFixture('untappd-32-columns.csv'));
  await undoImport(journal);

  const records = JSON.parse(JSON.stringify(getJournalRecords(journal.records)));

  expect(journalRecordsSchema.assert(records)).toEqual(records);
});

test('undo removes the moments, bypassing Recently Deleted', async () => {
  const { journal } = await openImportedJournal();

  await undoImport(journal);

  expect(listNames(journal)).toEqual([]);
  expect(listRecentlyDeleted(journal.records)).toEqual([]);
});

test('undo removes the tags that the import created', async () => {
  const { journal } = await openImportedJournal();

  await undoImport(journal);

  expect(listTags(journal)).toEqual([]);
});

test('undo keeps an edited moment and its tag', async () => {
  const { journal, baroloId } = await openImportedJournal();
  await rateMoment(journal, baroloId, 5);

  await undoImport(journal);

  expect(listNames(journal)).toEqual(['Barolo']);
  expect(listTags(journal)).toEqual(['Gift']);
});

test('undo keeps what an earlier import of the same rows added', async () => {
  const { journal } = await openImportedJournal();
  await importFile(journal, `${FILE}\nChablis,,`);

  await undoImport(journal);

  expect(listNames(journal)).toEqual(['Barolo', 'Soave']);
});

test('importing again restores undone moments, but not a deleted one', async () => {
  const { journal, baroloId } = await openImportedJournal();
  await deleteMoment(journal, baroloId);
  await purgeMoments(journal, [baroloId]);
  await undoImport(journal);

  await importFile(journal, FILE);

  expect(listNames(journal)).toEqual(['Soave']);
});

test('one file imported in two time zones syncs to one set of moments', async () => {
  const first = await openImportedJournal('Asia/Tokyo');
  const second = await openImportedJournal('America/Lima');

  await mergeJournal(first.journal, second.journal);

  expect(listNames(second.journal)).toEqual(['Barolo', 'Soave']);
});

test('a later undo spares the moment that another device has edited', async () => {
  const first = await openImportedJournal();
  const second = await openImportedJournal();
  await rateMoment(second.journal, second.baroloId, 5);
  first.services.clock.advanceTime(60_000);
  await undoImport(first.journal);

  await mergeJournal(first.journal, second.journal);

  expect(listNames(second.journal)).toEqual(['Barolo']);
});

test('an import after an undo reaches a device that has the undo', async () => {
  const first = await openImportedJournal();
  const second = await openTestJournal();
  await undoImport(first.journal);
  await mergeJournal(first.journal, second.journal);
  await importFile(first.journal, FILE);

  await mergeJournal(first.journal, second.journal);

  expect(listNames(second.journal)).toEqual(['Barolo', 'Soave']);
});
