import { splitPrice } from './price';

test.each([
  ['Old Vine Zinfandel 2019 $14', 'Old Vine Zinfandel 2019', '$14'],
  ['Harbor Pils 7.50', 'Harbor Pils', '7.50'],
  ['Viña Alta 4,50 €', 'Viña Alta', '4,50 €'],
  ['Viña Alta 27 40€', 'Viña Alta 27', '40€'],
  ['Viña Alta € 28', 'Viña Alta', '€ 28'],
  ['Fjord Pils 89 kr', 'Fjord Pils', '89 kr'],
  ['Hauswein 24,-', 'Hauswein', '24,-'],
  ['Old Quay 23 MP', 'Old Quay 23', 'MP'],
  ['Stone Hill Merlot SOLD OUT', 'Stone Hill Merlot', 'SOLD OUT'],
  ['Grand Vin 1990 $1,250', 'Grand Vin 1990', '$1,250'],
  ['Stone Hill Merlot 9/34', 'Stone Hill Merlot', '9/34'],
  ['Stone Hill Merlot 9 | 34', 'Stone Hill Merlot', '9 | 34'],
  ['Stone Hill Merlot $9/glass $34/bottle', 'Stone Hill Merlot', '$9/glass $34/bottle'],
  ['Stone Hill Merlot BTL 85', 'Stone Hill Merlot', 'BTL 85'],
  ['Stone Hill Merlot 9 glass / 34 bottle', 'Stone Hill Merlot', '9 glass / 34 bottle'],
  ['Stone Hill Merlot.........14', 'Stone Hill Merlot', '14'],
  ['Stone Hill Merlot $14 Sonoma', 'Stone Hill Merlot Sonoma', '$14'],
  ['$7 Harbor Pils', 'Harbor Pils', '$7'],
  ['Harbor Pils 5.2% 16oz $7', 'Harbor Pils 5.2%', '16oz $7'],
  ['Glen Arran 12 - $18', 'Glen Arran 12', '$18'],
  ['Glen Arran 12 $ 18', 'Glen Arran 12', '$ 18'],
  ['Glen Arran 12 25ml 4.50', 'Glen Arran 12', '25ml 4.50'],
])('"%s" splits into "%s" and "%s"', (line, text, price) => {
  expect(splitPrice(line)).toEqual({ text, price });
});

test.each([
  'Glen Arran 12',
  'Stone Hill Merlot 2019',
  'Stone Hill Merlot 2019/20',
  'Harbor Pils 4.75%',
  'Harbor Pils ABV 4.75',
  'Harbor Pils 330ml',
  'Brut Nature, disgorged 04/23',
])('"%s" has no price', (line) => {
  expect(splitPrice(line)).toEqual({ text: line });
});
