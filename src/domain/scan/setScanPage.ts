import { parseMenuPage } from '../menu/parseMenuPage';
import type { Frame, RecognizedPage } from '../recognizedPage';
import { MAX_SCAN_LINE_COUNT, type Scan, type ScanLine } from './scan';

export class ScanLimitError extends Error {
  constructor(lineCount: number) {
    super(`lineCount ${lineCount} exceeds the limit of ${MAX_SCAN_LINE_COUNT}`);
    this.name = 'ScanLimitError';
  }
}

export interface ScanPage {
  /** An existing index replaces that page; `photos.length` adds one. */
  pageIndex: number;
  photoId: string;
  recognizedPage: RecognizedPage;
}

export interface ScanPageContext {
  createId: () => string;
  isKnownDrinkName: (text: string) => boolean;
}

/** Returns `scan` with the drinks of `page` in place of the lines that the page had. */
export function setScanPage(scan: Scan, page: ScanPage, context: ScanPageContext): Scan {
  const { pageIndex, photoId, recognizedPage } = page;
  const isOnEarlierPage = (line: ScanLine): boolean => (line.pageIndex ?? Infinity) < pageIndex;
  const isOnOtherPage = (line: ScanLine): boolean => line.pageIndex !== pageIndex;
  const otherLines = scan.lines.filter(isOnOtherPage);
  const lineCount = otherLines.length + recognizedPage.lines.length;
  if (lineCount > MAX_SCAN_LINE_COUNT) throw new ScanLimitError(lineCount);

  function toScanLine(entry: {
    text: string;
    frame: Frame;
    detail?: string;
    price?: string;
  }): ScanLine {
    const { text, frame, detail, price } = entry;
    return {
      id: context.createId(),
      rawText: text,
      editedText: text,
      pageIndex,
      frame,
      detail,
      price,
    };
  }

  const { entries, omittedLines } = parseMenuPage(recognizedPage, context.isKnownDrinkName);
  const photos = [...scan.photos];
  photos[pageIndex] = { id: photoId, width: recognizedPage.width, height: recognizedPage.height };
  return {
    ...scan,
    state: 'reviewing',
    photos,
    lines: [
      ...otherLines.filter(isOnEarlierPage),
      ...entries.map(toScanLine),
      ...otherLines.filter((line) => !isOnEarlierPage(line)),
    ],
    omittedLines: [...scan.omittedLines.filter(isOnOtherPage), ...omittedLines.map(toScanLine)],
  };
}
