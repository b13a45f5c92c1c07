import { findTerms } from '../dictionary/findTerms';
import { tokenizeText } from '../text';
import { computeShare } from './arrays';
import { isServing } from './figures';
import { CONNECTIVES, OFF_TOPIC_WORDS, SECTION_WORDS, SENTENCE_WORDS } from './menuWords';

/** What a line's words say about its role, apart from where it stands on the page. */
export interface Wording {
  /** Mentions a grape, style, region or brand. */
  hasTerm: boolean;
  hasGrape: boolean;
  hasStyle: boolean;
  hasBrand: boolean;
  /** Has no word of its own, only dictionary terms, section words and numbers: "Rioja, Spain". */
  isGeneric: boolean;
  /** Generic, with a word that only titles use: "Red Wines by the Glass". */
  isSectionTitle: boolean;
  /** Could title a section without wine, beer or spirits: "Hot Drinks". */
  isOffTopic: boolean;
  /** Reads as a sentence or the end of one. */
  isProse: boolean;
}

const MIN_NAME_TOKEN_LENGTH = 3;
const MIN_PROSE_WORD_COUNT = 4;
const MIN_UNCASED_PROSE_WORD_COUNT = 6;
/** Counts `SENTENCE_WORDS` and a final period. */
const MIN_SENTENCE_SIGN_COUNT = 3;
/** "Crisp and refreshing". */
const ADJECTIVE_PAIR = /^\p{L}+ (?:and|&) \p{Ll}+\.?$/u;
const LONG_WORD = /\p{L}[\p{L}'’-]{3,}/gu;
const DESCRIPTION_SEPARATOR = / [-–—|] /;
const LOWERCASE_START = /^\p{Ll}/u;

export function startsInLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

/** True if `text` stops in mid-phrase, so that the next line must continue it. */
export function endsInConnective(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  return /[,&]$/.test(text) || CONNECTIVES.has(lastWord);
}

function readsAsProse(text: string, ownTokens: string[], isPageCased: boolean): boolean {
  const ownTokenSet = new Set(ownTokens);
  const longWords = text.match(LONG_WORD) ?? [];
  const lowercaseCount = longWords.filter(
    (word) => startsInLowercase(word) && tokenizeText(word).some((token) => ownTokenSet.has(token)),
  ).length;
  const capitalizedCount = longWords.filter((word) => !startsInLowercase(word)).length;
  const wordCount = text.split(' ').length;
  const sentenceWordCount = ownTokens.filter((token) => SENTENCE_WORDS.has(token)).length;

  const hasCaseEvidence = isPageCased && text !== text.toUpperCase();
  if (hasCaseEvidence && startsInLowercase(text) && text.endsWith('.')) return true;
  if (hasCaseEvidence && lowercaseCount === 0) return false;
  // The first word of a sentence is capitalized too.
  if (hasCaseEvidence && lowercaseCount >= capitalizedCount - 1) {
    const isLongEnough = wordCount >= MIN_PROSE_WORD_COUNT || startsInLowercase(text);
    if (lowercaseCount > 1 ? isLongEnough : ADJECTIVE_PAIR.test(text)) return true;
  }
  const sentenceSignCount = sentenceWordCount + (text.endsWith('.') ? 1 : 0);
  return wordCount >= MIN_UNCASED_PROSE_WORD_COUNT && sentenceSignCount >= MIN_SENTENCE_SIGN_COUNT;
}

function isNameToken(token: string): boolean {
  const isStructural = SECTION_WORDS.has(token) || CONNECTIVES.has(token) || isServing(token);
  return token.length >= MIN_NAME_TOKEN_LENGTH && !/^\d/.test(token) && !isStructural;
}

/** `isPageCased` is false on a page set in lowercase, where case says nothing about a line. */
export function analyzeWording(text: string, isPageCased = true): Wording {
  const tokens = tokenizeText(text);
  const matches = findTerms(tokens);
  const genericMatches = matches.filter(({ term }) => term.kind !== 'brand');
  const ownTokens = tokens.filter(
    (_, index) =>
      !genericMatches.some((match) => match.startIndex <= index && index < match.endIndex),
  );
  const nameTokens = ownTokens.filter(isNameToken);
  const isGeneric = nameTokens.length === 0;
  const hasSectionWord = tokens.some((token) => SECTION_WORDS.has(token));

  return {
    hasTerm: matches.some(({ term }) => term.kind !== 'keyword'),
    hasBrand: genericMatches.length < matches.length,
    hasStyle: matches.some(({ term }) => term.kind === 'style'),
    hasGrape: matches.some(({ term }) => term.kind === 'grape'),
    isGeneric: isGeneric && (matches.length > 0 || hasSectionWord),
    isSectionTitle: isGeneric && hasSectionWord,
    isOffTopic:
      matches.length === 0 && computeShare(nameTokens, (token) => OFF_TOPIC_WORDS.has(token)) > 0.5,
    isProse: !isGeneric && readsAsProse(text, ownTokens, isPageCased),
  };
}

/** Splits "Alamos Malbec – rich, with notes of plum" into the name and its description. */
export function splitDescription(
  line: string,
  isPageCased: boolean,
): { text: string; description?: string } {
  const separator = DESCRIPTION_SEPARATOR.exec(line);
  if (!separator) return { text: line };
  const text = line.slice(0, separator.index);
  const description = line.slice(separator.index + separator[0].length);
  const isName =
    /\p{L}{3}/u.test(text) &&
    !(isPageCased && startsInLowercase(text)) &&
    !analyzeWording(text, isPageCased).isProse;
  return isName && analyzeWording(description, isPageCased).isProse
    ? { text, description }
    : { text: line };
}
