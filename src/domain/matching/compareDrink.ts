import type { Drink } from '../drink';
import { getDrinkFeatures, type Feature } from '../taste/features';
import { alignDamagedWord, alignWords } from './alignWords';
import type { LineWords } from './lineWords';
import { removeFigures } from './removeFigures';
import { isProper, isSignificant, readWords, type Word } from './words';

/** Fewer proper words than this could name any producer's drink. */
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
  const isOmittedProducer =
    count > 0 &&
    nameWords.slice(0, count).filter(isSignificant).every(isProper) &&
    nameWords.slice(count).filter(isProper).length >= MIN_STANDALONE_WORD_COUNT;
  return isOmittedProducer ? count : 0;
}

/**
 * Returns the line's words without the rank of a vineyard that the drink's name has too. A vineyard
 * has one rank, so "Volnay 1er Cru Champans, Lafarge" is "Lafarge Volnay Champans".
 */
function omitVineyardRank({ phrases, words }: LineWords, sharedWords: ReadonlySet<Word>): Word[] {
  if (!words.some(({ token }) => token === 'cru')) return words;
  const isSharedName = (word?: Word): boolean =>
    word !== undefined && isProper(word) && sharedWords.has(word);
  const nameStarts = phrases.flatMap((phrase) =>
    phrase.words
      .filter(isSignificant)
      .filter((word, index, all) => isSharedName(word) && !isSharedName(all[index - 1])),
  );
  // One of the shared names is the producer's.
  return nameStarts.length > 1 ? words.filter(({ token }) => !CRU_TOKENS.includes(token)) : words;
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

/** `lineWords` must have been read in the category of `drink`. */
export function compareDrink(lineWords: LineWords, drink: Drink): Comparison {
  const { words, contextWords } = lineWords;
  const nameWords = readWords(removeFigures(drink.name), drink.category);
  let producerWords = readWords(drink.producer ?? '', drink.category);
  const drinkWords = [...nameWords, ...producerWords];
  const listedWords = [...words, ...contextWords];
  const sharedWords = alignWords(drinkWords, listedWords);
  alignDamagedWord(drinkWords, listedWords, sharedWords);
  if (producerWords.length === 0) {
    producerWords = nameWords.splice(0, countOmittedProducerWords(nameWords, sharedWords));
  }
  const isUnshared = (word: Word): boolean => !sharedWords.has(word);
  const features = getDrinkFeatures(drink);
  return {
    lineWords,
    features,
    nameWords,
    producerWords,
    sharedWords,
    missingWords: nameWords.filter(isSignificant).filter(isUnshared),
    extraWords: findExtraWords(
      omitVineyardRank(lineWords, sharedWords).filter(isUnshared),
      drink,
      features,
    ),
    hasQuotedName: lineWords.phrases.some(
      (phrase) => phrase.isQuoted && !phrase.words.filter(isSignificant).some(isUnshared),
    ),
  };
}
