import * as fc from 'fast-check';
import {
  buildColumn,
  buildLine,
  buildPage,
  parseEntries,
  parseTexts,
  parseTextsAndPrices,
  rotateLines,
} from '../../../test/menuPages';
import { parseMenuPage } from './parseMenuPage';

const PRICED_WINES = [
  ['Stone Hill Founders Block Merlot 2019', '48'],
  ['Kestrel Riesling', '36'],
  ['Viña Alta Rioja Gran Reserva 2015', '72'],
  ['Casa Lume Soave', '32'],
  ['Maison Aubert Blanc de Blancs', '95'],
  ['Red Gate Malbec', '34'],
];
const WINE_LIST = buildColumn(PRICED_WINES.map((cells) => cells.join('\t')));

test('a page without text has no entries', () => {
  expect(parseMenuPage(buildPage([]))).toEqual({ entries: [], omittedLines: [] });
});

test('a plain list gives one entry per line, whatever the order of its names', () => {
  const names = [
    'Pinot Noir',
    'Chablis',
    'PBR',
    'IPA',
    'Guinness',
    'Stone Hill Merlot 2019',
    'Kestrel Riesling 2021',
    'Glen Arran 12',
    'NIGHT SHIFT',
    'Low Tide',
    'House red',
    'Château de la Tour Blanche',
    'del Sol',
  ];

  fc.assert(
    fc.property(fc.shuffledSubarray(names), (list) => {
      expect(parseTexts(buildColumn(list))).toEqual(list);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('lines that are only a number or shorter than three letters are dropped', () => {
  const lines = buildColumn(['42', 'ab', '***', 'Low Tide']);

  expect(parseTexts(lines)).toEqual(['Low Tide']);
});

test('a short or numeric line is kept if it is the name of a known drink', () => {
  const page = buildPage(buildColumn(['805\t6', '4B $5', 'Low Tide\t7']));

  const { entries } = parseMenuPage(page, (text) => ['805', '4B'].includes(text));

  expect(entries.map(({ text }) => text)).toEqual(['805', '4B', 'Low Tide']);
});

test('a brand with fewer than three letters is kept', () => {
  expect(parseTexts(buildColumn(['J&B\t7', 'Glen Arran\t9']))).toEqual(['J&B', 'Glen Arran']);
});

test('a price may have a thousands separator', () => {
  expect(parseTextsAndPrices(buildColumn(['Stone Hill\t1,450']))).toEqual([
    ['Stone Hill', '1,450'],
  ]);
});

test('a price before the first name does not belong to the heading above it', () => {
  const lines = buildColumn(['Wines by the Glass', '$12\tStone Hill', '$11\tKestrel'], {
    tabStops: [200],
  });

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Stone Hill', '$12'],
    ['Kestrel', '$11'],
  ]);
});

test('an unpriced list of brands beside a priced one is not a table', () => {
  const lines = [
    ...buildColumn(['Guinness', 'Peroni', 'Duvel']),
    ...buildColumn(['Corona $5', 'Orval $8', 'Asahi $6'], { x: 600 }),
  ];

  expect(parseTexts(lines)).toHaveLength(6);
});

test('a line that OCR broke in two is rejoined', () => {
  const start = buildLine('Stone Hill');
  const end = buildLine('Merlot $12', { x: start.frame.left + start.frame.width + 8 });

  expect(parseTextsAndPrices([start, end])).toEqual([['Stone Hill Merlot', '$12']]);
});

test('a line that OCR ran across two columns is split after the first price', () => {
  const lines = [buildLine('Night Shift $7 Low Tide $6')];

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Night Shift', '$7'],
    ['Low Tide', '$6'],
  ]);
});

test.each([-7, -3, 2, 5])(
  'prices stay with their names in a photo tilted by %d degrees',
  (degrees) => {
    expect(parseTextsAndPrices(rotateLines(WINE_LIST, degrees))).toEqual(PRICED_WINES);
  },
);

test('the order of the OCR lines does not matter', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(WINE_LIST, { minLength: WINE_LIST.length }), (lines) => {
      expect(parseTextsAndPrices(lines)).toEqual(PRICED_WINES);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('a page of 1,000 lines keeps every drink', () => {
  const rows = Array.from({ length: 500 }, (_, index) => `Stone Hill Lot ${index}\t$12`);

  expect(parseTexts(buildColumn(rows))).toHaveLength(500);
});

test('any text and frames give entries that have text and a finite frame', () => {
  const word = fc.constantFrom(
    'Merlot',
    'RED',
    'Wines',
    'with',
    'Kestrel',
    '$9',
    '12',
    '2019',
    '5%',
    '...',
    '|',
    '(',
    ',',
    'Guinness,',
    'Peroni,',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word).map((words) => words.join(' ')),
  );
  const coordinate = fc.oneof(
    { arbitrary: fc.nat(300), weight: 20 },
    { arbitrary: fc.double(), weight: 1 },
  );
  const frame = fc.record({
    left: coordinate,
    top: coordinate,
    width: coordinate,
    height: coordinate,
  });

  fc.assert(
    fc.property(fc.array(fc.record({ text, frame }), { maxLength: 40, size: 'max' }), (lines) => {
      for (const entry of parseEntries(lines)) {
        expect(entry.text.trim()).not.toBe('');
        expect(Object.values(entry.frame).every(Number.isFinite)).toBe(true);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
