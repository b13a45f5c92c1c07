import { sliceWindow } from './arrays';
import type { OrderedRow } from './orderRows';

const ROW_WINDOW_RADIUS = 12;
/** Smaller differences between two pitches are within the error of OCR frames. */
const MIN_PITCH_RATIO = 1.25;

/** True if `pitch` clearly exceeds `otherPitch`. The end of a column gives no evidence. */
export function isWiderPitch(pitch: number, otherPitch: number): boolean {
  return Number.isFinite(pitch) && pitch > MIN_PITCH_RATIO * otherPitch;
}

export function startsColumn(row: OrderedRow): boolean {
  return row.pitchAbove === Infinity;
}

/** Returns `rows[index]` and the rows around it in reading order. */
export function findNearbyRows(rows: OrderedRow[], index: number): OrderedRow[] {
  return sliceWindow(rows, index, ROW_WINDOW_RADIUS);
}
