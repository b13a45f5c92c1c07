import type { Frame, RecognizedLine } from '../../recognizedPage';
import { computeMedian, findMinimum } from '../arrays';
import { getCenterX, type Box } from '../geometry/box';
import { measureLetterWidth } from '../geometry/typography';

/** About a quarter of a degree. */
const SLOPE_STEP = 0.004;
/** Covers rotations of up to 8 degrees. */
const SLOPE_COUNT = 36;
const SLOPE_MAGNITUDES = Array.from({ length: SLOPE_COUNT }, (_, index) => index * SLOPE_STEP);
const MIN_LINE_COUNT = 6;
/** More lines than this do not improve the estimate. */
const MAX_SAMPLE_SIZE = 200;
/** How far above the lowest height variation that of a plausible slope may be. */
const VARIATION_MARGIN = 0.02;
/** Caps the influence of a line of OCR noise. */
const MAX_LINE_VARIATION = 0.5;
/** How much better than the upright page a rotation must align the lines. */
const UPRIGHT_PREFERENCE = 1.1;
/** In letter widths. */
const COINCIDENCE_TOLERANCE = 0.5;
/**
 * The share of a frame's height that its box keeps at any slope, so that the height is positive.
 */
const MIN_HEIGHT_SHARE = 0.1;

/** A frame is upright even around tilted text, so the tilt adds `width × slope` to its height. */
export function rotateFrame(frame: Frame, slope: number): Box {
  const centerY = frame.top + frame.height / 2;
  const left = frame.left + slope * centerY;
  return {
    left,
    right: left + frame.width,
    centerY: centerY - slope * (frame.left + frame.width / 2),
    height: Math.max(frame.height - frame.width * Math.abs(slope), MIN_HEIGHT_SHARE * frame.height),
  };
}

/** Returns the mean relative deviation of `values` from their median. */
function measureVariation(values: number[]): number {
  const median = computeMedian(values) ?? 0;
  if (median <= 0) return Infinity;
  let sum = 0;
  for (const value of values) sum += Math.min(Math.abs(value / median - 1), MAX_LINE_VARIATION);
  return sum / values.length;
}

/** Scores 1 for each position that equals the next one, falling to 0 at `tolerance`. */
function scoreCoincidences(positions: number[], tolerance: number): number {
  let score = 0;
  let previous = -Infinity;
  for (const position of new Float64Array(positions).sort()) {
    score += Math.max(0, 1 - (position - previous) / tolerance);
    previous = position;
  }
  return score;
}

/** Scores how well the baselines, margins and centers of `boxes` line up. */
function scoreAlignment(boxes: Box[], tolerance: number): number {
  const projections = [
    boxes.map((box) => box.centerY),
    boxes.map((box) => box.left),
    boxes.map((box) => box.right),
    boxes.map(getCenterX),
  ];
  return projections.reduce((sum, positions) => sum + scoreCoincidences(positions, tolerance), 0);
}

/**
 * Estimates by how many pixels the text descends per pixel to the right. A slope is plausible if it
 * gives short and long lines the same letter proportions; the one that aligns them best wins.
 */
export function estimateSlope(lines: readonly RecognizedLine[]): number {
  if (lines.length < MIN_LINE_COUNT) return 0;
  const sample = [...lines]
    .sort((first, second) => first.frame.top - second.frame.top)
    .slice(0, MAX_SAMPLE_SIZE)
    .map(({ text, frame }) => ({ ...frame, letterWidth: measureLetterWidth(text, frame.width) }));
  const variations = SLOPE_MAGNITUDES.map((slope) =>
    measureVariation(sample.map((line) => (line.height - line.width * slope) / line.letterWidth)),
  );
  const maxVariation = Math.min(...variations) + VARIATION_MARGIN;
  const plausibleSlopes = SLOPE_MAGNITUDES.filter(
    (_, index) => (variations[index] ?? Infinity) <= maxVariation,
  ).flatMap((slope) => [slope, -slope]);

  const letterWidth = computeMedian(sample.map((line) => line.letterWidth)) ?? 1;
  const scoreSlope = (slope: number): number => {
    const boxes = sample.map((frame) => rotateFrame(frame, slope));
    const score = scoreAlignment(boxes, COINCIDENCE_TOLERANCE * letterWidth);
    return slope === 0 ? UPRIGHT_PREFERENCE * score : score;
  };
  return findMinimum(plausibleSlopes, (slope) => -scoreSlope(slope)) ?? 0;
}
