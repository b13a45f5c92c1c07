import {
  buildColumn,
  buildHeadingRow,
  buildSmallRow,
  buildSpacedRow,
  parseTexts,
  parseTextsAndDetails,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

test('a smaller second line is detail', () => {
  const lines = buildColumn([
    'Night Shift',
    buildSmallRow('Ironworks Brewing'),
    'Low Tide',
    buildSmallRow('Harbor Brewing'),
  ]);

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Night Shift', 'Ironworks Brewing'],
    ['Low Tide', 'Harbor Brewing'],
  ]);
});

test('spacing alone groups the lines of an entry', () => {
  const lines = buildColumn([
    'Night Shift',
    'Ironworks, Leeds',
    buildSpacedRow('Low Tide'),
    'Harbor, Whitby',
    buildSpacedRow('Green Room'),
    'Foxglove, Hull',
  ]);

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide', 'Green Room']);
});

test('a price on every second line groups evenly spaced lines in pairs', () => {
  const lines = buildColumn([
    'Night Shift\t7',
    'Ironworks, Leeds',
    'Low Tide\t6',
    'Harbor, Whitby',
    'Green Room\t8',
    'Foxglove, Hull',
  ]);

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide', 'Green Room']);
});

test('a strength on every second line groups evenly spaced lines in pairs', () => {
  const lines = buildColumn([
    'Night Shift',
    'Ironworks 6%',
    'Low Tide',
    'Harbor 4.8%',
    'Green Room',
    'Foxglove 7%',
  ]);

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide', 'Green Room']);
});

test('an unpriced entry may have three lines under its name', () => {
  const lines = buildColumn([
    buildHeadingRow('On Tap'),
    'Night Shift',
    ...['Ironworks, Leeds', 'Oatmeal Stout', '6.0% ABV'].map(buildSmallRow),
    buildSpacedRow('Low Tide'),
    ...['Harbor, Whitby', 'Pilsner', '4.8% ABV'].map(buildSmallRow),
  ]);

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide']);
});

test('a price on the second line belongs to the name above it', () => {
  const lines = buildColumn([
    'LE FORNACI',
    'Casa Lume (Veneto) 24€',
    'IL POGGIO',
    'Villa Serra (Toscana) 31€',
  ]);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['LE FORNACI', '24€'],
    ['IL POGGIO', '31€'],
  ]);
});

test('a name that wraps before its price is one entry', () => {
  const lines = buildColumn([
    'Kestrel Riesling\t36',
    buildSpacedRow('Stone Hill Founders Block'),
    'Cabernet Sauvignon\t90',
    buildSpacedRow('Red Gate Malbec\t32'),
  ]);

  expect(parseTexts(lines)).toEqual([
    'Kestrel Riesling',
    'Stone Hill Founders Block Cabernet Sauvignon',
    'Red Gate Malbec',
  ]);
});

test('a name that ends in a connective continues on the next line', () => {
  const lines = buildColumn([
    'Viña Alta Joven\t20',
    'Viña Alta Fermentado en',
    'Barrica\t30',
    'Casa Lume Soave\t24',
  ]);

  expect(parseTexts(lines)).toContain('Viña Alta Fermentado en Barrica');
});

test('a tasting note of several lines is not a drink', () => {
  const lines = buildColumn([
    'Stone Hill Merlot\t12',
    'Soft and round, with ripe plums and a long',
    'finish.',
    'Kestrel Riesling\t11',
    'Bright and racy with fresh limes',
  ]);

  expect(parseTexts(lines)).toEqual(['Stone Hill Merlot', 'Kestrel Riesling']);
});

test('a tasting note in capitals is not a drink', () => {
  const lines = buildColumn([
    'STONE HILL MERLOT',
    'SOFT AND ROUND WITH NOTES OF PLUM',
    'KESTREL RIESLING',
    'A RACY WINE WITH LIME AND SLATE',
  ]);

  expect(parseTexts(lines)).toEqual(['STONE HILL MERLOT', 'KESTREL RIESLING']);
});

test('a drink whose price OCR missed keeps its own entry', () => {
  const lines = buildColumn([
    'Night Shift\t7',
    'Low Tide\t6',
    'Green Room',
    'Old Quay\t9',
    'Foxglove\t7',
  ]);

  expect(parseTexts(lines)).toEqual([
    'Night Shift',
    'Low Tide',
    'Green Room',
    'Old Quay',
    'Foxglove',
  ]);
});

test('a numbered entry runs down to the price on its last line', () => {
  const lines = buildColumn(
    ['Night Shift', 'Low Tide', 'Green Room'].flatMap((name, index) => [
      `${index + 8} ${name}`,
      ...[
        '214 ratings',
        'Pale Ale · 5% ABV · Leeds',
        'Brewed with plenty of fresh citrus zest',
        'Taster €3.30',
      ].map(buildSmallRow),
    ]),
  );

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Night Shift', '€3.30'],
    ['Low Tide', '€3.30'],
    ['Green Room', '€3.30'],
  ]);
});

test('capitals on every second line group evenly spaced lines in pairs', () => {
  const lines = buildColumn([
    'NIGHT SHIFT',
    'Ironworks, Leeds',
    'LOW TIDE',
    'Harbor, Whitby',
    'GREEN ROOM',
    'Foxglove, Hull',
  ]);

  expect(parseTexts(lines)).toEqual(['NIGHT SHIFT', 'LOW TIDE', 'GREEN ROOM']);
});

test('a capitalized list of flavors is not a drink', () => {
  const lines = buildColumn(['Stone Hill', 'Plum, Cedar, Violet', 'Kestrel', 'Lime, Peach, Honey']);

  expect(parseTexts(lines)).toEqual(['Stone Hill', 'Kestrel']);
});

test('a labelled field belongs to the drink above it, also after a line of figures', () => {
  const lines = buildColumn(
    ['Night Shift', 'Low Tide'].flatMap((name) => [
      buildHeadingRow(name),
      'Style: Pale Ale',
      'ABV: 5.2%',
      'Hops: Citra',
    ]),
  );

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Low Tide']);
});

test('a wine with a vintage and no price is not the second line of the wine above', () => {
  const lines = buildColumn([
    'Stone Hill 2019\t48',
    'Kestrel 2021',
    'Red Gate 2020\t34',
    'Old Quay 2018',
    'Foxglove 2022\t40',
  ]);

  expect(parseTexts(lines)).toHaveLength(5);
});
