import type { Category, LiquidColor } from '../drink';

/** The kinds of term that describe a drink, and that a drink has a field for. */
export type DescriptorKind = 'grape' | 'style' | 'region';

/**
 * A `keyword` ("brewery") or a `brand` ("Guinness") is evidence of a category, and has no field.
 */
export type TermKind = DescriptorKind | 'keyword' | 'brand';

export interface Term {
  /** The kind and the name: "grape:Syrah". */
  key: string;
  kind: TermKind;
  /** The display name. */
  name: string;
  /** The display name, then its synonyms and abbreviations. */
  spellings: readonly string[];
  /** Absent for a country or a state. */
  category?: Category;
  color?: LiquidColor;
  /** The region around a region, or the family of a style. */
  parent?: Term;
  /** The main grapes of a region, where its name implies them. */
  grapes?: readonly Term[];
  /** What a region makes unless the label says otherwise: Sparkling for Champagne. */
  style?: Term;
  /** Too broad to describe a taste: a country, a state, Red, Ale. */
  isGeneric?: boolean;
}

export function isDescriptor(term: Term): boolean {
  return term.kind !== 'keyword' && term.kind !== 'brand';
}

/** True if `term` belongs to `category`, or to every category, as a country does. */
export function appliesToCategory(term: Term, category: Category): boolean {
  return term.category === undefined || term.category === category;
}

/** Returns `term`, then its ancestors from the nearest. */
export function getLineage(term: Term): Term[] {
  return term.parent ? [term, ...getLineage(term.parent)] : [term];
}

/** True for Red, White and Rosé. */
export function isWineColor(term: Term): boolean {
  return term.category === 'wine' && (term.isGeneric === true || term.color === 'rose');
}

/**
 * Returns the property of a drink that `term` states: its grape, color, region, country and so on.
 */
export function getAspect(term: Term): string {
  if (isWineColor(term)) return 'color';
  return term.isGeneric ? `generic ${term.kind}` : term.kind;
}
