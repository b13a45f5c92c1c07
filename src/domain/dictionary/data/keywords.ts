import type { Category } from '../../drink';

/** Comma-separated words that point to a category without naming a grape, style or region. */
export const KEYWORDS: Record<Category, string> = {
  wine: `
    1er cru, AOC, AOP, azienda, bodega, bodegas, cantina, cantine, carafe, castello, cavas,
    cellars, champagnes, château, classico, clos, coteaux, crianza, cru, cuvée, côtes, D.O.,
    demi-sec, DOC, DOCa, DOCG, domaine, fattoria, feinherb, finca, grand cru, halbtrocken,
    herdade, IGP, IGT, magnum, NV, old vine, old vines, pinot, podere, premier cru, quinta,
    riserva, roble, superiore, sur lie, tenuta, trocken, vieilles vignes, vin, vineyard,
    vineyards, vinho, vinhos, vini, vino, vinos, vins, viña, wein, weine, weingut, wijn, wijnen,
    wine, winery, wines`,
  beer: `
    alla spina, alus, beer, beers, bier, biere, bieren, birra, birre, birrificio, bières,
    brauerei, brew, breweries, brewers, brewery, brewhouse, brewing, brewpub, brews, brouwerij,
    browar, bryggeri, bryghus, bräu, cans, cervecería, cerveja, cervejas, cerveza, cervezas, DDH,
    draft, drafts, draught, growler, hop, hopped, hoppy, hops, IBU, keg, nitro, pint, pints, pivo,
    pivovar, piwo, pression, tap, taps, vom Fass, øl`,
  spirit: `
    agave, alcools, ans d'âge, añejo, bottled in bond, cask strength, daiquiri, destilados,
    digestif, digestifs, digestivi, digestivos, distillati, distillers, distillery, distilling,
    highball, liquor, liquors, malts, margarita, mojito, negroni, old fashioned, overproof,
    port cask, port wood, proof, schnäpse, sherry cask, sherry oak, single barrel, small batch,
    spirit, spirits, spiritueux, spirituosen, sterke dranken, VSOP, XO, year old, years old, yo,
    yr, yrs`,
};
