import { distance } from 'fastest-levenshtein';

export const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const NUMBER = /^\d+$|\d\d/;
const CONFUSABLE = /[l10]/;

/**
 * Maps the characters that OCR confuses (i, l and 1; o and 0) to one of them, except in a number.
 */
export function foldConfusables(token: string): string {
  if (!CONFUSABLE.test(token) || NUMBER.test(token)) return token;
  return token.replace(/[l1]/g, 'i').replace(/0/g, 'o');
}

/** Returns the edits that a word of `length` letters tolerates: one from five, two from nine. */
function getMaxEditCount(length: number): number {
  if (length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function sortLetters(token: string): string {
  return [...token].sort().join('');
}

/**
 * True if two results of `foldConfusables` are one word, allowing for OCR and typing errors.
 * Numbers must be equal.
 */
export function areTokensSimilar(first: string, second: string): boolean {
  if (first === second) return true;
  const maxEditCount = getMaxEditCount(Math.max(first.length, second.length));
  if (maxEditCount === 0 || Math.abs(first.length - second.length) > maxEditCount) return false;
  // An edit distance is slow without a JIT, and an error seldom hits both ends of a word.
  if (first[0] !== second[0] && first.at(-1) !== second.at(-1)) return false;
  const editCount = distance(first, second);
  // Two swapped letters are one typing error, but two edits.
  const isClose =
    editCount <= maxEditCount || (editCount === 2 && sortLetters(first) === sortLetters(second));
  return isClose && !NUMBER.test(first) && !NUMBER.test(second);
}
