import {
  buildColumn,
  buildLine,
  parseTexts,
  parseTextsAndDetails,
} from '../../../../test/menuPages';

test('three columns are read one after another', () => {
  const lines = [
    ...buildColumn(['Night Shift $7', 'Low Tide $6']),
    ...buildColumn(['Green Room $8', 'Old Quay $9'], { x: 500 }),
    ...buildColumn(['Blackwater $9', 'Foxglove $7'], { x: 900 }),
  ];

  expect(parseTexts(lines)).toEqual([
    'Night Shift',
    'Low Tide',
    'Green Room',
    'Old Quay',
    'Blackwater',
    'Foxglove',
  ]);
});

test('a heading across two columns applies to both, down to the next such heading', () => {
  const lines = [
    buildLine('White Wines', { x: 500, top: 40, size: 30, align: 'center' }),
    ...buildColumn(['Kestrel\t9', 'Casa Lume\t8'], { tabStops: [440] }),
    ...buildColumn(['Foxglove\t7'], { x: 540, tabStops: [900] }),
    buildLine('Red Wines', { x: 500, top: 240, size: 30, align: 'center' }),
    ...buildColumn(['Stone Hill\t9'], { top: 300, tabStops: [440] }),
    ...buildColumn(['Ironworks\t8'], { x: 540, top: 300, tabStops: [900] }),
  ];

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Kestrel', 'White Wines'],
    ['Casa Lume', 'White Wines'],
    ['Foxglove', 'White Wines'],
    ['Stone Hill', 'Red Wines'],
    ['Ironworks', 'Red Wines'],
  ]);
});
