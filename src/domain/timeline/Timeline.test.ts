import fc from 'fast-check';
import { buildMoment } from '../../../test/builders';
import { findAnniversaries } from './findAnniversaries';
import { groupByMonth } from './groupByMonth';
import { Timeline } from './Timeline';

test('additions and removals give the order of a new timeline', () => {
  const occurredAt = fc.constantFrom(
    undefined,
    '2026-01-01T00:00:00.000Z',
    '2026-02-01T00:00:00.000Z',
  );
  const moment = fc
    .record({ occurredAt, utcOffsetMinutes: fc.constantFrom(-60, 0) })
    .map(buildMoment);

  fc.assert(
    fc.property(fc.array(moment), fc.array(moment), (removedMoments, addedMoments) => {
      const timeline = new Timeline(removedMoments);
      for (const added of addedMoments) timeline.addMoment(added);
      for (const removed of removedMoments) timeline.removeMoment(removed);

      expect(timeline.entries).toEqual(new Timeline(addedMoments).entries);
    }),
    { seed: 1 },
  );
});

test('crossing the date line does not repeat a month', () => {
  const { entries } = new Timeline([
    buildMoment({ occurredAt: '2026-12-30T12:00:00.000Z' }),
    buildMoment({ occurredAt: '2026-12-31T11:30:00.000Z', utcOffsetMinutes: 13 * 60 }),
    buildMoment({ occurredAt: '2027-01-01T04:00:00.000Z', utcOffsetMinutes: -8 * 60 }),
  ]);

  const headings = groupByMonth(entries).filter((item) => item.kind === 'month');

  expect(headings.map((heading) => heading.momentCount)).toEqual([1, 2]);
});

test('on 29 February, only an earlier leap day is an anniversary', () => {
  const leapDay = buildMoment({ occurredAt: '2024-02-29T12:00:00.000Z' });
  const { entries } = new Timeline([
    leapDay,
    buildMoment({ occurredAt: '2027-03-01T12:00:00.000Z' }),
    buildMoment({ occurredAt: '2028-02-29T12:00:00.000Z' }),
  ]);

  expect(findAnniversaries(entries, '2028-02-29')).toEqual([{ moment: leapDay, yearCount: 4 }]);
});
