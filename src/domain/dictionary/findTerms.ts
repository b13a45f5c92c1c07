import type { Category } from '../drink';
import { getOrCreate } from '../getOrCreate';
import { tokenizeText } from '../text';
import { getTerms } from './getTerms';
import { appliesToCategory, type Term } from './term';

export interface TermMatch {
  term: Term;
  /** Every term with this spelling, `term` included: "Rye" is a whiskey and a beer. */
  homonyms: readonly Term[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** A node of a trie over tokens. `terms` are spelled by the path to the node. */
interface TrieNode {
  terms: Term[];
  children?: Map<string, TrieNode>;
}

function expandSaint(token: string): string {
  return token === 'st' ? 'saint' : token;
}

function getOrAddChild(node: TrieNode, token: string): TrieNode {
  node.children ??= new Map();
  return getOrCreate(node.children, expandSaint(token), () => ({ terms: [] }));
}

function buildTrie(): TrieNode {
  const root: TrieNode = { terms: [] };
  for (const term of getTerms()) {
    for (const spelling of term.spellings) {
      tokenizeText(spelling).reduce(getOrAddChild, root).terms.push(term);
    }
  }
  return root;
}

let trie: TrieNode | undefined;

function findLongestTerm(
  tokens: readonly string[],
  startIndex: number,
  category: Category | undefined,
): TermMatch | undefined {
  let node: TrieNode | undefined = (trie ??= buildTrie());
  let match: TermMatch | undefined;
  for (let index = startIndex; index < tokens.length; index += 1) {
    node = node.children?.get(expandSaint(tokens[index] ?? ''));
    if (!node) break;
    const term = category
      ? node.terms.find((candidate) => appliesToCategory(candidate, category))
      : node.terms[0];
    if (term) match = { term, homonyms: node.terms, startIndex, endIndex: index + 1 };
  }
  return match;
}

/**
 * Finds the dictionary terms in `tokens` (from `tokenizeText`), left to right and without overlap.
 * The longest term wins. With `category`, the terms of other categories are ignored.
 */
export function findTerms(tokens: readonly string[], category?: Category): TermMatch[] {
  const matches: TermMatch[] = [];
  let index = 0;
  while (index < tokens.length) {
    const match = findLongestTerm(tokens, index, category);
    if (match) matches.push(match);
    index = match ? match.endIndex : index + 1;
  }
  return matches;
}

/** Returns the terms of `findTerms` for untokenized `text`. */
export function findTermsInText(text: string, category?: Category): Term[] {
  return findTerms(tokenizeText(text), category).map(({ term }) => term);
}

/** Omits countries and states, which in a name are often not the origin: "Texas Sunrise Stout". */
export function findTermsInName(name: string, category?: Category): Term[] {
  return findTermsInText(name, category).filter((term) => term.category !== undefined);
}

/** Like `findTermsInText`, and reads a style written family first: "Stout - Oatmeal". */
export function findTermsInStyle(style: string, category: Category): Term[] {
  return findTermsInText(style.split(' - ').reverse().join(' '), category);
}
