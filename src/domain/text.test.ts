import { foldText, normalizeText, tokenizeText, truncateText } from './text';

test.each([
  ['Côtes', 'cotes'],
  ['Nøgne Ø', 'nogne o'],
  ['WEIẞ', 'weiss'],
  ['Żywiec Białe', 'zywiec biale'],
  ['Glenﬁddich', 'glenfiddich'],
  ['Rose\u0301', 'rose'],
])('foldText folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('straight and curly apostrophes normalize to the same text', () => {
  expect(normalizeText('Moscato d’Asti')).toBe(normalizeText("moscato d'asti"));
});

test('tokenizeText keeps scripts other than Latin', () => {
  expect(tokenizeText('山崎 12, Саперави')).toEqual(['山崎', '12', 'саперави']);
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('ab\u{1F377}', 3)).toBe('ab');
});
