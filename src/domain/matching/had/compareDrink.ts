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
 * "Russian River Blind Pig" and the line "Blind Pig".
 */
function countOmittedProducerWords(nameWords: Word[], sharedWords: ReadonlySet<Word>): number {
  const count = nameWords.findIndex((word) => isSignificant(word) && sharedWords.has(word));
  const omittedWords = nameWords.slice(0, Math.max(count, 0)).filter(isSignificant);
  const minWordCount =
    omittedWords[0]?.isBrand && !nameWords[count]?.isBrand ? 1 : MIN_STANDALONE_WORD_COUNT;
  const ownWords = nameWords.slice(count).filter(isProper);
  return count > 0 && omittedWords.every(isProper) && ownWords.length >= minWordCount ? count : 0;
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

function findExtraWords(words: Word[], drink: Drink, features: readonly Feature[]): Word[] {
  const unexplainedWords = words.filter(
    (word) => isSignificant(word) && !(word.term && features.includes(word.term)),
  );
  if (unexplainedWords.length === 0) return [];
  const fieldWords = readWords([drink.style, drink.region, ...drink.grapes].join(), drink.category);
  const explainedWords = alignWords(fieldWords, unexplainedWords);
  return unexplainedWords.filter((word) => !explainedWords.has(word));
}

/** Omits what Capture fills in from a brand: menus call Macallan both Speyside and Highland. */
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
  // A second name is a vineyard's, and it has one rank: "Volnay 1er Cru Champans, Lafarge".
  const isVineyardRank = ({ token }: Word): boolean =>
    CRU_TOKENS.includes(token) &&
    [[producerWords, nameWords], lineWords.phrases.map((phrase) => phrase.words)].some(
      (phrases) => countSharedNames(phrases, sharedWords) > 1,
    );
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
