import { collapseWhitespace } from '../text';
import { findStrength, findVintage, isServing, isUnit } from './figures';

export interface PricedText {
  text: string;
  /** Display text, as the menu prints it. */
  price?: string;
}

/** A `number` is a price only in context; an `amount` is one by its form. */
type WordKind =
  'amount' | 'number' | 'currency' | 'serving' | 'leader' | 'dash' | 'separator' | 'text';

const LEADER = '…';
const LEADER_RUN = /(?:[.·_…] ?){3,}|…|[-–—]{2,}|\t/g;
const CURRENCY = /[$£€¥₹₩]|(?:eur|usd|gbp|chf|kr|zł|kč)\.?$|[.,][-–]$/gi;
const SEPARATOR = /^[-–—/|•·~:]$/;
/** A dash stands between a name and its price more often than between prices: "Oban 14 - 18". */
const DASH = /^[-–—~:]$/;
const NUMBER = /^[1-9]\d{0,3}(?:[.,]\d|[.,]\d{3})?[+*]?$/;
const DECIMAL = /^\d{1,4}[.,]\d\d[+*]?$/;
const SIGNED_AMOUNT = /^(?:[$£€]\d{1,4}(?:[.,]\d\d)?|\d{1,4}(?:[.,]\d\d)?€)$/;
const STRENGTH_LABEL = /^(?:abv|alc|ibu)[.:]?$/i;
const DIGITS = /^\d[\d.,–-]*[+*]?$/;
/** A note in place of a price, such as "market price". */
const PRICE_NOTE = /(?:^| )(m\.?p\.?|mkt|p\.?o\.?a\.?|s\/m|market price|sold out)$/i;
/** Bounds the work per word and per line. */
const MAX_WORD_LENGTH = 40;
const MAX_PRICE_WORD_COUNT = 16;

export function hasPrice(item: { price?: string } | undefined): boolean {
  return item?.price !== undefined;
}

/**
 * True if the slash-separated `parts` of a word are prices and servings: "9/34" and "$9/glass", but
 * not the vintages "2019/20" or the date "02/23".
 */
function isAmountList(parts: string[]): boolean {
  const isAmount = (part: string): boolean =>
    DIGITS.test(part) && !/^0\d/.test(part) && !findVintage(part);
  return (
    parts.length > 1 &&
    parts.some(isAmount) &&
    parts.every((part) => isAmount(part) || isServing(part) || /^[-–]?$/.test(part))
  );
}

function classifyWord(word: string): WordKind {
  if (word.length > MAX_WORD_LENGTH) return 'text';
  if (word === LEADER) return 'leader';
  if (SEPARATOR.test(word)) return DASH.test(word) ? 'dash' : 'separator';
  if (isServing(word)) return 'serving';
  const value = word.replace(CURRENCY, '');
  if (value === '') return 'currency';
  if (value !== word && DIGITS.test(value)) return 'amount';
  if (DECIMAL.test(value) || isAmountList(value.split('/'))) return 'amount';
  return NUMBER.test(value) && !findVintage(value) ? 'number' : 'text';
}

/** True if the number after `words` is a strength: they end in "ABV", but not in "5% ABV". */
function endsInStrengthLabel(words: string[]): boolean {
  return STRENGTH_LABEL.test(words.at(-1) ?? '') && !findStrength(words.slice(-2).join(' '));
}

/** Classifies the words that end a line, back to its last word of ordinary text. */
function classifyTail(words: string[]): WordKind[] {
  const kinds = words.slice(-MAX_PRICE_WORD_COUNT).map((word, index, tail) => {
    const isQuantity = isUnit(tail[index + 1] ?? '') && NUMBER.test(word);
    return isQuantity ? 'serving' : classifyWord(word);
  });
  const tailKinds = kinds.slice(kinds.lastIndexOf('text') + 1);
  return endsInStrengthLabel(words.slice(0, words.length - tailKinds.length))
    ? tailKinds.slice(1)
    : tailKinds;
}

function isCertainPrice(kind: WordKind, index: number, kinds: WordKind[]): boolean {
  if (kind !== 'number') return kind === 'amount';
  const [previous, next, afterNext] = [kinds[index - 1], kinds[index + 1], kinds[index + 2]];
  if (previous === 'leader' || previous === 'currency' || previous === 'serving') return true;
  // In "Glenfiddich 12 $ 14", the sign belongs to the number after it.
  if (next === 'currency') return kinds.findLast((last) => last !== 'serving') === 'currency';
  // A number is a price if a separator and another number follow: "9 glass / 34 bottle", "9 | 34".
  if (next === 'serving') return afterNext === 'separator' && kinds[index + 3] === 'number';
  return next === 'separator' && afterNext === 'number';
}

function isPunctuation(word: string): boolean {
  return word === LEADER || SEPARATOR.test(word);
}

/** Joins `words` without dot leaders, and without separators at either end. */
function joinWords(words: string[]): string {
  const start = words.findIndex((word) => !isPunctuation(word));
  const end = words.findLastIndex((word) => !isPunctuation(word)) + 1;
  return words
    .slice(start, end)
    .filter((word) => word !== LEADER)
    .join(' ');
}

function splitAtFirstPrice(line: string, isPrice: typeof isCertainPrice): PricedText {
  const words = collapseWhitespace(line.replace(LEADER_RUN, ` ${LEADER} `)).split(' ');
  const kinds = classifyTail(words);
  let priceIndex = kinds.findIndex(isPrice);
  if (priceIndex === -1) return { text: joinWords(words) };
  while (kinds[priceIndex - 1] === 'serving' || kinds[priceIndex - 1] === 'currency') {
    priceIndex -= 1;
  }
  const textLength = words.length - kinds.length + priceIndex;
  return { text: joinWords(words.slice(0, textLength)), price: joinWords(words.slice(textLength)) };
}

/** Before the end of a line, only a currency sign makes a price. Several are a list of offers. */
function splitInnerPrice(text: string): PricedText {
  const words = text.split(' ');
  const [price, ...otherPrices] = words.filter((word) => SIGNED_AMOUNT.test(word));
  if (!price || otherPrices.length > 0) return { text };
  return { text: joinWords(words.filter((word) => word !== price)), price };
}

/**
 * Splits the prices in `line`, with their servings, from the rest of its text, and removes
 * dot leaders. A bare number stays in the text, because it may be an age: "Glenfiddich 12".
 */
export function splitPrice(line: string): PricedText {
  const split = splitAtFirstPrice(line, isCertainPrice);
  if (split.price) return split;
  const note = PRICE_NOTE.exec(split.text);
  return note
    ? { text: split.text.slice(0, note.index), price: note[1] }
    : splitInnerPrice(split.text);
}

/** Like `splitPrice`, for a page that prints prices as bare numbers: the last number is one. */
export function splitBarePrice(line: string): PricedText {
  return splitAtFirstPrice(
    line,
    (_kind, index, kinds) =>
      index === kinds.findLastIndex((kind) => kind === 'number' || kind === 'amount'),
  );
}
