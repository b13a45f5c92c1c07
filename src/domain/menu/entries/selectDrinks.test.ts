import { buildColumn, buildHeadingRow, parseTexts } from '../../../../test/menuPages';

test('a section of coffee or food has no entries', () => {
  const lines = buildColumn([
    buildHeadingRow('Coffee & Tea'),
    'Espresso\t3',
    'Flat White\t4',
    buildHeadingRow('On Tap'),
    'Low Tide\t6',
    'Night Shift\t7',
  ]);

  expect(parseTexts(lines)).toEqual(['Low Tide', 'Night Shift']);
});

test('a section of coffee stouts keeps its entries', () => {
  const lines = buildColumn([buildHeadingRow('Coffee Stouts'), 'Night Shift\t7', 'Early Riser\t8']);

  expect(parseTexts(lines)).toEqual(['Night Shift', 'Early Riser']);
});

test('a wine under a food heading is kept, since OCR may have missed its own heading', () => {
  const lines = buildColumn([
    buildHeadingRow('Snacks'),
    'Olives\t4',
    'Almonds\t4',
    'Stone Hill Merlot\t12',
  ]);

  expect(parseTexts(lines)).toEqual(['Stone Hill Merlot']);
});

test('a footer is not a drink, even with a price', () => {
  const lines = buildColumn([
    'Stone Hill Merlot\t12',
    'Kestrel Riesling\t11',
    { text: 'Corkage is charged per opened bottle $25', size: 14, spaceAbove: 100 },
  ]);

  expect(parseTexts(lines)).toEqual(['Stone Hill Merlot', 'Kestrel Riesling']);
});

test('soft drinks are left out under a heading that does not say what they are', () => {
  const lines = buildColumn([
    buildHeadingRow('On Tap'),
    'Low Tide\t6',
    'Night Shift\t7',
    buildHeadingRow('For the Driver'),
    'Orange Juice\t4',
    'Elderflower Pressé\t4',
    'Diet Coke\t3',
  ]);

  expect(parseTexts(lines)).toEqual(['Low Tide', 'Night Shift']);
});

test('one beer named after a soft drink is kept', () => {
  const lines = buildColumn(['Low Tide\t6', 'Comet Juice\t7']);

  expect(parseTexts(lines)).toEqual(['Low Tide', 'Comet Juice']);
});

test.each(['Corkage\t25', 'Coperto\t3', 'Mon-Fri 4-6pm', 'oldquay.com', 'Page 3'])(
  'the notice "%s" is not a drink',
  (notice) => {
    const lines = buildColumn([notice, 'Low Tide\t6', 'Night Shift\t7']);

    expect(parseTexts(lines)).toEqual(['Low Tide', 'Night Shift']);
  },
);
