import fc from 'fast-check';
import { buildJournalRecords, buildMoment } from '../../test/builders';
import { mergeRecords } from './mergeRecords';
import { toTombstone } from './moment';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-01-02T00:00:00.000Z';
const moment = buildMoment({ updatedAt: EARLIER });

function mergeMoment(local, incoming) {
  const changes = mergeRecords(
    buildJournalRecords({ moments: [local] }),
    buildJournalRecords({ moments: [incoming] }),
  );
  return changes.moments[0] ?? local;
}

test('the newest updatedAt wins from either side', () => {
  const edited = { ...moment, name: 'Edited', updatedAt: LATER };

  expect([mergeMoment(moment, edited), mergeMoment(edited, moment)]).toEqual([edited, edited]);
});

test('an empty tombstone wins a tie with the deleted moment that it came from', () => {
  const deleted = { ...moment, deletedAt: EARLIER };
  const tombstone = toTombstone(deleted);

  expect(mergeMoment(deleted, tombstone)).toBe(tombstone);
  expect(mergeMoment(tombstone, deleted)).toBe(tombstone);
});

test('a record that differs only in key order is not a change', () => {
  const reordered = Object.fromEntries(Object.entries(moment).reverse());

  expect(mergeMoment(moment, reordered)).toBe(moment);
  expect(mergeMoment(reordered, moment)).toBe(reordered);
});

test.each([
  [undefined, LATER, LATER],
  [LATER, undefined, LATER],
  [LATER, EARLIER, EARLIER],
])('scanUnlockedAt %s merged with %s is %s', (local, incoming, expected) => {
  const changes = mergeRecords(
    buildJournalRecords({ scanUnlockedAt: local }),
    buildJournalRecords({ scanUnlockedAt: incoming }),
  );

  expect(changes.scanUnlockedAt).toBe(expected);
});

test('the order of merges does not change the winner', () => {
  const changes = fc.record(
    {
      name: fc.constantFrom('A', 'B', 'AB'),
      updatedAt: fc.constantFrom(EARLIER, LATER),
      deletedAt: fc.constantFrom(EARLIER, LATER),
    },
    { requiredKeys: ['name', 'updatedAt'] },
  );
  const version = changes.map((fields) => ({ ...moment, ...fields }));

  fc.assert(
    fc.property(fc.array(version, { minLength: 2 }), (versions) => {
      expect(versions.reduce(mergeMoment)).toEqual(versions.reduceRight(mergeMoment));
    }),
    { seed: 1 },
  );
});
