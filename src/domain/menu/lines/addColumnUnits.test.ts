import { buildColumn, parseTextsAndPrices } from '../../../../test/menuPages';

const TABLE = { tabStops: [400, 550, 800] };

test('a number under "ABV" is not a price', () => {
  const lines = buildColumn(
    ['Beer\tABV\tStyle\tPrice', 'Night Shift\t6.2\tStout\t7', 'Low Tide\t4.8\tPilsner\t6'],
    TABLE,
  );

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Night Shift', '7'],
    ['Low Tide', '6'],
  ]);
});

test('a number under "Age" is part of the name', () => {
  const lines = buildColumn(
    ['Name\tAge\tRegion\tPrice', 'Glen Arran\t12\tIslay\t9', 'Ben Rioch\t18\tSpeyside\t16'],
    TABLE,
  );

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Glen Arran 12 Year', '9'],
    ['Ben Rioch 18 Year', '16'],
  ]);
});
