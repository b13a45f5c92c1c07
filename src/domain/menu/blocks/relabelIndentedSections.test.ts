import { buildColumn, buildSmallRow, parseTexts } from '../../../../test/menuPages';

const INDENTED_COLUMN = { tabStops: [136, 700] };

test('a producer and town above indented wines start the name of each wine', () => {
  const lines = buildColumn(
    [
      'Aubert, Sallow',
      '\tMerlot 2019\t30',
      '\tMorning Song 2020\t42',
      'Bellamy, Tarn Cross',
      '\tRiesling 2022\t28',
      'Corbin, Elmstead',
      '\tThe Veil 2018\t55',
      '\tSyrah 2021\t38',
      'Duret, Ashby',
      '\tGamay 2023\t31',
    ],
    INDENTED_COLUMN,
  );

  expect(parseTexts(lines)).toEqual([
    'Aubert Merlot 2019',
    'Aubert Morning Song 2020',
    'Bellamy Riesling 2022',
    'Corbin The Veil 2018',
    'Corbin Syrah 2021',
    'Duret Gamay 2023',
  ]);
});

test('a town in small type under a producer does not replace the producer', () => {
  const rows = ['Aubert', 'Bellamy', 'Corbin', 'Duret'].flatMap((producer) => [
    producer,
    buildSmallRow('Tarn Cross'),
    '\tMorning Song 2020\t42',
    '\tThe Veil 2018\t55',
  ]);

  expect(parseTexts(buildColumn(rows, INDENTED_COLUMN))).toContain('Bellamy The Veil 2018');
});

test('a single indented row under each name is its second line', () => {
  const rows = ['Morning Song', 'The Veil', 'Old Quay'].flatMap((name) => [
    name,
    buildSmallRow('\tSonoma 2020\t42'),
  ]);

  expect(parseTexts(buildColumn(rows, INDENTED_COLUMN))).toEqual([
    'Morning Song 2020',
    'The Veil 2020',
    'Old Quay 2020',
  ]);
});
