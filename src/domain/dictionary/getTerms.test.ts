import { findTermsInText } from './findTerms';
import { getTerms } from './getTerms';

test.each([
  ['grape', 'wine', 250],
  ['region', 'wine', 400],
  ['style', 'beer', 120],
  ['style', 'spirit', 80],
])('the dictionary has enough terms of kind %s for %s', (kind, category, minCount) => {
  const terms = getTerms().filter((term) => term.kind === kind && term.category === category);

  expect(terms.length).toBeGreaterThanOrEqual(minCount);
});

test('no two terms share a key', () => {
  const keys = getTerms().map(({ key }) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('each spelling finds its own term within its category', () => {
  const shadowedSpellings = getTerms().flatMap((term) =>
    term.spellings.filter((spelling) => findTermsInText(spelling, term.category)[0] !== term),
  );

  expect(shadowedSpellings).toEqual([]);
});

test('every grape and style has a color, except one that comes in all of them', () => {
  const terms = getTerms().filter(({ kind }) => kind === 'grape' || kind === 'style');

  expect(terms.filter(({ color }) => !color)).toMatchObject([{ name: 'Natural Wine' }]);
});
