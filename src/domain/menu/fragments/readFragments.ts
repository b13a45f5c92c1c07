import { joinFrames } from '../../recognizedPage';
import { computeMedian } from '../arrays';
import { isServing } from '../figures';
import { areAligned, measureVerticalOffset } from '../geometry/box';
import { chainBaselines } from '../geometry/neighbors';
import type { StraightLine } from '../lines/straightenLines';
import { splitPrice } from '../price';
import { analyzeWording } from '../wording/analyzeWording';

/** A run of text on one line of the page, with the figures that belong to it. */
export interface Fragment extends StraightLine {
  price?: string;
  vintage?: string;
  strength?: string;
  /** The right edge of the last figure that belongs to the text. */
  figuresRight?: number;
  /** A bin number, tap number or bullet precedes the text. */
  hasMarker?: boolean;
}

export interface PageFragments {
  /** Fragments with words. */
  texts: Fragment[];
  /** Fragments without words: prices, bin numbers, vintages and strengths. */
  figures: Fragment[];
}

const MIN_LETTER_COUNT = 3;
/** As a share of the page's median line height. OCR reads rules and dot leaders as flat words. */
const MIN_RELATIVE_HEIGHT = 0.4;
/** In line heights. */
const MAX_WORD_GAP = 0.7;
const MAX_WIDE_WORD_GAP = 1.3;
const MAX_BRIDGED_GAP = 8;
const MAX_BRIDGE_OFFSET = 2;
/** This many lines with one left edge are a column. */
const MIN_COLUMN_LINE_COUNT = 3;
const MIN_PRICE_LABEL_COUNT = 3;
const MIN_PRICE_LABEL_SHARE = 0.25;
const LETTER = /\p{L}/gu;
const FIGURE_WORD = /^\W{0,2}(?:\d|(?:abv|ibus?|n\.?v|eur|usd|chf)\b)/i;
const DIGIT_OR_NON_VINTAGE = /\d|\bN\.?V\b/;
const SIZED_SERVING = /\d ?(?:[o0]z|[mc]l)\.? (?:draft|draught|can|pour|snifter|tulip)\b/gi;
/** OCR reads some bullets as other signs. */
const BULLET = /^(?:[•▪●■►] ?|[*©>] )/;

/** Returns the right edge of `fragment`, including the figures that belong to it. */
export function getOuterRight(fragment: Fragment): number {
  return fragment.figuresRight ?? fragment.right;
}

function countLetters(text: string): number {
  const words = text
    .replace(SIZED_SERVING, '')
    .split(' ')
    .filter((word) => !FIGURE_WORD.test(word) && !isServing(word));
  return words.join('').match(LETTER)?.length ?? 0;
}

function hasWords(text: string, isKnownDrinkName: (text: string) => boolean): boolean {
  if (countLetters(text) >= MIN_LETTER_COUNT) return true;
  return text !== '' && (analyzeWording(text).hasBrand || isKnownDrinkName(text));
}

function startsColumn({ left, height }: Fragment, neighbors: Fragment[]): boolean {
  const alignedLines = neighbors.filter((other) => Math.abs(other.left - left) < height / 2);
  return alignedLines.length >= MIN_COLUMN_LINE_COUNT;
}

/**
 * True if OCR broke one printed line into `left` and `right`: the gap is a space between words, or
 * a neighboring line of the same column runs across it.
 */
function isBrokenLine(left: Fragment, right: Fragment, neighbors: Fragment[]): boolean {
  const gap = (right.left - left.right) / Math.max(left.height, right.height);
  if (left.price !== undefined || gap > MAX_BRIDGED_GAP) return false;
  if (gap <= MAX_WORD_GAP) return true;
  if (startsColumn(right, neighbors)) return false;
  const bridgesGap = (other: Fragment): boolean =>
    other.left < left.right &&
    other.right > right.left &&
    areAligned(other, left) &&
    measureVerticalOffset(other, left) <= MAX_BRIDGE_OFFSET;
  return gap <= MAX_WIDE_WORD_GAP || neighbors.some(bridgesGap);
}

function joinPieces(left: Fragment, right: Fragment): Fragment {
  return {
    ...left,
    text: `${left.text} ${right.text}`,
    right: right.right,
    price: right.price,
    frame: joinFrames(left.frame, right.frame),
  };
}

/** Returns the texts that recur before many prices, and so label a price: "Members $25". */
function findPriceLabels(texts: Fragment[]): Set<Fragment> {
  const pricedTexts = texts.filter(({ price }) => price !== undefined);
  const counts = new Map<string, number>();
  for (const { text } of pricedTexts) counts.set(text, (counts.get(text) ?? 0) + 1);
  const minCount = Math.max(MIN_PRICE_LABEL_COUNT, MIN_PRICE_LABEL_SHARE * pricedTexts.length);
  return new Set(
    pricedTexts.filter(
      ({ text }) => (counts.get(text) ?? 0) >= minCount && !analyzeWording(text).hasTerm,
    ),
  );
}

/** Separates text from figures, drops OCR noise, and rejoins the lines that OCR broke. */
export function readFragments(
  lines: StraightLine[],
  isKnownDrinkName: (text: string) => boolean,
): PageFragments {
  const minHeight = MIN_RELATIVE_HEIGHT * (computeMedian(lines.map((line) => line.height)) ?? 0);
  const texts: Fragment[] = [];
  const figures: Fragment[] = [];
  for (const line of lines) {
    if (line.height < minHeight) continue;
    const { text, price } = splitPrice(line.text.replace(BULLET, ''));
    const fragment = { ...line, text, price };
    if (hasWords(text, isKnownDrinkName)) {
      texts.push({ ...fragment, hasMarker: BULLET.test(line.text) });
    } else if (price || DIGIT_OR_NON_VINTAGE.test(line.text)) {
      figures.push(fragment);
    }
  }
  const priceLabels = findPriceLabels(texts);
  const pieces = texts.filter((text) => !priceLabels.has(text));
  return {
    texts: chainBaselines(pieces, isBrokenLine).map((chain) => chain.reduce(joinPieces)),
    figures: [...figures, ...priceLabels],
  };
}
