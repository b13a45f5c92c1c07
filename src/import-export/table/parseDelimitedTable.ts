import { dsvFormat } from 'd3-dsv';
import { normalizeQuotes } from './normalizeQuotes';
import { getColumnKey, Table, type Cells } from './Table';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is searched for within these limits. */
const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROW_COUNT = 20;
/** A title or a data row can hold one column name by chance, such as "Date" or "Wine". */
const MIN_KNOWN_COLUMN_COUNT = 2;

const QUOTED_TEXT = /"[^"]*"/g;
const QUOTE_OR_SEPARATOR = new RegExp(`["\\r\\n${DELIMITERS.join('')}]`, 'g');
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const NUMBER_OR_DATE = /^\s*[-$€£]?\d[\d\s.,:/€-]*$/;
const SUMMARY_LABEL = /^\s*((grand |sub)?totals?|sum|average)\s*(:\s*(\d.*)?)?$/i;

interface DelimiterScore {
  delimiter: string;
  knownColumnCount: number;
  /** The sampled rows that have as many cells as the header; 0 for a single column. */
  alignedRowCount: number;
}

function hasValue(cell: string): boolean {
  return LETTER_OR_DIGIT.test(cell);
}

function parseFilledRows(text: string, delimiter: string): Cells[] {
  return dsvFormat(delimiter).parseRows(text, (cells) => (cells.some(hasValue) ? cells : null));
}

function isNumberOrDate(cell: string): boolean {
  return NUMBER_OR_DATE.test(cell);
}

function countKnownColumns(cells: Cells, knownKeys: ReadonlySet<string>): number {
  return cells.filter((cell) => knownKeys.has(getColumnKey(cell))).length;
}

function findHeaderIndex(allRows: Cells[], knownKeys: ReadonlySet<string>): number {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const knownCounts = rows.map((cells) =>
    cells.some(isNumberOrDate) ? 0 : countKnownColumns(cells, knownKeys),
  );
  const maxKnownCount = Math.max(...knownCounts);
  if (maxKnownCount >= MIN_KNOWN_COLUMN_COUNT) return knownCounts.indexOf(maxKnownCount);

  // A title above the table fills at most half of its columns.
  const valueCounts = rows.map((cells) => cells.filter(hasValue).length);
  const sortedCounts = [...valueCounts].sort((first, second) => first - second);
  const medianCount = sortedCounts[Math.floor(rows.length / 2)] ?? 0;
  return valueCounts.findIndex((count) => count > medianCount / 2);
}

function selectDelimiter(text: string, knownKeys: ReadonlySet<string>): string {
  // d3-dsv ends a cell at any closing quote, so with quotes every delimiter would seem to fit.
  const sample = text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_TEXT, (quoted) => quoted.replace(QUOTE_OR_SEPARATOR, ' '));
  const scores = DELIMITERS.map((delimiter): DelimiterScore => {
    const rows = parseFilledRows(sample, delimiter);
    const header = rows[findHeaderIndex(rows, knownKeys)] ?? [];
    return {
      delimiter,
      knownColumnCount: countKnownColumns(header, knownKeys),
      alignedRowCount: rows.filter(({ length }) => length > 1 && length === header.length).length,
    };
  });
  scores.sort(
    (first, second) =>
      second.knownColumnCount - first.knownColumnCount ||
      second.alignedRowCount - first.alignedRowCount,
  );
  return scores[0]!.delimiter;
}

function isSummaryRow(cells: Cells): boolean {
  const label = cells.find((cell) => hasValue(cell) && !isNumberOrDate(cell)) ?? '';
  return (
    SUMMARY_LABEL.test(label) &&
    cells.every((cell) => cell === label || !hasValue(cell) || isNumberOrDate(cell))
  );
}

/**
 * Finds the delimiter and the header under which most columns are among `knownKeys`. Leaves out
 * titles, empty rows, a final row of totals and repetitions of the header.
 */
export function parseDelimitedTable(text: string, knownKeys: ReadonlySet<string>): Table {
  const delimiter = selectDelimiter(text, knownKeys);
  const allRows = parseFilledRows(normalizeQuotes(text, delimiter), delimiter);
  const rows = allRows.slice(findHeaderIndex(allRows, knownKeys));
  while (isSummaryRow(rows.at(-1) ?? [])) rows.pop();
  const header = rows[0] ?? [];

  const isHeaderless =
    header.some(isNumberOrDate) && countKnownColumns(header, knownKeys) < MIN_KNOWN_COLUMN_COUNT;
  if (isHeaderless) return new Table(Array<string>(header.length).fill(''), rows);

  const dataRows = rows.filter((cells) => header.some((name, index) => cells[index] !== name));
  return new Table(header, dataRows);
}
