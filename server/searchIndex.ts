import { listNameForms } from '../src/domain/refinement/listNameForms';
import { listSearchTokens } from '../src/domain/refinement/nameTokens';
import type { CatalogDrink, CatalogEntry } from '../src/domain/refinement/protocol';
import { truncateText } from '../src/domain/text';

/** Deleting a letter from a shorter token would relate it to too many others. */
const MIN_LENGTH_FOR_ONE_DELETION = 4;
const MIN_LENGTH_FOR_TWO_DELETIONS = 8;
/** Bounds the variants of a long token. */
const VARIANT_PREFIX_LENGTH = 8;
/** A token of at most this many entries lists them all. */
const MAX_RARE_TOKEN_COUNT = 400;

interface EntryRow extends CatalogDrink {
  entry_index: number;
  id: string;
  tokens: string[];
  required_tokens: string[];
}

interface TokenizedEntry {
  row: EntryRow;
  tokensByForm: string[][];
}

interface Posting {
  token: string;
  weight: number;
  entry_indexes: number[];
  required_flags: boolean[];
  entry_weights: number[];
}

/** The rows of each table. The migration describes their columns. */
export interface SearchIndex {
  catalog_entries: EntryRow[];
  token_variants: { variant: string; token: string }[];
  token_postings: Posting[];
  token_pairs: { pair: string }[];
}

export function formatPair(first: string, second: string): string {
  return [first, second].sort().join(' ');
}

function listAdjacentPairs(tokens: string[]): string[] {
  return tokens.slice(1).map((token, index) => formatPair(tokens[index] ?? '', token));
}

export function getVariantPrefix(token: string): string {
  return truncateText(token, VARIANT_PREFIX_LENGTH);
}

function listDeletions(token: string): string[] {
  const characters = [...token];
  return characters.map((_, index) => characters.toSpliced(index, 1).join(''));
}

/**
 * Returns `token` with up to two characters deleted. Two tokens that are one edit apart share a
 * variant, and so do two long ones that are two edits apart.
 */
export function listVariants(token: string): string[] {
  const prefix = getVariantPrefix(token);
  if (prefix.length < MIN_LENGTH_FOR_ONE_DELETION) return [prefix];
  const variants = [prefix, ...listDeletions(prefix)];
  const isLong = prefix.length >= MIN_LENGTH_FOR_TWO_DELETIONS;
  return [...new Set(isLong ? [prefix, ...variants.flatMap(listDeletions)] : variants)];
}

/** A line must have every word of a name's form, so the rarest token of each form finds it. */
function selectPostingTokens(
  tokensByForm: string[][],
  getEntryCount: (token: string) => number,
): string[] {
  const tokens = tokensByForm.flatMap((formTokens) =>
    formTokens
      .toSorted((first, second) => getEntryCount(first) - getEntryCount(second))
      // The other rare tokens find the entry when the rarest is badly misread.
      .filter((token, index) => index === 0 || getEntryCount(token) <= MAX_RARE_TOKEN_COUNT),
  );
  return [...new Set(tokens)];
}

function tokenizeEntry({ id, metadata }: CatalogEntry, index: number): TokenizedEntry {
  const tokensByForm = listNameForms(metadata).map(listSearchTokens);
  const tokens = listSearchTokens(`${metadata.producer ?? ''} ${metadata.name}`);
  const requiredTokens = tokens.filter((token) =>
    tokensByForm.every((formTokens) => formTokens.includes(token)),
  );
  return {
    row: { entry_index: index, id, ...metadata, tokens, required_tokens: requiredTokens },
    tokensByForm,
  };
}

function buildPostings(entries: TokenizedEntry[]): Posting[] {
  const entryCounts = new Map<string, number>();
  const getEntryCount = (token: string): number => entryCounts.get(token) ?? 0;
  for (const token of entries.flatMap(({ row }) => row.tokens)) {
    entryCounts.set(token, getEntryCount(token) + 1);
  }

  const postingsByToken = new Map<string, Posting>();
  for (const [token, entryCount] of entryCounts) {
    const weight = Math.log(entries.length / entryCount);
    postingsByToken.set(token, {
      token,
      weight,
      entry_indexes: [],
      required_flags: [],
      entry_weights: [],
    });
  }
  for (const { row, tokensByForm } of entries) {
    const postings = selectPostingTokens(tokensByForm, getEntryCount).flatMap(
      (token) => postingsByToken.get(token) ?? [],
    );
    const entryWeight = postings
      .filter(({ token }) => row.required_tokens.includes(token))
      .reduce((sum, { weight }) => sum + weight, 0);
    for (const posting of postings) {
      posting.entry_indexes.push(row.entry_index);
      posting.required_flags.push(row.required_tokens.includes(posting.token));
      posting.entry_weights.push(entryWeight);
    }
  }
  return [...postingsByToken.values()];
}

export function buildSearchIndex(entries: CatalogEntry[]): SearchIndex {
  const tokenizedEntries = entries.map(tokenizeEntry);
  const rows = tokenizedEntries.map(({ row }) => row);
  const postings = buildPostings(tokenizedEntries);
  const pairs = new Set(rows.flatMap(({ tokens }) => listAdjacentPairs(tokens)));
  return {
    catalog_entries: rows,
    token_variants: postings.flatMap(({ token }) =>
      listVariants(token).map((variant) => ({ variant, token })),
    ),
    token_postings: postings,
    token_pairs: [...pairs].map((pair) => ({ pair })),
  };
}
