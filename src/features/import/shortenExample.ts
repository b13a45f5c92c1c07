import { collapseWhitespace, truncateText } from '../../domain/text';

const MAX_EXAMPLE_LENGTH = 32;

/** Fits a cell of any length into a sentence or a menu item. */
export function shortenExample(cell: string): string {
  const text = collapseWhitespace(cell);
  return text.length > MAX_EXAMPLE_LENGTH
    ? `${truncateText(text, MAX_EXAMPLE_LENGTH).trimEnd()}…`
    : text;
}
