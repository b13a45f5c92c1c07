import {
  buildColumn,
  buildHeadingRow,
  buildSmallRow,
  buildSpacedRow,
  parseEntries,
  parseTexts,
  parseTextsAndDetails,
  parseTextsAndPrices,
} from '../../../../test/menuPages';

test('a heading applies until the next one of its rank', () => {
  const lines = buildColumn([
    { text: 'Red Wines', size: 40 },
    buildHeadingRow('Rioja'),
    'Viña Alta\t30',
    'Los Olmos\t34',
    buildHeadingRow('Barolo'),
    'Villa Serra\t80',
  ]);

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Viña Alta', 'Rioja · Red Wines'],
    ['Los Olmos', 'Rioja · Red Wines'],
    ['Villa Serra', 'Barolo · Red Wines'],
  ]);
});

test('an unpriced grape above priced names is a heading, even in their type', () => {
  const lines = buildColumn([
    'Merlot',
    'Stone Hill\t40',
    'Ironworks\t44',
    'Riesling',
    'Kestrel\t36',
    'Foxglove\t38',
  ]);

  expect(parseEntries(lines).map(({ detail }) => detail)).toEqual([
    'Merlot',
    'Merlot',
    'Riesling',
    'Riesling',
  ]);
});

test('a heading in the words of the venue is recognized by its size', () => {
  const lines = buildColumn([buildHeadingRow('Easy Going'), 'Low Tide', 'Green Room', 'Foxglove']);

  expect(parseTexts(lines)).toEqual(['Low Tide', 'Green Room', 'Foxglove']);
});

test('on a page grouped by producer, the heading starts each name', () => {
  const lines = buildColumn([
    buildHeadingRow('Aubert'),
    'Brut Réserve\t90',
    'Les Crayères\t140',
    buildHeadingRow('Bellamy'),
    'Blanc de Blancs\t110',
    buildHeadingRow('Corbin'),
    'Brut Rosé\t95',
    'Le Moulin\t150',
    buildHeadingRow('Duret'),
    'Extra Brut\t85',
  ]);

  expect(parseTexts(lines)).toEqual([
    'Aubert Brut Réserve',
    'Aubert Les Crayères',
    'Bellamy Blanc de Blancs',
    'Corbin Brut Rosé',
    'Corbin Le Moulin',
    'Duret Extra Brut',
  ]);
});

test('a heading with a price passes it to the unpriced drinks under it', () => {
  const lines = buildColumn([
    buildHeadingRow('Drafts $6'),
    'Low Tide',
    'Green Room',
    buildHeadingRow('Cans $4'),
    'Night Shift',
    'Foxglove',
  ]);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Low Tide', '$6'],
    ['Green Room', '$6'],
    ['Night Shift', '$4'],
    ['Foxglove', '$4'],
  ]);
});

test('a heading with spaced letters is read as one word', () => {
  const lines = buildColumn(['W H I T E', 'Kestrel\t36', 'Foxglove\t38']);

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Kestrel', 'WHITE'],
    ['Foxglove', 'WHITE'],
  ]);
});

test('a heading in the type of the names is told from them by the space around it', () => {
  const lines = buildColumn([
    'Old Quay',
    buildSmallRow('Ironworks, Leeds'),
    { text: 'Easy Going', spaceAbove: 50 },
    buildSpacedRow('Low Tide'),
    buildSmallRow('Harbor, Whitby'),
    'Green Room',
    buildSmallRow('Foxglove, Hull'),
  ]);

  expect(parseTexts(lines)).toEqual(['Old Quay', 'Low Tide', 'Green Room']);
});

test('a style heading ends the previous one, even if it is smaller', () => {
  const lines = buildColumn([
    { text: 'Rosé Wines', size: 36 },
    'Foxglove\t30',
    buildHeadingRow('Red Wines'),
    'Stone Hill\t40',
  ]);

  expect(parseEntries(lines).map(({ detail }) => detail)).toEqual(['Rosé Wines', 'Red Wines']);
});

test('the town in the heading of a producer is detail', () => {
  const lines = buildColumn(
    ['Glenlivet (Ballindalloch)', 'Bowmore (Islay)'].flatMap((text) => [
      buildHeadingRow(text),
      'Darkest\t14',
      'Mariner\t16',
    ]),
  );

  expect(parseTextsAndDetails(lines)[0]).toEqual(['Glenlivet Darkest', '(Ballindalloch)']);
});

test('a section title among producers does not start a name', () => {
  const lines = buildColumn(
    ['Aubert', 'Bellamy', 'Corbin', 'Sommelier Selection'].flatMap((text) => [
      buildHeadingRow(text),
      'Morning Song\t44',
      'The Veil\t56',
    ]),
  );

  expect(parseTexts(lines).slice(-3)).toEqual(['Corbin The Veil', 'Morning Song', 'The Veil']);
});
