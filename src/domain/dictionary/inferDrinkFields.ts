import type { Category, Drink } from '../drink';
import { tokenizeText } from '../text';
import { collectCategoryEvidence, pickCategory } from './categoryEvidence';
import { describeDrink } from './describeDrink';
import { addBrandTerms } from './findBrandTerms';
import { findTermsInName, findTermsInText } from './findTerms';
import { isVintageToken } from './isVintageToken';

/**
 * Returns the fields that `text` states or implies, and omits the others. `knownCategory`, when the
 * drinker has chosen one, settles ambiguous terms.
 */
export function inferDrinkFields(
  text: string,
  currentYear: number,
  knownCategory?: Category,
): Partial<Drink> {
  const tokens = tokenizeText(text);
  const category = knownCategory ?? pickCategory(collectCategoryEvidence(tokens));
  const vintage = tokens.findLast((token) => isVintageToken(token, category, currentYear));
  const { grapes, style, region } = describeDrink(
    addBrandTerms(findTermsInName(text, category), text, category),
  );
  return {
    ...(category && { category }),
    ...(vintage && { vintage: Number(vintage) }),
    ...(grapes.length > 0 && { grapes: grapes.map((grape) => grape.name) }),
    ...(style && { style: style.name }),
    ...(region && { region: region.name }),
  };
}

/** Returns the display names of the grapes that `text` names. An appellation implies none here. */
export function findGrapeNames(text: string): string[] {
  const grapes = findTermsInText(text, 'wine').filter((term) => term.kind === 'grape');
  return [...new Set(grapes.map((grape) => grape.name))];
}
