import { joinFrames } from '../recognizedPage';
import { collapseWhitespace } from '../text';
import type { Scan, ScanLine } from './scan';

/** Any edit returns the scan to review, since its verdicts no longer describe its lines. */
function setLines(scan: Scan, lines: ScanLine[]): Scan {
  return { ...scan, state: 'reviewing', lines };
}

function replaceLine(scan: Scan, lineId: string, getLines: (line: ScanLine) => ScanLine[]): Scan {
  return setLines(
    scan,
    scan.lines.flatMap((line) => (line.id === lineId ? getLines(line) : line)),
  );
}

export function hasText(line: ScanLine): boolean {
  return line.editedText.trim() !== '';
}

function setText(line: ScanLine, editedText: string): ScanLine {
  return { ...line, editedText, refinedText: undefined };
}

export function editLine(scan: Scan, lineId: string, text: string): Scan {
  return replaceLine(scan, lineId, (line) => [setText(line, text)]);
}

export function addBlankLine(scan: Scan, newLineId: string): Scan {
  return setLines(scan, [...scan.lines, { id: newLineId, rawText: '', editedText: '' }]);
}

/** Moves the line to `omittedLines`, so that a wrong tap loses nothing. */
export function deleteLine(scan: Scan, lineId: string): Scan {
  const deletedLines = scan.lines.filter((line) => line.id === lineId && hasText(line));
  return {
    ...replaceLine(scan, lineId, () => []),
    omittedLines: [...deletedLines, ...scan.omittedLines],
  };
}

export function restoreLine(scan: Scan, lineId: string): Scan {
  const restoredLines = scan.omittedLines.filter((line) => line.id === lineId);
  return {
    ...setLines(scan, [...scan.lines, ...restoredLines]),
    omittedLines: scan.omittedLines.filter((line) => line.id !== lineId),
  };
}

/** True if `text` has words on both sides of `cursorIndex`. */
export function canSplitAt(text: string, cursorIndex: number): boolean {
  return text.slice(0, cursorIndex).trim() !== '' && text.slice(cursorIndex).trim() !== '';
}

/** Both lines keep the frame, price and detail. */
export function splitLine(
  scan: Scan,
  lineId: string,
  cursorIndex: number,
  newLineId: string,
): Scan {
  return replaceLine(scan, lineId, (line) => [
    setText(line, line.editedText.slice(0, cursorIndex).trim()),
    setText({ ...line, id: newLineId }, line.editedText.slice(cursorIndex).trim()),
  ]);
}

function joinLines(first: ScanLine, second: ScanLine): ScanLine {
  const frame =
    first.frame && second.frame && first.pageIndex === second.pageIndex
      ? joinFrames(first.frame, second.frame)
      : first.frame;
  return {
    ...setText(first, collapseWhitespace(`${first.editedText} ${second.editedText}`)),
    rawText: collapseWhitespace(`${first.rawText} ${second.rawText}`),
    detail: first.detail ?? second.detail,
    price: first.price ?? second.price,
    frame,
  };
}

export function mergeWithNextLine(scan: Scan, lineId: string): Scan {
  const index = scan.lines.findIndex((line) => line.id === lineId);
  const [first, second] = scan.lines.slice(index, index + 2);
  if (first === undefined || second === undefined) return scan;
  const { lines } = scan;
  return setLines(scan, [
    ...lines.slice(0, index),
    joinLines(first, second),
    ...lines.slice(index + 2),
  ]);
}

/** The key is the text that was refined, so a line that was edited since gets no suggestion. */
export function setSuggestions(scan: Scan, suggestionsByText: ReadonlyMap<string, string>): Scan {
  const lines = scan.lines.map((line) => ({
    ...line,
    refinedText: suggestionsByText.get(line.editedText),
  }));
  return { ...scan, lines };
}

export function dismissSuggestion(scan: Scan, lineId: string): Scan {
  const lines = scan.lines.map((line) =>
    line.id === lineId ? { ...line, refinedText: undefined } : line,
  );
  return { ...scan, lines };
}
