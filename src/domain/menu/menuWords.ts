/** The words of a menu's structure, folded as by `tokenizeText`. Drinks are in the dictionary. */

function parseWords(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that title a section or a table's column. */
export const SECTION_WORDS = parseWords(`
  menu list selection selections specials featured cellar other drinks cocktails
  wine wines reds whites beer beers ales lagers spirits local domestic import imports imported
  draft drafts draught tap taps keg cans canned bottle bottles bottled glass glasses
  abv bin name origin price producer region size style type
  carte boissons vins bieres pression verre bouteilles carta bebidas vinos cervezas copa copas
  bevande vini birre calice bicchiere vinhos cervejas 
  karte getranke weine biere fass flaschen wijnen bieren
`);

/** Words that title a section which the journal has no category for. */
export const OFF_TOPIC_WORDS = parseWords(`
  coffee coffees tea teas hot soft softs soda sodas juice juices water waters smoothies mixers
  food kitchen snacks bites nibbles appetizers starters mains sides salads sandwiches burgers
  pizza pizzas tapas desserts
  cafe cafes thes chaudes jus eaux entrees plats refrescos infusiones zumos postres raciones
  caffetteria analcolici antipasti primi secondi dolci kaffee tee safte speisen koffie frisdrank
`);

/** Words that join others, in the languages of `SECTION_WORDS`. */
export const CONNECTIVES = parseWords(`
  and by from in of on or our the with au de des du en et la le les nos notre
  al con da dei del della di el il las los por und van vom von
`);

/** Words that sentences need and names rarely have. */
export const SENTENCE_WORDS = parseWords(`
  a an and are for from is it its notes of on our that the this to we with you your avec con mit
`);
