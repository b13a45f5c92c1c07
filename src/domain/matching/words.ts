import { findTerms } from '../dictionary/findTerms';
import { isVintageToken } from '../dictionary/isVintageToken';
import { isDescriptor, type Term } from '../dictionary/term';
import type { Category } from '../drink';
import { isServing } from '../menu/figures';
import { foldConfusables } from './compareTokens';
import { repairTokens } from './repairTokens';
import { tokenizeName } from './tokenizeName';
import { isFiller, QUALIFIERS, STATE_CODES } from './vocabulary';

/**
 * A `descriptor` is part of a grape, style or region, and a `keyword` is another word of the trade
 * ("Old Vine"). A `proper` word is in no list, so it must be the name of a producer or a drink.
 */
type WordRole = 'filler' | 'number' | 'qualifier' | 'descriptor' | 'keyword' | 'proper';

export interface Word {
  token: string;
  /** `token` after `foldConfusables`. */
  foldedToken: string;
  role: WordRole;
  /** The grape, style or region that the word is part of. */
  term?: Term;
  /** The word is part of a brand that the dictionary knows. */
  isBrand?: boolean;
}

const NUMBER = /^\d+$/;
/** A word of this length or less beside a name is a code: "CA", "Dg". */
export const MAX_CODE_LENGTH = 2;

function getRole(token: string, category: Category, term?: Term): WordRole {
  if (isFiller(token) || isServing(token) || isVintageToken(token, category)) return 'filler';
  if (NUMBER.test(token)) return 'number';
  if (QUALIFIERS.has(token)) return 'qualifier';
  if (!term || term.kind === 'brand') return 'proper';
  return term.kind === 'keyword' ? 'keyword' : 'descriptor';
}

/** Splits `text` into words, and gives each its role in the name of a drink of `category`. */
export function readWords(text: string, category: Category): Word[] {
  const tokens = repairTokens(tokenizeName(text));
  const terms = new Array<Term | undefined>(tokens.length);
  for (const { term, startIndex, endIndex } of findTerms(tokens, category)) {
    terms.fill(term, startIndex, endIndex);
  }
  return tokens.map((token, index) => {
    const term = terms[index];
    return {
      token,
      foldedToken: foldConfusables(token),
      role: getRole(token, category, term),
      term: term && isDescriptor(term) ? term : undefined,
      isBrand: term?.kind === 'brand',
    };
  });
}

export function isSignificant(word: Word): boolean {
  return word.role !== 'filler';
}

export function isProper(word: Word): boolean {
  return word.role === 'proper';
}

export function isNumber(word: Word): boolean {
  return word.role === 'number';
}

export function isQualifier(word: Word): boolean {
  return word.role === 'qualifier';
}

/** True for a single Latin letter, which is an initial, a dietary mark or an OCR error. */
export function isInitial({ token }: Word): boolean {
  return token.length === 1 && token >= 'a' && token <= 'z';
}

/** True if a country, a state or its code follows `word` in `words`: "Chico, CA". */
export function isTown(word: Word, words: readonly Word[]): boolean {
  const next = words[words.indexOf(word) + 1];
  if (next?.term) return next.term.kind === 'region' && next.term.isGeneric === true;
  return STATE_CODES.has(next?.token ?? '');
}

export function isCodeOrTown(word: Word, words: readonly Word[]): boolean {
  return word.token.length <= MAX_CODE_LENGTH || isTown(word, words);
}

/** Returns the distinct terms that `words` are part of, in order. */
export function getWordTerms(words: readonly Word[]): Term[] {
  return [...new Set(words.map(({ term }) => term))].filter((term) => term !== undefined);
}
