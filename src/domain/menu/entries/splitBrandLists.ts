import { findTerms, findTermsInText } from '../../dictionary/findTerms';
import type { Term } from '../../dictionary/term';
import { tokenizeText } from '../../text';
import type { MenuEntry } from '../menuEntry';
import { startsInLowercase } from '../wording/prose';

const LIST_SEPARATOR = /[,;] | [•·*|/] /;
/** A line with only two brands may be one drink and its producer. */
const MIN_BRAND_COUNT = 3;
const MIN_SPIRIT_LIST_COUNT = 3;

function splitParts(text: string): string[] {
  return text.split(LIST_SEPARATOR).filter((part) => part.trim() !== '');
}

function isBrand(term: Term): boolean {
  return term.kind === 'brand' && term.category !== 'wine';
}

/** Returns the distinct brands that start one of `parts`. */
function findBrands(parts: string[]): Term[] {
  const matches = parts.flatMap((part) => findTerms(tokenizeText(part)));
  const leadingTerms = matches.filter(({ startIndex }) => startIndex === 0).map(({ term }) => term);
  return [...new Set(leadingTerms.filter(isBrand))];
}

function hasBrandLists(entries: MenuEntry[]): boolean {
  const brandLists = entries
    .map(({ text }) => splitParts(text))
    .filter((parts) => parts.length > 1)
    .map(findBrands);
  // Menus seldom name a spirit's producer, so pairs of spirit brands are evidence too.
  const spiritLists = brandLists.filter(
    (brands) => brands.filter(({ category }) => category === 'spirit').length > 1,
  );
  return (
    spiritLists.length >= MIN_SPIRIT_LIST_COUNT ||
    brandLists.some((brands) => brands.length >= MIN_BRAND_COUNT)
  );
}

/** False for a cocktail's ingredients ("Campari, soda") and for a drink with its origin. */
function namesOnlyDrinks(parts: string[]): boolean {
  const terms = parts.flatMap((part) => findTermsInText(part));
  return (
    !parts.some(startsInLowercase) &&
    terms.some((term) => isBrand(term) || term.category === 'spirit') &&
    !terms.some((term) => term.kind === 'region' && term.category !== 'spirit')
  );
}

/**
 * Splits a list of brands into an entry per drink: "Heineken, Guinness, Peroni". A single name can
 * have commas too, so a page is split only if one of its lines names several brands.
 */
export function splitBrandLists(entries: MenuEntry[]): MenuEntry[] {
  if (!hasBrandLists(entries)) return entries;
  return entries.flatMap((entry) => {
    const parts = splitParts(entry.text);
    return namesOnlyDrinks(parts) ? parts.map((text) => ({ ...entry, text })) : entry;
  });
}
