import { matchLine, matchMenu } from '../../../../test/matchMenu';

const buildWine = (name, producer?) => ({ name, producer, category: 'wine' });
const buildBeer = (name, producer?) => ({ name, producer, category: 'beer' });
const buildSpirit = (name) => ({ name, category: 'spirit' });

const CLOUDY_BAY = buildWine('Cloudy Bay Sauvignon Blanc');

test.each([
  ['Cloudy Bay Sauv Blanc, Marlborough NZ 16/62', CLOUDY_BAY],
  ['C1oudy Bay Sauvignon Blanc', CLOUDY_BAY],
  ['SAUVIGNON BLANC | CLOUDY BAY | 2023', CLOUDY_BAY],
  ['104 Cloudy Bay Sauvignon Blanc (VG) 62', CLOUDY_BAY],
  ['Old Vine Zinfandel 2019 $14', buildWine('Old Vine Zinfandel')],
  ['Old Vine Zinfandel 2019 $14', buildWine('Old Vine Zinfandel', 'Bogle')],
  ['Ch. Leoville Barton 2015', buildWine('Château Léoville-Barton 2009')],
  ['Torbreck Syrah', buildWine('Shiraz', 'Torbreck')],
  ['Pinot Grigio', buildWine('Pinot Gris')],
  ['Kestrel Malbec, rich and plummy', buildWine('Kestrel Malbec')],
  ['Muga “Prado Enea” Gran Reserva', buildWine('Prado Enea', 'Bodegas Muga')],
  ['Guinness (4.2) 20 oz', buildBeer('Guiness')],
  ['Bells Two Hearted, American IPA, 7% ABV', buildBeer('Two Hearted', "Bell's Brewery")],
  ['Brew Dog Punk India Pale Ale', buildBeer('Punk IPA', 'BrewDog')],
  ['Foggy Morning Song', buildBeer('Sierra Nevada Foggy Morning Song')],
  ['Allagash White, Portland, Maine', buildBeer('Allagash White')],
  ['1664', buildBeer('1664', 'Kronenbourg')],
  ['Glenfiddich 12yr, Speyside', buildSpirit('Glenfiddich 12 Year Old')],
  ['Glenfiddich 12 14', buildSpirit('Glenfiddich 12')],
  ['Cloudy Bay Sauvignon Blanc 2022/23 Dry', CLOUDY_BAY],
  ['R. Mondavi Cabernet CA', buildWine('Robert Mondavi Cabernet Sauvignon')],
  ['Kestrel Maus Riesling', buildWine('Kestrel Haus Riesling')],
  ['Decoy Merlot by Duckhorn', buildWine('Decoy Merlot')],
  ['Volnay 1er Cru Mitans, Lafarge', buildWine('Lafarge Volnay Mitans')],
  ['Château Batailley, 5ème Cru Classé, Pauillac', buildWine('Château Batailley')],
  ['Muga Rva. 24 meses en barrica', buildWine('Muga Reserva')],
  ['Harbor Pale Ale 5.4', buildBeer('Harbor Pale Ale')],
  ['Harbor IPA Petaluma, CA', buildBeer('Harbor IPA')],
  ['Harbor Pils German Pilsner', buildBeer('Harbor Pils')],
  ['Peroni Nastro Azzurro', buildBeer('Peroni')],
  ['Corona', buildBeer('Corona Extra')],
  ['Talisker Aged 10 Years', buildSpirit('Talisker 10')],
  ['Staff Pick, Cloudy Bay Sauvignon Blanc', CLOUDY_BAY],
  ['Windy Cape Chenin Blanc, Western Cape', buildWine('Windy Cape Chenin Blanc')],
  ['Cloudy Bay Sauvignon Blanc Marlborouqh', CLOUDY_BAY],
  ['Guinness, Dublin', buildBeer('Guinness')],
  ['Guinness Nitro Stout', buildBeer('guiness')],
  ['Pliny the Elder, Russian River', buildBeer('Pliny')],
  ['Whispering Angel Rosé', buildWine('Whispering Angel')],
  ['Ballast Point Sculpin IPA', buildBeer('Sculpin')],
  ['Sculpin IPA', buildBeer('Ballast Point Sculpin')],
  ['Night Watch Stout - Imperial / Double', buildBeer('Night Watch')],
  ['Old Quay (90 proof)', buildSpirit('Old Quay')],
  ['Old Quay Silver Tequila', buildSpirit('Old Quay Silver')],
  ['Chablis Grand Cru Les Clos Kestrel', buildWine('Kestrel Chablis Les Clos')],
  ['Rosé, Kestrel “Morning Song”', buildWine('Kestrel Morning Song')],
  ['Kestrel, Napa', buildWine('Kestrel Cabernet Sauvignon')],
  ['Miihlberg Griiner Veltliner', buildWine('Mühlberg Grüner Veltliner')],
  ['Elkhom Merlot', buildWine('Elkhorn Merlot')],
  ['Harbor Bmwn Ale', buildBeer('Harbor Brown Ale')],
  ['Harbor Fog oe Bell', buildBeer('Harbor Fog Bell')],
  ['Pilsner, Harbor Brewing - Elm Falls, OR', buildBeer('Harbor Pilsner')],
  ['Harbor Porter, Tarn Cross, England', buildBeer('Harbor Porter')],
  ['Hefeweizen, Corbin Brothers', buildBeer('Corbin Hefeweizen')],
  ['Serenata, Bodegas Aubert Duret', buildWine('Serenata')],
  ['山崎 12', buildSpirit('山崎 12')],
])('"%s" is the logged %j', (line, drink) => {
  expect(matchLine(line, [drink]).bucket).toBe('had');
});

