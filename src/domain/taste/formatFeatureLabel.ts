/** The dictionary's style names that are adjectives, as nouns. */
const NOUN_PHRASES = new Map([
  ['Red', 'red wine'],
  ['White', 'white wine'],
  ['Sparkling', 'sparkling wine'],
  ['Dessert', 'dessert wine'],
  ['Fortified', 'fortified wine'],
  ['Sour', 'sour beer'],
]);

/** Returns a feature's `label` as it reads inside a sentence. */
export function formatFeatureLabel(label: string): string {
  return NOUN_PHRASES.get(label) ?? label;
}
