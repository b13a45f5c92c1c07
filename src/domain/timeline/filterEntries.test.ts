import { buildLabel, buildMoment } from '../../../test/builders';
import { EMPTY_CRITERIA } from '../filterPreset';
import { LabelDirectory } from '../LabelDirectory';
import { filterEntries } from './filterEntries';
import { Timeline } from './Timeline';

function isListed(fields, criteria, tags = []) {
  const { entries } = new Timeline([buildMoment(fields)]);
  const context = {
    tags: new LabelDirectory(tags),
    people: new LabelDirectory([]),
    today: '2027-01-08',
  };
  return filterEntries(entries, { ...EMPTY_CRITERIA, ...criteria }, context).length === 1;
}

test.each([
  [{ category: 'wine', rating: 4 }, true],
  [{ category: 'beer', rating: 5 }, true],
  [{ category: 'spirit', rating: 5 }, false],
  [{ category: 'wine', rating: 3.5 }, false],
  [{ category: 'wine' }, false],
])('wine or beer with at least 4 stars lists %j: %s', (fields, expected) => {
  expect(isListed(fields, { categories: ['beer', 'wine'], minRating: 4 })).toBe(expected);
});

test.each([
  [{ from: '2027-01-01', to: '2027-01-01' }, true],
  [{ period: 'thisYear' }, true],
  [{ from: '2026-12-01', to: '2026-12-31' }, false],
])('%j lists 1 January at 00:30 in Auckland: %s', (criteria, expected) => {
  const fields = { occurredAt: '2026-12-31T11:30:00.000Z', utcOffsetMinutes: 13 * 60 };

  expect(isListed(fields, criteria)).toBe(expected);
});

test.each([
  ['2026-12-10T00:00:00.000Z', true],
  ['2026-12-09T23:59:00.000Z', false],
  [undefined, false],
])('the last 30 days include %s: %s', (occurredAt, expected) => {
  expect(isListed({ occurredAt }, { period: 'last30Days' })).toBe(expected);
});

test('a tag filter matches every record of that tag', () => {
  const tags = [buildLabel({ label: 'Smoky' }), buildLabel({ label: 'smoky' })];

  expect(isListed({ tagIds: [tags[1].id] }, { tagIds: [tags[0].id] }, tags)).toBe(true);
});

test('a deleted tag in a preset does not restrict', () => {
  const tag = buildLabel({ deletedAt: '2026-07-01T00:00:00.000Z' });

  expect(isListed({}, { tagIds: [tag.id] }, [tag])).toBe(true);
});

test('"favorites only" omits other moments', () => {
  expect(isListed({ favorite: false }, { favoritesOnly: true })).toBe(false);
});
