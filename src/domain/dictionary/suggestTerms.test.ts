import { suggestTerms } from './suggestTerms';

test('widely grown grapes come first', () => {
  expect(suggestTerms('grape', 'cha', 'wine', 1)).toEqual(['Chardonnay']);
});

test('a name that starts with the text comes before one that contains it', () => {
  expect(suggestTerms('grape', 'sauv', 'wine', 1)).toEqual(['Sauvignon Blanc']);
});

test('a synonym suggests the display name', () => {
  expect(suggestTerms('region', 'piemon', 'wine', 5)).toEqual(['Piedmont']);
});

test('the terms of other categories are not suggested', () => {
  expect(suggestTerms('style', 'porter', 'wine', 5)).toEqual([]);
});

test('countries are suggested for any category', () => {
  expect(suggestTerms('region', 'belg', 'beer', 5)).toEqual(['Belgium']);
});
