import { getAspect, getLineage, type Term } from '../../dictionary/term';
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
  // "Cream" turns a logged "Ale" into another style.
  const altersName =
    nameWords.some((word) => word.term) &&
    words.some(
      (word) => word.term === term && sharedWords.has(word) && !otherTokens.includes(word.token),
    );
  const knownAspects = features.filter(isDictionaryFeature).map(getAspect);
  return !altersName && !knownAspects.includes(getAspect(term));
}

function fitsDrink(term: Term, comparison: Comparison): boolean {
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
      (term) =>
        (term.category ?? lineWords.category) === lineWords.category && fitsDrink(term, comparison),
    )
  );
}

function followsStyle(word: Word, words: Word[]): boolean {
  const previous = words.slice(0, words.indexOf(word)).findLast((other) => !isNumber(other));
  return previous?.term?.kind === 'style';
}

/** A number that ends a beer's name may be a strength class instead: Rochefort 8. */
function isBinOrPrice(
  word: Word,
  { lineWords: { words, category }, nameWords }: Comparison,
): boolean {
  const index = words.indexOf(word);
  if (index === 0) return true;
  if (followsStyle(word, words)) return words.slice(index).every(isNumber);
  return word === words.at(-1) && (category === 'wine' || nameWords.some(isNumber));
}

/** After a wine, the word before a country is as often a vineyard as a town. */
function isOrigin(word: Word, { lineWords: { words, category } }: Comparison): boolean {
  if (STATE_CODES.has(word.token)) return word === words.at(-1);
  if (CITIES.has(word.token)) return word !== words[0];
  return category === 'beer' && followsStyle(word, words) && isTown(word, words);
}

/** True for the brand of a drink that was logged without one: "Ballast Point" for "Sculpin". */
function isOmittedBrand(word: Word, { nameWords, producerWords }: Comparison): boolean {
  return (
    word.isBrand === true && producerWords.length === 0 && !nameWords.some(({ isBrand }) => isBrand)
  );
}

/** True for an extra word that adds information about the drink, without naming another. */
export function isAnnotation(word: Word, comparison: Comparison): boolean {
  if (OPTIONAL_WORDS.has(word.token)) return true;
  if (word.term) return fitsDrink(word.term, comparison);
  if (isNumber(word)) return isBinOrPrice(word, comparison);
  return (
    isInitial(word) ||
    isOrigin(word, comparison) ||
    isOmittedBrand(word, comparison) ||
    isMisreadTerm(word, comparison)
  );
}
