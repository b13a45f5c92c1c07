import { findTermsInText } from '../../dictionary/findTerms';
import { computeShare, holdsForMost } from '../arrays';
import { hasPrice } from '../blocks/rowPatterns';
import { findVintage } from '../figures';
import { findNeighbors } from '../geometry/neighbors';
import { splitBarePrice, type PricedText } from '../price';
import type { Fragment } from './readFragments';

const MIN_PATTERN_COUNT = 3;
/** Low enough for entries of four lines. */
const MIN_PATTERN_SHARE = 0.2;
const MIN_SECOND_PRICE_SHARE = 0.6;
/** Low enough for a page with three price columns. */
const MIN_COLUMN_SHARE = 0.3;
const COMMON_AGE = /^(?:8|10|12|14|15|16|17|18|21|25|30)$/;
/** "12. lager" or "#12 Lager", but not "12 oz" or "12 Year". */
const LEADING_NUMBER =
  /^(?:(?:#|No\.?|Bin) ?)?(\d{1,5})(?:[.):] | [-–|] | (?![\p{Ll}%]|Year|YEAR|IBU))(?=\S)/u;
/** Few names start with a number this high. */
const MIN_TYPICAL_BIN_NUMBER = 100;

/** True if the bare `price` could end a name: "Glenfiddich 12", "Kronenbourg 1664". */
function mayBeInName({ text, price = '' }: PricedText): boolean {
  if (/^\d{4}$/.test(price)) return true;
  if (!COMMON_AGE.test(price)) return false;
  const categories = findTermsInText(text).map((term) => term.category);
  return !categories.includes('wine') && !categories.includes('beer');
}

/** `splits` are those of the fragments that end in a bare number and have no other price. */
function usesBarePrices(splits: PricedText[], fragments: Fragment[]): boolean {
  const otherCount = fragments.filter(hasPrice).length;
  const minCount = Math.max(MIN_PATTERN_COUNT, MIN_PATTERN_SHARE * fragments.length);
  if (splits.length + otherCount < minCount) return false;
  const certainCount = splits.filter((split) => !mayBeInName(split)).length;
  // Whiskies end in ages on a page that prints its prices in another way.
  if (otherCount >= splits.length && certainCount <= otherCount / 2) return false;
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
  const endsLevel = (other: Fragment): boolean =>
    Math.abs((other.figuresRight ?? other.right) - fragment.right) < fragment.height;
  return computeShare(neighbors.filter(hasPrice), endsLevel) >= MIN_COLUMN_SHARE;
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
  return (
    numbers.some((value) => distinctNumbers.has(value + 1) && distinctNumbers.has(value + 2)) ||
    numbers.length > lineCount / 2 ||
    holdsForMost(numbers, (value) => value >= MIN_TYPICAL_BIN_NUMBER)
  );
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
