import {
  buildColumn,
  buildHeadingRow,
  buildPage,
  buildSmallRow,
  parseEntries,
  parseTexts,
  parseTextsAndDetails,
  parseTextsAndPrices,
} from '../../../../test/menuPages';
import { parseMenuPage } from '../parseMenuPage';

test('a first line that only names a grape takes its producer from the second', () => {
  const lines = buildColumn([
    'Merlot\t12',
    buildSmallRow('Stone Hill'),
    'Riesling\t11',
    buildSmallRow('Kestrel'),
  ]);

  expect(parseTexts(lines)).toEqual(['Merlot, Stone Hill', 'Riesling, Kestrel']);
});

test('a vintage on the second line joins the name', () => {
  const lines = buildColumn(['Stone Hill Merlot\t12', buildSmallRow('2019 Sonoma')]);

  expect(parseTexts(lines)).toEqual(['Stone Hill Merlot 2019']);
});

test('the strength and what follows it move to the detail', () => {
  const lines = buildColumn(['Night Shift | 6.2% | Oatmeal Stout\t7', 'Low Tide (4.8%)\t6']);

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Night Shift', '6.2% | Oatmeal Stout'],
    ['Low Tide', '(4.8%)'],
  ]);
});

test('a description is detail only for a name that says nothing of the drink', () => {
  const lines = buildColumn([
    'Night Shift\t7',
    'A smooth stout with roasted barley',
    'Kestrel Riesling\t9',
    'Scented with rose petals and limes',
  ]);

  expect(parseTextsAndDetails(lines)).toEqual([
    ['Night Shift', 'A smooth stout with roasted barley'],
    ['Kestrel Riesling', undefined],
  ]);
});

test('a line that lists several brands gives an entry for each', () => {
  const lines = buildColumn(['Heineken, Guinness, Low Tide, Peroni\t6']);

  expect(parseTextsAndPrices(lines)).toEqual([
    ['Heineken', '6'],
    ['Guinness', '6'],
    ['Low Tide', '6'],
    ['Peroni', '6'],
  ]);
});

test('the commas in the name of one wine do not split it', () => {
  const name = 'Riesling, Kestrel, Alte Reben, Mosel';

  expect(parseTexts(buildColumn([`${name}\t36`]))).toEqual([name]);
});

test('the frame of an entry covers its lines and its price', () => {
  const lines = buildColumn(['Stone Hill Merlot\t12', buildSmallRow('Sonoma')]);

  expect(parseEntries(lines)[0].frame).toEqual({ left: 100, top: 100, width: 620, height: 45 });
});

test('the text that was left out can be restored, except section titles', () => {
  const lines = buildColumn([
    { text: 'The Copper Kettle', size: 44 },
    buildHeadingRow('On Tap'),
    'Night Shift\t7',
    buildSmallRow('Ironworks'),
    'Low Tide\t6',
    { text: 'Please tell us about any allergies', size: 14, spaceAbove: 200 },
  ]);

  const { omittedLines } = parseMenuPage(buildPage(lines));

  expect(omittedLines.map(({ text }) => text)).toEqual([
    'The Copper Kettle',
    'Ironworks',
    'Please tell us about any allergies',
  ]);
});

test('a beer and its brewery stay one entry, though both are brands', () => {
  expect(parseTexts(buildColumn(['Neck Oil, Beavertown\t6']))).toEqual(['Neck Oil, Beavertown']);
});

test('dietary marks are not part of a name', () => {
  expect(parseTexts(buildColumn(['Stone Hill Merlot (VG)\t12']))).toEqual(['Stone Hill Merlot']);
});

test('a producer on the first line takes the wine from the second', () => {
  const lines = buildColumn(['Stone Hill\t48', buildSmallRow('Founders Block Merlot')]);

  expect(parseTexts(lines)).toEqual(['Stone Hill Founders Block Merlot']);
});

test('a strength in degrees moves to the detail', () => {
  expect(parseTextsAndDetails(buildColumn(['Marée Basse 6,5°\t4,50']))).toEqual([
    ['Marée Basse', '6,5°'],
  ]);
});
