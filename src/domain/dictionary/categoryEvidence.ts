import { CATEGORIES, type Category } from '../drink';
import { findTerms, type TermMatch } from './findTerms';
import { isWineColor, type TermKind } from './term';

/** How strongly a text points to each category; 0 is no evidence. */
export type CategoryEvidence = Record<Category, number>;

const WEIGHT_BY_KIND: Record<TermKind, number> = {
  brand: 4,
  grape: 3,
  style: 3,
  region: 2,
  keyword: 2,
};
/** For a word that several categories use: "Rye", and also "Red", "White" and "Rosé". */
const AMBIGUOUS_TERM_WEIGHT = 1;
/** Beers are named after barrels and grapes ("Bourbon Stout") far more often than the reverse. */
const BEER_STYLE_WEIGHT = 3.5;

function getMatchWeight({ term, homonyms }: TermMatch): number {
  if (isWineColor(term) || homonyms.some(({ category }) => category !== term.category)) {
    return AMBIGUOUS_TERM_WEIGHT;
  }
  const isBeerStyle = term.kind === 'style' && term.category === 'beer';
  return isBeerStyle ? BEER_STYLE_WEIGHT : WEIGHT_BY_KIND[term.kind];
}

export function collectCategoryEvidence(tokens: readonly string[]): CategoryEvidence {
  const evidence = { wine: 0, beer: 0, spirit: 0 };
  for (const match of findTerms(tokens)) {
    if (match.term.category) evidence[match.term.category] += getMatchWeight(match);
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
