/** Recognizers for the numbers on a menu that are not prices: vintages, strengths and servings. */

/** A year, a short year or "NV". A German suffix may follow: "2022er". */
const VINTAGE = /(?:^|[\s(,])((?:19|20)\d\d|['’‘]\d\d|N\.?V\.?)(?=$|[\s),]|er\b)/;
const STRENGTH_FORMS = [
  /\b(?:abv|ibu|alc)[.:]? ?\d{1,3}(?:[.,]\d\d?)? ?%?/, // ABV: 5.2%
  /<?\b[1-6]?\d(?:[.,]\d\d?)? ?[%°](?: ?(?:abv|vol|alc)\b)?/, // 5.2%, 5,2°
  /\b\d[\w.,]{0,4} ?(?:ab[uvwy]|ibus?)\b/, // 5.2 ABV, also misread
  /\(\d\d?[.,]\d\)/, // (5.2)
];
const STRENGTH = new RegExp(STRENGTH_FORMS.map((form) => form.source).join('|'), 'i');
/** OCR often reads the "l" of a unit as "i", "1" or "!", and the "o" as "0". */
const VOLUME = /^\d{1,4}(?:[.,]\d{1,3})?(?:[mcd][li!]|m1|[o0]z|l|ltr?)$/i;
const UNIT = /^(?:[mc]l|oz)$/i;
const SERVING_NAME =
  /^(?:glass|gls?|bottle|btl?|carafe|pint|pitcher|jug|schooner|growler|crowler|half|mag|verre|pichet|bouteille|copa|botella|jarra|copo|garrafa|quartino|piccola|media|calice|bicchiere|bottiglia|glas|flasche|karaffe|fles)$/i;
const BRACKET = /^\(|[).:,]{1,2}$/g;

export function findVintage(text: string): string | undefined {
  return VINTAGE.exec(text)?.[1];
}

/** Finds the first mention of alcoholic strength or bitterness in `text`. */
export function findStrength(text: string): { text: string; index: number } | undefined {
  const match = STRENGTH.exec(text);
  return match ? { text: match[0].trim(), index: match.index } : undefined;
}

export function isVolume(word: string): boolean {
  return VOLUME.test(word.replace(BRACKET, ''));
}

export function isUnit(word: string): boolean {
  return UNIT.test(word.replace(BRACKET, ''));
}

function isServingName(word: string): boolean {
  return SERVING_NAME.test(word.replace(BRACKET, ''));
}

/** True for a word that says how much a price buys: "175ml", "(75cl)" or "BTL". */
export function isServing(word: string): boolean {
  return isVolume(word) || isUnit(word) || isServingName(word);
}
