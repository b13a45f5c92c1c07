import { buildColumn, parseTexts, parseTextsAndDetails } from '../../../../test/menuPages';

test('the cells of a priced table row make one entry', () => {
  const lines = buildColumn(
    [
      'Stone Hill\tMerlot\tSonoma\t40',
      'Kestrel\tRiesling\tMosel\t36',
      'Red Gate\tMalbec\tMendoza\t32',
    ],
    { tabStops: [350, 550, 800] },
  );

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Stone Hill Merlot', 'Sonoma'],
    ['Kestrel Riesling', 'Mosel'],
    ['Red Gate Malbec', 'Mendoza'],
  ]);
});

test('an unpriced table with a header row is recognized by its column of styles', () => {
  const lines = buildColumn(
    [
      'Name\tBrewery\tStyle',
      'Night Shift\tIronworks\tStout',
      'Low Tide\tHarbor\tPilsner',
      'Green Room\tFoxglove\tIPA',
    ],
    { tabStops: [400, 700] },
  );

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Night Shift, Ironworks', 'Stout'],
    ['Low Tide, Harbor', 'Pilsner'],
    ['Green Room, Foxglove', 'IPA'],
  ]);
});

test('unpriced lists side by side stay apart', () => {
  const lines = [
    ...buildColumn(['Night Shift', 'Low Tide', 'Green Room']),
    ...buildColumn(['Old Quay', 'Blackwater', 'Foxglove'], { x: 600 }),
  ];

  expect(parseTexts(lines)).toEqual([
    'Night Shift',
    'Low Tide',
    'Green Room',
    'Old Quay',
    'Blackwater',
    'Foxglove',
  ]);
});

test('a list with strengths stays apart from the list without them on its right', () => {
  const lines = [
    ...buildColumn(['Night Shift 6%', 'Low Tide 4.8%']),
    ...buildColumn(['Old Quay', 'Blackwater'], { x: 600 }),
  ];

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide', 'Old Quay', 'Blackwater']);
});

test('a column of tasting notes beside the names adds no entries', () => {
  const lines = buildColumn(
    [
      'Night Shift\tRoasty and smooth with dark cocoa',
      'Low Tide\tCrisp and clean with floral notes',
    ],
    { tabStops: [400] },
  );

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide']);
});

test('a tasting note after a dash is not part of the name', () => {
  const lines = buildColumn(['Stone Hill Merlot – soft and round with ripe plums\t12']);

  expect(parseTexts(lines)).toEqual(['Stone Hill Merlot']);
});

test('a cell that wraps stays in its table row', () => {
  const lines = buildColumn(
    ['Stone Hill Upper\tMerlot\t40', 'Quarry', 'Kestrel\tRiesling\t36', 'Red Gate\tMalbec\t32'],
    { tabStops: [350, 550] },
  );

  expect(parseTexts(lines)).toHaveLength(3);
});
