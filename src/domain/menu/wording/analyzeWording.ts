import { findTerms } from '../../dictionary/findTerms';
import type { Term } from '../../dictionary/term';
import { tokenizeText } from '../../text';
import { isServing } from '../figures';
import {
  CONNECTIVES,
  countTokens,
  FIELD_WORDS,
  NOTICE_WORDS,
  OFF_TOPIC_WORDS,
  SECTION_WORDS,
  TASTING_WORDS,
} from './menuWords';
import { isSentence, listsFlavors } from './prose';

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
  /** Has a word that titles use: "Selection". */
  hasSectionWord: boolean;
  /** Has a word that only titles use, and no name: "Bold Reds by the Glass". */
  isSectionTitle: boolean;
  /** Could title a section without wine, beer or spirits: "Hot Drinks". */
  isOffTopic: boolean;
  /** Mentions food, a hot drink or a soft drink. */
  hasOffTopicWord: boolean;
  /** Small print about the venue: "Corkage $25". */
  isNotice: boolean;
  /** Reads as a sentence or the end of one. */
  isProse: boolean;
}

const MIN_NAME_TOKEN_LENGTH = 3;
const NOTICE_FORMS = [
  /\w\.(?:com|net|org|co\.uk)\b|@[a-z]{4}/i, // A web or mail address
  /\d ?(?:[ap]m)? ?[-–] ?[\d:.]{1,5} ?[ap]m\b/i, // Opening hours
  /^(?:page|seite|p[aá]gina|(?:mon|tues|wednes|thurs|fri|satur|sun)day,?)(?:$| \d)/i,
];
const ALCOHOL_FREE = /^(?:non|sin|sans|senza|sem)[ -]alco|^alkoholfr/i;

/** True if `text` stops in mid-phrase, so that the next line must continue it. */
export function endsInConnective(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  return /[,&]$/.test(text) || CONNECTIVES.has(lastWord);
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

function hasOffTopicWording(text: string, nameTokens: string[]): boolean {
  return (
    countTokens(nameTokens, OFF_TOPIC_WORDS) > nameTokens.length / 2 || ALCOHOL_FREE.test(text)
  );
}

function hasNoticeWording(text: string, tokens: string[]): boolean {
  return countTokens(tokens, NOTICE_WORDS) > 0 || NOTICE_FORMS.some((form) => form.test(text));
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
    hasSectionWord,
    hasTerm: matches.some(({ term }) => term.kind !== 'keyword'),
    hasBrand: genericMatches.length < matches.length,
    hasStyle: matches.some(({ term }) => term.kind === 'style'),
    hasGrape: matches.some(({ term }) => term.kind === 'grape'),
    isGeneric: isGeneric && (matches.length > 0 || hasSectionWord),
    isSectionTitle: hasSectionWord && nameTokens.every((token) => TASTING_WORDS.has(token)),
    isOffTopic: matches.length === 0 && hasOffTopicWording(text, nameTokens),
    hasOffTopicWord: countTokens(nameTokens, OFF_TOPIC_WORDS) > 0,
    isNotice: !hasDrinkTerm && hasNoticeWording(text, tokens),
    isProse:
      (!isGeneric && isSentence(text, ownTokens, isPageCased)) ||
      (!hasDrinkTerm && listsFlavors(nameTokens)),
  };
}
