import { findTerms, findTermsInStyle, findTermsInText } from './findTerms';

const getNames = (terms) => terms.map(({ name }) => name);

test('a match gives the range of its tokens', () => {
  expect(findTerms(['hillside', 'pinot', 'noir', '2021'])).toMatchObject([
    { term: { name: 'Pinot Noir' }, startIndex: 1, endIndex: 3 },
  ]);
});

test('the longest term wins', () => {
  expect(getNames(findTermsInText('Cabernet Franc'))).toEqual(['Cabernet Franc']);
});

test.each([
  ['Shiraz', 'Syrah'],
  ['Sauv. Blanc', 'Sauvignon Blanc'],
  ['ST-EMILION', 'Saint-Émilion'],
  ['NEIPA', 'Hazy IPA'],
])('%s is a spelling of %s', (text, expected) => {
  expect(getNames(findTermsInText(text))).toEqual([expected]);
});

test.each([
  ['Rye', 'beer', ['Rye Beer']],
  ['Rye', 'spirit', ['Rye Whiskey']],
  ['Port City Porter', 'beer', ['Porter']],
])('the category settles %s as a %s', (text, category, expected) => {
  expect(getNames(findTermsInText(text, category))).toEqual(expected);
});

test('a style may be written family first', () => {
  expect(getNames(findTermsInStyle('Stout - Oatmeal', 'beer'))).toEqual(['Oatmeal Stout']);
});
