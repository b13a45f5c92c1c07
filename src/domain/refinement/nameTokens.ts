import type { Category } from '../drink';
import { foldConfusables } from '../matching/compareTokens';
import { removeFigures } from '../matching/removeFigures';
import { tokenizeName } from '../matching/tokenizeName';
import { isFiller } from '../matching/vocabulary';
import { readWords, type Word } from '../matching/words';
import { findVintage } from '../menu/figures';
import { splitPrice } from '../menu/price';

const YEAR = /^\d{4}$/;

/** Returns the words of `text` without its price, strength, volume or abbreviated vintage. */
export function readNameWords(text: string, category: Category): Word[] {
  const vintage = findVintage(text) ?? '';
  // A year may be part of the name, but "'15" would read as an age and "N.V." as initials.
  const undatedText = YEAR.test(vintage) ? text : text.replace(vintage, '');
  return readWords(removeFigures(splitPrice(undatedText).text), category);
}

/** Returns the distinct folded tokens of `text`, without fillers. */
export function listSearchTokens(text: string): string[] {
  const tokens = tokenizeName(text).filter((token) => !isFiller(token));
  return [...new Set(tokens.map(foldConfusables))];
}

/** Equal for two names that differ only in word order, accents or fillers. */
export function getNameKey(name: string): string {
  return listSearchTokens(name).sort().join(' ');
}
