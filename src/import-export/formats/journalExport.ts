import { FIELDS, type SpreadsheetChoices } from '../importChoices';
import { parseNumber } from '../values/parseNumber';
import { parseUtcOffset } from '../values/utcOffset';
import type { ImportFormat } from './importFormat';
import { spreadsheet } from './spreadsheet';

const EXPORT_CHOICES: SpreadsheetChoices = {
  columns: Object.fromEntries(FIELDS.map((field) => [field, field])),
  category: 'wine',
  ratingScale: 5,
};

/** The file that `exportSpreadsheet` writes: a spreadsheet whose columns need no mapping step. */
export const journalExport: ImportFormat = {
  id: 'journal',
  requiredColumns: ['id', 'name', 'category', 'utc_offset'],
  getDateColumn: () => 'date',
  mapRow: (row, { dateOrder }, table) => ({
    ...spreadsheet.mapRow(row, { ...EXPORT_CHOICES, dateOrder }, table),
    sourceRating: parseNumber(row.getText('source_rating') ?? ''),
    timeZone: parseUtcOffset(row.getText('utc_offset') ?? ''),
  }),
};
