import { findTermsInText } from '../dictionary/findTerms';
import { findVintage } from './figures';
import { findNeighbors } from './neighbors';
import { splitBarePrice, type PricedText } from './price';
import type { Fragment } from './readFragments';

const MIN_PATTERN_COUNT = 3;
/** Low enough for entries of three or four lines. */
const MIN_PATTERN_SHARE = 0.2;
const COMMON_AGE = /^(?:8|10|12|14|15|16|17|18|21|25|30)$/;
const LEADING_NUMBER =
  /^(?:(?:#|no\.?|bin) ?)?(\d{1,5})[.):]? (?:[-–|] )?(?!%|(?:oz|[mc]l|ibus?|years?|yrs?)\b)(?=\S)/i;

function isPagePattern(matchCount: number, fragments: Fragment[]): boolean {
  return matchCount >= Math.max(MIN_PATTERN_COUNT, MIN_PATTERN_SHARE * fragments.length);
}

function mayBeAge({ text, price = '' }: PricedText): boolean {
  return (
    COMMON_AGE.test(price) &&
    !findTermsInText(text).some(({ category }) => category === 'wine' || category === 'beer')
  );
}

/**
 * A bare number that ends a line is a price if it stands in a column of prices, or if the page
 * prints most of its prices that way. A list of "Glenfiddich 12" and "Macallan 18" has none.
 */
function splitBarePrices(fragments: Fragment[]): Fragment[] {
  const splits = fragments.map(({ text, price }) => (price ? { text } : splitBarePrice(text)));
  const barePrices = splits.filter(({ price }) => price);
  const pricedCount = fragments.filter(({ price }) => price).length;
  const usesBarePrices =
    isPagePattern(barePrices.length + pricedCount, fragments) &&
    barePrices.length >= Math.min(MIN_PATTERN_COUNT, pricedCount / 2) &&
    !barePrices.every(mayBeAge);

  return fragments.map((fragment, index) => {
    const split = splits[index];
    if (!split?.price || split.text === '') return fragment;
    const isInPriceColumn = findNeighbors(fragments, index).some(
      (other) =>
        other.price &&
        Math.abs((other.figuresRight ?? other.right) - fragment.right) < fragment.height,
    );
    return usesBarePrices || isInPriceColumn ? { ...fragment, ...split } : fragment;
  });
}

/** A number that starts a line is a bin or tap number if many lines have one: not "19 Crimes". */
function splitBinNumbers(fragments: Fragment[]): Fragment[] {
  const matches = fragments.map(({ text }) => {
    const match = LEADING_NUMBER.exec(text);
    return match && !findVintage(match[0]) ? match : undefined;
  });
  const numbers = new Set(matches.flatMap((match) => (match ? Number(match[1]) : [])));
  const isSequence = [...numbers].some(
    (number) => numbers.has(number + 1) && numbers.has(number + 2),
  );
  if (!isSequence && !isPagePattern(numbers.size, fragments)) return fragments;
  return fragments.map((fragment, index) => {
    const match = matches[index];
    if (!match || fragment.hasMarker) return fragment;
    return { ...fragment, text: fragment.text.slice(match[0].length), hasMarker: true };
  });
}

/** Removes the prices and bin numbers that only the rest of the page tells from part of a name. */
export function splitInlineNumbers(fragments: Fragment[]): Fragment[] {
  return splitBinNumbers(splitBarePrices(fragments));
}
