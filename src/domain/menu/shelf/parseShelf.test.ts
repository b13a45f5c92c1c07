import {
  buildColumn,
  buildHeadingRow,
  buildLine,
  buildSmallRow,
  parseEntries,
  parseTexts,
  parseTextsAndDetails,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

function buildBottle(x: number, [brand, variety, ...smallPrint]: string[], top = 100) {
  const rows = [
    { text: brand, size: 36 },
    { text: variety, size: 24 },
    ...smallPrint.map(buildSmallRow),
  ];
  return buildColumn(rows, { x, top, align: 'center' });
}

function buildPriceTag(x: number, names: string[], price: string) {
  return buildColumn([...names.map(buildSmallRow), { text: price, size: 30 }], { x, top: 500 });
}

test('the lines of each label make one entry, from left to right', () => {
  const lines = [
    ...buildBottle(200, ['STONE HILL', 'Merlot', '2019', 'Sonoma'], 120),
    ...buildBottle(500, ['KESTREL', 'Riesling', 'Mosel']),
  ];

  expect(parseTextsAndDetails(lines)).toEqual([
    ['STONE HILL Merlot 2019', 'Sonoma'],
    ['KESTREL Riesling', 'Mosel'],
  ]);
});

test('repeated labels make one entry, even if OCR misreads a letter', () => {
  const lines = [
    ...buildBottle(200, ['KESTREL', 'Riesling']),
    ...buildBottle(500, ['KESTREL', 'Riesling']),
    ...buildBottle(800, ['KESTREI', 'Riesling']),
  ];

  expect(parseTexts(lines)).toEqual(['KESTREL Riesling']);
});

test.each([
  ['vintage', ['Merlot', '2018'], ['Merlot', '2019']],
  ['age', ['Single Malt', '12'], ['Single Malt', '18']],
  ['qualifier', ['Reserva'], ['Gran Reserva']],
])('labels that differ in their %s stay apart', (_difference, first, second) => {
  const lines = [
    ...buildBottle(200, ['KESTREL', ...first]),
    ...buildBottle(500, ['KESTREL', ...second]),
  ];

  expect(parseTexts(lines)).toHaveLength(2);
});

test('a price tag that repeats a label gives it its price', () => {
  const lines = [
    ...buildBottle(200, ['STONE HILL', 'Merlot', '2019']),
    ...buildBottle(500, ['KESTREL', 'Riesling']),
    ...buildPriceTag(130, ['Stone Hill', 'Merlot 750ml'], '$18.99'),
    ...buildPriceTag(430, ['Kestrel Riesling'], '$14.99'),
  ];

  expect(parseTextsAndPrices(lines)).toEqual([
    ['STONE HILL Merlot 2019', '$18.99'],
    ['KESTREL Riesling', '$14.99'],
  ]);
});

test('a tag with only a price belongs to the bottle above it', () => {
  const lines = [
    ...buildBottle(200, ['STONE HILL', 'Merlot']),
    ...buildBottle(500, ['KESTREL', 'Riesling']),
    ...buildPriceTag(450, [], '$14.99'),
  ];

  expect(parseEntries(lines).map(({ price }) => price)).toEqual([undefined, '$14.99']);
});

test('price tags make entries where no label is readable', () => {
  const lines = [
    ...buildPriceTag(130, ['Stone Hill', 'Merlot'], '$18.99'),
    ...buildPriceTag(430, ['Old Quay', 'Straight Rye'], '$34.99'),
  ];

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Stone Hill Merlot', '$18.99'],
    ['Old Quay Straight Rye', '$34.99'],
  ]);
});

test('two shelves are read from the top', () => {
  const lines = [
    ...buildBottle(200, ['OLD QUAY', 'Rye'], 700),
    ...buildBottle(500, ['FOXGLOVE', 'Gin'], 690),
    ...buildBottle(200, ['STONE HILL', 'Merlot']),
    ...buildBottle(500, ['KESTREL', 'Riesling']),
  ];

  expect(parseTexts(lines)).toEqual([
    'STONE HILL Merlot',
    'KESTREL Riesling',
    'OLD QUAY Rye',
    'FOXGLOVE Gin',
  ]);
});

test('short centered lists under headings are not labels', () => {
  const lines = [
    ...buildColumn([buildHeadingRow('Gin'), 'Foxglove', 'Blackwater'], { x: 200, align: 'center' }),
    ...buildColumn([buildHeadingRow('Rum'), 'Old Quay', 'Low Tide'], { x: 600, align: 'center' }),
  ];

  expect(parseTexts(lines)).toEqual(['Foxglove', 'Blackwater', 'Old Quay', 'Low Tide']);
});

test('a row of cans with one readable line each gives one entry per beer', () => {
  const lines = ['LOW TIDE', 'LOW TIDE', 'FOXGLOVE', 'FOXGLOVE'].map((text, index) =>
    buildLine(text, { x: 200 * index }),
  );

  expect(parseTexts(lines)).toEqual(['LOW TIDE', 'FOXGLOVE']);
});

test('the sign above a shelf is not a product', () => {
  const lines = [
    buildLine('White Wines', { top: 0, size: 40 }),
    ...buildBottle(200, ['KESTREL', 'Riesling'], 300),
    ...buildBottle(500, ['KESTREL', 'Riesling'], 300),
  ];

  expect(parseTexts(lines)).toEqual(['KESTREL Riesling']);
});
