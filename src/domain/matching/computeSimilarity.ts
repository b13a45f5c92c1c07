import { getLineage, type Term } from '../dictionary/term';
import type { Category, Drink } from '../drink';
import { getDrinkFeatures, type Feature } from '../taste/features';
import { alignWords } from './alignWords';
import type { ListedDrink } from './readLines';
import { splitPhrases } from './splitPhrases';
import { readWords, type Word } from './words';

export interface LineWords {
  phrases: Word[][];
  words: Word[];
  contextWords: Word[];
}

export function readLineWords(line: ListedDrink, category: Category): LineWords {
  const phrases = splitPhrases(line.text).map((phrase) => readWords(phrase, category));
  const context = [...line.continuations, ...line.headings];
  return {
    phrases,
    words: phrases.flat(),
    contextWords: context.flatMap((text) => readWords(text, category)),
  };
}

function isSignificant(word: Word): boolean {
  return word.role !== 'filler';
}

function contradictsFeatures(term: Term, features: readonly Feature[]): boolean {
  const peers = features.filter((feature) => feature.kind === term.kind && !feature.isGeneric);
  return (
    !term.isGeneric &&
    peers.length > 0 &&
    !getLineage(term).some((ancestor) => peers.includes(ancestor))
  );
}

export function computeSimilarity(line: LineWords, drink: Drink): number {
  const nameWords = readWords(drink.name, drink.category);
  const producerWords = readWords(drink.producer ?? '', drink.category);
  const shared = alignWords(
    [...nameWords, ...producerWords],
    [...line.words, ...line.contextWords],
  );
  const missing = nameWords.filter((word) => isSignificant(word) && !shared.has(word));
  if (missing.some((word) => word.role !== 'descriptor')) return 0;
  if (!line.words.some((word) => isSignificant(word) && shared.has(word))) return 0;
  const features = getDrinkFeatures(drink);
  const explained = alignWords(
    readWords([drink.style, drink.region, ...drink.grapes].join(' '), drink.category),
    line.words,
  );
  const extra = line.words.filter(
    (word) => isSignificant(word) && !shared.has(word) && !explained.has(word),
  );
  if (
    extra.some(
      (word) =>
        word.role === 'number' ||
        word.role === 'qualifier' ||
        (word.term && contradictsFeatures(word.term, features)),
    )
  )
    return 0;
  const sharedCount = [...nameWords, ...producerWords].filter(
    (word) => isSignificant(word) && shared.has(word),
  ).length;
  return sharedCount / (sharedCount + missing.length + extra.filter((word) => !word.term).length);
}
