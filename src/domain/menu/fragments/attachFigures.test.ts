import {
  buildColumn,
  buildHeadingRow,
  buildSpacedRow,
  parseEntries,
  parseTexts,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

test('a separate price belongs to the text on its left', () => {
  const lines = buildColumn(['Harbor Pils\t7', 'Night Shift Stout\t8.50']);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Harbor Pils', '7'],
    ['Night Shift Stout', '8.50'],
  ]);
});

test('the prices of several servings are joined', () => {
  const lines = buildColumn(['\t175ml\tBottle', 'Stone Hill Merlot\t7.50\t28.00'], {
    tabStops: [600, 700],
  });

  expect(parseTextsAndPrices(lines)).toEqual([['Stone Hill Merlot', '7.50 / 28.00']]);
});

test('a vintage column joins the name and is not a price', () => {
  const lines = buildColumn(['Maison Aubert Brut\tNV\t90', 'Maison Aubert Rosé\t2015\t140'], {
    tabStops: [600, 700],
  });

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Maison Aubert Brut NV', '90'],
    ['Maison Aubert Rosé 2015', '140'],
  ]);
});

test('a vintage column before the names joins them', () => {
  const lines = buildColumn(['2019\tStone Hill Merlot\t40', '2021\tKestrel Riesling\t36'], {
    tabStops: [170, 700],
  });

  expect(parseTexts(lines)).toEqual(['Stone Hill Merlot 2019', 'Kestrel Riesling 2021']);
});

test('the bin numbers of a second column are not prices of the first', () => {
  const lines = [
    ...buildColumn(['101\tStone Hill Merlot\t40', '102\tKestrel Riesling\t36'], {
      tabStops: [150, 500],
    }),
    ...buildColumn(['201\tViña Alta Rioja\t44', '202\tCasa Lume Soave\t32'], {
      x: 600,
      tabStops: [650, 1000],
    }),
  ];

  expect(parseEntries(lines).map(({ price }) => price)).toEqual(['40', '36', '44', '32']);
});

test('a price on a line of its own belongs to the centered entry above it', () => {
  const lines = buildColumn(
    [
      'Stone Hill Merlot',
      'Soft and round with ripe plums',
      '12 / 44',
      buildSpacedRow('Kestrel Riesling'),
      'Bright and racy with fresh limes',
      '11 / 40',
    ],
    { x: 500, align: 'center' },
  );

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Stone Hill Merlot', '12 / 44'],
    ['Kestrel Riesling', '11 / 40'],
  ]);
});

test('a price column before the names belongs to them', () => {
  const lines = buildColumn(['$7\tHarbor Pils', '$8\tNight Shift Stout'], { tabStops: [170] });

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Harbor Pils', '$7'],
    ['Night Shift Stout', '$8'],
  ]);
});

test('a strength column is detail', () => {
  const lines = buildColumn(['Harbor Pils\t4.8%\t7'], { tabStops: [500, 700] });

  expect(parseEntries(lines)).toMatchObject([{ text: 'Harbor Pils', detail: '4.8%', price: '7' }]);
});

test('a serving size beside a heading is not its price', () => {
  const lines = buildColumn([buildHeadingRow('Easy Going\t14 cl'), 'Viña Alta\t5', 'Casa Lume\t6']);

  expect(parseTexts(lines)).toEqual(['Viña Alta', 'Casa Lume']);
});

test('a label that repeats before prices is not a drink', () => {
  const names = ['Stone Hill Merlot', 'Kestrel Riesling', 'Red Gate Malbec'];
  const lines = buildColumn(
    names.map((name) => `${name}\t$30\tClub $24`),
    { tabStops: [600, 750] },
  );

  expect(parseTextsAndPrices(lines)).toEqual(names.map((name) => [name, '$30 / $24']));
});

test('on a page with prices under names, a price stays in its own column', () => {
  const lines = [
    ...buildColumn(['Tide', '$7.50 / $28.00', 'Quay', '$8.50 / $32.00', 'Reef', '$5.50 / $20.00']),
    ...buildColumn(['Oars', '$6.50 / $24.00', 'Mill', '$9.50 / $36.00'], { x: 600, top: 130 }),
  ];

  expect(parseTextsAndPrices(lines)).toContainEqual(['Oars', '$6.50 / $24.00']);
});

test('a number before a dash and a price stays in the name', () => {
  const lines = buildColumn(['Glen Arran 10 - 13', 'Old Quay - 9', 'Kestrel - 11']);

  expect(parseTextsAndPrices(lines)[0]).toEqual(['Glen Arran 10', '13']);
});
