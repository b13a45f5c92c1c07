import { matchLine, matchMenu } from '../../../../test/matchMenu';

test.each([
  ['Old Vine Zinfandel 2019 $14', 'Old Vine Zinfandel'],
  ['#12 Vajra Barolo (2018) ........ 95', 'Vajra Barolo'],
  ["VIETTI BARBERA D'ASTI DOCG", "Vietti Barbera d'Asti"],
  ["BELL'S TWO HEARTED IPA 7% ABV 16oz $8", "Bell's Two Hearted IPA"],
  ['harbor light hazy ipa', 'Harbor Light Hazy IPA'],
  ['Albariño, Rías Baixas', 'Albariño'],
  ['Louis Jadot, Meursault, France', 'Louis Jadot Meursault'],
  ['Kestrel Malbec Argentina', 'Kestrel Malbec'],
  ['Pol Roger Brut NV (VG)', 'Pol Roger Brut'],
  ['Kestrel Malbec, rich and plummy', 'Kestrel Malbec'],
  ['KESTREL RIESLING ‘EN HAUT’ 2022 ALSACE', 'Kestrel Riesling ‘En Haut’'],
  ['Casa Lume Vermentino di Sardegna', 'Casa Lume Vermentino di Sardegna'],
  ['Mas Aubert « BIO » rouge AOP', 'Mas Aubert rouge'],
  ['Château Aubert, 3ème Cru Classé', 'Château Aubert'],
  ['Stone Hill “Serenity,” 2024', 'Stone Hill “Serenity”'],
  ['Glen Arran | 12 Year Old', 'Glen Arran 12 Year Old'],
  ['HARBOR PALE ALE, Harbor, CA', 'Harbor Pale Ale'],
  ['19 Crimes', '19 Crimes'],
  ['Old Forester 1920', 'Old Forester 1920'],
  ['Glenfiddich 12', 'Glenfiddich 12'],
  ['PBR', 'PBR'],
])('"%s" is logged as "%s"', (line, expected) => {
  expect(matchLine(line).drink.name).toBe(expected);
});

test('the fields and the inline price of a line are kept', () => {
  expect(matchLine('Vajra Barolo 2018 $95')).toMatchObject({
    drink: { category: 'wine', vintage: 2018, grapes: ['Nebbiolo'], region: 'Barolo' },
    price: '$95',
  });
});

test.each([
  ['Vajra Barolo ’19', 2019],
  ['2021er Kestrel Riesling', 2021],
  ["'97 Vajra Barolo", 1997],
  ["Spier '21 Gables' Chenin", undefined],
])('the vintage of "%s" is %s', (line, expected) => {
  expect(matchLine(line).drink.vintage).toBe(expected);
});

test('a had item inherits the fields of its drink, with the vintage of the line', () => {
  const fields = { producer: 'Vajra', grapes: ['Nebbiolo'], region: 'Piedmont', category: 'wine' };

  const result = matchLine('VAJRA ALBE 2020', [{ ...fields, name: 'Albe 2016', vintage: 2016 }]);

  expect(result.drink).toEqual({ ...fields, name: 'Albe', vintage: 2020 });
});

test('a continuation supplies the fields that the line lacks', () => {
  const { drink } = matchLine({ text: 'Pico Alto', detail: 'Rueda, 2023' });

  expect(drink).toMatchObject({ region: 'Rueda', grapes: ['Verdejo'], vintage: 2023 });
});

test('a term that a description mentions in passing is not a field', () => {
  const { drink } = matchLine({ text: 'Pico Alto', detail: 'Tastes much like a young Chablis' });

  expect(drink.region).toBeUndefined();
});

test('a heading that lists alternatives supplies neither', () => {
  const lines = ['Pico Alto', 'Luna'].map((text) => ({ text, detail: 'Champagne & Cava' }));

  expect(matchMenu(lines)[0].drink.region).toBeUndefined();
});

test.each([
  [{ text: 'Midnight Sun' }, 'wine'],
  [{ text: 'Guinness' }, 'beer'],
  [{ text: 'Midnight Sun 6.5%' }, 'beer'],
  [{ text: 'Midnight Sun', detail: 'Whiskies' }, 'spirit'],
  [{ text: 'Aberlour 12', detail: 'Rich sherry notes' }, 'spirit'],
])('the category of %j is %s', (line, expected) => {
  expect(matchLine(line).drink.category).toBe(expected);
});

test('a line without evidence takes the category of its neighbors', () => {
  const results = matchMenu(['Harbor IPA', 'Midnight Sun', 'Night Stout', 'House Merlot']);

  expect(results.map(({ drink }) => drink.category)).toEqual(['beer', 'beer', 'beer', 'wine']);
});

test('a name takes the grape of its heading, unless its appellation implies one', () => {
  const lines = ['Stone Hill, Sonoma', 'Aubert Chablis'].map((text) => ({
    text,
    detail: 'Chardonnay',
  }));

  const names = matchMenu(lines).map(({ drink }) => drink.name);

  expect(names).toEqual(['Stone Hill Chardonnay', 'Aubert Chablis']);
});
