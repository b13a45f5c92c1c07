import { findTerms } from '../dictionary/findTerms';
import type { Term } from '../dictionary/term';
import { tokenizeText } from '../text';
import { computeShare } from './arrays';
import { isServing } from './figures';
import {
  CONNECTIVES,
  FIELD_WORDS,
  NOTICE_WORDS,
  OFF_TOPIC_WORDS,
  SECTION_WORDS,
  SENTENCE_WORDS,
  TASTING_WORDS,
} from './menuWords';

/** What a line's words say about its role, apart from where it stands on the page. */
export interface Wording {
  /** Mentions a grape, style, region or brand. */
  hasTerm: boolean;
  /** Mentions a term that few other things share: "Stout", but not "White" or "Italy". */
  hasDrinkTerm: boolean;
  hasGrape: boolean;
  hasStyle: boolean;
  hasBrand: boolean;
  /** Has no word of its own, only dictionary terms, section words and numbers: "Rioja, Spain". */
  isGeneric: boolean;
  /** Has a word that only titles use, and no name: "Bold Reds by the Glass". */
  isSectionTitle: boolean;
  /** Could title a section without wine, beer or spirits: "Hot Drinks". */
  isOffTopic: boolean;
  /** Mentions food, a hot drink or a soft drink. */
  hasOffTopicWord: boolean;
  /** Small print about the venue: "Corkage $25". */
  isNotice: boolean;
  /** States one fact after a label: "Hops: Citra". */
  isField: boolean;
  /** Reads as a sentence or the end of one. */
  isProse: boolean;
}

const MIN_NAME_TOKEN_LENGTH = 3;
const MIN_PROSE_WORD_COUNT = 4;
const MIN_UNCASED_PROSE_WORD_COUNT = 6;
/** Counts `SENTENCE_WORDS`, `TASTING_WORDS` and a final period. */
const MIN_SENTENCE_SIGN_COUNT = 3;
const MIN_TASTING_WORD_COUNT = 3;
const NOTICE_FORMS = [
  /\w\.(?:com|net|org|co\.uk)\b|@[a-z]{4}/i, // A web or mail address
  /\d ?(?:[ap]m)? ?[-–] ?[\d:.]{1,5} ?[ap]m\b/i, // Opening hours
  /^(?:page|seite|p[aá]gina|(?:mon|tues|wednes|thurs|fri|satur|sun)day,?)(?:$| \d)/i,
];
/** "Crisp and refreshing". */
const ADJECTIVE_PAIR = /^\p{L}+ (?:and|&) \p{Ll}+\.?$/u;
const FIELD_LABEL = /^\p{L}{3,}(?: \p{L}+)?: \p{L}/u;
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

function countTokens(tokens: string[], words: ReadonlySet<string>): number {
  return tokens.filter((token) => words.has(token)).length;
}

function readsAsProse(text: string, ownTokens: string[], isPageCased: boolean): boolean {
  const ownTokenSet = new Set(ownTokens);
  const longWords = text.match(LONG_WORD) ?? [];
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
function listsFlavors(nameTokens: string[]): boolean {
  const count = countTokens(nameTokens, TASTING_WORDS);
  return count >= MIN_TASTING_WORD_COUNT && count > nameTokens.length / 2;
}

function isDrinkTerm({ kind, category, isGeneric }: Term): boolean {
  return kind !== 'keyword' && (category === 'spirit' || !isGeneric);
}

function isNameToken(token: string): boolean {
  const isStructural =
    SECTION_WORDS.has(token) ||
    FIELD_WORDS.has(token) ||
    CONNECTIVES.has(token) ||
    isServing(token);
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
  const hasDrinkTerm = matches.some(({ term }) => isDrinkTerm(term));

  return {
    hasDrinkTerm,
    hasTerm: matches.some(({ term }) => term.kind !== 'keyword'),
    hasBrand: genericMatches.length < matches.length,
    hasStyle: matches.some(({ term }) => term.kind === 'style'),
    hasGrape: matches.some(({ term }) => term.kind === 'grape'),
    isGeneric: isGeneric && (matches.length > 0 || hasSectionWord),
    isSectionTitle: hasSectionWord && nameTokens.every((token) => TASTING_WORDS.has(token)),
    isOffTopic:
      matches.length === 0 && computeShare(nameTokens, (token) => OFF_TOPIC_WORDS.has(token)) > 0.5,
    hasOffTopicWord: countTokens(nameTokens, OFF_TOPIC_WORDS) > 0,
    isNotice:
      !hasDrinkTerm &&
      (countTokens(tokens, NOTICE_WORDS) > 0 || NOTICE_FORMS.some((form) => form.test(text))),
    isField: FIELD_LABEL.test(text),
    isProse:
      (!isGeneric && readsAsProse(text, ownTokens, isPageCased)) ||
      (!hasDrinkTerm && listsFlavors(nameTokens)),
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
