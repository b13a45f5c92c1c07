import { distance } from 'fastest-levenshtein';
import { areTokensSimilar } from '../compareTokens';
import { getWordTerms, isInitial, isProper, isSignificant, type Word } from '../words';

const DIGIT = /\d/;
/** The share of a word's letters that OCR may have misread. */
const MAX_MISREAD_SHARE = 0.3;
/** Two names may be alike, but an unknown word that is like "Brown" is seldom another word. */
const MAX_MISREAD_SHARE_OF_KNOWN_WORD = 0.4;

/** OCR reads one letter as two that have its shape: "ii" for ü, "fi" for ñ, "rn" for m. */
function haveSameShape({ foldedToken: read }: Word, { foldedToken: token }: Word): boolean {
  const foldShapes = (text: string): string =>
    text.replaceAll('ii', 'u').replaceAll('fi', 'n').replaceAll('rn', 'm');
  return read[0] === token[0] && foldShapes(read) === foldShapes(token);
}

/** Two dictionary words are synonyms ("Shiraz", "Syrah") or different, never a misspelling. */
function isMisspelling(first: Word, second: Word): boolean {
  return !(first.term && second.term) && areTokensSimilar(first.foldedToken, second.foldedToken);
}

/**
 * Adds to `sharedWords` each pair in `splitWords` that is one of `joinedWords`: "Fog Bell",
 * "Fogbell".
 */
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

/**
 * True if `read` could be `word` abbreviated or badly misread: "R." for Robert, "Maus" for Haus.
 */
function isDamagedForm(read: Word, word: Word, precedesSharedWord: boolean): boolean {
  const [readToken, token] = [read.foldedToken, word.foldedToken];
  if (!(isProper(read) || isInitial(read)) || DIGIT.test(word.token)) return false;
  if (token.startsWith(readToken)) return precedesSharedWord;
  const maxShare = isProper(word) ? MAX_MISREAD_SHARE : MAX_MISREAD_SHARE_OF_KNOWN_WORD;
  return distance(readToken, token) <= maxShare * Math.max(token.length, readToken.length);
}

/**
 * Adds to `sharedWords` the unmatched words of a name, if the line has an abbreviated or misread
 * form of each. At least half of the name must match already, since a loose likeness alone is weak.
 */
export function alignDamagedWords(
  nameWords: readonly Word[],
  lineWords: readonly Word[],
  sharedWords: Set<Word>,
): void {
  const significantWords = nameWords.filter(isSignificant);
  const missingWords = significantWords.filter((word) => !sharedWords.has(word));
  if (missingWords.length > significantWords.length / 2) return;
  const isIdentified = significantWords.some((word) => isProper(word) && sharedWords.has(word));
  const findReading = (word: Word): Word | undefined =>
    lineWords.find((read, index) => {
      if (sharedWords.has(read)) return false;
      if (haveSameShape(read, word)) return true;
      return (
        isIdentified && isDamagedForm(read, word, sharedWords.has(lineWords[index + 1] ?? read))
      );
    });
  const readings = missingWords.flatMap((word) => findReading(word) ?? []);
  if (readings.length < missingWords.length) return;
  for (const word of [...missingWords, ...readings]) sharedWords.add(word);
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
