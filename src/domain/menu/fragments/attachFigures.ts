import { joinFrames } from '../../recognizedPage';
import { computeMedian, findMinimum } from '../arrays';
import { findStrength, findVintage } from '../figures';
import {
  areAligned,
  compareBoxes,
  isLeftOf,
  measureVerticalOffset,
  overlapsHorizontally,
} from '../geometry/box';
import { findNeighbors, findRightNeighbor } from '../geometry/neighbors';
import { isLarger } from '../geometry/typography';
import { splitBarePrice } from '../price';
import { analyzeWording } from '../wording/analyzeWording';
import type { Fragment, PageFragments } from './readFragments';

/** A figure and the nearest text in each direction. */
interface FigureContext {
  figure: Fragment;
  left?: Fragment;
  right?: Fragment;
  above?: Fragment;
}

/** In line heights. A price may be centered between a name and its description. */
const MAX_PRICE_OFFSET = 0.9;
const MAX_OFFSET_BELOW_TEXT = 2.5;
const MAX_LEADING_GAP = 7;
const MIN_NAME_TO_PRICE_WIDTH = 3;
const MIN_STACKED_COUNT = 4;
const MIN_BIN_COUNT = 2;
const BIN_GAP_TOLERANCE = 1.5;
const BIN_NUMBER = /^(?:#|\p{L})?\d{1,5}[.)]?$/u;

function findLeftText(figure: Fragment, texts: Fragment[]): Fragment | undefined {
  const candidates = texts.filter(
    (text) => isLeftOf(text, figure) && measureVerticalOffset(text, figure) <= MAX_PRICE_OFFSET,
  );
  const nearest = findMinimum(candidates, (text) => figure.left - text.right);
  const column = candidates.filter((text) => nearest && overlapsHorizontally(text, nearest));
  return findMinimum(column, (text) => Math.abs(text.centerY - figure.centerY));
}

/** Returns the text above `figure`. For a price, one of `strengths` may stand between the two. */
function findTextAbove(
  figure: Fragment,
  texts: Fragment[],
  strengths: Fragment[],
): Fragment | undefined {
  const isAbove = (other: Fragment): boolean =>
    other.centerY < figure.centerY &&
    overlapsHorizontally(other, figure) &&
    measureVerticalOffset(other, figure) <= MAX_OFFSET_BELOW_TEXT;
  const strength = figure.price ? strengths.findLast(isAbove) : undefined;
  return texts.findLast(isAbove) ?? (strength && findTextAbove(strength, texts, []));
}

function findFigureContexts({ texts, figures }: PageFragments): FigureContext[] {
  const figureSet = new Set(figures);
  const strengthSet = new Set(figures.filter(({ text }) => findStrength(text)));
  const fragments = [...texts, ...figures].sort(compareBoxes);
  return fragments.flatMap((figure, index) => {
    if (!figureSet.has(figure)) return [];
    const neighbors = findNeighbors(fragments, index);
    const nearbyTexts = neighbors.filter((fragment) => !figureSet.has(fragment));
    const nearbyStrengths = neighbors.filter((fragment) => strengthSet.has(fragment));
    return {
      figure,
      left: findLeftText(figure, nearbyTexts),
      right: findRightNeighbor(figure, nearbyTexts),
      above: findTextAbove(figure, nearbyTexts, nearbyStrengths),
    };
  });
}

/**
 * A number between two columns may be the left one's price or the right one's bin number. Only the
 * first column is unambiguous, so it sets the largest gap between a leading number and its text.
 */
function measureMaxLeadingGap(contexts: FigureContext[]): number {
  const gaps = contexts.flatMap(({ figure, left, right }) =>
    right && !left && BIN_NUMBER.test(figure.text) ? [right.left - figure.right] : [],
  );
  return gaps.length < MIN_BIN_COUNT ? -Infinity : BIN_GAP_TOLERANCE * (computeMedian(gaps) ?? 0);
}

function isBinNumber({ figure, right }: FigureContext, maxLeadingGap: number): boolean {
  if (!right || !BIN_NUMBER.test(figure.text)) return false;
  return right.left - figure.right <= maxLeadingGap;
}

/** True if the figure is aligned under a text, and not level with a text of the same column. */
function isStacked({ figure, left, above }: FigureContext): boolean {
  return (
    above !== undefined && areAligned(above, figure) && !(left && overlapsHorizontally(left, above))
  );
}

/** True for a section title, or a text too narrow to be a name above `figure`: "Glass". */
function isColumnHeader({ text, frame }: Fragment, figure: Fragment): boolean {
  return (
    frame.width < MIN_NAME_TO_PRICE_WIDTH * figure.frame.width ||
    analyzeWording(text).isSectionTitle
  );
}

/** A price belongs to the text on its left, unless it stands under a name in a later column. */
function findOwner(context: FigureContext): Fragment | undefined {
  const { figure, left, right, above } = context;
  // The first price of a list that prints prices before names stands under the list's heading.
  const isLeading = right && right.left - figure.right <= MAX_LEADING_GAP * figure.height;
  if (!left) return isLeading ? undefined : above;
  if (!above || above.price || isLarger(above, left) || findVintage(figure.text)) return left;
  return isStacked(context) && !isColumnHeader(above, figure) ? above : left;
}

function addLeadingFigure(text: Fragment, figure: Fragment): Fragment {
  return {
    ...text,
    hasMarker: BIN_NUMBER.test(figure.text) && !findVintage(figure.text),
    price: text.price ?? figure.price,
    vintage: findVintage(figure.text) ?? text.vintage,
  };
}

function addTrailingFigure(text: Fragment, figure: Fragment): Fragment {
  const prices = [text.price, figure.price ?? splitBarePrice(figure.text).price];
  return {
    ...text,
    price: prices.filter(Boolean).join(' / ') || undefined,
    vintage: text.vintage ?? findVintage(figure.text),
    strength: text.strength ?? findStrength(figure.text)?.text,
    figuresRight: Math.max(text.right, figure.right),
    frame: joinFrames(text.frame, figure.frame),
  };
}

/** Gives each price, vintage, strength and bin number that stands alone to the text it is for. */
export function attachFigures(fragments: PageFragments): Fragment[] {
  const contexts = findFigureContexts(fragments);
  const maxLeadingGap = measureMaxLeadingGap(contexts);
  const stackedFigures = contexts.filter(isStacked);
  const printsFiguresBelow =
    stackedFigures.length >= Math.max(MIN_STACKED_COUNT, contexts.length / 2);
  const updatedTexts = new Map<Fragment, Fragment>();
  const getUpdated = (text: Fragment): Fragment => updatedTexts.get(text) ?? text;

  contexts.sort((first, second) => first.figure.left - second.figure.left);
  for (const context of contexts) {
    const { figure, right, above } = context;
    const nearestOwner = isBinNumber(context, maxLeadingGap) ? undefined : findOwner(context);
    const owner = printsFiguresBelow && isStacked(context) ? above : nearestOwner;
    if (owner) updatedTexts.set(owner, addTrailingFigure(getUpdated(owner), figure));
    else if (right) updatedTexts.set(right, addLeadingFigure(getUpdated(right), figure));
  }
  return fragments.texts.map(getUpdated);
}
