/** The position of one line of text after the page's skew is removed, in pixels. */
export interface Box {
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** In line heights. */
const ALIGNMENT_TOLERANCE = 0.8;
const BASELINE_TOLERANCE = 0.5;
/** Perspective makes the columns of a photo lean, by up to this many pixels per pixel of height. */
const MAX_COLUMN_LEAN = 0.04;

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

/** Orders boxes from top to bottom, then from left to right. */
export function compareBoxes(first: Box, second: Box): number {
  return first.centerY - second.centerY || first.left - second.left;
}

export function overlapsHorizontally(first: Box, second: Box): boolean {
  return first.left < second.right && second.left < first.right;
}

/** True if `first` ends before `second` starts, allowing for frames that touch. */
export function isLeftOf(first: Box, second: Box): boolean {
  return first.left < second.left && first.right <= second.left + second.height / 2;
}

/** Returns the distance between the centers of two lines, in units of the taller one's height. */
export function measureVerticalOffset(first: Box, second: Box): number {
  return Math.abs(first.centerY - second.centerY) / Math.max(first.height, second.height);
}

export function sharesBaseline(first: Box, second: Box): boolean {
  return measureVerticalOffset(first, second) <= BASELINE_TOLERANCE;
}

/** True if the left edges, the centers or the right edges of the boxes line up. */
export function areAligned(first: Box, second: Box): boolean {
  const offset = Math.min(
    Math.abs(first.left - second.left),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(first.right - second.right),
  );
  const tolerance =
    ALIGNMENT_TOLERANCE * Math.min(first.height, second.height) +
    MAX_COLUMN_LEAN * Math.abs(first.centerY - second.centerY);
  return offset <= tolerance;
}
