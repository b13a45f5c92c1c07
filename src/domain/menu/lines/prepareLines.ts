import type { RecognizedLine } from '../../recognizedPage';
import { truncateText } from '../../text';
import { isServing } from '../figures';
import { splitPrice } from '../price';

/** No printed line is longer. The limit bounds the cost of every later stage per line. */
const MAX_LINE_LENGTH = 400;
const MIN_SPACED_LETTER_COUNT = 3;
const MIN_SPACED_LETTER_SHARE = 1 / 3;
const SINGLE_CAPITAL = /^\p{Lu}$/u;
const LOWERCASE_OR_DIGIT = /[\p{Ll}\d]/u;
/** A price with a currency sign or two decimals, then the capitalized word after it. */
const INNER_PRICE = /(?:[$£€]\d{1,4}(?:[.,]\d\d)?|\d ?€|\d[.,]\d\d) (?=(\p{Lu}\p{L}{1,20}))/gu;

function isUsable({ text, frame: { left, top, width, height } }: RecognizedLine): boolean {
  return text.trim() !== '' && Number.isFinite(left + top + width + height);
}

/** True for a heading with wide letter spacing, which OCR returns in pieces: "C I DE R". */
function isLetterSpaced(text: string): boolean {
  const pieces = text.split(' ');
  const singleLetterCount = pieces.filter((piece) => SINGLE_CAPITAL.test(piece)).length;
  const minCount = Math.max(MIN_SPACED_LETTER_COUNT, MIN_SPACED_LETTER_SHARE * pieces.length);
  return singleLetterCount >= minCount && !LOWERCASE_OR_DIGIT.test(text);
}

function cleanText(rawText: string): string {
  const text = truncateText(rawText.trim(), MAX_LINE_LENGTH);
  return isLetterSpaced(text) ? text.replace(/(\p{Lu}) (?=\p{Lu})/gu, '$1') : text;
}

function sliceLine({ text, frame }: RecognizedLine, start: number, end: number): RecognizedLine {
  const characterWidth = frame.width / text.length;
  const slice = text.slice(start, end).trimEnd();
  return {
    text: slice,
    frame: {
      ...frame,
      left: frame.left + start * characterWidth,
      width: slice.length * characterWidth,
    },
  };
}

/** Splits a line that OCR read across a narrow gutter after each price: "Stout $7 Pilsner $6". */
function splitAfterInnerPrices(line: RecognizedLine): RecognizedLine[] {
  const ends = [...line.text.matchAll(INNER_PRICE)]
    .filter(([, nextWord = '']) => !isServing(nextWord) && nextWord !== 'ABV')
    .map((match) => match.index + match[0].length);
  if (ends.length === 0 || !splitPrice(line.text).price) return [line];
  return [...ends, line.text.length].map((end, index) =>
    sliceLine(line, ends[index - 1] ?? 0, end),
  );
}

/** Drops blank lines and lines without a position, and splits lines that run across columns. */
export function prepareLines(lines: readonly RecognizedLine[]): RecognizedLine[] {
  return lines
    .filter(isUsable)
    .map(({ text, frame }) => ({ text: cleanText(text), frame }))
    .flatMap(splitAfterInnerPrices);
}
