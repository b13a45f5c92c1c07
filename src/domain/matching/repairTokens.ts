import { findTerms } from '../dictionary/findTerms';

const MISREAD_DIGIT = /(?<!\d)[01](?=[a-z])/g;
/** How many tokens after a repaired one may be part of the same term. */
const LOOKAHEAD_TOKEN_COUNT = 2;

/** True if `reading`, in place of `tokens[index]`, is part of a dictionary term. */
function isInTerm(reading: string, tokens: readonly string[], index: number): boolean {
  const nextTokens = tokens.slice(index + 1, index + 1 + LOOKAHEAD_TOKEN_COUNT);
  const readingIndex = 1;
  return findTerms([tokens[index - 1] ?? '', reading, ...nextTokens]).some(
    ({ startIndex, endIndex }) => startIndex <= readingIndex && readingIndex < endIndex,
  );
}

/** Replaces a digit that OCR read for a letter, if that gives a dictionary word: "Ries1ing". */
export function repairTokens(tokens: readonly string[]): string[] {
  return tokens.map((token, index) => {
    if (token.search(MISREAD_DIGIT) === -1) return token;
    const readings = ['i', 'l'].map((letter) =>
      token.replace(MISREAD_DIGIT, (digit) => (digit === '0' ? 'o' : letter)),
    );
    return readings.find((reading) => isInTerm(reading, tokens, index)) ?? token;
  });
}