test.each([
  ['Keller Riesling Auslese', buildWine('Riesling Spätlese Feinherb', 'Keller')],
  ['Keller Riesling Auslese', buildWine('Riesling', 'Keller')],
  ['Glenfiddich 18', buildSpirit('Glenfiddich 12')],
  ['Glenfiddich 18', buildSpirit('Glenfiddich')],
  ['Muga Gran Reserva', buildWine('Muga Reserva')],
  ['Muga, gran reserva', buildWine('Muga Reserva')],
  ['Muga Reserva', buildWine('Muga Gran Reserva')],
  ['Johnnie Walker Blue', buildSpirit('Johnnie Walker Black')],
  ['Johnnie Walker Red Label', buildSpirit('Johnnie Walker Green Label')],
  ['Old Forester 1920', buildSpirit('Old Forester 1910')],
  ['Bulleit Rye', buildSpirit('Bulleit Bourbon')],
  ['Oyster Bay Sauvignon Blanc', CLOUDY_BAY],
  ['Oyster Bay Sauvignon Blanc', buildWine('Sauvignon Blanc', 'Cloudy Bay')],
  ['Cloudy Bay Chardonnay', CLOUDY_BAY],
  ['Cloudy Bay Cabernet Sauvignon', CLOUDY_BAY],
  ['Cloudy Bay “Te Koko” Sauvignon Blanc', CLOUDY_BAY],
  ['Sauvignon Blanc', CLOUDY_BAY],
  ['Meiomi Pinot Noir, California 2021 $14', buildWine('Pinot Noir')],
  ['Mosel Riesling', buildWine('Riesling')],
  ['Old Vine Zinfandel, Cline', buildWine('Old Vine Zinfandel', 'Bogle')],
  ['Vacheron Sancerre Rouge', buildWine('Vacheron Sancerre')],
  ['Aubert-Duret Brut Rosé', buildWine('Aubert-Duret Brut')],
  ['William Fèvre Chablis 1er Cru', buildWine('Chablis', 'William Fèvre')],
  ['Quince Sculpin, Ballast Point', buildBeer('Sculpin', 'Ballast Point')],
  ['Black Heron Pale Ale', buildBeer('Black Heron Ale')],
  ['Stone Double IPA', buildBeer('Stone IPA')],
  ['Jubilee, Fog Bell (Pale Ale)', buildBeer('Fog Bell Pale Ale')],
  ['Corona Light', buildBeer('Corona Extra')],
  ['Harbor 1702 Blanc', buildBeer('Harbor 1702')],
  ['Harbor 7th Anniversary IPA', buildBeer('Harbor 5th Anniversary IPA')],
  ['Martell V.S.O.P.', buildSpirit('Martell V.S.')],
  ['Stone Hill Red Blend', buildWine('Stone Hill Chardonnay')],
  ['Stone Hill Road, The Veil', buildWine('Stone Hill Road Merlot')],
  ['Harbor Weisse Bock', buildBeer('Harbor Weisse')],
  ['Macallan 12 18', buildSpirit('Macallan 18')],
  ['Harbor Blonde 0.0', buildBeer('Harbor')],
  ['Harbor IPA NA', buildBeer('Harbor')],
  ['Guinness Blonde', buildBeer('Guinness')],
  ['Guinness Stout', buildBeer('Guinness Blonde')],
  ['Pliny the Younger', buildBeer('Pliny')],
  ['Sculpin IPA', buildBeer('Habanero Sculpin')],
  ['Lager, Brooklyn', buildBeer('Lager')],
  ['Veuve Clicquot, La Grande Dame', buildWine('Veuve Clicquot')],
  ['Kestrel “Morning Song” Rosé', buildWine('Kestrel Morning Song')],
  ['Stone Hill Quarry II', buildWine('Stone Hill Quarry')],
  ['Sierra Nevada, Low Fog Bell, CA', buildBeer('Sierra Nevada')],
  ['Harbor, Fog Bell, CA', buildBeer('Harbor')],
  ['Porter, Corbin Brewing, Elm Falls, OR', buildBeer('Harbor Porter')],
  ['Serenata, Bodegas Aubert', buildWine('Serenata', 'Duret')],
  ['Serenata, Bodegas Aubert', buildWine('Duret Serenata')],
  ['Serenata Reserva, Bodegas Aubert', buildWine('Serenata')],
  ['Kestrel Merlot, Fog Bell Vineyard', buildWine('Kestrel Merlot')],
  ['Heineken 0.0', buildBeer('Heineken')],
  ['Heineken 0.0%', buildBeer('Heineken')],
])('"%s" is not the logged %j', (line, drink) => {
  expect(matchLine(line, [drink]).bucket).not.toBe('had');
});

