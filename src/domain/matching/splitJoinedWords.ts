import { findTermsInText } from '../dictionary/findTerms';

/** A dietary mark, appellation class or vintage directly after a word: "MerlotVG", "Merlot2019". */
const JOINED_MARK = /(\p{Ll}{3})(V[GE]|GF|NV|DOCG?|AO[CP]|IG[PT]|20\d\d)\b/gu;
/** A capital inside a word, or the "l" that OCR reads for "I", before the rest of the word. */
const INNER_INITIAL = /(?<=\p{Ll}{3})[\p{Lu}l](?=(\p{Ll}{4,}))/gu;

function isGrapeOrRegion(word: string): boolean {
  return findTermsInText(word).some(({ kind }) => kind === 'grape' || kind === 'region');
}

/** Restores the space that OCR dropped before a mark, vintage, grape or region: "KestrelMerlot". */
export function splitJoinedWords(text: string): string {
  return text.replace(JOINED_MARK, '$1 $2').replace(INNER_INITIAL, (letter, rest: string) => {
    const initial = letter === 'l' ? 'I' : letter;
    return isGrapeOrRegion(initial + rest) ? ` ${initial}` : letter;
  });
}
