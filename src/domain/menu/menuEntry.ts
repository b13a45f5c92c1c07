import type { Frame, RecognizedLine } from '../recognizedPage';

export interface MenuEntry {
  /** The editable line: the drink's name and vintage, without price, bin number or dot leaders. */
  text: string;
  /** Table cells, continuation lines, then headings from the nearest outward, joined with " · ". */
  detail?: string;
  /** Display text. */
  price?: string;
  /** Covers the entry on the photo. */
  frame: Frame;
}

export interface ParsedMenuPage {
  /** In reading order. */
  entries: MenuEntry[];
  /** Readable text that is not in the `text` of an entry and could be a drink. */
  omittedLines: RecognizedLine[];
}

export const DETAIL_SEPARATOR = ' · ';

export function joinDetail(parts: (string | undefined)[]): string | undefined {
  return [...new Set(parts)].filter(Boolean).join(DETAIL_SEPARATOR) || undefined;
}
