import { collectCategoryEvidence, pickCategory } from '../../domain/dictionary/categoryEvidence';
import { CATEGORIES, type Category } from '../../domain/drink';
import { normalizeText, tokenizeText } from '../../domain/text';

const CATEGORY_PATTERNS: Record<Category, RegExp> = {
  wine: /^(wine|vin|vino|vinho|wein|wijn)s?$/,
  beer: /^(beer|cider|mead|bier|biere|birra|cerveza|cerveja|ol)s?$/,
  spirit:
    /^(spirit|liquor|liqueur|whiske?y|bourbon|scotch|gin|rum|vodka|tequila|mezcal|brandy|cognac|spirituose|spiritueux|brennevin|sprit)s?$/,
};

/** A word that several categories use, such as "Red" or "Rye", has less evidence than this. */
const MIN_CERTAIN_EVIDENCE = 2;

/** Reads "Wine", "Bier" or "Whisky". */
export function parseCategoryName(text: string): Category | undefined {
  const word = normalizeText(text);
  return CATEGORIES.find((category) => CATEGORY_PATTERNS[category].test(word));
}

function inferCategory(text: string, minEvidence: number): Category | undefined {
  const evidence = collectCategoryEvidence(tokenizeText(text));
  const category = pickCategory(evidence);
  return category && evidence[category] >= minEvidence ? category : undefined;
}

/** Reads a category's name, or a style that suggests one. */
export function parseCategory(text: string): Category | undefined {
  return parseCategoryName(text) ?? inferCategory(text, 0);
}

/** Like `parseCategory`, without the styles that several categories share. */
export function parseCertainCategory(text: string): Category | undefined {
  return parseCategoryName(text) ?? inferCategory(text, MIN_CERTAIN_EVIDENCE);
}
