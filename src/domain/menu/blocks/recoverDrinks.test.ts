import {
  buildColumn,
  buildHeadingRow,
  buildSmallRow,
  buildSpacedRow,
  parseTexts,
} from '../../../../test/menuPages';

test('a wine that stands apart from the list under it is no heading', () => {
  const lines = buildColumn([
    'Kestrel Syrah\t11',
    'Windy Cape Malbec\t12',
    buildSpacedRow('Stone Hill Merlot'),
    'Two Gates Pinot Noir\t14',
    'Old Mill Zinfandel\t13',
  ]);

  expect(parseTexts(lines)).toContain('Stone Hill Merlot');
});

test('a name after a gap in a list of bare names is no heading', () => {
  const lines = buildColumn([
    'Fog Bell',
    'Low Tide',
    buildSpacedRow('Deckhand'),
    'Slipway',
    'North Pier',
  ]);

  expect(parseTexts(lines)).toContain('Deckhand');
});

test('a heading in the type of the names does not hide the drink close under it', () => {
  const lines = buildColumn([
    ...['Kestrel Morning Light', 'Windy Cape Field Notes', 'Two Gates Long Acre'].flatMap(
      (name) => [buildSpacedRow(name), 'Loire, France\t48'],
    ),
    buildSpacedRow('Funky'),
    'Stone Hill Quarry',
    'Sicily, Italy\t52',
  ]);

  expect(parseTexts(lines)).toContain('Stone Hill Quarry');
});

test('a name under two lines of misread text gets an entry if small print follows it', () => {
  const lines = buildColumn([
    'Fog Bell\t7',
    buildHeadingRow('WRRX HKA'),
    { text: 'BKRA TTE', size: 28 },
    'Low Tide',
    buildSmallRow('Pale Ale'),
  ]);

  expect(parseTexts(lines)).toContain('Low Tide');
});

test('a second wine under a priced one is a drink whose price OCR missed', () => {
  const lines = buildColumn([
    ...['Kestrel Morning Light Old Vine Syrah', 'Windy Cape Malbec', 'Two Gates Gamay'].flatMap(
      (name) => [buildSpacedRow(`${name}\t12`), buildSmallRow('ripe and round with soft tannins')],
    ),
    buildSpacedRow('Stone Hill Merlot\t14'),
    'Old Mill Zinfandel',
    buildSpacedRow('Long Acre Grenache\t13'),
  ]);

  expect(parseTexts(lines)).toContain('Old Mill Zinfandel');
});

test('each wine of a dinner with one price is a drink', () => {
  const lines = buildColumn([
    ...['Kestrel Syrah\t11', 'Windy Cape Malbec\t12', 'Two Gates Gamay\t14'],
    buildHeadingRow('Harvest Supper\t90'),
    'Stone Hill Merlot',
    buildSmallRow('ripe and round with soft tannins'),
    'Old Mill Zinfandel',
  ]);

  expect(parseTexts(lines)).toContain('Old Mill Zinfandel');
});

test('a vintage on one row and a price on the next stay one drink in a list of one-line drinks', () => {
  const lines = buildColumn([
    'Kestrel Morning Light Old Vine Syrah, Sonoma Coast 2020\t41',
    'Windy Cape Malbec 2021\t42',
    'Two Gates Gamay 2022\t44',
    buildSpacedRow('The Quarry 2019'),
    'Stone Hill\t48',
    buildSpacedRow('Old Mill Zinfandel 2018\t43'),
  ]);

  expect(parseTexts(lines)).toHaveLength(5);
});
