import { joinFrames, type Frame } from '../../recognizedPage';
import { computeShare, holdsForMost, splitWhere } from '../arrays';
import type { Fragment, PageFragments } from '../fragments/readFragments';
import {
  compareBoxes,
  getCenterX,
  measureVerticalOffset,
  overlapsHorizontally,
} from '../geometry/box';
import { findNeighbors } from '../geometry/neighbors';
import { haveSameSize } from '../geometry/typography';
import { analyzeWording } from '../wording/analyzeWording';

/** The text of one bottle label or price tag, from top to bottom. */
export interface ShelfLabel extends PageFragments {
  frame: Frame;
}

/** In heights of the taller line. */
const MAX_LABEL_PITCH = 3;
const MAX_LABEL_LINE_COUNT = 7;
const MAX_LABEL_LINE_LENGTH = 24;
const MIN_SHORT_LINE_SHARE = 0.7;
const MIN_BOTTLE_COUNT = 2;
/** The price, and the price per liter or before a discount. */
const MAX_TAG_PRICE_COUNT = 2;

/** Groups the fragments that stand closely above one another. */
function stackFragments({ texts, figures }: PageFragments): ShelfLabel[] {
  const figureSet = new Set(figures);
  const fragments = [...texts, ...figures].sort(compareBoxes);
  const labels = new Map<Fragment, ShelfLabel>();
  for (const [index, fragment] of fragments.entries()) {
    const above = findNeighbors(fragments, index).findLast(
      (other) =>
        labels.has(other) &&
        overlapsHorizontally(other, fragment) &&
        measureVerticalOffset(other, fragment) <= MAX_LABEL_PITCH,
    );
    const label = (above && labels.get(above)) ?? { texts: [], figures: [], frame: fragment.frame };
    (figureSet.has(fragment) ? label.figures : label.texts).push(fragment);
    label.frame = joinFrames(label.frame, fragment.frame);
    labels.set(fragment, label);
  }
  return [...new Set(labels.values())];
}

/** True for a generic heading above several names. */
function isHeadedList(first: Fragment, others: Fragment[]): boolean {
  const isGeneric = ({ text }: Fragment): boolean => analyzeWording(text).isGeneric;
  return isGeneric(first) && others.length > 1 && !others.some(isGeneric);
}

function hasVaryingSizes(lines: Fragment[]): boolean {
  const sizeCount = lines.filter(
    (line, index) => !lines.slice(0, index).some((other) => haveSameSize(line, other)),
  ).length;
  return sizeCount > lines.length / 2;
}

function haveSameCenter(first: Fragment, second: Fragment): boolean {
  return Math.abs(getCenterX(first) - getCenterX(second)) < Math.max(first.height, second.height);
}

/** A label is centered and changes size from line to line; a list repeats one size. */
function isBottleLabel({ texts }: ShelfLabel): boolean {
  const [first, ...others] = texts;
  if (!first || others.length === 0 || isHeadedList(first, others)) return false;
  return hasVaryingSizes(texts) && others.every((line) => haveSameCenter(first, line));
}

function countPrices({ texts, figures }: ShelfLabel): number {
  return [...texts, ...figures].filter(({ price }) => price).length;
}

function isList(label: ShelfLabel): boolean {
  return label.texts.length > MAX_LABEL_LINE_COUNT || countPrices(label) > MAX_TAG_PRICE_COUNT;
}

function startsWithSectionTitle({ texts: [first] }: ShelfLabel): boolean {
  return first !== undefined && analyzeWording(first.text).isSectionTitle;
}

/** True for a section title with no text under it, which is a shop's sign and not a menu's. */
function isSign(label: ShelfLabel): boolean {
  return label.texts.length === 1 && startsWithSectionTitle(label);
}

/** Returns the labels that repeat their neighbor in `row`, as the cans of one beer do. */
function findRepeats(row: ShelfLabel[]): ShelfLabel[] {
  const keys = row.map(({ texts }) => texts.map(({ text }) => text).join(' '));
  return row.filter(
    (_, index) => keys[index] && [keys[index - 1], keys[index + 1]].includes(keys[index]),
  );
}

function sortIntoRows(labels: ShelfLabel[]): ShelfLabel[][] {
  const rows = splitWhere(
    labels,
    ({ frame: above }, { frame }) => frame.top > above.top + above.height,
  );
  return rows.map((row) => row.sort((first, second) => first.frame.left - second.frame.left));
}

function isPriceTag({ texts, figures }: ShelfLabel): boolean {
  return texts.length > 0 && figures.some(({ price }) => price);
}

/**
 * Returns the labels and price tags of a shelf, row by row from left to right, or `undefined` if
 * the photo shows a menu. A shelf has only small groups of short lines, side by side.
 */
export function findShelfLabels(fragments: PageFragments): ShelfLabel[] | undefined {
  const shortLineShare = computeShare(
    fragments.texts,
    ({ text }) => text.length <= MAX_LABEL_LINE_LENGTH,
  );
  if (shortLineShare < MIN_SHORT_LINE_SHARE) return undefined;
  const labels = stackFragments(fragments).filter((label) => !isSign(label));
  if (labels.some(isList) || labels.some(startsWithSectionTitle)) return undefined;

  const rows = sortIntoRows(labels);
  const repeats = new Set(rows.flatMap(findRepeats));
  const isProduct = (label: ShelfLabel): boolean =>
    isBottleLabel(label) || isPriceTag(label) || repeats.has(label);
  const isShelf =
    rows.some((row) => row.filter(isProduct).length >= MIN_BOTTLE_COUNT) &&
    holdsForMost(
      labels.filter(({ texts }) => texts.length > 0),
      isProduct,
    );
  return isShelf ? rows.flat() : undefined;
}
