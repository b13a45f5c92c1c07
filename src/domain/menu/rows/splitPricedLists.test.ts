import {
  buildColumn,
  buildHeadingRow,
  parseTexts,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

test('a line of priced names gives an entry for each, also where it wraps', () => {
  const lines = buildColumn([
    buildHeadingRow('Gin'),
    'Kestrel 10 · Old Quay 11 · Foxglove 13',
    'Harbor Light 14 · Millrace 11',
    'Lantern 9',
  ]);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Kestrel', '10'],
    ['Old Quay', '11'],
    ['Foxglove', '13'],
    ['Harbor Light', '14'],
    ['Millrace', '11'],
    ['Lantern', '9'],
  ]);
});

test('an age before an origin does not split a line', () => {
  expect(parseTexts(buildColumn(['Glen Arran 16, Islay $14']))).toEqual(['Glen Arran 16, Islay']);
});
