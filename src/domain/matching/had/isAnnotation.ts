import { parseWordSet } from '../../dictionary/parseWordSet';
import { appliesToCategory, getAspect, getLineage, type Term } from '../../dictionary/term';
import { isDictionaryFeature } from '../../taste/features';
import { CITIES, COMPANY_WORDS, OPTIONAL_WORDS, STATE_CODES } from '../vocabulary';
import { getWordTerms, isInitial, isNumber, isSignificant, isTown, type Word } from '../words';
import { isSpelledBy } from './alignWords';
import type { Comparison } from './compareDrink';
import { findMisreadTerms } from './findMisreadTerms';

/** Words that mark a producer's name, besides `COMPANY_WORDS`. */
const FAMILY_WORDS = parseWordSet('brothers figli gebruder hermanos hijos sohne sons');
/** The `COMPANY_WORDS` that also occur in the name of a cuvée or a style. */
const AMBIGUOUS_COMPANY_WORDS = parseWordSet(
  'beer estate familia family vina vineyard vineyards wine',
);
const TWO_LETTERS = /^[a-z]{2}$/;

/** True for a second region, or a narrower beer style, after the whole name: "Cava Penedès". */
function restatesName(term: Term, { lineWords: { words }, nameWords }: Comparison): boolean {
  const isRestated = (own: Term): boolean =>
    term.kind === 'region'
      ? own.kind === 'region'
      : term.category === 'beer' && getLineage(term).includes(own);
  if (!getWordTerms(nameWords).some(isRestated)) return false;
  const startIndex = words.findIndex((word) => word.term === term);
  return isSpelledBy(nameWords, startIndex === -1 ? words : words.slice(0, startIndex));
}

/** True for a grape, style or region where the drink has none. */
function addsAspect(
  term: Term,
  { lineWords: { words }, features, nameWords, sharedWords }: Comparison,
): boolean {
  const otherTokens = words.filter((word) => word.term !== term).map(({ token }) => token);
  // A term that includes a word of the name changes that name: "Cream Ale" for a logged "Ale".
  const altersName =
    nameWords.some((word) => word.term) &&
    words.some(
      (word) => word.term === term && sharedWords.has(word) && !otherTokens.includes(word.token),
    );
  const knownAspects = features.filter(isDictionaryFeature).map(getAspect);
  return !altersName && !knownAspects.includes(getAspect(term));
}

function isCompatibleTerm(term: Term, comparison: Comparison): boolean {
  return (
    comparison.features.includes(term) ||
    addsAspect(term, comparison) ||
    restatesName(term, comparison)
  );
}

function isMisreadTerm(word: Word, comparison: Comparison): boolean {
  const { lineWords, missingWords } = comparison;
  return (
    missingWords.length === 0 &&
    findMisreadTerms(word.token).some(
      (term) => appliesToCategory(term, lineWords.category) && isCompatibleTerm(term, comparison),
    )
  );
}

function followsStyle(word: Word, words: Word[]): boolean {
  const previous = words.slice(0, words.indexOf(word)).findLast((other) => !isNumber(other));
  return previous?.term?.kind === 'style';
}

/**
 * True for a number that starts or ends the line. One directly after the name of a beer or spirit
 * is excluded, since it may be a strength class or an age: Rochefort 8.
 */
function isBinOrPrice(
  word: Word,
  { lineWords: { words, category }, nameWords }: Comparison,
): boolean {
  const index = words.indexOf(word);
  if (index === 0) return true;
  if (followsStyle(word, words)) return words.slice(index).every(isNumber);
  return word === words.at(-1) && (category === 'wine' || nameWords.some(isNumber));
}

function getPhraseWords(word: Word, { lineWords }: Comparison): Word[] {
  return lineWords.phrases.find(({ words }) => words.includes(word))?.words ?? [];
}

/**
 * True if a state or a country follows `word`, including a final code that is also a word: "OR".
 */
function precedesStateOrCountry(word: Word, words: Word[]): boolean {
  const endsInCode = TWO_LETTERS.test(words.at(-1)?.token ?? '');
  return isTown(word, words) || (endsInCode && word === words.at(-2));
}

/**
 * True if `drinkWords` may name only a brewery, so that the next phrase may name one of its beers.
 */
function couldBeBreweryAlone(drinkWords: Word[]): boolean {
  return drinkWords.length === 1 || drinkWords.every(({ isBrand }) => isBrand);
}

/**
 * True if the phrase of `word` is between the whole name and a state or country: "Elm Falls, OR".
 */
function isInTownPhrase(word: Word, comparison: Comparison): boolean {
  const { lineWords, nameWords, producerWords, sharedWords } = comparison;
  const phraseWords = getPhraseWords(word, comparison);
  if (phraseWords.some((other) => sharedWords.has(other))) return false;
  if (!precedesStateOrCountry(phraseWords.at(-1) ?? word, lineWords.words)) return false;
  const drinkWords = [...producerWords, ...nameWords].filter(isSignificant);
  const earlierWords = lineWords.words.slice(0, lineWords.words.indexOf(word));
  return !couldBeBreweryAlone(drinkWords) && isSpelledBy(drinkWords, earlierWords);
}

/**
 * True for a state code, a city, or a beer's town. After a wine, an unknown word before a country
 * is excluded, since it is as often a vineyard.
 */
function isOrigin(word: Word, comparison: Comparison): boolean {
  const { words, category } = comparison.lineWords;
  if (STATE_CODES.has(word.token)) return word === words.at(-1);
  if (CITIES.has(word.token)) return word !== words[0];
  if (category !== 'beer') return false;
  return (followsStyle(word, words) && isTown(word, words)) || isInTownPhrase(word, comparison);
}

function marksProducer({ token }: Word): boolean {
  return (
    FAMILY_WORDS.has(token) || (COMPANY_WORDS.has(token) && !AMBIGUOUS_COMPANY_WORDS.has(token))
  );
}

/**
 * True for a word of the producer of a drink that was logged without one. The producer is a known
 * brand, or a phrase with a company word: "Morning Song, Bodegas Aubert".
 */
function isOmittedProducer(word: Word, comparison: Comparison): boolean {
  const { nameWords, producerWords, sharedWords } = comparison;
  if (producerWords.length > 0 || nameWords.some(({ isBrand }) => isBrand)) return false;
  if (word.isBrand) return true;
  const phraseWords = getPhraseWords(word, comparison);
  const hasLoggedName = phraseWords.some((other) => isSignificant(other) && sharedWords.has(other));
  return !hasLoggedName && phraseWords.some(marksProducer);
}

/** True for an extra word that adds information about the drink, without naming another. */
export function isAnnotation(word: Word, comparison: Comparison): boolean {
  if (OPTIONAL_WORDS.has(word.token) || FAMILY_WORDS.has(word.token)) return true;
  if (word.term) return isCompatibleTerm(word.term, comparison);
  if (isNumber(word)) return isBinOrPrice(word, comparison);
  return (
    isInitial(word) ||
    isOrigin(word, comparison) ||
    isOmittedProducer(word, comparison) ||
    isMisreadTerm(word, comparison)
  );
}
