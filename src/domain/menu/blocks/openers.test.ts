import {
  buildColumn,
  buildHeadingRow,
  buildSpacedRow,
  parseTexts,
  parseTextsAndDetails,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

test('a style with a price is the heading of the brands under it', () => {
  const lines = buildColumn(['Gin $8', 'Beefeater', 'Tanqueray']);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Beefeater', '$8'],
    ['Tanqueray', '$8'],
  ]);
});

test('a wine whose frame is a little larger is not the heading of the next wines', () => {
  const lines = buildColumn([
    buildHeadingRow('Wines'),
    'Old Quay Syrah',
    { text: 'Stone Hill Merlot', size: 23 },
    'Kestrel Riesling',
    'Red Gate Malbec',
  ]);

  expect(parseTexts(lines)).toHaveLength(4);
});

test('a heading in the margin applies to the rows beside it', () => {
  const rows = [
    'Stone Hill\t12',
    'Red Gate\t11',
    'Old Quay\t9',
    'Kestrel\t11',
    'Foxglove\t9',
    'Millrace\t8',
  ];
  const lines = [
    ...buildColumn(['Reds', { text: 'Whites', spaceAbove: 80 }], { top: 88 }),
    ...buildColumn(
      rows.map((row, index) => (index === 3 ? buildSpacedRow(row) : row)),
      { x: 300 },
    ),
  ];

  expect(parseTextsAndDetails(lines).slice(2, 4)).toEqual([
    ['Old Quay', 'Reds'],
    ['Kestrel', 'Whites'],
  ]);
});

test('brands that only space sets apart from priced rows are producers', () => {
  const lines = buildColumn(
    ['Glenlivet', 'Bowmore'].flatMap((text) => [
      { text, spaceAbove: 20 },
      { text: 'Small Cask\t12', spaceAbove: 15 },
      ...['Darkest\t14', 'Mariner\t16', 'Tempest\t18'],
    ]),
  );

  expect(parseTexts(lines).slice(3, 5)).toEqual(['Glenlivet Tempest', 'Bowmore Small Cask']);
});

test('a title may have adjectives', () => {
  const lines = buildColumn(['Bold Reds', 'Stone Hill', 'Red Gate']);

  expect(parseTexts(lines)).toEqual(['Stone Hill', 'Red Gate']);
});

test('a color above a grape is a heading', () => {
  const lines = buildColumn([
    'Red',
    'Merlot',
    'ripe and round with soft tannins\t9',
    buildSpacedRow('White'),
    'Riesling',
    'lean and zesty with notes of lime\t8',
  ]);

  expect(parseTexts(lines)).toEqual(['Merlot', 'Riesling']);
});
