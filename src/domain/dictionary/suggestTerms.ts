import type { Category } from '../drink';
import { normalizeText } from '../text';
import { getTerms } from './getTerms';
import { appliesToCategory, type DescriptorKind, type Term } from './term';

interface Suggestion {
  term: Term;
  /** Each normalized spelling after a space, the display name first. */
  searchText: string;
}

const suggestionsByKind: Partial<Record<DescriptorKind, Suggestion[]>> = {};

/** Sorts by how many terms refer to each one, which puts Chardonnay before Chambourcin. */
function buildSuggestions(kind: DescriptorKind): Suggestion[] {
  const referenceCounts = new Map<Term | undefined, number>();
  for (const { parent, grapes = [] } of getTerms()) {
    for (const term of [parent, ...grapes]) {
      referenceCounts.set(term, (referenceCounts.get(term) ?? 0) + 1);
    }
  }
  return getTerms()
    .filter((term) => term.kind === kind)
    .sort((first, second) => (referenceCounts.get(second) ?? 0) - (referenceCounts.get(first) ?? 0))
    .map((term) => ({ term, searchText: ` ${term.spellings.map(normalizeText).join(' | ')}` }));
}

/**
 * Returns up to `limit` display names with a word or synonym that starts with `typedText`. Names
 * that start with it come first.
 */
export function suggestTerms(
  kind: DescriptorKind,
  typedText: string,
  category: Category | undefined,
  limit: number,
): string[] {
  const query = ` ${normalizeText(typedText)}`;
  const matches = (suggestionsByKind[kind] ??= buildSuggestions(kind)).filter(
    ({ term, searchText }) =>
      searchText.includes(query) && (!category || appliesToCategory(term, category)),
  );
  const leadingMatches = matches.filter(({ searchText }) => searchText.startsWith(query));
  return [...new Set([...leadingMatches, ...matches])].slice(0, limit).map(({ term }) => term.name);
}
