import { isVintageToken } from '../dictionary/isVintageToken';
import type { Category } from '../drink';
import { isServing } from '../menu/figures';
import { MAX_NAME_LENGTH } from '../moment';
import { collapseWhitespace, truncateText } from '../text';
import { PHRASE_SEPARATOR } from './readLines';
import { restoreCase } from './restoreCase';
import { getWordTerms, isProper, isSignificant, readWords, type Word } from './words';

const FALLBACK_NAME = 'Unnamed drink';
/** "#12", "12." or "No. 12". A bare number may be part of the name: "19 Crimes". */
const BIN_NUMBER = /^(?:(?:#|no\. ?)\d{1,5}[.):]?|\d{1,5}[.):])\s/i;
/** Non-vintage and dietary marks. */
const MARK = /\b(?:N\.?V|VG|VE|GF)\b\.?/g;
const YEAR = /\(\d{4}\)|\b\d{4}\b/g;
const EDGE_PUNCTUATION = /^[\s,.|/*_=+–—-]+|[\s,|/*_=–—-]+$/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
/** With this many proper words, a beer or spirit has a name of its own after its producer's. */
const MIN_FULL_NAME_WORD_COUNT = 3;

/** Returns `name` without its vintage, unless nothing else would remain. */
export function removeVintage(name: string, category: Category): string {
  const rest = name.replace(YEAR, (year) =>
    isVintageToken(year.replace(/\D/g, ''), category) ? '' : year,
  );
  if (rest === name) return name;
  return collapseWhitespace(rest).replaceAll(' ,', ',').replace(EDGE_PUNCTUATION, '') || name;
}

/** True if `phrase` only states an origin or a style, and `precedingWords` name the drink without it. */
function isRedundant(phrase: Word[], precedingWords: Word[], category: Category): boolean {
  if (!phrase.every((word) => word.term ?? !isSignificant(word))) return false;
  const isComplete =
    precedingWords.some(({ term }) => term) ||
    (category !== 'wine' && precedingWords.filter(isProper).length >= MIN_FULL_NAME_WORD_COUNT);
  return getWordTerms(phrase).every(({ kind, isGeneric }) =>
    kind === 'region' ? isGeneric || isComplete : category === 'beer' && isComplete,
  );
}

/** Sets apart a country that follows a grape or style with no punctuation: "Merlot Chile". */
function separateCountry(text: string, category: Category): string {
  const words = readWords(text, category);
  const country = words.at(-1)?.term;
  if (country?.kind !== 'region' || !country.isGeneric) return text;
  const precedingIndex = words.findLastIndex(({ term }) => term !== country);
  if (!words[precedingIndex]?.term) return text;
  const parts = text.trim().split(/\s+/);
  const countryParts = parts.splice(precedingIndex + 1 - words.length);
  return `${parts.join(' ')}, ${countryParts.join(' ')}`;
}

/** Turns the text of a `ListedDrink` into a name of 1 to `MAX_NAME_LENGTH` characters. */
export function cleanName(text: string, category: Category): string {
  const unmarkedText = removeVintage(text.replace(BIN_NUMBER, ''), category).replace(MARK, '');
  const phrases = separateCountry(unmarkedText, category)
    .split(PHRASE_SEPARATOR)
    .map((phrase) => collapseWhitespace(phrase).replace(EDGE_PUNCTUATION, ''))
    .filter((phrase) => LETTER_OR_DIGIT.test(phrase));

  const namePhrases: string[] = [];
  const nameWords: Word[] = [];
  for (const phrase of phrases) {
    const words = readWords(phrase, category);
    const isOmitted =
      /^\D$/.test(phrase) ||
      isServing(phrase) ||
      namePhrases.includes(phrase) ||
      isRedundant(words, nameWords, category);
    if (isOmitted && namePhrases.length > 0) continue;
    namePhrases.push(phrase);
    nameWords.push(...words);
  }
  return truncateText(restoreCase(namePhrases.join(', ')), MAX_NAME_LENGTH).trim() || FALLBACK_NAME;
}
