import {
  buildColumn,
  buildHeadingRow,
  buildSmallRow,
  parseTexts,
} from '../../../../test/menuPages';

test('names that run into their descriptions are split off', () => {
  const lines = buildColumn([
    'Fog Bell is a soft wheat beer with notes of orange',
    'Low Tide: roasty and smooth with a dry finish',
    'North Pier. Brewed with five hops for a bitter bite',
  ]);

  expect(parseTexts(lines)).toEqual(['Fog Bell', 'Low Tide', 'North Pier']);
});

test('descriptions that start with capitalized words stay whole under their names', () => {
  const names = ['Fog Bell', 'Low Tide', 'North Pier'];
  const description = buildSmallRow('Maris Otter malt gives it a round and nutty finish');

  expect(parseTexts(buildColumn(names.flatMap((name) => [`${name}\t7`, description])))).toEqual(
    names,
  );
});

test('a producer before a colon is no field label', () => {
  const names = ['Kestrel’s: Fog Bell', 'Harbor: Low Tide', 'Old Mill: North Pier'];

  expect(parseTexts(buildColumn([buildHeadingRow('Bottles'), ...names]))).toEqual(names);
});

test('a quoted name in lowercase is no description', () => {
  const names = ['Stone Hill Quarry', 'Kestrel ‘little birds sing loudly’', 'Red Gate Reserve'];

  expect(parseTexts(buildColumn(names))).toEqual(names);
});
