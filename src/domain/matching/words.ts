import { findTerms } from '../dictionary/findTerms';
import { isVintageToken } from '../dictionary/isVintageToken';
import { isDescriptor, type Term } from '../dictionary/term';
import type { Category } from '../drink';
import { foldConfusables } from './compareTokens';
import { tokenizeName } from './tokenizeName';
import { isFiller, QUALIFIERS } from './vocabulary';

/** A `descriptor` is part of a grape, style or region; a `proper` word is any other. */
export type WordRole = 'proper' | 'number' | 'qualifier' | 'descriptor' | 'filler';

export interface Word {
  token: string;
  /** `token` after `foldConfusables`. */
  foldedToken: string;
  role: WordRole;
  /** The grape, style or region that the word is part of. */
  term?: Term;
}

const NUMBER = /^\d+$/;
const MISREAD_DIGIT = /(?<!\d)[01](?=[a-z])/g;

/** Reads "Ries1ing" as a dictionary word, where OCR took a letter for a digit. */
export function repairTokens(tokens: readonly string[]): string[] {
  return tokens.map((token, index) => {
    if (token.search(MISREAD_DIGIT) === -1) return token;
    const readings = ['i', 'l'].map((letter) =>
      token.replace(MISREAD_DIGIT, (digit) => (digit === '0' ? 'o' : letter)),
    );
    const isInTerm = (reading: string): boolean =>
      findTerms([tokens[index - 1] ?? '', reading, ...tokens.slice(index + 1, index + 3)]).some(
        ({ startIndex, endIndex }) => startIndex <= 1 && endIndex > 1,
      );
    return readings.find(isInTerm) ?? token;
  });
}

function getRole(token: string, category: Category, term?: Term): WordRole {
  if (isFiller(token) || isVintageToken(token, category)) return 'filler';
  if (NUMBER.test(token)) return 'number';
  if (QUALIFIERS.has(token)) return 'qualifier';
  return term ? 'descriptor' : 'proper';
}

/** Splits `text` into words, and gives each its role in the name of a drink of `category`. */
export function readWords(text: string, category: Category): Word[] {
  const tokens = repairTokens(tokenizeName(text));
  const terms = new Array<Term | undefined>(tokens.length);
  for (const { term, startIndex, endIndex } of findTerms(tokens, category)) {
    if (isDescriptor(term)) terms.fill(term, startIndex, endIndex);
  }
  return tokens.map((token, index) => ({
    token,
    foldedToken: foldConfusables(token),
    role: getRole(token, category, terms[index]),
    term: terms[index],
  }));
}
