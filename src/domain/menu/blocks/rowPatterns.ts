import { computeShare, sliceWindow } from '../arrays';
import { hasPrice } from '../price';
import type { OrderedRow } from '../rows/orderRows';
import type { Wording } from '../wording/analyzeWording';

const ROW_WINDOW_RADIUS = 12;
/** Smaller differences between two pitches are within the error of OCR frames. */
export const MIN_PITCH_RATIO = 1.25;
const MIN_RECURRENCE_COUNT = 3;
const MAX_RECURRENCE_PERIOD = 4;
const MIN_SEPARATED_SHARE = 0.75;

/** True if `pitch` clearly exceeds `otherPitch`. False for the infinite pitch at a column's end. */
export function isWiderPitch(pitch: number, otherPitch: number): boolean {
  return Number.isFinite(pitch) && pitch > MIN_PITCH_RATIO * otherPitch;
}

export function isNearerNext(row: OrderedRow): boolean {
  return isWiderPitch(row.pitchAbove, row.pitchBelow);
}

export function isNearerPrevious(row: OrderedRow): boolean {
  return isWiderPitch(row.pitchBelow, row.pitchAbove);
}

/** True for a row that is a whole wine, with a name and a grape: "Stone Hill Merlot". */
export function namesWine(row: Wording): boolean {
  return row.hasGrape && !row.isGeneric && !row.isProse;
}

/** True for a generic row that is too broad to be a drink: "Red", "Italy". */
export function isBroadTerm(row: Wording): boolean {
  return row.isGeneric && !row.hasDrinkTerm;
}

/** True if `row` has only the ends of cells that wrap in the table row `previous`. */
export function wrapsCells(row: OrderedRow, previous: OrderedRow): boolean {
  return previous.cells.length > row.cells.length && !hasPrice(row) && !row.hasVintageOrStrength;
}

/**
 * Counts the `rows` with a price or, if there are none, with a strength, or else with a vintage.
 */
export function countDrinksByFigures(rows: OrderedRow[]): number {
  return (
    rows.filter(hasPrice).length ||
    rows.filter((row) => row.hasStrength).length ||
    rows.filter((row) => row.hasVintageOrStrength).length
  );
}

/** Returns `rows[index]` and the rows around it in reading order. */
export function findNearbyRows<T extends OrderedRow>(rows: T[], index: number): T[] {
  return sliceWindow(rows, index, ROW_WINDOW_RADIUS);
}

/**
 * True if `hasTrait` holds every few rows and rarely twice in succession. A trait that each drink
 * has once, such as a price, then shows that drinks take several rows each.
 */
export function recursEveryFewRows(
  rows: OrderedRow[],
  hasTrait: (row: OrderedRow) => boolean,
): boolean {
  const minCount = Math.max(MIN_RECURRENCE_COUNT, rows.length / MAX_RECURRENCE_PERIOD);
  const successors = rows.flatMap((row, index) => (hasTrait(row) ? (rows[index + 1] ?? []) : []));
  return (
    rows.filter(hasTrait).length >= minCount &&
    computeShare(successors, (row) => !hasTrait(row)) >= MIN_SEPARATED_SHARE
  );
}
