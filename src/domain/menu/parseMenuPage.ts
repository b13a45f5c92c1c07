import type { Frame, RecognizedLine, RecognizedPage } from '../recognizedPage';
import { splitPrice } from './price';

export interface MenuEntry {
  /** The editable line: the drink's name and vintage, without price, bin number or dot leaders. */
  text: string;
  /** Continuation lines, table cells and section headings, joined with " · ". */
  detail?: string;
  /** Display text. */
  price?: string;
  /** Covers the entry on the photo. */
  frame: Frame;
}

export interface ParsedMenuPage {
  /** In reading order. */
  entries: MenuEntry[];
  /** Readable text that is not the `text` of an entry and could be a drink. */
  omittedLines: RecognizedLine[];
}

/** Groups the OCR lines of `page` into one entry per drink. */
export function parseMenuPage(
  page: RecognizedPage,
  isKnownDrinkName: (text: string) => boolean = () => false,
): ParsedMenuPage {
  const entries = page.lines
    .map(({ text, frame }) => ({ ...splitPrice(text), frame }))
    .filter(({ text }) => /\p{L}{3}/u.test(text) || isKnownDrinkName(text))
    .sort((first, second) => first.frame.top - second.frame.top);
  return { entries, omittedLines: [] };
}