test('a grape in its own field tells two wines of one name apart', () => {
  const journal = [{ name: 'Cloudy Bay', grapes: ['Sauvignon Blanc'] }];

  expect(matchLine('Cloudy Bay Chardonnay', journal).bucket).toBe('new');
});

test.each([
  ['Meiomi, California', 'had'],
  ['Silky, with ripe cherry', 'had'],
  ['Wine List', 'had'],
  ['La Crema, Sonoma', 'new'],
])('a Pinot Noir with the detail "%s" is %s after one by Meiomi', (detail, expected) => {
  const journal = [buildWine('Pinot Noir', 'Meiomi')];

  expect(matchLine({ text: 'Pinot Noir', detail }, journal).bucket).toBe(expected);
});

test('a qualifier on the next line tells two wines apart', () => {
  const line = { text: 'Muga', detail: 'Gran Reserva, Rioja' };

  expect(matchLine(line, [buildWine('Muga Reserva')]).bucket).toBe('new');
});

test('a heading supplies the grape that the line leaves out', () => {
  const lines = ['Foxglove', 'Kestrel'].map((text) => ({ text, detail: 'Chardonnay' }));
  const journal = [buildWine('Foxglove Cabernet'), buildWine('Kestrel Chardonnay')];

  expect(matchMenu(lines, journal).map(({ bucket }) => bucket)).toEqual(['new', 'had']);
});

test('the closest of several similar drinks is linked', () => {
  const journal = [buildBeer('Lagunitas'), buildBeer('Lagunitas IPA'), buildBeer('IPA')];

  expect(matchLine('Lagunitas IPA', journal).moment.name).toBe('Lagunitas IPA');
});

test('a drink is found among hundreds with the same name', () => {
  const journal = Array.from({ length: 300 }, (_, index) => buildWine('Malbec', `Finca ${index}`));

  expect(matchLine('Finca 250 Malbec', journal).moment.producer).toBe('Finca 250');
});

test('a had item gives the count, the last date and the latest rating', () => {
  const journal = [
    { ...CLOUDY_BAY, rating: 3, occurredAt: '2026-01-01T12:00:00.000Z' },
    { ...CLOUDY_BAY, id: 'latest', occurredAt: '2026-03-01T12:00:00.000Z' },
    { ...CLOUDY_BAY, rating: 4.5, occurredAt: '2026-02-01T12:00:00.000Z' },
  ];

  expect(matchLine(CLOUDY_BAY.name, journal)).toMatchObject({
    moment: { id: 'latest' },
    momentCount: 3,
    rating: 4.5,
    lastDate: '2026-03-01',
  });
});
