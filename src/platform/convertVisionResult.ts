import type {
  VisionLine,
  VisionResult,
} from '../../modules/text-recognition/TextRecognitionModule';
import type { Frame, RecognizedPage } from '../domain/recognizedPage';

/** The EXIF orientations whose stored rows are the upright image's columns. */
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

/** Clamps `fraction`, because the box of a line at the edge can extend past the image. */
function convertToPixels(fraction: number, pixelCount: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * pixelCount);
}

function computeFrame(line: VisionLine, pageWidth: number, pageHeight: number): Frame {
  const left = convertToPixels(line.x, pageWidth);
  const right = convertToPixels(line.x + line.width, pageWidth);
  const top = convertToPixels(1 - line.y - line.height, pageHeight);
  const bottom = convertToPixels(1 - line.y, pageHeight);
  return { left, top, width: right - left, height: bottom - top };
}

/** Converts Vision's normalized, bottom-up boxes to pixels of the upright image. */
export function convertVisionResult(result: VisionResult): RecognizedPage {
  const isTransposed = TRANSPOSED_ORIENTATIONS.includes(result.exifOrientation);
  const width = isTransposed ? result.pixelHeight : result.pixelWidth;
  const height = isTransposed ? result.pixelWidth : result.pixelHeight;
  const lines = result.lines.map((line) => ({
    text: line.text,
    frame: computeFrame(line, width, height),
  }));
  return { width, height, lines };
}
