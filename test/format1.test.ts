// The fixtures are files as format 1 wrote them. Every version must open them: never regenerate them.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BACKUP_REMINDER_DISMISSED, LAST_BACKUP_AT } from '../src/backup/backupValues';
import { isActiveRecord } from '../src/domain/syncedRecord';
import { listRecentlyDeleted } from '../src/store/commands/recentlyDeleted';
import { Journal } from '../src/store/Journal';
import { getLabelTexts } from '../src/store/labelDirectories';
import type { RecordReader } from '../src/store/RecordStore';
import { SCAN_UNLOCKED_AT } from '../src/store/storedValues';
import { exportBytes, hashFiles, importBytes, openPhotoJournal, PASSWORD } from './backupFiles';
import { createTestServices } from './createTestServices';
import { getButton, loadStoredMoments, pressButton, renderApp } from './renderApp';
import { createStorageServices, openTestJournal } from './testJournal';

const PHOTO_HASHES = [
  '9722f7a1e3c5aa4bcb6baffdc84fc5284c3e99788fe4249543e5cb19d55f0a15',
  '1ce9e74d10c0ed79d928bba8f9b475b12df49a86f95d288e46fccdd0613a973b',
];

/** What the database and both backups hold. */
const EXPECTED_JOURNAL = {
  moments: [
    {
      name: 'Côte-Rôtie',
      category: 'wine',
      producer: 'Domaine Verlan',
      style: 'Red',
      grapes: ['Syrah', 'Viognier'],
      region: 'Rhône',
      vintage: 2019,
      rating: 4.5,
      sourceRating: 4.3,
      note: 'Violets and smoke.\nWorth the wait 🍷',
      occurredAt: '2026-12-31T23:30:00.000Z',
      utcOffsetMinutes: 60,
      venue: 'Chez Nous',
      price: '€68',
      tags: ['Date night'],
      people: ['Zoë'],
      photos: [{ width: 12 }, { width: 16 }],
      favorite: true,
      createdAt: '2026-12-31T23:35:00.000Z',
      updatedAt: '2027-01-01T10:00:00.000Z',
    },
    { name: 'Falk Riesling' },
    { name: 'Lenz Riesling' },
    { name: 'Kern Riesling' },
    { name: 'Night Ferry Stout', category: 'beer', isDateOnly: true },
    { name: 'Espadín Joven', category: 'spirit' },
  ],
  presets: [
    { name: 'Best with Zoë', criteria: { query: 'violets', minRating: 4, from: '2026-01-01' } },
    { name: 'Lately', criteria: { period: 'last30Days' } },
  ],
  scanUnlockedAt: '2026-07-01T18:00:00.000Z',
};

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures/format-1', fileName)));
}

function describeJournal(records: RecordReader) {
  return {
    moments: records.getActiveMoments().map((moment) => ({
      ...moment,
      tags: getLabelTexts(records, 'tags', moment.tagIds),
      people: getLabelTexts(records, 'people', moment.personIds),
    })),
    presets: records.getRecords('presets').filter(isActiveRecord),
    scanUnlockedAt: records.getValue(SCAN_UNLOCKED_AT),
  };
}

async function renderFixtureDatabase() {
  const { database } = await createStorageServices(readFixture('journal.db'));
  return renderApp({}, { ...(await createTestServices()), database });
}

/** Runs the script in docs/backup-format.md on `backupBytes`, and returns its output. */
function runDocumentedScript(backupBytes: Uint8Array) {
  const page = readFileSync(join(__dirname, '../docs/backup-format.md'), 'utf8');
  const directory = mkdtempSync(join(tmpdir(), 'backup-format-'));
  try {
    writeFileSync(join(directory, 'decrypt.mjs'), page.match(/```js\n(.*?)```/s)[1]);
    writeFileSync(join(directory, 'backup'), backupBytes);
    execFileSync(process.execPath, ['decrypt.mjs', 'backup', 'journal.tar'], {
      cwd: directory,
      env: { BACKUP_PASSWORD: PASSWORD },
    });
    return new Uint8Array(readFileSync(join(directory, 'journal.tar')));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('the format-1 database opens with its journal, Recently Deleted and values', async () => {
  const { records } = await Journal.open(await createStorageServices(readFixture('journal.db')));

  expect(describeJournal(records)).toMatchObject(EXPECTED_JOURNAL);
  expect(listRecentlyDeleted(records)).toMatchObject([{ name: 'Corked Rioja' }]);
  expect(records.getValue(LAST_BACKUP_AT)).toBe('2027-01-08T20:42:00.000Z');
  expect(records.getValue(BACKUP_REMINDER_DISMISSED)).toBe(true);
});

test('the draft in the format-1 database reopens and saves', async () => {
  const services = await renderFixtureDatabase();

  await pressButton('Save');

  expect(await loadStoredMoments(services)).toContainEqual(
    expect.objectContaining({ name: 'Etna Rosso', note: 'Ash and red cher', rating: 3.5 }),
  );
});

test('the matched scan in the format-1 database shows its verdict', async () => {
  await renderFixtureDatabase();
  await pressButton('Save');
  await pressButton('Scan');

  await pressButton(/Had 1 · Matches 1 · New 1$/);

  expect(getButton(/^Roth Riesling.*You love Riesling/)).toBeOnTheScreen();
});

test.each([
  ['the plain format-1 backup', () => readFixture('plain.winejournal'), undefined],
  ['the encrypted format-1 backup', () => readFixture('encrypted.winejournal'), PASSWORD],
  [
    'the output of the documented script',
    () => runDocumentedScript(readFixture('encrypted.winejournal')),
    undefined,
  ],
])('%s restores the journal and its photos', async (_, getBytes, password) => {
  const device = await openTestJournal();

  await importBytes(device, getBytes(), { password });

  expect(describeJournal(device.journal.records)).toMatchObject(EXPECTED_JOURNAL);
  expect(Object.values(await hashFiles(device.services))).toEqual(PHOTO_HASHES);
});

test('the documented script decrypts a current backup of several chunks', async () => {
  const source = await openPhotoJournal(3, 1_000_000);
  const target = await openTestJournal();

  await importBytes(target, runDocumentedScript(await exportBytes(source, PASSWORD)));

  expect(await hashFiles(target.services)).toEqual(await hashFiles(source.services));
});
