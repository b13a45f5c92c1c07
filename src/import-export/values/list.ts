const SEPARATOR_OR_QUOTE = /[,;"]/;
const ITEM = / *"((?:[^"]|"")*)"(?=[,;\n]|$)|[^,;\n]+/g;

/** Joins `items` into one cell. An item that contains a separator is quoted, as in CSV. */
export function formatList(items: readonly string[]): string {
  return items
    .map((item) => (SEPARATOR_OR_QUOTE.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join(', ');
}

/** Splits a cell at commas, semicolons and line breaks. The items are not trimmed. */
export function parseList(text: string): string[] {
  return Array.from(text.matchAll(ITEM), ([item, quoted]) => quoted?.replaceAll('""', '"') ?? item);
}
