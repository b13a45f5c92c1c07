function toWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Articles, prepositions and conjunctions, which stay lowercase inside a name. */
export const CONNECTIVES = toWordSet(`
  a and au aux by d da das de degli dei del dell della delle der des di do du e el en et from il l
  la las le les los of sur the und van vom von y
`);

/** Words that a menu adds to a producer's name, or drops from it. */
export const COMPANY_WORDS = toWordSet(`
  ab ag agricola azienda az beer beers bierbrouwerij birrificio bodega bodegas brasserie brauerei
  breweries brewers brewery brewhouse brewing brewpub brouwerij browar bryggeri bryghus cantina
  cantine cellars cerveceria ch chateau cidery co company distillers distillery distilling dom
  domaine domaines estate estates family famille fattoria fils freres gmbh inc llc ltd maison pere
  pivovar privatbrauerei tenuta vina vineyard vineyards weingut wine winery wines
`);

/** Appellation classes, dietary marks and packaging: they never tell two drinks apart. */
const LISTING_WORDS = toWordSet(`
  aoc aop ava bin bio bottled can cans cuvee doc doca docg dop draft draught fass fut gf igp igt keg
  list magnum menu monopole nv organic pression spina vdf ve vegan vegetarian vg vin vino vinos vins
`);

const NATIONALITIES = toWordSet(`
  american argentinian australian austrian belgian british canadian chilean czech dutch english
  french german greek irish italian japanese mexican portuguese scottish spanish turkish
`);

/** Words that tell a producer's drinks apart, even where the rest of the name is the same. */
export const QUALIFIERS = toWordSet(`
  anejo auslese barrel black blue classico crianza cru ddh double extra feinherb gold gran grand
  imperial kabinett light lite nitro platinum premier reposado reserva reserve riserva roble rosado
  rosato rose session silver spatlese superieur superiore triple trocken villages vs vsop xo zero
`);

const FILLERS = new Set([...CONNECTIVES, ...COMPANY_WORDS, ...LISTING_WORDS, ...NATIONALITIES]);

/** True for a word whose presence or absence says nothing about which drink is meant. */
export function isFiller(token: string): boolean {
  return FILLERS.has(token);
}
