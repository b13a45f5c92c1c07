import {
  buildColumn,
  buildHeadingRow,
  buildSmallRow,
  buildSpacedRow,
  parseTexts,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

const CARDS = [
  ['Ironworks', 'Night Shift', '$7'],
  ['Harbor', 'Low Tide', '$6'],
  ['Foxglove', 'Green Room', '$8'],
  ['Old Quay', 'Slipway', '$5'],
  ['Kestrel', 'Tall Mast', '$9'],
  ['Lantern', 'Late Ferry', '$4'],
  ['Millrace', 'Long Weekend', '$6'],
  ['Two Oars', 'Backwater', '$7'],
];

function buildCard([brewery, name, price]) {
  return [
    { text: brewery, size: 15, spaceAbove: 40 },
    { text: name, size: 26 },
    'Dark and smooth with roasted oats',
    buildSmallRow('5.2% ABV'),
    price,
  ];
}

function buildWine(name) {
  return [buildSpacedRow(name), 'Somerset, England', 'Soft and round with ripe plums', '$12.50'];
}

test('each card of a grid is one drink, with the brewery above its name and the price below', () => {
  const lines = [
    ...buildColumn(CARDS.slice(0, 4).flatMap(buildCard)),
    ...buildColumn(CARDS.slice(4).flatMap(buildCard), { x: 600 }),
  ];

  expect(parseTextsAndPrices(lines).sort()).toEqual(
    CARDS.map(([brewery, name, price]) => [`${brewery} ${name}`, price]).sort(),
  );
});

test('a paragraph with a vintage and a strength on different lines is one drink', () => {
  const names = ['LE FORNACI 2019', 'IL POGGIO 2020', 'LA TORRE 2021', 'CAMPO ALTO 2022'];
  const lines = buildColumn(
    names.flatMap((name) => [buildSpacedRow(`${name}\t24`), 'CASA LUME', 'ACCIAIO 12,5%']),
  );

  expect(parseTexts(lines)).toEqual(names);
});

test('a heading above a single paragraph is not part of it', () => {
  const lines = buildColumn([
    ...['Stone Hill', 'Red Gate', 'Kestrel', 'Old Quay'].flatMap(buildWine),
    { ...buildHeadingRow('Afterwards'), spaceAbove: 70 },
    ...buildWine('Foxglove'),
  ]);

  expect(parseTexts(lines).slice(4)).toEqual(['Foxglove']);
});
