import { getOrCreate } from '../../getOrCreate';
import type { DrinkIndex } from '../DrinkIndex';
import type { LoggedDrink } from '../indexing/LoggedDrink';
import { readLineWords, type LineWords } from '../lineWords';
import { tokenizeName } from '../tokenizeName';
import { getWordTerms, isProper } from '../words';
import { compareDrink } from './compareDrink';
import { computeSimilarity } from './computeSimilarity';
import { hasConflict } from './hasConflict';

const MIN_SIMILARITY = 0.85;
/** The journal may spell the first words of a name as one: "Brew Dog" as "BrewDog". */
const JOINED_WORD_COUNT = 2;

/** Returns the line's tokens, with the other ways in which the journal may spell them. */
function getSearchTokens({ words, contextWords }: LineWords): string[] {
  const tokens = [...words, ...contextWords].map(({ token }) => token);
  const properTokens = words.filter(isProper).map(({ token }) => token);
  const variants =
    properTokens.length > 0
      ? [properTokens.slice(0, JOINED_WORD_COUNT).join('')]
      : getWordTerms(words).flatMap(({ spellings }) => spellings.flatMap(tokenizeName));
  return [...new Set([...tokens, ...variants])];
}

/** Returns the logged drink that the line names, if any. */
export function findHadDrink(
  lineWords: LineWords,
  drinkIndex: DrinkIndex,
): LoggedDrink | undefined {
  // The line's category is a guess, so it is read again in the category of each candidate.
  const wordsByCategory = new Map([[lineWords.category, lineWords]]);
  let bestDrink: LoggedDrink | undefined;
  let bestSimilarity = MIN_SIMILARITY;
  for (const drink of drinkIndex.findCandidates(getSearchTokens(lineWords))) {
    const words = getOrCreate(wordsByCategory, drink.latestMoment.category, (category) =>
      readLineWords(lineWords.line, category),
    );
    const comparison = compareDrink(words, drink.latestMoment);
    const similarity = computeSimilarity(comparison);
    const isBetter = bestDrink ? similarity > bestSimilarity : similarity >= MIN_SIMILARITY;
    if (isBetter && !hasConflict(comparison)) {
      bestDrink = drink;
      bestSimilarity = similarity;
    }
    if (bestSimilarity === 1) break;
  }
  return bestDrink;
}
