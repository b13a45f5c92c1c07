import type { Box } from './box';

/** How a line is set. OCR reports no font, so this is estimated from the text and its frame. */
export interface Typography {
  height: number;
  /** The width of an average lowercase letter. Unlike `height`, descenders do not change it. */
  letterWidth: number;
  /** The line's first word of three letters or more is in capitals. */
  isUppercase: boolean;
}

const NARROW_CHARACTER = /[ fijlrtI.,:;'’‘|!()-]/g;
const WIDE_CHARACTER = /[mw%&A-HJ-ZÀ-Þ]/g;
/** Relative to an average lowercase letter. */
const NARROW_WIDTH = 0.55;
const WIDE_WIDTH = 1.3;
const FIRST_WORD = /\p{L}{3,}/u;
const MIN_MUCH_LARGER_RATIO = 1.25;
const MIN_LARGER_RATIO = 1.06;
const MIN_LARGER_AREA_RATIO = 1.22;

export function measureLetterWidth(text: string, width: number): number {
  const narrowCount = text.match(NARROW_CHARACTER)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTER)?.length ?? 0;
  const otherCount = text.length - narrowCount - wideCount;
  return width / (narrowCount * NARROW_WIDTH + wideCount * WIDE_WIDTH + otherCount);
}

export function measureTypography(text: string, box: Box): Typography {
  const firstWord = FIRST_WORD.exec(text)?.[0] ?? '';
  return {
    height: box.height,
    letterWidth: measureLetterWidth(text, box.right - box.left),
    isUppercase: firstWord === firstWord.toUpperCase() && firstWord !== firstWord.toLowerCase(),
  };
}

/** Each measure is noisy alone, so `first` must exceed `second` in both. */
export function isLarger(first: Typography, second: Typography): boolean {
  const heightRatio = first.height / second.height;
  const widthRatio = first.letterWidth / second.letterWidth;
  return (
    Math.min(heightRatio, widthRatio) > MIN_LARGER_RATIO &&
    heightRatio * widthRatio > MIN_LARGER_AREA_RATIO
  );
}

export function isMuchLarger(first: Typography, second: Typography): boolean {
  return isLarger(first, second) && first.letterWidth > MIN_MUCH_LARGER_RATIO * second.letterWidth;
}

export function haveSameSize(first: Typography, second: Typography): boolean {
  return !isLarger(first, second) && !isLarger(second, first);
}

/** True if `first` is the larger line, or the only one in capitals and not much smaller. */
export function isMoreProminent(first: Typography, second: Typography): boolean {
  if (first.isUppercase === second.isUppercase) return isLarger(first, second);
  return first.isUppercase ? !isMuchLarger(second, first) : isMuchLarger(first, second);
}

export function haveSameTypography(first: Typography, second: Typography): boolean {
  return !isMoreProminent(first, second) && !isMoreProminent(second, first);
}
