import { collapseWhitespace } from '../text';

export interface PricedText {
  text: string;
  /** Display text, as the menu prints it. */
  price?: string;
}

const PRICE_WORD =
  /^(?:[$£€]\d{1,5}(?:[.,]\d{1,2})?|\d{1,5}(?:[.,]\d{1,2})?[$£€]|\d{1,4}[.,]\d\d|[$£€]?[\d.]{1,6}(?:\/[$£€]?[\d.]{1,6}){1,3})$/;

/** Splits the prices that end `line` from the text before them. */
export function splitPrice(line: string): PricedText {
  const words = collapseWhitespace(line).split(' ');
  const textLength = words.findLastIndex((word) => !PRICE_WORD.test(word)) + 1;
  const price = words.slice(textLength).join(' ');
  return { text: words.slice(0, textLength).join(' '), price: price || undefined };
}
