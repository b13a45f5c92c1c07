/**
 * Comma-separated entries of `BRANDS`, by the terms of the drink that each name means on its own.
 */
export const BRANDS_BY_DESCRIPTION: Record<string, string> = {
  Champagne: `
    Billecart-Salmon, Bollinger, Dom Pérignon, Krug, Lanson, Laurent-Perrier, Louis Roederer, Moët,
    Perrier-Jouët, Piper-Heidsieck, Pol Roger, Ruinart, Taittinger, Veuve Clicquot`,
  'Rosé, Provence': 'Miraval, Whispering Angel',
  Rioja: 'Campo Viejo, Marqués de Riscal, Muga',

  Stout: 'Guinness',
  Lager: `
    Amstel, Asahi, Beck's, Bitburger, Bud Light, Budvar, Budweiser, Carling, Carlsberg, Coors,
    Corona, Dos Equis, Efes, Estrella, Estrella Galicia, Grolsch, Heineken, Jupiler, Kirin,
    Kronenbourg, Mahou, Michelob, Miller Lite, Modelo, Moretti, Pacifico, Peroni, Red Stripe,
    San Miguel, Sapporo, Singha, Staropramen, Stella Artois, Tecate, Tsingtao`,
  'Wheat Beer': 'Blue Moon, Erdinger, Franziskaner, Hoegaarden',
  Cider: 'Angry Orchard, Aspall, Bulmers, Kopparberg, Magners, Rekorderlig, Strongbow, Thatchers',

  'Single Malt, Islay': `
    Ardbeg, Bowmore, Bruichladdich, Bunnahabhain, Caol Ila, Kilchoman, Lagavulin, Laphroaig,
    Port Charlotte`,
  'Single Malt, Speyside': `
    Aberlour, Balvenie, Benriach, Cardhu, Cragganmore, Glenfarclas, Glenfiddich, Glenlivet,
    Glenrothes, Macallan`,
  'Single Malt, Highlands': `
    Aberfeldy, Clynelish, Dalmore, Dalwhinnie, Glendronach, Glenmorangie, Oban, Old Pulteney`,
  'Single Malt, Skye': 'Talisker',
  'Single Malt, Orkney': 'Highland Park',
  Scotch: "Ballantine's, Chivas, Dewar's, Famous Grouse, Johnnie Walker, Monkey Shoulder",
  Bourbon: `
    Angel's Envy, Basil Hayden, Blanton's, Booker's, Buffalo Trace, Bulleit, Eagle Rare,
    Elijah Craig, Evan Williams, Four Roses, Jim Beam, Knob Creek, Maker's Mark, Makers Mark,
    Old Forester, Weller, Wild Turkey, Woodford`,
  'Tennessee Whiskey': "George Dickel, Jack Daniel's, Jack Daniels",
  'Rye Whiskey': 'Rittenhouse, WhistlePig',
  'Irish Whiskey': 'Bushmills, Jameson, Redbreast, Teeling, Tullamore',
  'Japanese Whisky': 'Hakushu, Hibiki, Nikka, Yamazaki',
  Gin: "Beefeater, Bombay, Botanist, Hendrick's, Hendricks, Monkey 47, Roku, Sipsmith, Tanqueray",
  Vodka: "Absolut, Belvedere, Cîroc, Grey Goose, Ketel One, Smirnoff, Stoli, Tito's, Titos",
  Rum: 'Appleton, Bacardi, Captain Morgan, Diplomático, Havana Club, Mount Gay, Zacapa',
  Tequila: 'Casamigos, Clase Azul, Cuervo, Don Julio, Espolòn, Fortaleza, Herradura, Patrón',
  Mezcal: 'Del Maguey, Montelobos',
  Cognac: 'Courvoisier, Hennessy, Martell, Rémy Martin',
  Amaro: 'Averna, Cynar, Ramazzotti',
};
