import type { FileSystem } from '../services/fileSystem';
import { cellarTrackerConsumed, cellarTrackerNotes } from './formats/cellarTracker';
import { COLUMN_ALIASES } from './formats/columnAliases';
import { guessChoices } from './formats/guessChoices';
import type { ImportFormat } from './formats/importFormat';
import { journalExport } from './formats/journalExport';
import { spreadsheet } from './formats/spreadsheet';
import { untappd } from './formats/untappd';
import { vivino } from './formats/vivino';
import type { ImportChoices } from './importChoices';
import { ImportError } from './ImportError';
import { assertImportableFile, SIGNATURE_BYTE_COUNT } from './table/assertImportableFile';
import { decodeText } from './table/decodeText';
import { parseTable } from './table/parseTable';
import { getColumnKey, type Table } from './table/Table';

export type FileWarning = 'replacement_characters' | 'first_page_only';

export interface ImportFile {
  table: Table;
  format: ImportFormat;
  preselectedChoices: ImportChoices;
  warnings: FileWarning[];
}

/** The first format whose required columns are all present wins. */
const APP_FORMATS = [vivino, cellarTrackerConsumed, cellarTrackerNotes, untappd, journalExport];
const INVENTORY_COLUMNS = ['iWine', 'User cellar count'];
const KNOWN_COLUMN_KEYS = new Set([
  ...APP_FORMATS.flatMap(({ requiredColumns }) => requiredColumns).map(getColumnKey),
  ...Object.values(COLUMN_ALIASES).flat(),
]);

/** An app's format reads none of these. */
const EMPTY_CHOICES: ImportChoices = { columns: {}, category: 'wine', ratingScale: 5 };
const CELLARTRACKER_PAGE_ROW_COUNT = 25;

function detectFormat(table: Table): ImportFormat {
  const hasColumn = (name: string): boolean => table.hasColumn(name);
  const format = APP_FORMATS.find(({ requiredColumns }) => requiredColumns.every(hasColumn));
  if (format === undefined && INVENTORY_COLUMNS.some(hasColumn)) {
    const message =
      'The file is a cellar inventory. Export consumed bottles or tasting notes from CellarTracker, or full_wine_list.csv from Vivino';
    throw new ImportError('inventory_file', message);
  }
  return format ?? spreadsheet;
}

/** Throws an `ImportError` unless `bytes` hold a table with at least one row. */
export function parseImportFile(bytes: Uint8Array): ImportFile {
  assertImportableFile(bytes, bytes.length);
  const text = decodeText(bytes);
  const table = parseTable(text, KNOWN_COLUMN_KEYS);
  const format = detectFormat(table);

  const warnings: FileWarning[] = [];
  if (text.includes('\ufffd')) warnings.push('replacement_characters');
  if (table.hasColumn('iWine') && table.rows.length === CELLARTRACKER_PAGE_ROW_COUNT) {
    warnings.push('first_page_only');
  }
  const preselectedChoices = format === spreadsheet ? guessChoices(table) : EMPTY_CHOICES;
  return { table, format, preselectedChoices, warnings };
}

/** Like `parseImportFile`, and refuses a file of the wrong type or size without loading it. */
export async function readImportFile(fileSystem: FileSystem, uri: string): Promise<ImportFile> {
  const reader = await fileSystem.openReader(uri);
  try {
    assertImportableFile(await reader.readBytes(SIGNATURE_BYTE_COUNT), fileSystem.getFileSize(uri));
  } finally {
    reader.close();
  }
  return parseImportFile(await fileSystem.readFile(uri));
}
