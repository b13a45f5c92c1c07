import { distance } from 'fastest-levenshtein';
import {
  isProper,
  isQualifier,
  isSignificant,
  MAX_CODE_LENGTH,
  type Word,
} from '../matching/words';

/** One word, or two adjacent words that OCR split from one or joined into one. */
export interface Span {
  words: [Word] | [Word, Word];
  foldedText: string;
}

export interface WordPair {
  line: Span;
  name: Span;
  editCount: number;
}

/** One character of a number, a numeral or an initial tells two drinks apart: "Lot II", "Cuvée S". */
const CODE = /\d|^[ivx]+$|^.$/;
/** Includes a vintage or an age that OCR joined to the word before it: "Merlot19". */
const NUMBER = /^\d+$|\d\d$/;
const MAX_EDIT_COUNT = 3;
/** A common word has fewer lookalikes than a proper name: "Pinot Grsc" can only be Gris. */
const MIN_LENGTH_FOR_TWO_EDITS = { common: 4, proper: 5 };
const MIN_LENGTH_FOR_THREE_EDITS = 7;

function toSpan(words: Span['words']): Span {
  return { words, foldedText: words.map(({ foldedToken }) => foldedToken).join(' ') };
}

function listSpans(words: Word[], pairedWords: ReadonlySet<Word>): Span[] {
  return words.flatMap((word, index) => {
    if (pairedWords.has(word)) return [];
    const next = words[index + 1];
    return next && !pairedWords.has(next) ? [toSpan([word]), toSpan([word, next])] : toSpan([word]);
  });
}

function isDictionaryWord(word: Word): boolean {
  return isSignificant(word) && !isProper(word);
}

function countEdits(line: Span, name: Span): number {
  // OCR reads "m" as "rn" and "d" as "cl" (folded to "ci"): one error, but two edits.
  const mergedTexts = [line.foldedText.replace('rn', 'm'), line.foldedText.replace('ci', 'd')];
  return Math.min(
    distance(line.foldedText, name.foldedText),
    ...mergedTexts
      .filter((text) => text !== line.foldedText)
      .map((text) => distance(text, name.foldedText) + 1),
  );
}

function isSpacingError({ line, name }: WordPair): boolean {
  const words = [...line.words, ...name.words];
  const letterEditCount = distance(
    line.foldedText.replace(' ', ''),
    name.foldedText.replace(' ', ''),
  );
  // With more edits, a short word could pass as stray letters of its neighbor.
  const isCorrectable = words.every(({ token }) => !CODE.test(token));
  return letterEditCount <= (isCorrectable ? 1 : 0);
}

/** The rest of the name must match too, which makes more edits safe than a lone word allows. */
function getEditLimit(lineWord: Word, nameWord: Word): number {
  const { length } = nameWord.token;
  if (NUMBER.test(lineWord.token) || CODE.test(nameWord.token)) return 0;
  if (isDictionaryWord(lineWord) && isDictionaryWord(nameWord)) return 0;
  if (length <= MAX_CODE_LENGTH) return isProper(nameWord) || isQualifier(nameWord) ? 0 : 1;
  const hasSameInitial = lineWord.foldedToken[0] === nameWord.foldedToken[0];
  const isShort = lineWord.token.length < MIN_LENGTH_FOR_TWO_EDITS.common;
  if (!isProper(lineWord) || (isShort && !hasSameInitial)) return 1;
  if (isProper(nameWord)) return length >= MIN_LENGTH_FOR_TWO_EDITS.proper ? 2 : 1;
  if (length >= MIN_LENGTH_FOR_THREE_EDITS) return MAX_EDIT_COUNT;
  return length >= MIN_LENGTH_FOR_TWO_EDITS.common || !isSignificant(nameWord) ? 2 : 1;
}

function isMisreading(pair: WordPair): boolean {
  const { line, name, editCount } = pair;
  if (editCount > MAX_EDIT_COUNT) return false;
  if (line.words.length !== name.words.length) return isSpacingError(pair);
  return line.words.length === 1 && editCount <= getEditLimit(line.words[0], name.words[0]);
}

function countSharedLetters({ line, name, editCount }: WordPair): number {
  return Math.max(line.foldedText.length, name.foldedText.length) - editCount;
}

/** Pairs the words of a line with those of a name, in any order: equal words, then misread ones. */
export function pairWords(lineWords: Word[], nameWords: Word[]): WordPair[] {
  const pairs: WordPair[] = [];
  const pairedWords = new Set<Word>();

  function addPair(pair: WordPair): void {
    const words = [...pair.line.words, ...pair.name.words];
    if (words.some((word) => pairedWords.has(word))) return;
    pairs.push(pair);
    for (const word of words) pairedWords.add(word);
  }

  const equalPairs = lineWords.flatMap((lineWord) =>
    nameWords
      .filter(({ foldedToken }) => foldedToken === lineWord.foldedToken)
      .map((nameWord) => ({ line: toSpan([lineWord]), name: toSpan([nameWord]), editCount: 0 })),
  );
  // In "Château Haut-Bellac Haut-Médoc", only the second "Haut" is that of the region.
  equalPairs.filter(({ line, name }) => line.words[0].term === name.words[0].term).forEach(addPair);
  equalPairs.forEach(addPair);

  const nameSpans = listSpans(nameWords, pairedWords);
  listSpans(lineWords, pairedWords)
    .flatMap((line) =>
      nameSpans.map((name) => ({
        line,
        name,
        editCount: countEdits(line, name),
      })),
    )
    .filter(isMisreading)
    .sort(
      (first, second) =>
        countSharedLetters(second) - countSharedLetters(first) ||
        first.editCount - second.editCount,
    )
    .forEach(addPair);
  return pairs;
}
