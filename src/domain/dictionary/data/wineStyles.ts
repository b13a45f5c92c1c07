import type { StyleData } from './tables';

export const WINE_STYLES: StyleData = {
  generic: [
    [
      'Red | Red Wine | Reds | Rouge | Rouges | Rosso | Rossi | Tinto | Tintos | Rotwein | Rotweine | Rode Wijn | Rode Wijnen',
      'red',
    ],
    [
      'White | White Wine | Whites | Blanc | Blancs | Bianco | Bianchi | Blanco | Blancos | Branco | Brancos | Weisswein | Weissweine | Witte Wijn | Witte Wijnen',
      'white',
    ],
  ],
  families: [
    [
      'Rosé | Rosé Wine | Rosés | Rosado | Rosados | Rosato | Rosati | Blush | Chiaretto | Roséwein',
      'rose',
    ],
    ['Orange Wine | Skin Contact | Amber Wine | Vin Orange | Ramato', 'white'],
    [
      'Sparkling | Sparkling Wine | Bubbles | Fizz | Brut | Spumante | Spumanti | Bollicine | Espumoso | Espumosos | Espumante | Mousseux | Bulles | Schaumwein | Bubbly | Effervescents | Espumantes | Mousserend | Schaumweine',
      'white',
    ],
    [
      'Dessert | Dessert Wine | Sweet Wine | Moelleux | Vino Dulce | Dessert Wines | Sweet Wines',
      'white',
    ],
    ['Fortified | Fortified Wine | Vin Doux Naturel | Generosos', 'red'],
    ['Natural Wine | Vin Nature'],
    ['Sake', 'white'],
    ['Sangria', 'red'],
    ['Mulled Wine | Glühwein | Vin Chaud', 'red'],
  ],
  byParent: {
    Red: [
      ['Red Blend'],
      ['Bordeaux Blend | Meritage'],
      ['Rhône Blend | GSM'],
      ['Super Tuscan'],
      ['Appassimento'],
      ['Nouveau'],
    ],
    White: [
      ['White Blend'],
      ['Vin Jaune'],
      ['Retsina'],
      ['Gemischter Satz'],
      ['Kabinett'],
      ['Spätlese'],
      ['Auslese'],
    ],
    Rosé: [['White Zinfandel | White Zin']],
    Sparkling: [
      ['Crémant'],
      ['Extra Brut'],
      ['Brut Nature | Zero Dosage | Pas Dosé'],
      ['Pét-Nat | Pétillant Naturel | Petnat | Méthode Ancestrale | Col Fondo | Méthode Ancestral'],
      ['Blanc de Blancs'],
      ['Blanc de Noirs'],
      ['Sekt'],
      ['Frizzante'],
      ['Traditional Method | Metodo Classico | Méthode Traditionnelle | Cap Classique'],
    ],
    Dessert: [
      ['Late Harvest | Vendange Tardive | Vendanges Tardives'],
      ['Ice Wine | Icewine | Eiswein'],
      ['Beerenauslese'],
      ['Trockenbeerenauslese'],
      ['Passito'],
      ['Recioto'],
      ['Vin Santo'],
      ['Aszú'],
    ],
    Fortified: [
      ['Port | Porto | Oporto'],
      ['Sherry', 'white'],
      ['Madeira'],
      ['Marsala'],
      ['Vermouth | Vermut'],
    ],
    Port: [
      ['Tawny Port | Tawny'],
      ['Ruby Port'],
      ['Vintage Port'],
      ['Late Bottled Vintage | LBV'],
      ['White Port', 'white'],
    ],
    Sherry: [
      ['Fino'],
      ['Manzanilla'],
      ['Amontillado'],
      ['Oloroso'],
      ['Palo Cortado'],
      ['Cream Sherry'],
    ],
    Sake: [['Junmai'], ['Ginjo'], ['Daiginjo'], ['Nigori']],
  },
};
