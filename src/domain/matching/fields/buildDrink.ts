import { describeDrink } from '../../dictionary/describeDrink';
import { addBrandTerms } from '../../dictionary/findBrandTerms';
import { findTermsInText } from '../../dictionary/findTerms';
import { isVintageToken } from '../../dictionary/isVintageToken';
import type { Term } from '../../dictionary/term';
import type { Drink } from '../../drink';
import { getFactualWords, type LineWords } from '../lineWords';
import { getWordTerms } from '../words';
import { cleanName } from './cleanName';

/** Returns the grape that completes a name under its heading: "Foxglove" under "Chardonnay". */
function findHeadingGrape({ line, words, terms }: LineWords): Term | undefined {
  const hasGrapeOrStyle = getWordTerms(words).some(
    ({ kind, grapes }) => kind !== 'region' || grapes?.length,
  );
  const [grape, ...otherGrapes] = terms.filter(({ kind }) => kind === 'grape');
  if (hasGrapeOrStyle || !grape || otherGrapes.length > 0) return undefined;
  return findTermsInText(line.headings.join()).includes(grape) ? grape : undefined;
}

/** Returns the fields that logging the line saves. */
export function buildDrink(lineWords: LineWords, currentYear: number): Drink {
  const { line, category, words, continuationPhrases, terms } = lineWords;
  const { grapes, style, region } = describeDrink(addBrandTerms(terms, line.text, category));
  const vintageWord = [...words, ...getFactualWords(continuationPhrases)].find(({ token }) =>
    isVintageToken(token, category, currentYear),
  );
  return {
    name: cleanName(line.text, category, findHeadingGrape(lineWords)?.name),
    category,
    grapes: grapes.map((grape) => grape.name),
    style: style?.name,
    region: region?.name,
    vintage: vintageWord && Number(vintageWord.token),
  };
}
