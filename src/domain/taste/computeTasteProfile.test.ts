import * as fc from 'fast-check';
import { buildMoment } from '../../../test/builders';
import { computeTasteProfile } from './computeTasteProfile';
import { hasFeature } from './hasFeature';
import { summarizeTaste } from './summarizeTaste';
import { TasteStatistics } from './TasteStatistics';
import { computeMomentWeight } from './totals';

const SMOKY_TAG = { id: 'smoky', label: 'Smoky' };
const resolveTag = (tagId) => (tagId === 'deleted' ? undefined : SMOKY_TAG);
const getLabels = (features) => features.map(({ label }) => label);

function computeProfile(fieldsList) {
  return computeTasteProfile(new TasteStatistics(fieldsList.map(buildMoment)), resolveTag);
}

function computeProfileOfNames(...names) {
  return computeProfile(names.map((name) => ({ name })));
}

test.each([
  [{ rating: 4, favorite: false }, 1.5],
  [{ rating: 1, favorite: false }, -1.5],
  [{ favorite: false }, 0.5],
  [{ rating: 4, favorite: true }, 2.5],
])('the weight of %j is %d', (moment, expected) => {
  expect(computeMomentWeight(moment)).toBe(expected);
});

test('features are ranked by weight, relative to the largest of any feature', () => {
  const profile = computeProfile([
    { name: 'Merlot', rating: 3 },
    { name: 'Merlot', rating: 3.5 },
    { name: 'Riesling', rating: 5 },
  ]);

  expect(profile.grapes).toMatchObject([
    { label: 'Riesling', count: 1, weight: 2.5 / 4 },
    { label: 'Merlot', count: 2, weight: 1.5 / 4 },
  ]);
});

test('a disliked grape is not a top grape', () => {
  expect(computeProfile([{ name: 'Merlot', rating: 1 }]).grapes).toEqual([]);
});

test('a list has at most five entries', () => {
  const profile = computeProfileOfNames('Merlot', 'Gamay', 'Syrah', 'Malbec', 'Tannat', 'Baga');

  expect(profile.grapes).toHaveLength(5);
});

test('synonyms, fields and appellations count toward one grape', () => {
  const profile = computeProfile([{ name: 'Shiraz' }, { grapes: ['syrah'] }, { region: 'Cornas' }]);

  expect(profile.grapes).toMatchObject([{ label: 'Syrah', count: 3 }]);
});

test('an appellation is listed without its parents', () => {
  expect(getLabels(computeProfileOfNames('Barolo', 'Barolo').regions)).toEqual(['Barolo']);
});

test('sibling appellations are listed as their region, but not as their country', () => {
  const profile = computeProfileOfNames('Barolo', 'Barbaresco', 'Gavi', 'Soave', 'Etna');

  expect(getLabels(profile.regions)).toEqual(['Piedmont', 'Etna', 'Soave']);
});

test('a style that the dictionary lacks counts, in any letter case', () => {
  const profile = computeProfile([{ style: 'Piquette' }, { style: 'piquette ' }]);

  expect(profile.styles).toMatchObject([{ label: 'Piquette', count: 2 }]);
});

test('a region that the dictionary lacks counts beside its country', () => {
  const profile = computeProfile([{ region: 'Moravia, Czech Republic' }]);

  expect(getLabels(profile.regions)).toEqual(['Moravia']);
});

test('the region count excludes parents', () => {
  expect(computeProfileOfNames('Barolo', 'Chablis', 'Chablis').regionCount).toBe(2);
});

test('an average rating ignores unrated moments', () => {
  const profile = computeProfile([{ rating: 4 }, { rating: 3 }, {}, { category: 'beer' }]);

  expect(profile.categories).toEqual({
    wine: { count: 3, averageRating: 3.5 },
    beer: { count: 1 },
    spirit: { count: 0 },
  });
});

test('duplicates of a tag count once per moment, and a deleted tag not at all', () => {
  const profile = computeProfile([{ tagIds: ['smoky', 'duplicate'] }, { tagIds: ['deleted'] }]);

  expect(profile.tags).toMatchObject([{ label: 'Smoky', count: 1 }]);
});

test.each([
  [['Mosel', 'Mosel', 'Port', 'Port'], 'You keep coming back to Riesling and Port.'],
  [['Mosel Kabinett', 'Mosel Kabinett'], 'You keep coming back to Riesling.'],
  [
    ['Napa Merlot', 'Napa Merlot', 'Napa Syrah', 'Gavi', 'Gavi', 'Port', 'Port'],
    'You keep coming back to Napa Valley, Cortese and Port.',
  ],
  [['Gamay', 'Gamay', 'Merlot'], 'You keep coming back to Gamay.'],
  [['House Red', 'House Red'], 'You keep coming back to red wine.'],
  [['Gamay', 'Viognier'], 'So far you’ve enjoyed Gamay and Viognier.'],
  [['Gamay', 'Merlot'], 'You keep coming back to red wine.'],
  [['Unknown'], 'Your taste is still taking shape.'],
])('the summary of %j is "%s"', (names, expected) => {
  expect(summarizeTaste(computeProfileOfNames(...names))).toBe(expected);
});

const momentsArbitrary = fc.array(
  fc
    .record({
      name: fc.constantFrom('Barolo', 'Gavi', 'Hazy IPA', 'Rye', 'Unknown'),
      category: fc.constantFrom('wine', 'beer', 'spirit'),
      region: fc.constantFrom(undefined, 'Italy', 'Atlantis'),
      rating: fc.constantFrom(undefined, 1, 3.5, 5),
      favorite: fc.boolean(),
      tagIds: fc.subarray(['smoky', 'duplicate', 'deleted']),
    })
    .map(buildMoment),
);

test('removing moments gives the profile of a journal that never had them', () => {
  const property = fc.property(momentsArbitrary, momentsArbitrary, (kept, removed) => {
    const statistics = new TasteStatistics([...removed, ...kept]);

    for (const moment of removed) statistics.removeMoment(moment);

    expect(computeTasteProfile(statistics, resolveTag)).toEqual(computeProfile(kept));
  });

  fc.assert(property, { seed: 1 });
});

test('hasFeature selects as many moments as the profile counts', () => {
  const property = fc.property(momentsArbitrary, (moments) => {
    const { grapes, styles, regions, tags } = computeProfile(moments);

    for (const { key, count } of [...grapes, ...styles, ...regions, ...tags]) {
      expect(moments.filter((moment) => hasFeature(moment, key, resolveTag))).toHaveLength(count);
    }
  });

  fc.assert(property, { seed: 1 });
});

test('White counts every white wine, however its color is known', () => {
  const profile = computeProfile([
    { name: 'Chablis' },
    { name: 'Falk Riesling' },
    { name: 'House Pour', style: 'White' },
  ]);

  expect(profile.styles).toMatchObject([{ label: 'White', count: 3 }]);
});
