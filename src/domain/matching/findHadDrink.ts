import { getOrCreate } from '../dictionary/getOrCreate';
import type { Category } from '../drink';
import { computeSimilarity, readLineWords, type LineWords } from './computeSimilarity';
import type { LoggedDrink } from './LoggedDrink';
import type { ListedDrink } from './readLines';

const MIN_SIMILARITY = 0.85;

/** Returns the one of `candidates` that `line` names, if any. */
export function findHadDrink(
  line: ListedDrink,
  candidates: readonly LoggedDrink[],
): LoggedDrink | undefined {
  const wordsByCategory = new Map<Category, LineWords>();
  return candidates
    .map((drink) => {
      const { category } = drink.latestMoment;
      const words = getOrCreate(wordsByCategory, category, () => readLineWords(line, category));
      return { drink, similarity: computeSimilarity(words, drink.latestMoment) };
    })
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)[0]?.drink;
}
