import type { Category } from '../drink';
import { BRANDS_BY_DESCRIPTION } from './data/brandDescriptions';
import { findTermsInText } from './findTerms';
import { isDescriptor, type Term } from './term';

const DESCRIPTIONS_BY_BRAND = new Map(
  Object.entries(BRANDS_BY_DESCRIPTION).flatMap(([description, brands]) =>
    brands.split(',').map((brand) => [brand.trim(), description] as const),
  ),
);

/** Returns the terms that the brand in `name` usually means: Stout for Guinness. */
export function findBrandTerms(name: string, category: Category | undefined): Term[] {
  const brand = findTermsInText(name, category).find(({ kind }) => kind === 'brand');
  const description = brand && DESCRIPTIONS_BY_BRAND.get(brand.name);
  return description ? findTermsInText(description, brand.category) : [];
}

/** Adds the brand's terms unless `terms` already describe the drink, as for "Guinness IPA". */
export function addBrandTerms(terms: Term[], name: string, category: Category | undefined): Term[] {
  const isDescribed = terms.some((term) => isDescriptor(term) && !term.isGeneric);
  return isDescribed ? terms : [...terms, ...findBrandTerms(name, category)];
}
