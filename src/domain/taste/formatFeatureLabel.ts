/** The dictionary's names that cannot stand alone in a sentence. */
const NOUN_PHRASES = new Map([
  ['Red', 'red wine'],
  ['White', 'white wine'],
  ['Sparkling', 'sparkling wine'],
  ['Dessert', 'dessert wine'],
  ['Fortified', 'fortified wine'],
  ['Sour', 'sour beer'],
  ['Czech Republic', 'the Czech Republic'],
  ['Dominican Republic', 'the Dominican Republic'],
  ['Netherlands', 'the Netherlands'],
  ['United Kingdom', 'the United Kingdom'],
  ['United States', 'the United States'],
]);

/** Returns a feature's `label` as it reads inside a sentence. */
export function formatFeatureLabel(label: string): string {
  return NOUN_PHRASES.get(label) ?? label;
}
