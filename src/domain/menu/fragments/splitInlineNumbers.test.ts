import {
  buildColumn,
  parseEntries,
  parseTexts,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

test('bare numbers that end most lines are prices', () => {
  const lines = buildColumn(['Glen Arran 12 14', 'Old Quay Rye 11', 'Blackwater Gin 9']);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Glen Arran 12', '14'],
    ['Old Quay Rye', '11'],
    ['Blackwater Gin', '9'],
  ]);
});

test('the ages in an unpriced whisky list stay in the names', () => {
  const names = ['Glen Arran 12', 'Glen Arran 18', 'Loch Morar 16'];

  expect(parseTexts(buildColumn(names))).toEqual(names);
});

test('numbers that could be ages are prices after wines', () => {
  const lines = buildColumn(['Stone Hill Merlot 12', 'Kestrel Riesling 14', 'Red Gate Malbec 15']);

  expect(parseEntries(lines).map(({ price }) => price)).toEqual(['12', '14', '15']);
});

test('a number stays in a name that has a separate price', () => {
  const lines = buildColumn(['Old Quay 101\t11', 'Harbor 805\t7', 'Cask 23\t9']);

  expect(parseTexts(lines)).toEqual(['Old Quay 101', 'Harbor 805', 'Cask 23']);
});

test('tap numbers that start most lines are removed', () => {
  const lines = buildColumn(['1. Harbor Pils', '2. Night Shift Stout', '3. 90 Shilling']);

  expect(parseTexts(lines)).toEqual(['Harbor Pils', 'Night Shift Stout', '90 Shilling']);
});

test('a number that starts only one name stays in it', () => {
  const names = ['Stone Hill Merlot', '14 Oaks Malbec', 'Kestrel Riesling'];

  expect(parseTexts(buildColumn(names))).toEqual(names);
});

test('two bare numbers that end most lines are the glass and bottle prices', () => {
  const lines = buildColumn([
    'Stone Hill Merlot 12 44',
    'Kestrel Riesling 11 40',
    'Red Gate Malbec 9 34',
  ]);

  expect(parseTextsAndPrices(lines)[0]).toEqual(['Stone Hill Merlot', '12 / 44']);
});

test('a few numbered names in a plain list keep their numbers', () => {
  const names = [
    '19 Oaks',
    'Harbor 1759',
    '14 Bridges',
    'Glen Arran 12',
    '90 Shilling',
    'Foxglove 47',
    'Low Tide',
  ];

  expect(parseTexts(buildColumn(names))).toEqual(names);
});

test('names whose price OCR missed keep their numbers on a page with a price column', () => {
  const pricedNames = ['Kestrel', 'Old Quay', 'Blackwater', 'Red Gate', 'Two Gates', 'Windy Cape'];
  const numberedNames = ['Harbor 47', 'Old Mill 101', 'Long Acre 23'];
  const lines = buildColumn([...pricedNames.map((name) => `${name}\t$9`), ...numberedNames]);

  expect(parseTexts(lines)).toEqual([...pricedNames, ...numberedNames]);
});
