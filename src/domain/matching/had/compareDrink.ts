import { findBrandTerms } from '../../dictionary/findBrandTerms';
import type { Drink } from '../../drink';
import { expandTerms, getDrinkFeatures, type Feature } from '../../taste/features';
import type { LineWords } from '../lineWords';
import { removeFigures } from '../removeFigures';
import { getWordTerms, isProper, isSignificant, readWords, type Word } from '../words';
import { alignDamagedWords, alignWords } from './alignWords';
import { findOptionalWords } from './findOptionalWords';

/** With fewer proper words left, the omitted ones may be part of the drink's own name. */
const MIN_STANDALONE_WORD_COUNT = 2;
const CRU_TOKENS = ['premier', 'grand', 'cru'];

/** How the words of a line and a logged drink correspond. */
export interface Comparison {
  lineWords: LineWords;
  features: readonly Feature[];
  nameWords: Word[];
  producerWords: Word[];
  /** The words, of either side, that the other side has too. */
  sharedWords: ReadonlySet<Word>;
  /** The significant words of the drink's name that neither the line nor its detail has. */
  missingWords: Word[];
  /** The significant words of the line that no field of the drink explains. */
  extraWords: Word[];
  /** The line quotes a name, and it is the drink's. */
  hasQuotedName: boolean;
}

/**
 * Returns how many words at the start of a name are a producer that the line leaves out: 2 for
 * "Stone Hill Morning Song" and the line "Morning Song".
 */
function countOmittedProducerWords(nameWords: Word[], sharedWords: ReadonlySet<Word>): number {
  const count = nameWords.findIndex((word) => isSignificant(word) && sharedWords.has(word));
  if (count <= 0) return 0;
  const omittedWords = nameWords.slice(0, count).filter(isSignificant);
  const omitsWholeBrand = omittedWords[0]?.isBrand && !nameWords[count]?.isBrand;
  const minWordCount = omitsWholeBrand ? 1 : MIN_STANDALONE_WORD_COUNT;
  const ownWords = nameWords.slice(count).filter(isProper);
  return omittedWords.every(isProper) && ownWords.length >= minWordCount ? count : 0;
}

/** Counts the runs of shared name words in `phrases`. */
function countSharedNames(phrases: Word[][], sharedWords: ReadonlySet<Word>): number {
  const isName = (word?: Word): boolean =>
    (word?.role === 'proper' || word?.role === 'keyword') && sharedWords.has(word);
  return phrases.flatMap((words) =>
    words
      .filter(isSignificant)
      .filter((word, index, all) => isName(word) && !isName(all[index - 1])),
  ).length;
}

/** True if the two sides share two separate names, which are a producer's and a vineyard's. */
function sharesVineyard(
  drinkPhrases: Word[][],
  lineWords: LineWords,
  sharedWords: ReadonlySet<Word>,
): boolean {
  const linePhrases = lineWords.phrases.map(({ words }) => words);
  return [drinkPhrases, linePhrases].some((phrases) => countSharedNames(phrases, sharedWords) > 1);
}

/**
 * Returns the significant `words` that are not in the `features` or the other fields of `drink`.
 */
function findExtraWords(words: Word[], drink: Drink, features: readonly Feature[]): Word[] {
  const unexplainedWords = words.filter(
    (word) => isSignificant(word) && !(word.term && features.includes(word.term)),
  );
  if (unexplainedWords.length === 0) return [];
  const fieldWords = readWords([drink.style, drink.region, ...drink.grapes].join(), drink.category);
  const explainedWords = alignWords(fieldWords, unexplainedWords);
  return unexplainedWords.filter((word) => !explainedWords.has(word));
}

/**
 * Returns the features of `drink`, except those that only its brand implies, since menus disagree
 * on them: Macallan is listed under both Speyside and Highland.
 */
function getIdentifyingFeatures(drink: Drink, nameWords: Word[]): readonly Feature[] {
  const features = getDrinkFeatures(drink);
  if (getWordTerms(nameWords).length > 0) return features;
  const brandFeatures = expandTerms(findBrandTerms(drink.name, drink.category));
  return features.filter((feature) => !brandFeatures.includes(feature));
}

/** `lineWords` must have been read in the category of `drink`. */
export function compareDrink(lineWords: LineWords, drink: Drink): Comparison {
  const { words, contextWords } = lineWords;
  const nameWords = readWords(removeFigures(drink.name), drink.category);
  let producerWords = readWords(drink.producer ?? '', drink.category);
  const drinkWords = [...nameWords, ...producerWords];
  const listedWords = [...words, ...contextWords];
  const sharedWords = alignWords(drinkWords, listedWords);
  alignDamagedWords(drinkWords, listedWords, sharedWords);
  if (producerWords.length === 0) {
    producerWords = nameWords.splice(0, countOmittedProducerWords(nameWords, sharedWords));
  }
  const optionalWords = findOptionalWords(nameWords, sharedWords, drink.category);
  const isDifferent = (word: Word): boolean =>
    !sharedWords.has(word) && !optionalWords.some(({ token }) => token === word.token);
  // A vineyard has only one rank, so the rank is optional: "Volnay 1er Cru Mitans, Aubert".
  const isVineyardRank = ({ token }: Word): boolean =>
    CRU_TOKENS.includes(token) &&
    sharesVineyard([producerWords, nameWords], lineWords, sharedWords);
  const features = [
    ...getIdentifyingFeatures(drink, nameWords),
    ...expandTerms(getWordTerms(optionalWords)),
  ];
  return {
    lineWords,
    features,
    nameWords,
    producerWords,
    sharedWords,
    missingWords: nameWords.filter(isSignificant).filter(isDifferent),
    extraWords: findExtraWords(
      words.filter((word) => isDifferent(word) && !isVineyardRank(word)),
      drink,
      features,
    ),
    hasQuotedName: lineWords.phrases.some(
      (phrase) => phrase.isQuoted && !phrase.words.filter(isSignificant).some(isDifferent),
    ),
  };
}
