import { parseMenuPage } from '../src/domain/menu/parseMenuPage';
import type { RecognizedLine, RecognizedPage } from '../src/domain/recognizedPage';

const FONT_SIZE = 20;
const LINE_SPACING = 1.5;
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

interface LineOptions {
  /** The position of the edge or center that `align` names. */
  x?: number;
  top?: number;
  size?: number;
  align?: keyof typeof ALIGNMENT_OFFSETS;
}

/** A tab in `text` moves to the column's next tab stop and starts another OCR line. */
interface RowOptions {
  text: string;
  size?: number;
  spaceAbove?: number;
}

/** Approximates a proportional typeface, in ems. */
function measureCharacter(character: string) {
  if (/[ .,'ilt]/.test(character)) return 0.28;
  return /\p{Lu}/u.test(character) ? 0.66 : 0.5;
}

export function buildLine(text: string, options: LineOptions = {}): RecognizedLine {
  const { x = 100, top = 100, size = FONT_SIZE, align = 'left' } = options;
  const width = [...text].reduce((sum, character) => sum + size * measureCharacter(character), 0);
  return { text, frame: { left: x - ALIGNMENT_OFFSETS[align] * width, top, width, height: size } };
}

/** Sets `rows` one under another. */
export function buildColumn(
  rows: (string | RowOptions)[],
  { x = 100, top = 100, align, tabStops = [x + 600] }: LineOptions & { tabStops?: number[] } = {},
): RecognizedLine[] {
  let nextTop = top;
  return rows.flatMap((row) => {
    const {
      text,
      size = FONT_SIZE,
      spaceAbove = 0,
    } = typeof row === 'string' ? { text: row } : row;
    const rowTop = nextTop + spaceAbove;
    nextTop = rowTop + LINE_SPACING * size;
    return text
      .split('\t')
      .map((cell, index) =>
        buildLine(cell, { x: [x, ...tabStops][index], top: rowTop, size, align }),
      )
      .filter((line) => line.text !== '');
  });
}

export function buildHeadingRow(text: string): RowOptions {
  return { text, size: 28, spaceAbove: 30 };
}

export function buildSpacedRow(text: string): RowOptions {
  return { text, spaceAbove: 20 };
}

export function buildSmallRow(text: string): RowOptions {
  return { text, size: 15 };
}

export function buildPage(lines: RecognizedLine[]): RecognizedPage {
  return { width: 1500, height: 2000, lines };
}

/** Returns the upright frames that OCR reports when the photo is rotated by `degrees`. */
export function rotateLines(lines: RecognizedLine[], degrees: number): RecognizedLine[] {
  const radians = (degrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  return lines.map(({ text, frame }) => {
    const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
    const width = frame.width * cosine + frame.height * Math.abs(sine);
    const height = frame.height * cosine + frame.width * Math.abs(sine);
    const left = x * cosine - y * sine - width / 2;
    return { text, frame: { left, top: x * sine + y * cosine - height / 2, width, height } };
  });
}

export function parseEntries(lines: RecognizedLine[]) {
  return parseMenuPage(buildPage(lines)).entries;
}

export function parseTexts(lines: RecognizedLine[]) {
  return parseEntries(lines).map(({ text }) => text);
}

export function parseTextsAndPrices(lines: RecognizedLine[]) {
  return parseEntries(lines).map(({ text, price }) => [text, price]);
}

export function parseTextsAndDetails(lines: RecognizedLine[]) {
  return parseEntries(lines).map(({ text, detail }) => [text, detail]);
}
