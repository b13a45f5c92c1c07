import { getLineage } from '../dictionary/term';
import { tokenizeName } from '../matching/tokenizeName';
import { COMPANY_WORDS, CONNECTIVES, STATE_CODES } from '../matching/vocabulary';
import {
  isNumber,
  isProper,
  isQualifier,
  isSignificant,
  readWords,
  type Word,
} from '../matching/words';
import { findRegions } from './listNameForms';
import type { WordPair } from './pairWords';
import type { CatalogDrink } from './protocol';

/** What the catalog knows of the folded tokens of one line. */
export interface KnownTokens {
  /** The tokens that occur in any name. */
  anywhere: string[];
  /** The tokens that occur beside another token of the line. */
  inContext: string[];
}

export interface Comparison {
  drink: CatalogDrink;
  pairs: WordPair[];
  unpairedLineWords: Word[];
  unpairedNameWords: Word[];
  knownTokens: KnownTokens;
}

/** Matching ignores these words, but a name without them can be another drink: "Estate Merlot". */
const DISTINGUISHING_FILLER =
  /^(?:american|belgian|english|estate|french|german|irish|mexican|organic)$/;
/** An OCR error often turns a short word into another real one, and seldom a word this long. */
const MIN_UNMISTAKABLE_LENGTH = 8;

/** True if `word` states a fact that `drink` implies: "Italy" or "Nebbiolo" for a Barolo. */
function isImplied({ term }: Word, drink: CatalogDrink): boolean {
  if (term?.kind !== 'grape' && term?.kind !== 'region') return false;
  const regions = findRegions(drink.name, drink);
  if (regions.length === 0) return term.isGeneric === true;
  return regions.some(
    (region) =>
      getLineage(region).includes(term) ||
      (region.grapes?.length === 1 && region.grapes[0] === term),
  );
}

/** "Domaine Musar" and "Château Musar" would be two producers, where "Ch. Musar" is the second. */
function isOtherWineryTitle({ token }: Word, { drink, unpairedNameWords }: Comparison): boolean {
  if (drink.category !== 'wine' || !COMPANY_WORDS.has(token)) return false;
  return unpairedNameWords.some(
    (word) => COMPANY_WORDS.has(word.token) && !word.token.startsWith(token),
  );
}

function isProducerWord(token: string, { producer = '' }: CatalogDrink): boolean {
  return tokenizeName(producer).includes(token);
}

/** Menus repeat a producer, a grape or a region: "Stone IPA, Stone, CA". */
function isRepetition(word: Word, { drink, pairs }: Comparison): boolean {
  if (!word.term && !isProducerWord(word.token, drink)) return false;
  return pairs.some(({ name }) => name.foldedText === word.foldedToken);
}

function canDropWord(word: Word, comparison: Comparison): boolean {
  if (isRepetition(word, comparison) || STATE_CODES.has(word.token)) return true;
  if (isSignificant(word)) return !isQualifier(word) && isImplied(word, comparison.drink);
  return !DISTINGUISHING_FILLER.test(word.token) && !isOtherWineryTitle(word, comparison);
}

function canAddWord({ token, term }: Word, { drink }: Comparison): boolean {
  if (!isProducerWord(token, drink)) {
    return CONNECTIVES.has(token) || (token === 'valley' && term?.kind === 'region');
  }
  // Without its company word, "Château de Volnay" would be any Volnay.
  const hasProperName = readWords(drink.producer ?? '', drink.category).some(isProper);
  return hasProperName && (COMPANY_WORDS.has(token) || CONNECTIVES.has(token));
}

/** True for one edit, or for two that spare the initial of a long word. */
function isCloseReading({ line, name, editCount }: WordPair): boolean {
  const isLong = name.foldedText.length >= MIN_UNMISTAKABLE_LENGTH;
  return editCount <= (isLong && line.foldedText[0] === name.foldedText[0] ? 2 : 1);
}

/** Returns the line's words that resemble a proper name, but may well be another one. */
function findDoubtfulWords({ pairs, unpairedNameWords, knownTokens }: Comparison): Word[] {
  const properPairs = pairs.filter(({ name }) => name.words.some(isProper));
  const isOnlyProperWord = properPairs.length === 1;
  const hasNumber = pairs.some(({ name }) => name.words.some(isNumber));

  function isDoubtful(pair: WordPair): boolean {
    const { foldedText } = pair.line;
    if (pair.editCount === 0) return false;
    // A lone misread word is too little to complete: "Gravex" is not Château La Grave.
    if (pairs.length === 1 && unpairedNameWords.length > 0) return true;
    if (knownTokens.inContext.includes(foldedText)) return true;
    const couldBeOtherName =
      (isOnlyProperWord && !hasNumber) || foldedText.length >= MIN_UNMISTAKABLE_LENGTH;
    if (couldBeOtherName && knownTokens.anywhere.includes(foldedText)) return true;
    return isOnlyProperWord && !isCloseReading(pair);
  }

  return properPairs.filter(isDoubtful).flatMap(({ line }) => line.words);
}

/** Returns the words that suggest that the line and the name are two different drinks. */
export function findConflicts(comparison: Comparison): Word[] {
  return [
    ...comparison.unpairedLineWords.filter((word) => !canDropWord(word, comparison)),
    ...comparison.unpairedNameWords.filter((word) => !canAddWord(word, comparison)),
    ...findDoubtfulWords(comparison),
  ];
}
