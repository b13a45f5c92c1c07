import { findTerms } from '../dictionary/findTerms';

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
