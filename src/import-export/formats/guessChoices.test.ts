import { planFile, toBytes } from '../../../test/importFiles';
import { parseImportFile } from '../parseImportFile';

function guessFromText(text) {
  return parseImportFile(toBytes(text)).preselectedChoices;
}

test.each(['Average rating', 'Community score', 'Purchase date', 'Storage location'])(
  'the column "%s" is not preselected',
  (column) => {
    expect(guessFromText(`Wine,${column}\nBarolo,4`).columns).toEqual({ name: 'Wine' });
  },
);

test('a French "Note" column of numbers is the rating', () => {
  const { columns } = guessFromText('Vin;Note;Commentaire\nChinon;16,5;Très bon');

  expect(columns).toEqual({ name: 'Vin', rating: 'Note', note: 'Commentaire' });
});

test.each([
  [[3, 4.5], 5],
  [[4, 7, 9], 10],
  [[15, 17.5], 20],
  [[88, 94], 100],
  [[3, 4, 4, 5, 45], 5],
])('the scores %j are out of %i', (scores, expected) => {
  const rows = scores.map((score) => `Barolo,${score}`);

  expect(guessFromText(['Wine,Score', ...rows].join('\n')).ratingScale).toBe(expected);
});

test('without a hint in the header, the drink names decide the category', () => {
  expect(guessFromText('Name,Rating\nHazy IPA,4\nOatmeal Stout,3').category).toBe('beer');
});

test('a column of categories gives each row its own', () => {
  const { moments } = planFile('Name,Type\nOne,Wine\nTwo,beer\nThree,Whisky');

  expect(moments.map(({ category }) => category)).toEqual(['wine', 'beer', 'spirit']);
});

test.each([
  ['Rating (out of 10)', 10],
  ['Score /20', 20],
  ['Stars 1-10', 10],
])('low scores under "%s" are out of %i', (column, expected) => {
  expect(guessFromText(`Wine,${column}\nBarolo,4\nSoave,5`).ratingScale).toBe(expected);
});

test('the styles of a mixed list give each row its category', () => {
  const { moments } = planFile('Name,Type\nA,Red\nB,IPA\nC,Single malt whisky\nD,White wine');

  expect(moments.map(({ category }) => category)).toEqual(['wine', 'beer', 'spirit', 'wine']);
});

test('a style that wine shares does not split a list of beers', () => {
  const { moments } = planFile('Name,Type\nA,Red\nB,IPA\nC,Stout\nD,Rye');

  expect(moments.map(({ category }) => category)).toEqual(['beer', 'beer', 'beer', 'beer']);
});

test('a year beside a month and a day is not the vintage', () => {
  expect(guessFromText('Beer,Year,Month,Day\nOrval,2023,3,14').columns.vintage).toBeUndefined();
});

test('without a style column, the names tell the categories of a mixed list apart', () => {
  const { moments } = planFile('Drink,Rating\nHazy IPA,4\nBarolo 2018,5\nLagavulin 16,4');

  expect(moments.map(({ category }) => category)).toEqual(['beer', 'wine', 'spirit']);
});
