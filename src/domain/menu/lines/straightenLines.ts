import type { RecognizedLine } from '../../recognizedPage';
import { computeMedian } from '../arrays';
import { compareBoxes, type Box } from '../geometry/box';
import { measureTypography, type Typography } from '../geometry/typography';
import { estimateSlope, rotateFrame } from './estimateSlope';

/** `frame` stays as OCR reported it, for drawing on the photo. */
export interface StraightLine extends RecognizedLine, Box, Typography {}

const DESCENDER = /[gjpqy()|]/;
const WORD = /\p{L}{3}/u;
const MIN_SAMPLE_SIZE = 3;
/** By how much descenders make a line taller, in common typefaces. */
const MIN_DESCENDER_RATIO = 1.15;
const MAX_DESCENDER_RATIO = 1.35;

function measureLetterAspectRatio(lines: StraightLine[]): number | undefined {
  if (lines.length < MIN_SAMPLE_SIZE) return undefined;
  return computeMedian(lines.map((line) => line.height / line.letterWidth));
}

/**
 * Where frames fit the ink tightly, "Lager" is taller and lower than "Stout" in the same type, which
 * would read as a difference in size and spacing. This cuts such frames at the baseline.
 */
function trimDescenders(lines: StraightLine[]): StraightLine[] {
  const wordLines = lines.filter(({ text }) => WORD.test(text));
  const withDescenders = measureLetterAspectRatio(
    wordLines.filter(({ text }) => DESCENDER.test(text)),
  );
  const withoutDescenders = measureLetterAspectRatio(
    wordLines.filter(({ text }) => !DESCENDER.test(text)),
  );
  const ratio = withDescenders && withoutDescenders ? withDescenders / withoutDescenders : 1;
  if (ratio < MIN_DESCENDER_RATIO) return lines;
  return lines.map((line) => {
    if (!DESCENDER.test(line.text)) return line;
    const height = line.height / Math.min(ratio, MAX_DESCENDER_RATIO);
    return { ...line, height, centerY: line.centerY - (line.height - height) / 2 };
  });
}

/** Removes the rotation of a tilted photo, and sorts `lines` from top to bottom. */
export function straightenLines(lines: readonly RecognizedLine[]): StraightLine[] {
  const slope = estimateSlope(lines);
  const straightLines = lines.map(({ text, frame }) => {
    const box = rotateFrame(frame, slope);
    return { text, frame, ...box, ...measureTypography(text, box) };
  });
  return trimDescenders(straightLines).sort(compareBoxes);
}
