import {
  buildJournalRecords,
  buildLabel,
  buildMoment,
  buildPhoto,
  buildPreset,
} from '../../test/builders';
import { toTombstone } from './moment';
import { journalRecordsSchema } from './recordSchemas';

const DELETED_AT = '2026-07-01T00:00:00.000Z';

test('every kind of record passes unchanged', () => {
  const deleted = buildMoment({ deletedAt: DELETED_AT, photos: [buildPhoto()], rating: 0.5 });
  const records = buildJournalRecords({
    moments: [buildMoment(), deleted, toTombstone(buildMoment({ deletedAt: DELETED_AT }))],
    tags: [buildLabel()],
    people: [buildLabel()],
    presets: [buildPreset()],
    scanUnlockedAt: DELETED_AT,
  });

  expect(journalRecordsSchema.assert(records)).toEqual(records);
});

test('a moment with an undeclared key is accepted', () => {
  const records = buildJournalRecords({ moments: [buildMoment({ extra: 1 })] });

  expect(journalRecordsSchema.allows(records)).toBe(true);
});

test.each([
  ['a photo id that is a path', { photos: [buildPhoto({ id: '../SQLite/journal' })] }],
  ['a rating between half steps', { rating: 4.2 }],
  ['a timestamp with an offset', { updatedAt: '2026-01-01T00:00:00+0100' }],
  ['an impossible date', { occurredAt: '2026-13-41T00:00:00.000Z' }],
  ['an empty name, even when deleted', { name: '', deletedAt: DELETED_AT }],
])('a moment with %s is refused', (_description, overrides) => {
  const records = buildJournalRecords({ moments: [buildMoment(overrides)] });

  expect(journalRecordsSchema.allows(records)).toBe(false);
});
