import { findTermsInText } from '../dictionary/findTerms';
import type { Term } from '../dictionary/term';
import type { MenuEntry } from './menuEntry';

const LIST_SEPARATOR = /[,;] | [•·/] /;
/** Two brands may be one drink and its producer: "Fat Tire, New Belgium". */
const MIN_BRAND_COUNT = 3;

function splitParts(text: string): string[] {
  return text.split(LIST_SEPARATOR).filter((part) => part.trim() !== '');
}

function isBrand(term: Term): boolean {
  return term.kind === 'brand' && term.category !== 'wine';
}

function countBrands(parts: string[]): number {
  return new Set(parts.flatMap((part) => findTermsInText(part).find(isBrand) ?? [])).size;
}

function namesOnlyDrinks(parts: string[]): boolean {
  const terms = parts.flatMap((part) => findTermsInText(part));
  return (
    terms.some((term) => isBrand(term) || term.category === 'spirit') &&
    !terms.some((term) => term.kind === 'region' && term.category !== 'spirit')
  );
}

/**
 * Splits "Heineken, Guinness, Peroni" into an entry per drink. The commas in one drink's name look
 * the same, so a page is split only if one of its lines names several brands.
 */
export function splitBrandLists(entries: MenuEntry[]): MenuEntry[] {
  const hasBrandList = entries.some(({ text }) => {
    const parts = splitParts(text);
    return parts.length >= MIN_BRAND_COUNT && countBrands(parts) >= MIN_BRAND_COUNT;
  });
  if (!hasBrandList) return entries;
  return entries.flatMap((entry) => {
    const parts = splitParts(entry.text);
    return namesOnlyDrinks(parts) ? parts.map((text) => ({ ...entry, text })) : entry;
  });
}
