import { buildJournalRecords, buildMoment } from '../../test/builders';
import { TEST_NOW } from '../../test/fakes/fakeClock';
import { planMerge } from './planMerge';

const EDIT_TIME = '2026-09-01T12:00:00.000Z';
const ORIGINAL = buildMoment();
const EDITED = { ...ORIGINAL, note: 'Edited', updatedAt: EDIT_TIME };
const TOMBSTONE = { id: ORIGINAL.id, updatedAt: EDIT_TIME, deletedAt: EDIT_TIME };
const NO_COUNTS = { addedCount: 0, updatedCount: 0, removedCount: 0, skippedCount: 0 };

function mergeMoments(local, backup) {
  const { changes, ...counts } = planMerge(
    buildJournalRecords({ moments: local }),
    buildJournalRecords({ moments: backup }),
    TEST_NOW,
  );
  return { ...counts, moments: changes.moments };
}

test('a moment that only the backup has is added', () => {
  expect(mergeMoments([buildMoment()], [ORIGINAL])).toMatchObject({
    ...NO_COUNTS,
    addedCount: 1,
    moments: [ORIGINAL],
  });
});

test('a newer version in the backup updates the moment', () => {
  expect(mergeMoments([ORIGINAL], [EDITED])).toMatchObject({
    ...NO_COUNTS,
    updatedCount: 1,
    moments: [EDITED],
  });
});

test('an older version in the backup changes nothing', () => {
  expect(mergeMoments([EDITED], [ORIGINAL])).toMatchObject({ ...NO_COUNTS, moments: [] });
});

test('a newer version with the same content is not counted as an update', () => {
  expect(mergeMoments([ORIGINAL], [{ ...ORIGINAL, updatedAt: EDIT_TIME }])).toMatchObject(
    NO_COUNTS,
  );
});

test('a moment deleted after the backup stays deleted, and is counted', () => {
  expect(mergeMoments([TOMBSTONE], [ORIGINAL])).toMatchObject({
    ...NO_COUNTS,
    skippedCount: 1,
    moments: [],
  });
});

test('a newer tombstone in the backup starts the full retention period, with the content kept', () => {
  expect(mergeMoments([ORIGINAL], [TOMBSTONE])).toMatchObject({
    ...NO_COUNTS,
    removedCount: 1,
    moments: [{ ...ORIGINAL, updatedAt: EDIT_TIME, deletedAt: TEST_NOW }],
  });
});
