import { matchLine } from '../../../test/matchMenu';
import { BRANDS_BY_DESCRIPTION } from './data/brandDescriptions';
import { inferDrinkFields } from './inferDrinkFields';

/** The fields of a moment whose name was typed into Capture. */
const typeName = (name) => ({ name, ...inferDrinkFields(name, 2027) });

test('each brand fills in every term of its description', () => {
  for (const [description, brands] of Object.entries(BRANDS_BY_DESCRIPTION)) {
    for (const brand of brands.split(',')) {
      const values = Object.values(typeName(brand)).flat();

      expect(values).toEqual(expect.arrayContaining(description.split(', ')));
    }
  }
});

test('a stated style outranks the brand’s usual one', () => {
  expect(typeName('Bulleit Rye').style).toBe('Rye Whiskey');
});

test('loving two Islay distilleries matches a third that the menu only names', () => {
  const journal = ['Lagavulin 16', 'Ardbeg 10'].map((name) => ({ ...typeName(name), rating: 5 }));

  expect(matchLine('Laphroaig 10', journal).bucket).toBe('match');
});

test.each([
  ['Guinness', 'Guinness Irish Dry Stout 4.2%'],
  ['Stella Artois', 'Stella Artois Pilsner'],
  ['Blue Moon', 'Blue Moon Belgian White'],
  ['Macallan 12', 'Macallan 12yr, Highland Scotch'],
  ['Talisker 10', 'Talisker 10 Single Malt Scotch, Isle of Skye'],
  ['Jack Daniels', 'Jack Daniel’s Bourbon'],
  ['Whispering Angel', 'Whispering Angel Rosé, Côtes de Provence'],
  ['Veuve Clicquot', 'Veuve Clicquot Brut, Champagne NV'],
])('the fields filled in for "%s" still let "%s" be had', (name, line) => {
  expect(matchLine(line, [typeName(name)]).bucket).toBe('had');
});
