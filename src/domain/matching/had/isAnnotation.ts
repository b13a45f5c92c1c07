import { appliesToCategory, getAspect, getLineage, type Term } from '../../dictionary/term';
import { isDictionaryFeature } from '../../taste/features';
import { CITIES, OPTIONAL_WORDS, STATE_CODES } from '../vocabulary';
import { getWordTerms, isInitial, isNumber, isTown, type Word } from '../words';
import { isSpelledBy } from './alignWords';
import type { Comparison } from './compareDrink';
import { findMisreadTerms } from './findMisreadTerms';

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

/**
 * True for a state code, a city, or a town after a beer's style. After a wine, an unknown word
 * before a country is excluded, since it is as often a vineyard.
 */
function isOrigin(word: Word, { lineWords: { words, category } }: Comparison): boolean {
  if (STATE_CODES.has(word.token)) return word === words.at(-1);
  if (CITIES.has(word.token)) return word !== words[0];
  return category === 'beer' && followsStyle(word, words) && isTown(word, words);
}

/** True for a word of a known brand, if the drink was logged without a producer or a brand. */
function isOmittedBrand(word: Word, { nameWords, producerWords }: Comparison): boolean {
  return (
    word.isBrand === true && producerWords.length === 0 && !nameWords.some(({ isBrand }) => isBrand)
  );
}

/** True for an extra word that adds information about the drink, without naming another. */
export function isAnnotation(word: Word, comparison: Comparison): boolean {
  if (OPTIONAL_WORDS.has(word.token)) return true;
  if (word.term) return isCompatibleTerm(word.term, comparison);
  if (isNumber(word)) return isBinOrPrice(word, comparison);
  return (
    isInitial(word) ||
    isOrigin(word, comparison) ||
    isOmittedBrand(word, comparison) ||
    isMisreadTerm(word, comparison)
  );
}
