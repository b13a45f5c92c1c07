import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import {
  catalogDrinkSchema,
  lineSchema,
  type CatalogEntry,
} from '../src/domain/refinement/protocol';
import { collapseWhitespace } from '../src/domain/text';
import { describeError } from './describeError';

const COLUMNS = ['id', 'name', 'category', 'producer'] as const;
/** What decoding puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** The first match in a file is in its header. */
const DELIMITER = /[,;\t]/;

const rowSchema = catalogDrinkSchema.and({ id: lineSchema.atLeastLength(1) });

type CsvRecord = Record<string, string>;

function parseHeader(header: string[]): string[] {
  const columns = header.map((column) => column.trim().toLowerCase());
  const missingColumns = COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `row 1: the header ${JSON.stringify(header)} lacks ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}

function parseEntry(record: CsvRecord): CatalogEntry {
  const cells = COLUMNS.map((column) => collapseWhitespace(record[column] ?? ''));
  if (cells.join().includes(REPLACEMENT_CHARACTER)) throw new Error('the text is not valid UTF-8');
  const [id, name, category, producer] = cells;
  const { id: entryId, ...metadata } = rowSchema.assert({
    id,
    name,
    category: category?.toLowerCase(),
    ...(producer && { producer }),
  });
  return { id: entryId, metadata };
}

function addEntries(csv: Buffer, entriesById: Map<string, CatalogEntry>): void {
  const rows = parse<{ record: CsvRecord; info: { lines: number } }>(csv, {
    bom: true,
    columns: parseHeader,
    delimiter: DELIMITER.exec(csv.toString())?.[0],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  if (rows.length === 0) throw new Error('the file has no drinks');
  for (const { record, info } of rows) {
    try {
      const entry = parseEntry(record);
      if (entriesById.has(entry.id)) throw new Error(`id "${entry.id}" is already used`);
      entriesById.set(entry.id, entry);
    } catch (error) {
      throw new Error(`row ${info.lines}: ${describeError(error)}`);
    }
  }
}

/** Reads CSV files with the columns `COLUMNS`. An error names its file and row. */
export async function readCatalogFiles(paths: string[]): Promise<CatalogEntry[]> {
  const entriesById = new Map<string, CatalogEntry>();
  for (const path of paths) {
    try {
      addEntries(await readFile(path), entriesById);
    } catch (error) {
      throw new Error(`${path}: ${describeError(error)}`);
    }
  }
  return [...entriesById.values()];
}
