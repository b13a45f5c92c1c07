import { isVintageToken } from '../../dictionary/isVintageToken';
import type { Category } from '../../drink';
import { MAX_NAME_LENGTH } from '../../moment';
import { collapseWhitespace, truncateText } from '../../text';
import { PHRASE_SEPARATOR } from '../readLines';
import { STATE_CODES } from '../vocabulary';
import { getWordTerms, isInitial, isProper, isSignificant, readWords, type Word } from '../words';
import { removeOrigin } from './removeOrigin';
import { restoreCase } from './restoreCase';

const FALLBACK_NAME = 'Unnamed drink';
/** A marked bin number: "#12", "12." or "No. 12". A bare number may start a name: "19 Crimes". */
const BIN_NUMBER = /^(?:(?:#|no\. ?)\d{1,5}[.):]?|\d{1,5}[.):])\s/i;
/** Non-vintage and dietary marks, and appellation classes. */
const MARK =
  /(?:« ?)?\b(?:N\.?V|VG|VE|GF|BIO|A\.?O\.?[CP]|D\.?O\.?(?:C\.?G|Ca?|P)|D\.O|I\.?G\.?[PT]|QbA)(?![\p{L}'’])\.?(?: ?»)?/gu;
/** Signs that OCR makes of ornaments. */
const STRAY_SIGN = /[{}<>™$£€¢¥\\^]/g;
const DOUBLE_QUOTE = /["“”„«»]/g;
const YEAR = /\(\d{4}\)|\b\d{4}\b/g;
const EDGE_PUNCTUATION = /^[\s,.|/*_=+–—-]+|(?:[\s,|/*_=–—-]|(?<=[\p{L}’]{4})\.)+$/gu;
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

/**
 * True if `phrase` only states an origin or a style, and `precedingWords` name the drink without
 * it.
 */
function isRedundant(phrase: Word[], precedingWords: Word[], category: Category): boolean {
  if (!phrase.every((word) => word.term ?? !isSignificant(word))) return false;
  const isComplete =
    precedingWords.some(({ term }) => term) ||
    (category !== 'wine' && precedingWords.filter(isProper).length >= MIN_FULL_NAME_WORD_COUNT);
  return getWordTerms(phrase).every(({ kind, isGeneric }) =>
    kind === 'region' ? isGeneric || isComplete : category === 'beer' && isComplete,
  );
}

function splitPhrases(text: string, category: Category): string[] {
  const unmarkedText = removeVintage(text.replace(BIN_NUMBER, ''), category).replace(MARK, '');
  return (LETTER_OR_DIGIT.test(unmarkedText) ? unmarkedText : text)
    .replace(STRAY_SIGN, '')
    .replace(/,(["”])/g, '$1,')
    .split(PHRASE_SEPARATOR)
    .map((phrase) =>
      phrase.match(DOUBLE_QUOTE)?.length === 1 ? phrase.replace(DOUBLE_QUOTE, '') : phrase,
    )
    .map((phrase) => collapseWhitespace(phrase).replace(EDGE_PUNCTUATION, ''))
    .filter((phrase) => LETTER_OR_DIGIT.test(phrase));
}

/** True if `phrase` has only fillers, codes and words that the name has already. */
function addsNothing(phrase: Word[], nameWords: Word[]): boolean {
  return phrase
    .filter(isSignificant)
    .every(
      (word) =>
        isInitial(word) ||
        STATE_CODES.has(word.token) ||
        nameWords.some(({ token }) => token === word.token),
    );
}

/**
 * Turns the text of a `ListedDrink` into a name of 1 to `MAX_NAME_LENGTH` characters, which ends
 * in `grapeName` if one is given.
 */
export function cleanName(text: string, category: Category, grapeName = ''): string {
  let name = '';
  const nameWords = readWords(grapeName, category);
  for (const phrase of splitPhrases(text, category)) {
    const words = readWords(phrase, category);
    const isOptional = addsNothing(words, nameWords) || isRedundant(words, nameWords, category);
    if (name && isOptional) continue;
    // A comma precedes only a phrase with a name: "Old Quay 12 Year Old", but "The Veil, Kestrel".
    const separator = words.some(isProper) ? ', ' : ' ';
    const shortPhrase = category === 'wine' && words.at(-1)?.term ? removeOrigin(phrase) : phrase;
    name = name ? `${name}${separator}${shortPhrase}` : shortPhrase;
    nameWords.push(...words);
  }
  return truncateText(`${restoreCase(name)} ${grapeName}`, MAX_NAME_LENGTH).trim() || FALLBACK_NAME;
}
