import { chooseSuggestion } from './chooseSuggestion';
import { LineScorer } from './LineScorer';

const CATALOG = [
  ['wine', 'Falkenberg', 'Riesling Kabinett, Mosel'],
  ['wine', 'Chateau Marelle', 'Pauillac'],
  ['wine', 'Château de Volnay', 'Volnay'],
  ['wine', 'Bodegas Altamira', 'Reserva, Rioja'],
  ['wine', 'Corvetto', 'Chianti, Rufina'],
  ['wine', 'Corvetto', 'Barolo, Brunate'],
  ['wine', 'Harlow', 'Chardonnay, Napa Valley'],
  ['wine', 'Harlow', 'Lot II Merlot'],
  ['wine', 'Pazo Lindeiro', 'Albariño'],
  ['wine', 'Domaine Les Vins', 'Pinot Noir'],
  ['wine', 'Pazo Herve', 'Albariño'],
  ['wine', 'Chateau Bellac', 'Haut-Medoc'],
  ['beer', 'Low Tide Brewing Company', 'Westcoast IPA'],
  ['beer', 'Low Tide Brewing Company', 'India Pale Ale'],
  ['beer', 'Low Tide Brewing Company', 'Foghorn Porter'],
  ['spirit', 'Glenmarrow', 'Single Malt 12 Year Old, Speyside'],
  ['spirit', 'Glenmarrow', '18 Year Old 46%'],
  ['spirit', 'Old Tanner', '1920 Bourbon'],
  ['spirit', 'Duvernay', 'VS Cognac'],
  ['spirit', undefined, 'Wardens Harbor Gin'],
  ['spirit', 'Santera', 'Rum'],
  ['spirit', 'Santora', 'Rum'],
].map(([category, producer, name], index) => ({
  id: String(index),
  metadata: { name, category, producer },
}));

function suggestName(line: string, knownTokens?) {
  return chooseSuggestion(line, new LineScorer(line, knownTokens).rankEntries(CATALOG));
}

test.each([
  ['misread letters', 'Fa1kenberg Rieslinq Kabinet, Mosel', 'Falkenberg Riesling Kabinett, Mosel'],
  ['another word order', 'BAROLO "BRUNATE", CORVETO', 'Corvetto Barolo, Brunate'],
  ['a space inside a word', 'Corvetto Bar olo Brunate', 'Corvetto Barolo, Brunate'],
  ['a missing space', 'PazoLindeiro Albariño', 'Pazo Lindeiro Albariño'],
  ['a missing accent', 'Pazo Lindeiro Albarino', 'Pazo Lindeiro Albariño'],
  ['a bare age', 'Glenmarrow 12', 'Glenmarrow 12 Year Old'],
  ['a misread age unit', 'Glenmarrow 12 Ycar Old', 'Glenmarrow 12 Year Old'],
  ['no region', 'Harlow Chardonay', 'Harlow Chardonnay'],
  ['no brewery', 'Foqhorn Porter', 'Foghorn Porter'],
  ['a country', 'Altamlra Reserva, Rioja, Spain', 'Bodegas Altamira Reserva, Rioja'],
])('a line with %s is corrected', (_label, line, expected) => {
  expect(suggestName(line)).toBe(expected);
});

test.each([
  ['leading vintage', '2019 Harlow Chardonay', 'Harlow Chardonnay 2019'],
  ['short vintage', "Harlow Chardonay '19", "Harlow Chardonnay '19"],
  ['two vintages', 'Harlow Chardonay 2019/2020', 'Harlow Chardonnay 2019 2020'],
  ['non-vintage mark', 'Harlow Chardonay N.V.', 'Harlow Chardonnay N.V.'],
  ['price', 'Harlow Chardonay 2019 $14', 'Harlow Chardonnay 2019 $14'],
  ['accents', 'CHÂTEAU MARELE', 'Château Marelle'],
  ['apostrophe', 'Warden’s Harbcr Gin', 'Warden’s Harbor Gin'],
])('a suggestion keeps the %s of the line', (_label, line, expected) => {
  expect(suggestName(line)).toBe(expected);
});

test.each([
  ['accents', 'Château Marelle Pauillac'],
  ['case and punctuation', 'CORVETTO - BAROLO BRUNATE'],
  ['word order', '2019 Chardonnay, Harlow'],
  ['company words', 'Low Tide Foghorn Porter'],
])('a name that differs only in %s is not offered', (_label, line) => {
  expect(new LineScorer(line).rankEntries(CATALOG)[0].score).toBeGreaterThan(0.95);
  expect(suggestName(line)).toBeUndefined();
});

test.each([
  ['another age', 'Glenmarow 15 Year Old'],
  ['no age', 'Glenmarow Single Malt'],
  ['another strength', 'Glenmarow 18 Year Old 43%'],
  ['another year in its name', 'Old Taner 1910 Bourbon'],
  ['another grade', 'Duvernai XO Cognac'],
  ['another numeral', 'Harlow Lot III Merlot'],
  ['another qualifier', 'Altamlra Gran Reserva, Rioja'],
  ['another vineyard', 'Corveto Barolo, Cannubi'],
  ['no vineyard', 'Corveto Barolo'],
  ['no subregion', 'Corveto Chianti'],
  ['another region', 'Harlow Chardonay, Sonoma Coast'],
  ['an estate bottling', 'Harlow Estate Chardonay'],
  ['a common word in place of a name', 'Pazo Pere Albarino'],
  ['a longer producer name', 'Chateau Haut-Bellac Haut-Medoc'],
  ['a vintage joined to a word', 'Harlow Chardonnay19'],
  ['a grape alone', 'Pinot Noit'],
  ['a style alone', 'West Coast IPA'],
  ['a lone misread word', 'Marele'],
  ['another style', 'Low Tlde Pale Ale'],
  ['another producer', 'Lindenberg Riesling Kabinett, Mosel'],
  ['another kind of winery', 'Domaine Marelle Pauillac'],
  ['no producer', 'Rieslinq Kabinett, Mosel'],
  ['only the region that a producer is named after', 'Volnai'],
])('a line with %s scores under 0.85', (_label, line) => {
  expect(new LineScorer(line).rankEntries(CATALOG)[0].score).toBeLessThan(0.85);
});

test('a producer that the catalog knows is not corrected to a similar one', () => {
  const knownTokens = { anywhere: ['corvetti'], inContext: [] };

  expect(suggestName('Corvetti Chianti Rufina', knownTokens)).toBeUndefined();
});

test('a line that is equally near two names gets no suggestion', () => {
  expect(suggestName('Santcra Rum')).toBeUndefined();
});

test.each([
  [0.85, 'Sancerre Blanc'],
  [0.849, undefined],
])('a candidate that scores %s gives the suggestion %s', (score, expected) => {
  const candidate = { id: '1', score, metadata: { name: 'Sancerre Blanc', category: 'wine' } };

  expect(chooseSuggestion('Sancere Blanc', [candidate])).toBe(expected);
});
