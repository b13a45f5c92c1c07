import { findTermsInText } from '../dictionary/findTerms';

const LIST_SEPARATOR = /[,;] | [•·|/] /;
const MIN_BRAND_COUNT = 2;
/** The dictionary knows only the common brands, so a list of local beers has few of them. */
const MIN_BRAND_SHARE = 0.4;

/**
 * Splits "Heineken, Guinness, Peroni" into its drinks. The commas in one wine's name look the same,
 * so `text` stays whole unless several of its parts name different brands.
 */
export function splitBrandList(text: string): string[] {
  const parts = text
    .split(LIST_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);
  if (parts.length < MIN_BRAND_COUNT) return [text];
  // A wine may carry two brands, its producer's and its own: "Antinori, Tignanello".
  const brands = new Set(
    parts.flatMap(
      (part) =>
        findTermsInText(part).find((term) => term.kind === 'brand' && term.category !== 'wine') ??
        [],
    ),
  );
  return brands.size >= Math.max(MIN_BRAND_COUNT, MIN_BRAND_SHARE * parts.length) ? parts : [text];
}
