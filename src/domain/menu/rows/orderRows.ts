import { findMinimum, holdsForMost, splitWhere } from '../arrays';
import { compareBoxes, getCenterX, measureVerticalOffset, sharesBaseline } from '../geometry/box';
import { findNeighbors } from '../geometry/neighbors';
import type { Row } from './buildRows';

export interface OrderedRow extends Row {
  /** The distance between centers to the previous row; infinite at the top of a column. */
  pitchAbove: number;
  /** The same to the next row; infinite at the bottom of a column. */
  pitchBelow: number;
}

/** In line heights. The lines of neighboring columns need not share baselines. */
const MAX_SIDE_BY_SIDE_OFFSET = 1.5;
/** Each level halves the columns, or splits off one of them. */
const MAX_SPLIT_DEPTH = 6;
/** One pair of rows side by side is a note in the margin, not a second column. */
const MIN_PAIR_COUNT = 2;
const MIN_ROWS_PER_HEADING = 3;

/** Maps each row that has another beside it on the right to the nearest such row. */
function pairAdjacentRows(rows: Row[]): Map<Row, Row> {
  const pairs = new Map<Row, Row>();
  for (const [index, row] of rows.entries()) {
    const candidates = findNeighbors(rows, index).filter(
      (other) =>
        other.left > row.right && measureVerticalOffset(row, other) <= MAX_SIDE_BY_SIDE_OFFSET,
    );
    const nearest = findMinimum(candidates, (other) => other.left);
    if (nearest) pairs.set(row, nearest);
  }
  return pairs;
}

/** Returns the x position that separates the most pairs. */
function findGutter(pairs: Map<Row, Row>): number | undefined {
  const events = [...pairs].flatMap(([left, right]) => [
    { x: left.right, change: 1 },
    { x: right.left, change: -1 },
  ]);
  events.sort((first, second) => first.x - second.x);
  let gutter: number | undefined;
  let pairCount = 0;
  let maxPairCount = MIN_PAIR_COUNT - 1;
  for (const { x, change } of events) {
    if (pairCount > maxPairCount) [gutter, maxPairCount] = [x, pairCount];
    pairCount += change;
  }
  return gutter;
}

/**
 * True if `rows` are only the headings of `otherRows`, set in the margin or centered on the page.
 */
function areHeadingsOf(rows: Row[], otherRows: Row[]): boolean {
  return (
    MIN_ROWS_PER_HEADING * rows.length <= otherRows.length &&
    rows.every((row) => !row.price) &&
    holdsForMost(rows, (row) => row.isGeneric)
  );
}

/** Sorts each of `headings` before the row that it stands beside. */
function sortHeadingsFirst(rows: Row[], headings: Row[]): Row[] {
  const headingSet = new Set(headings);
  const getY = (row: Row): number => row.centerY - (headingSet.has(row) ? row.height : 0);
  return [...rows].sort((first, second) => getY(first) - getY(second));
}

/** `rows` are sorted from top to bottom. A row across the gutter divides the page into bands. */
function sortByColumn(rows: Row[], depth: number): Row[] {
  const pairs = pairAdjacentRows(rows);
  const gutter = findGutter(pairs);
  if (gutter === undefined || depth === MAX_SPLIT_DEPTH) return rows;
  const pairedRows = new Set([...pairs].flat());
  const spansGutter = (row: Row): boolean =>
    row.left < gutter - row.height && row.right > gutter && !pairedRows.has(row);
  const bands = splitWhere(rows, (previous, row) => spansGutter(previous) || spansGutter(row));
  return bands.flatMap((band) => {
    if (!band.some((row) => pairedRows.has(row))) return band;
    const leftRows = band.filter((row) => getCenterX(row) < gutter);
    const rightRows = band.filter((row) => getCenterX(row) >= gutter);
    if (areHeadingsOf(leftRows, rightRows)) return sortHeadingsFirst(band, leftRows);
    if (areHeadingsOf(rightRows, leftRows)) return band;
    return [...sortByColumn(leftRows, depth + 1), ...sortByColumn(rightRows, depth + 1)];
  });
}

function measurePitch(upper: Row | undefined, lower: Row | undefined): number {
  if (!upper || !lower) return Infinity;
  const isSameColumn = lower.centerY > upper.centerY && !sharesBaseline(upper, lower);
  return isSameColumn ? lower.centerY - upper.centerY : Infinity;
}

/** Puts `rows` in reading order: each column from top to bottom, and columns from left to right. */
export function orderRows(rows: Row[]): OrderedRow[] {
  const sortedRows = sortByColumn([...rows].sort(compareBoxes), 0);
  return sortedRows.map((row, index) => ({
    ...row,
    pitchAbove: measurePitch(sortedRows[index - 1], row),
    pitchBelow: measurePitch(row, sortedRows[index + 1]),
  }));
}
