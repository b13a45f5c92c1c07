import { buildMoment, buildPhoto } from '../../../test/builders';
import { TEST_NOW } from '../../../test/fakes/fakeClock';
import { openTestJournal } from '../../../test/testJournal';
import { DAY_MS } from '../../domain/localTime';
import {
  countRemainingDays,
  listRecentlyDeleted,
  purgeExpiredMoments,
  purgeMoments,
  restoreMoments,
} from './recentlyDeleted';

const MOMENT = buildMoment({ photos: [buildPhoto()] });
const DELETED = { ...MOMENT, updatedAt: TEST_NOW, deletedAt: TEST_NOW };
const TOMBSTONE = { id: MOMENT.id, updatedAt: TEST_NOW, deletedAt: TEST_NOW };

test('the list holds deleted moments with content, the last deleted first', async () => {
  const earlier = buildMoment({ deletedAt: '2027-01-02T00:00:00.000Z' });
  const later = buildMoment({ deletedAt: '2027-01-03T00:00:00.000Z' });

  const { journal } = await openTestJournal({
    moments: [earlier, buildMoment(), TOMBSTONE, later],
  });

  expect(listRecentlyDeleted(journal.records)).toEqual([later, earlier]);
});

test('a restored moment is newer than its deletion', async () => {
  const { journal } = await openTestJournal({ moments: [DELETED] });

  await restoreMoments(journal, [MOMENT.id]);

  expect(journal.records.getActiveMoments()).toEqual([
    { ...MOMENT, updatedAt: '2027-01-08T20:42:00.001Z' },
  ]);
});

test('restoring a moment that was purged meanwhile does nothing', async () => {
  const { journal } = await openTestJournal({ moments: [TOMBSTONE] });

  await restoreMoments(journal, [MOMENT.id]);

  expect(journal.records.getRecords('moments')).toEqual([TOMBSTONE]);
});

test('a purge leaves an empty tombstone and no photo', async () => {
  const { journal, services } = await openTestJournal({ moments: [DELETED] });

  await purgeMoments(journal, [MOMENT.id]);

  expect(journal.records.getRecords('moments')).toEqual([TOMBSTONE]);
  expect(services.fileSystem.files.size).toBe(0);
});

test('purging a moment that was restored meanwhile does nothing', async () => {
  const { journal } = await openTestJournal({ moments: [MOMENT] });

  await purgeMoments(journal, [MOMENT.id]);

  expect(journal.records.getRecords('moments')).toEqual([MOMENT]);
});

test.each([
  ['kept until', 30 * DAY_MS - 1, DELETED],
  ['purged when', 30 * DAY_MS, TOMBSTONE],
])('a deleted moment is %s 30 days have passed', async (_, elapsedMs, expected) => {
  const { journal, services } = await openTestJournal({ moments: [DELETED] });
  services.clock.advanceTime(elapsedMs);

  await purgeExpiredMoments(journal);

  expect(journal.records.getRecords('moments')).toEqual([expected]);
});

test('a deletion dated in the future has 30 days left', () => {
  expect(countRemainingDays(DELETED, Date.parse(TEST_NOW) - 5 * DAY_MS)).toBe(30);
});
