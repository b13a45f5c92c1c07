import { describeDrink } from '../dictionary/describeDrink';
import { isVintageToken } from '../dictionary/isVintageToken';
import type { Drink } from '../drink';
import { cleanName } from './cleanName';
import { getFactualWords, type LineWords } from './lineWords';

/** Returns the fields that logging the line saves. */
export function buildDrink(lineWords: LineWords, currentYear: number): Drink {
  const { line, category, words, continuationPhrases, terms } = lineWords;
  const { grapes, style, region } = describeDrink(terms);
  const vintageWord = [...words, ...getFactualWords(continuationPhrases)].find(({ token }) =>
    isVintageToken(token, category, currentYear),
  );
  return {
    name: cleanName(line.text, category),
    category,
    grapes: grapes.map((grape) => grape.name),
    style: style?.name,
    region: region?.name,
    vintage: vintageWord && Number(vintageWord.token),
  };
}
