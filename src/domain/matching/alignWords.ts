import { areTokensSimilar } from './compareTokens';
import { getWordTerms, type Word } from './words';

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
      if (word.foldedToken + next.foldedToken !== joined.foldedToken) return;
      sharedWords.add(joined).add(word).add(next);
    });
  }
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
