import { findTermsInText } from '../../dictionary/findTerms';
import { computeShare, holdsForMost } from '../arrays';
import { findVintage } from '../figures';
import { findNeighbors } from '../geometry/neighbors';
import { hasPrice, splitBarePrice, type PricedText } from '../price';
import { getOuterRight, type Fragment } from './readFragments';

const MIN_PATTERN_COUNT = 3;
/** The share of lines with a price on a priced page. It allows for entries of four lines. */
const MIN_PATTERN_SHARE = 0.2;
const MIN_SECOND_PRICE_SHARE = 0.6;
/** The share of nearby prices that make a column. It allows for three price columns. */
const MIN_COLUMN_SHARE = 0.3;
const COMMON_AGE = /^(?:8|10|12|14|15|16|17|18|21|25|30)$/;
const FOUR_DIGITS = /^\d{4}$/;
/** A number before a name, unless a unit follows it: "12. Lager" or "#12 Lager", not "12 oz". */
const LEADING_NUMBER =
  /^(?:(?:#|No\.?|Bin) ?)?(\d{1,5})(?:[.):] | [-–|] | (?![\p{Ll}%]|Year|YEAR|IBU))(?=\S)/u;
/** Few names start with a number this high. */
const MIN_TYPICAL_BIN_NUMBER = 100;

/** True if the bare `price` could be an age or a year that ends a name: "Glenfiddich 12". */
function mayBeInName({ text, price = '' }: PricedText): boolean {
  if (FOUR_DIGITS.test(price)) return true;
  if (!COMMON_AGE.test(price)) return false;
  const categories = findTermsInText(text).map((term) => term.category);
  return !categories.includes('wine') && !categories.includes('beer');
}

/** `splits` are those of the fragments that end in a bare number and have no other price. */
function usesBarePrices(splits: PricedText[], fragments: Fragment[]): boolean {
  const pricedCount = fragments.filter(hasPrice).length;
  const minCount = Math.max(MIN_PATTERN_COUNT, MIN_PATTERN_SHARE * fragments.length);
  if (splits.length + pricedCount < minCount) return false;
  const certainCount = splits.filter((split) => !mayBeInName(split)).length;
  // If most prices have another form, the ambiguous bare numbers are ages.
  if (pricedCount >= splits.length && certainCount <= pricedCount / 2) return false;
  return certainCount >= (splits.length > fragments.length / 2 ? 1 : MIN_PATTERN_COUNT);
}

/** True if most of `splits` still end in a number: the glass price in "Merlot 12 44". */
function usesSecondPrices(splits: PricedText[]): boolean {
  const secondSplits = splits.map(({ text }) => splitBarePrice(text));
  return (
    computeShare(secondSplits, hasPrice) >= MIN_SECOND_PRICE_SHARE &&
    !secondSplits.filter(hasPrice).every(mayBeInName)
  );
}

function splitSecondPrice(split: PricedText): PricedText {
  const { text, price } = splitBarePrice(split.text);
  return text && price ? { text, price: `${price} / ${split.price}` } : split;
}

function endsInPriceColumn(fragment: Fragment, neighbors: Fragment[]): boolean {
  const sharesRightEdge = (other: Fragment): boolean =>
    Math.abs(getOuterRight(other) - fragment.right) < fragment.height;
  return computeShare(neighbors.filter(hasPrice), sharesRightEdge) >= MIN_COLUMN_SHARE;
}

/** A bare number is a price if the page prints prices that way, or if it is in a price column. */
function splitBarePrices(fragments: Fragment[]): Fragment[] {
  const splitsByFragment = new Map<Fragment, PricedText>();
  for (const fragment of fragments.filter((other) => !hasPrice(other))) {
    const split = splitBarePrice(fragment.text);
    if (split.text && split.price) splitsByFragment.set(fragment, split);
  }
  const splits = [...splitsByFragment.values()];
  const isPagePattern = usesBarePrices(splits, fragments);
  const hasSecondPrices = isPagePattern && usesSecondPrices(splits);

  return fragments.map((fragment, index) => {
    const split = splitsByFragment.get(fragment);
    const isPrice =
      split && (isPagePattern || endsInPriceColumn(fragment, findNeighbors(fragments, index)));
    if (!isPrice) return fragment;
    return { ...fragment, ...(hasSecondPrices ? splitSecondPrice(split) : split) };
  });
}

function matchLeadingNumber({ text }: Fragment): { length: number; value: number } | undefined {
  const match = LEADING_NUMBER.exec(text);
  return match && !findVintage(match[0])
    ? { length: match[0].length, value: Number(match[1]) }
    : undefined;
}

/** True if the leading `numbers` count up, start most lines, or are too high to start names. */
function areBinNumbers(numbers: number[], lineCount: number): boolean {
  const distinctNumbers = new Set(numbers);
  if (distinctNumbers.size < MIN_PATTERN_COUNT) return false;
  const hasSequence = numbers.some(
    (value) => distinctNumbers.has(value + 1) && distinctNumbers.has(value + 2),
  );
  const startMostLines = numbers.length > lineCount / 2;
  const areMostlyHigh = holdsForMost(numbers, (value) => value >= MIN_TYPICAL_BIN_NUMBER);
  return hasSequence || startMostLines || areMostlyHigh;
}

function splitBinNumbers(fragments: Fragment[]): Fragment[] {
  const matches = fragments.map(matchLeadingNumber);
  const numbers = matches.flatMap((match) => match?.value ?? []);
  if (!areBinNumbers(numbers, fragments.length)) return fragments;
  return fragments.map((fragment, index) => {
    const match = matches[index];
    if (!match || fragment.hasMarker) return fragment;
    return { ...fragment, text: fragment.text.slice(match.length), hasMarker: true };
  });
}

/** Removes the prices and bin numbers that only the rest of the page tells from part of a name. */
export function splitInlineNumbers(fragments: Fragment[]): Fragment[] {
  return splitBinNumbers(splitBarePrices(fragments));
}
