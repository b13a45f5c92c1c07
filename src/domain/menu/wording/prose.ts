/** Tells a tasting note from a name. */
import { tokenizeText } from '../../text';
import { countTokens, SENTENCE_WORDS, TASTING_WORDS } from './menuWords';

const MIN_PROSE_WORD_COUNT = 4;
const MIN_UNCASED_PROSE_WORD_COUNT = 6;
/** Counts `SENTENCE_WORDS`, `TASTING_WORDS` and a final period. */
const MIN_SENTENCE_SIGN_COUNT = 3;
const MIN_TASTING_WORD_COUNT = 3;
/** "Crisp and refreshing". */
const ADJECTIVE_PAIR = /^\p{L}+ (?:and|&) \p{Ll}+\.?$/u;
const LONG_WORD = /\p{L}[\p{L}'’-]{3,}/gu;
/** The case of a quoted name is the producer's choice. */
const QUOTED_NAME = / [‘“«][^’”»]{2,40}[’”»]/g;
const LOWERCASE_START = /^\p{Ll}/u;

export function startsInLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

export function readsAsProse(text: string, ownTokens: string[], isPageCased: boolean): boolean {
  const ownTokenSet = new Set(ownTokens);
  const longWords = text.replace(QUOTED_NAME, '').match(LONG_WORD) ?? [];
  const lowercaseCount = longWords.filter(
    (word) => startsInLowercase(word) && tokenizeText(word).some((token) => ownTokenSet.has(token)),
  ).length;
  const capitalizedCount = longWords.filter((word) => !startsInLowercase(word)).length;
  const wordCount = text.split(' ').length;
  const sentenceWordCount = countTokens(ownTokens, SENTENCE_WORDS);

  const hasCaseEvidence = isPageCased && text !== text.toUpperCase();
  if (hasCaseEvidence && startsInLowercase(text) && text.endsWith('.')) return true;
  if (hasCaseEvidence && lowercaseCount === 0) return false;
  // The first word of a sentence is capitalized too.
  if (hasCaseEvidence && lowercaseCount >= capitalizedCount - 1) {
    const isLongEnough = wordCount >= MIN_PROSE_WORD_COUNT || startsInLowercase(text);
    if (lowercaseCount > 1 ? isLongEnough : ADJECTIVE_PAIR.test(text)) return true;
  }
  const sentenceSignCount =
    sentenceWordCount + countTokens(ownTokens, TASTING_WORDS) + (text.endsWith('.') ? 1 : 0);
  const isSentenceLength = text.endsWith('.') || wordCount >= MIN_UNCASED_PROSE_WORD_COUNT;
  return sentenceWordCount > 0 && isSentenceLength && sentenceSignCount >= MIN_SENTENCE_SIGN_COUNT;
}

/** True for "Cherry, Leather, Violet", in any case. */
export function listsFlavors(nameTokens: string[]): boolean {
  const count = countTokens(nameTokens, TASTING_WORDS);
  return count >= MIN_TASTING_WORD_COUNT && count > nameTokens.length / 2;
}
