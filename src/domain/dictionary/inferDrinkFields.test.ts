import { findGrapeNames, inferDrinkFields } from './inferDrinkFields';

test.each([
  ['Barolo 2018', { category: 'wine', vintage: 2018, grapes: ['Nebbiolo'], region: 'Barolo' }],
  ['Hazy IPA', { category: 'beer', style: 'Hazy IPA' }],
  ['Bourbon Barrel Stout', { category: 'beer', style: 'Stout' }],
  ['Lagavulin 16, Islay', { category: 'spirit', style: 'Scotch', region: 'Islay' }],
  ['Wild Turkey', { category: 'spirit', style: 'Bourbon' }],
  ['Negroni', { category: 'spirit' }],
  ['Old Forester 1920', { category: 'spirit', style: 'Bourbon' }],
  ['Merlot 2031', { category: 'wine', grapes: ['Merlot'] }],
  ['Something from Anna', {}],
  ['', {}],
])('"%s" fills in only what it is evidence of', (text, expected) => {
  expect(inferDrinkFields(text, 2026)).toStrictEqual(expected);
});

test.each([
  ['Sancerre', ['Sauvignon Blanc']],
  ['Sancerre Rouge', ['Pinot Noir']],
  ['Rioja Garnacha', ['Grenache']],
  ['Champagne Blanc de Blancs', ['Chardonnay']],
  ['Bourgogne', undefined],
])('the grapes of %s are %j', (text, expected) => {
  expect(inferDrinkFields(text, 2026).grapes).toEqual(expected);
});

test('the narrowest of nested regions is the region', () => {
  expect(inferDrinkFields('France, Burgundy, Volnay', 2026).region).toBe('Volnay');
});

test('a chosen category is kept', () => {
  expect(inferDrinkFields('Rye', 2026, 'beer')).toEqual({ category: 'beer', style: 'Rye Beer' });
});

test('findGrapeNames lists each named grape once', () => {
  expect(findGrapeNames('Barolo Shiraz/Syrah, Garnacha')).toEqual(['Syrah', 'Grenache']);
});

test.each(['Riesling aus alten Reben', 'Texas Sunrise Stout'])(
  'a word of "%s" that spells a country or state is not its region',
  (name) => {
    expect(inferDrinkFields(name, 2027).region).toBeUndefined();
  },
);
