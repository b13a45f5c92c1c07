/** Tells a tasting note from a name. */
import { tokenizeText } from '../../text';
import { countTokens, SENTENCE_WORDS, TASTING_WORDS } from './menuWords';

const MIN_PROSE_WORD_COUNT = 4;
const MIN_UNCASED_PROSE_WORD_COUNT = 6;
/** The signs of a sentence are `SENTENCE_WORDS`, `TASTING_WORDS` and a final period. */
const MIN_SENTENCE_SIGN_COUNT = 3;
const MIN_TASTING_WORD_COUNT = 3;
/** Two words joined by "and", the second in lowercase: "Dark and mellow". */
const ADJECTIVE_PAIR = /^\p{L}+ (?:and|&) \p{Ll}+\.?$/u;
const LONG_WORD = /\p{L}[\p{L}'’-]{3,}/gu;
/** A name in quotation marks, which may be in lowercase without being prose. */
const QUOTED_NAME = / [‘“«][^’”»]{2,40}[’”»]/g;
const LOWERCASE_START = /^\p{Ll}/u;

export function startsInLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

function countWords(text: string): number {
  return text.split(' ').length;
}

/** True if `text` is mostly in lowercase, and long enough to be a sentence or the end of one. */
function isInSentenceCase(text: string, lowercaseCount: number, capitalizedCount: number): boolean {
  // The first word of a sentence is capitalized too.
  if (lowercaseCount < capitalizedCount - 1) return false;
  if (lowercaseCount === 1) return ADJECTIVE_PAIR.test(text);
  return countWords(text) >= MIN_PROSE_WORD_COUNT || startsInLowercase(text);
}

function hasSentenceWording(text: string, ownTokens: string[]): boolean {
  const endsInPeriod = text.endsWith('.');
  if (!endsInPeriod && countWords(text) < MIN_UNCASED_PROSE_WORD_COUNT) return false;
  const sentenceWordCount = countTokens(ownTokens, SENTENCE_WORDS);
  const signCount =
    sentenceWordCount + countTokens(ownTokens, TASTING_WORDS) + (endsInPeriod ? 1 : 0);
  return sentenceWordCount > 0 && signCount >= MIN_SENTENCE_SIGN_COUNT;
}

/**
 * True if `text` is a sentence or part of one, by its letter case or else by its words.
 * `ownTokens` are its tokens outside dictionary terms.
 */
export function isSentence(text: string, ownTokens: string[], isPageCased: boolean): boolean {
  const hasCaseEvidence = isPageCased && text !== text.toUpperCase();
  if (!hasCaseEvidence) return hasSentenceWording(text, ownTokens);
  if (startsInLowercase(text) && text.endsWith('.')) return true;

  const longWords = text.replace(QUOTED_NAME, '').match(LONG_WORD) ?? [];
  const lowercaseCount = longWords
    .filter(startsInLowercase)
    .filter((word) => tokenizeText(word).some((token) => ownTokens.includes(token))).length;
  if (lowercaseCount === 0) return false;
  const capitalizedCount = longWords.filter((word) => !startsInLowercase(word)).length;
  return (
    isInSentenceCase(text, lowercaseCount, capitalizedCount) || hasSentenceWording(text, ownTokens)
  );
}

/** True if most of `nameTokens` are tasting words: "Cherry, Leather, Violet". */
export function listsFlavors(nameTokens: string[]): boolean {
  const count = countTokens(nameTokens, TASTING_WORDS);
  return count >= MIN_TASTING_WORD_COUNT && count > nameTokens.length / 2;
}
