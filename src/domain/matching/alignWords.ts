import { areTokensSimilar } from './compareTokens';
import type { Word } from './words';

function isSameWord(first: Word, second: Word): boolean {
  if (first.foldedToken === second.foldedToken) return true;
  // Two dictionary words are synonyms ("Shiraz", "Syrah") or different, never a misspelling.
  if (first.term && second.term) return first.term === second.term;
  return areTokensSimilar(first.foldedToken, second.foldedToken);
}

/** Adds the words of "Via Cordis" and "Viacordis" to `sharedWords`. */
function alignJoinedWords(
  splitWords: readonly Word[],
  joinedWords: readonly Word[],
  sharedWords: Set<Word>,
): void {
  for (const joined of joinedWords) {
    if (sharedWords.has(joined)) continue;
    splitWords.forEach((word, index) => {
      const next = splitWords[index + 1];
      if (!next || word.token.length + next.token.length !== joined.token.length) return;
      if (word.foldedToken + next.foldedToken !== joined.foldedToken) return;
      sharedWords.add(joined).add(word).add(next);
    });
  }
}

/** Returns the words of both lists that have a counterpart in the other, in any order. */
export function alignWords(firstWords: readonly Word[], secondWords: readonly Word[]): Set<Word> {
  const sharedWords = new Set<Word>();
  for (const first of firstWords) {
    for (const second of secondWords) {
      if (isSameWord(first, second)) sharedWords.add(first).add(second);
    }
  }
  alignJoinedWords(firstWords, secondWords, sharedWords);
  alignJoinedWords(secondWords, firstWords, sharedWords);
  return sharedWords;
}
