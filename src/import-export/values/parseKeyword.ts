import { CATEGORIES, type Category } from '../../domain/drink';
import { normalizeText } from '../../domain/text';

const CATEGORY_PATTERNS: Record<Category, RegExp> = {
  wine: /^(wine|vin|vino|vinho|wein|wijn)s?$/,
  beer: /^(beer|cider|mead|bier|biere|birra|cerveza|cerveja|ol)s?$/,
  spirit:
    /^(spirit|liquor|liqueur|whiske?y|bourbon|scotch|gin|rum|vodka|tequila|mezcal|brandy|cognac|spirituose|spiritueux|brennevin|sprit)s?$/,
};

const TRUE_PATTERN = /^(yes|y|true|1|x|ja|oui|s[ií]|sim|[✓✔✅★⭐♥❤*]\ufe0f?)$/i;
const FALSE_PATTERN = /^(no|n|false|nein|non|ne[eij]|não)$/i;

export function parseCategory(text: string): Category | undefined {
  const word = normalizeText(text);
  return CATEGORIES.find((category) => CATEGORY_PATTERNS[category].test(word));
}

export function parseBoolean(text: string): boolean | undefined {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : undefined;
}
