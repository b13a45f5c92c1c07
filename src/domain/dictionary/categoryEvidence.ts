import { CATEGORIES, type Category } from '../drink';
import { findTerms } from './findTerms';
import type { Term, TermKind } from './term';

/** How strongly a text points to each category; 0 is no evidence. */
export type CategoryEvidence = Record<Category, number>;

const WEIGHT_BY_KIND: Record<TermKind, number> = {
  brand: 4,
  grape: 3,
  style: 3,
  region: 2,
  keyword: 2,
};
/** "Red", "White" and "Rosé" also occur in the names of beers and spirits. */
const WINE_COLOR_WEIGHT = 1;
/** Beers are named after barrels and grapes ("Bourbon Stout") far more often than the reverse. */
const BEER_STYLE_WEIGHT = 3.5;

function getTermWeight({ kind, category, color, isGeneric }: Term): number {
  if (kind === 'style' && category === 'beer') return BEER_STYLE_WEIGHT;
  if (category === 'wine' && (isGeneric || color === 'rose')) return WINE_COLOR_WEIGHT;
  return WEIGHT_BY_KIND[kind];
}

export function collectCategoryEvidence(tokens: readonly string[]): CategoryEvidence {
  const evidence = { wine: 0, beer: 0, spirit: 0 };
  for (const { term, homonyms } of findTerms(tokens)) {
    if (!term.category) continue;
    const isAmbiguous = homonyms.some(({ category }) => category !== term.category);
    evidence[term.category] += isAmbiguous ? WINE_COLOR_WEIGHT : getTermWeight(term);
  }
  return evidence;
}

/** Returns the category with the most evidence, or undefined if there is none. */
export function pickCategory(evidence: CategoryEvidence): Category | undefined {
  const best = CATEGORIES.reduce((first, next) =>
    evidence[next] > evidence[first] ? next : first,
  );
  return evidence[best] > 0 ? best : undefined;
}
