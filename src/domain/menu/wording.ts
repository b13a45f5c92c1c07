import { findTerms } from '../dictionary/findTerms';
import { tokenizeText } from '../text';
import { isServing } from './figures';

/** What a line's words say about its role, apart from where it stands on the page. */
export interface Wording {
  /** Mentions a grape, style, region or brand. */
  hasTerm: boolean;
  hasGrape: boolean;
  hasBrand: boolean;
  /** Has no word of its own, only dictionary terms, section words and numbers: "Rioja, Spain". */
  isGeneric: boolean;
  /** Generic, with a word that only titles use: "Red Wines by the Glass". */
  isSectionTitle: boolean;
  /** Reads as a sentence or the end of one. */
  isProse: boolean;
}

/** The words that menus use to name their parts. Drinks are in the dictionary. */
const SECTION_WORDS = new Set(
  `abv menu list selection selections specials featured cellar local domestic import imports imported
  draft drafts draught tap taps cask keg cans canned bottle bottles bottled glass glasses
  wines beers spirits ales reds whites cocktails drinks wine beer other
  name origin price producer region size style type
  carte vins bieres pression verre bouteilles carta vinos cervezas copa copas vini birre calice
  bicchiere vinhos cervejas karte weine biere fass flaschen wijnen bieren`.split(/\s+/),
);
/** Words that join the others, in the languages of `SECTION_WORDS`. */
const CONNECTIVES = new Set(
  `a al and au by con d da de dei del della des di du e el en et from il in l la las le les los
  of on or por the und van vom von with y`.split(/\s+/),
);
/** Words that sentences need and names rarely have. */
const SENTENCE_WORDS = new Set(
  `a an and are avec con for from is it its mit notes of on our that the this to we with you your
  `.split(/\s+/),
);
const MIN_PROSE_WORD_COUNT = 4;
const MIN_UNCASED_PROSE_WORD_COUNT = 6;
const LONG_WORD = /\p{L}[\p{L}'’-]{3,}/gu;
const DESCRIPTION_SEPARATOR = / [-–—|] /;
const LOWERCASE_START = /^\p{Ll}/u;

export function startsInLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

/** True if `text` stops in mid-phrase, so that the next line must continue it. */
export function endsInConnective(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1).toLowerCase();
  return /[,&]$/.test(text) || (lastWord.length > 1 && CONNECTIVES.has(lastWord));
}

function readsAsProse(text: string, ownTokens: string[], isPageCased: boolean): boolean {
  const ownTokenSet = new Set(ownTokens);
  const longWords = text.match(LONG_WORD) ?? [];
  const lowercaseCount = longWords.filter(
    (word) => startsInLowercase(word) && tokenizeText(word).some((token) => ownTokenSet.has(token)),
  ).length;
  const capitalizedCount = longWords.filter((word) => !startsInLowercase(word)).length;
  const wordCount = text.split(' ').length;
  if (isPageCased && lowercaseCount >= Math.max(2, capitalizedCount - 1)) {
    return wordCount >= MIN_PROSE_WORD_COUNT || startsInLowercase(text);
  }
  const sentenceWordCount = ownTokens.filter((token) => SENTENCE_WORDS.has(token)).length;
  return (
    wordCount >= MIN_UNCASED_PROSE_WORD_COUNT && sentenceWordCount + Number(text.endsWith('.')) >= 3
  );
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
  const isGeneric = ownTokens.every(
    (token) =>
      token.length <= 2 ||
      /^\d/.test(token) ||
      SECTION_WORDS.has(token) ||
      CONNECTIVES.has(token) ||
      isServing(token),
  );
  const hasSectionWord = tokens.some((token) => SECTION_WORDS.has(token));

  return {
    hasTerm: matches.some(({ term }) => term.kind !== 'keyword'),
    hasBrand: genericMatches.length < matches.length,
    hasGrape: matches.some(({ term }) => term.kind === 'grape'),
    isGeneric: isGeneric && (matches.length > 0 || hasSectionWord),
    isSectionTitle: isGeneric && hasSectionWord,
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
