import { parseWordSet } from '../dictionary/parseWordSet';

/** Articles, prepositions and conjunctions, which stay lowercase inside a name. */
export const CONNECTIVES = parseWordSet(`
  a and au aux by d da das de degli dei del dell della delle der des di do du e el en et from il l
  la las le les los of sur the und van vom von y
`);

/** Words that a menu adds to a producer's name, or drops from it. */
export const COMPANY_WORDS = parseWordSet(`
  ab ag agr agricola azienda az beer beers bierbrouwerij birrificio bodega bodegas brasserie
  brauerei brauhaus breweries brewers brewery brewhouse brewing brewpub brouwerij browar bryggeri
  bryghus cantina cantine cellars celler cerveceria ch chateau cidery co company distillers
  distillery distilling dom domaine domaines estate estates famiglia familia family famille
  fattoria fils fratelli freres gmbh inc llc ltd maison pere pivovar privatbrauerei tenuta tenute
  vignobles vina vineyard vineyards weingut wine winery wines
`);

/** Appellation classes, dietary marks and packaging: they never tell two drinks apart. */
const LISTING_WORDS = parseWordSet(`
  aoc aop ava bin bio bottled can cans cuvee dac dg disg doc doca docg dop draft draught fass fut
  gf gutswein igp igt keg list magnum menu monopole mv nv organic pression qba qualitatswein spina
  vdf vdp ve vegan vegetarian vg vin vino vinos vins vqa
`);

const NATIONALITIES = parseWordSet(`
  american argentinian australian austrian belgian british canadian chilean czech dutch english
  french german greek irish italian japanese mexican portuguese scottish spanish turkish
`);

/** Postal codes of American and Australian states, except those that are also common words. */
export const STATE_CODES = parseWordSet(`
  ak az ca co ct fl ga ia ks ky ma md mi mn mo nc nh nj nm nsw nv ny pa qld ri sa sc tn tx ut va vic
  vt wa wi wy
`);

/** Cities that menus give as a drink's origin, often without a state or a country. */
export const CITIES = parseWordSet(`
  amsterdam antwerp asheville athens atlanta austin bamberg barcelona belfast berlin boston bremen
  bristol brooklyn bruges brussels chicago chico cologne copenhagen cork denver dublin edinburgh
  epernay glasgow hamburg istanbul koln leeds leuven lisbon london louisville madrid manchester
  melbourne milan milwaukee montreal munchen munich osaka oslo paris petaluma plzen portland prague
  reims rome rotterdam salzburg seattle stockholm sydney tokyo toronto vancouver
`);

/** Words that tell a producer's drinks apart, even where the rest of the name is the same. */
export const QUALIFIERS = parseWordSet(`
  af anejo auslese ba barrel black blue classico crianza cru ddh double extra feinherb gg gold gran
  grand imperial kabinett light na nitro platinum premier reposado reserva reserve riserva roble
  rosado rosato rose session silver spatlese superieur superiore triple villages vs vsop xo zero
`);

/** Words that a menu adds to the standard version of a drink: "Bombay Original Dry". */
export const OPTIONAL_WORDS = parseWordSet(`
  biodynamic classic dry label lie metodo naturtrub neat original premium proprietary sec secco
  seco split style sustainable traditional trocken vintage
`);

const FILLERS = new Set([...CONNECTIVES, ...COMPANY_WORDS, ...LISTING_WORDS, ...NATIONALITIES]);

/** True for a word whose presence or absence says nothing about which drink is meant. */
export function isFiller(token: string): boolean {
  return FILLERS.has(token);
}
