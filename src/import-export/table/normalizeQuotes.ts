import { ImportError } from '../ImportError';

/**
 * Prepares `text` for d3-dsv, which silently shifts or swallows cells unless their quotes follow
 * RFC 4180. Removes spaces around a quoted cell, quotes a cell that merely starts with a quotation
 * (`"Wow" said Sam`), and throws for a quote that does not close.
 */
export function normalizeQuotes(text: string, delimiter: string): string {
  const separators = `${delimiter}\\r\\n`;
  const separator = new RegExp(`[${separators}]`);
  const quotedCell = new RegExp(
    `(^|[${separators}]) *("[^"]*(?:""[^"]*)*("?))([^${separators}]*)`,
    'g',
  );
  return text.replace(
    quotedCell,
    (_cell, prefix: string, quoted: string, closingQuote: string, rest: string, offset: number) => {
      if (closingQuote !== '' && rest.trim() === '') return prefix + quoted;
      if (closingQuote !== '' && !separator.test(quoted)) {
        return `${prefix}"${(quoted + rest).replaceAll('"', '""')}"`;
      }
      const lineNumber = text.slice(0, offset + prefix.length).split(/\r\n?|\n/).length;
      const message = `The quote that opens on line ${lineNumber} is not closed`;
      throw new ImportError('unterminated_quote', message, lineNumber);
    },
  );
}
