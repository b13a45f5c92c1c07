import { readFileSync } from 'node:fs';
import { buildJournalRecords, buildMoment, buildPhoto } from '../../test/builders';
import { addChangesetFile, createCloud, startDevice } from '../../test/syncDevices';
import { getJournalRecords } from '../store/journalRecords';
import { decodeChangeset, encodeChangeset } from './changesetFormat';

function decodeText(text: string) {
  return decodeChangeset(new TextEncoder().encode(text));
}

test('the format-1 fixture syncs with every field', async () => {
  const bytes = readFileSync(`${__dirname}/../../test/fixtures/format-1/changeset.json`);
  const cloud = createCloud();
  await addChangesetFile(cloud, bytes);

  const { journal } = await startDevice(cloud);

  expect(getJournalRecords(journal.records)).toEqual(JSON.parse(bytes.toString()).records);
});

test('every truncation of a changeset is damaged', () => {
  const bytes = encodeChangeset(buildJournalRecords({ moments: [buildMoment({ name: 'Rosé' })] }));

  const kinds = Array.from(bytes, (_, length) => decodeChangeset(bytes.subarray(0, length)).kind);

  expect(new Set(kinds)).toEqual(new Set(['damaged']));
});

test.each(['null', '[]', '{}', '{"format":"1"}', '{"format":1}'])('%s is damaged', (text) => {
  expect(decodeText(text)).toEqual({ kind: 'damaged' });
});

test('a newer format is recognized whatever its records are', () => {
  expect(decodeText('{"format":2,"entries":7}')).toEqual({ kind: 'newerFormat' });
});

test('a photo id that is a path makes the changeset damaged', () => {
  const moments = [buildMoment({ photos: [buildPhoto({ id: '../SQLite/journal' })] })];

  expect(decodeChangeset(encodeChangeset(buildJournalRecords({ moments }))).kind).toBe('damaged');
});

test('a moment that differs from its stored version is validated', () => {
  const stored = buildMoment();
  const bytes = encodeChangeset(buildJournalRecords({ moments: [{ ...stored, rating: 9 }] }));

  expect(decodeChangeset(bytes, () => stored).kind).toBe('damaged');
});

test('a deleted moment without its name is damaged, not a tombstone', () => {
  const moments = [buildMoment({ name: undefined, deletedAt: '2027-01-01T00:00:00.000Z' })];

  expect(decodeChangeset(encodeChangeset(buildJournalRecords({ moments }))).kind).toBe('damaged');
});

test('a moment stored from a changeset is identical in the next one', () => {
  const bytes = encodeChangeset(buildJournalRecords({ moments: [buildMoment()] }));
  const [stored] = decodeChangeset(bytes).records.moments;

  expect(decodeChangeset(bytes, () => stored).identicalMoments).toEqual([stored]);
});
