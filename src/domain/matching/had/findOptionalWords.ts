import { FLAGSHIPS } from '../../dictionary/data/flagships';
import type { Category } from '../../drink';
import { readWords, type Word } from '../words';
import { isSpelledBy } from './alignWords';

/**
 * Returns the words that either side may omit if `nameWords` name one of `FLAGSHIPS`: "Extra" for
 * Corona.
 */
export function findOptionalWords(
  nameWords: Word[],
  sharedWords: ReadonlySet<Word>,
  category: Category,
): Word[] {
  const key = [...sharedWords].find(({ token }) => FLAGSHIPS.has(token))?.token;
  if (!key) return [];
  const words = readWords(`${key}, ${FLAGSHIPS.get(key)}`, category);
  const ownWords = nameWords.filter(({ term }) => !term);
  if (!isSpelledBy(ownWords, words)) return [];
  // The flagship's style is not optional for a name with another style: "Guinness Blonde".
  const styleWords = nameWords.filter(({ term }) => term?.kind === 'style');
  const hasSameStyle = isSpelledBy(styleWords, words);
  return words.filter(({ term }) => hasSameStyle || !term);
}
