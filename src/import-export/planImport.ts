import { getCurrentYear, type Clock } from '../services/clock';
import { createEntry, type ImportEntry } from './createEntry';
import { createMomentId } from './createMomentId';
import type { MappedRow } from './formats/importFormat';
import type { ImportChoices } from './importChoices';
import type { ImportFile } from './parseImportFile';
import { SourceRow } from './SourceRow';
import type { Cells, Table } from './table/Table';
import { detectDateOrder, type DateOrderDetection } from './values/detectDateOrder';

/** In the order in which they are checked. The last two depend on the journal. */
export const SKIP_REASONS = [
  'extra_cells',
  'missing_name',
  'not_tasted',
  'scanned_without_rating',
  'duplicate',
  'in_journal',
  'deleted',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  name: string | undefined;
}

export interface ImportPlan {
  entries: ImportEntry[];
  skippedRows: SkippedRow[];
}

export function detectFileDateOrder(file: ImportFile, choices: ImportChoices): DateOrderDetection {
  const column = file.format.getDateColumn(choices, file.table);
  return column === undefined ? {} : detectDateOrder(file.table.getValues(column));
}

function getSkipReason(table: Table, cells: Cells, row: MappedRow): SkipReason | undefined {
  // An unquoted delimiter has moved the cells after it into the wrong columns.
  if (cells.slice(table.columnNames.length).join('').trim() !== '') return 'extra_cells';
  return row.name === undefined ? 'missing_name' : row.skipReason;
}

/** Turns each row of `file` into an entry or a skipped row. It never guesses the date order. */
export function planImport(
  file: ImportFile,
  givenChoices: ImportChoices,
  clock: Clock,
): ImportPlan {
  const { table, format } = file;
  const { order, ambiguousDate } = detectFileDateOrder(file, givenChoices);
  const dateOrder = order ?? givenChoices.dateOrder;
  if (ambiguousDate && dateOrder === undefined) {
    throw new Error(`The date "${ambiguousDate.text}" is ambiguous, and no dateOrder is chosen`);
  }
  const choices = { ...givenChoices, dateOrder };
  const context = { table, dateOrder, currentYear: getCurrentYear(clock) };

  const entriesById = new Map<string, ImportEntry>();
  const skippedRows: SkippedRow[] = [];
  table.rows.forEach((cells, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const sourceRow = new SourceRow(cells, context);
    const row = format.mapRow(sourceRow, choices, table);
    const id = row.momentId ?? createMomentId(format.id, row.sourceKey);
    const reason = getSkipReason(table, cells, row) ?? (entriesById.has(id) && 'duplicate');
    if (reason) {
      skippedRows.push({ rowNumber, reason, name: row.name });
    } else {
      const { unreadableValues } = sourceRow;
      entriesById.set(id, createEntry(row, { id, rowNumber, unreadableValues, clock }));
    }
  });
  return { entries: [...entriesById.values()], skippedRows };
}
