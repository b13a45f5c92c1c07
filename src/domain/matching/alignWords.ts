import { distance } from 'fastest-levenshtein';
import { areTokensSimilar } from './compareTokens';
import { getWordTerms, isInitial, isProper, isSignificant, type Word } from './words';

const DIGIT = /\d/;
/** The share of a word's letters that OCR may have misread. */
const MAX_MISREAD_SHARE = 0.25;

/** Two dictionary words are synonyms ("Shiraz", "Syrah") or different, never a misspelling. */
function isMisspelling(first: Word, second: Word): boolean {
  return !(first.term && second.term) && areTokensSimilar(first.foldedToken, second.foldedToken);
}

/** Adds the words of "Via Cordis" and "Viacordis" to `sharedWords`. */
function alignJoinedWords(
  splitWords: readonly Word[],
  joinedWords: readonly Word[],
  sharedWords: Set<Word>,
): void {
  for (const joined of joinedWords) {
    splitWords.forEach((word, index) => {
      const next = splitWords[index + 1];
      if (!next || word.token.length + next.token.length !== joined.token.length) return;
      if (!areTokensSimilar(word.foldedToken + next.foldedToken, joined.foldedToken)) return;
      sharedWords.add(joined).add(word).add(next);
    });
  }
}

/** True if `read` could be `word` abbreviated or badly misread: "R." for Robert, "Maus" for Haus. */
function isDamagedForm(read: Word, word: Word, precedesSharedWord: boolean): boolean {
  const [readToken, token] = [read.foldedToken, word.foldedToken];
  if (!(isProper(read) || isInitial(read)) || DIGIT.test(word.token)) return false;
  if (token.startsWith(readToken)) return precedesSharedWord;
  return distance(readToken, token) <= MAX_MISREAD_SHARE * token.length;
}

/**
 * Adds to `sharedWords` the last unmatched word of a name, if the line has a damaged form of it.
 * The words that did match make that safe, where the likeness alone would not be.
 */
export function alignDamagedWord(
  nameWords: readonly Word[],
  lineWords: readonly Word[],
  sharedWords: Set<Word>,
): void {
  const significantWords = nameWords.filter(isSignificant);
  const [word, ...otherWords] = significantWords.filter((other) => !sharedWords.has(other));
  const isIdentified = significantWords.some((other) => other !== word && isProper(other));
  if (!word || otherWords.length > 0 || !isIdentified) return;
  const read = lineWords.find(
    (other, index) =>
      !sharedWords.has(other) &&
      isDamagedForm(other, word, sharedWords.has(lineWords[index + 1] ?? other)),
  );
  if (read) sharedWords.add(word).add(read);
}

function subtractWords(words: readonly Word[], otherWords: readonly Word[]): Word[] {
  const otherTokens = otherWords.map(({ foldedToken }) => foldedToken);
  return words.filter(({ foldedToken }) => !otherTokens.includes(foldedToken));
}

/** Returns the words of both lists that have a counterpart in the other, in any order. */
export function alignWords(firstWords: readonly Word[], secondWords: readonly Word[]): Set<Word> {
  // A word with an exact counterpart is not also the misspelling of another.
  const firstRest = subtractWords(firstWords, secondWords);
  const secondRest = subtractWords(secondWords, firstWords);
  const sharedWords = new Set([
    ...firstWords.filter((word) => !firstRest.includes(word)),
    ...secondWords.filter((word) => !secondRest.includes(word)),
  ]);
  const firstTerms = getWordTerms(firstWords);
  const sharedTerms = getWordTerms(secondWords).filter((term) => firstTerms.includes(term));
  for (const word of [...firstRest, ...secondRest]) {
    if (word.term && sharedTerms.includes(word.term)) sharedWords.add(word);
  }
  for (const first of firstRest) {
    const second = secondRest.find((word) => isMisspelling(first, word));
    if (second) sharedWords.add(first).add(second);
  }
  alignJoinedWords(firstWords, secondRest, sharedWords);
  alignJoinedWords(secondWords, firstRest, sharedWords);
  return sharedWords;
}

/** True if `words` have every significant word of `nameWords`. */
export function isSpelledBy(nameWords: Word[], words: Word[]): boolean {
  const alignedWords = alignWords(nameWords, words);
  return nameWords.filter(isSignificant).every((word) => alignedWords.has(word));
}
