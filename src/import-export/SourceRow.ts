import { MIN_VINTAGE } from '../domain/drink';
import { foldText } from '../domain/text';
import type { Cells, Table } from './table/Table';
import { parseCellText } from './values/cellText';
import { parseList } from './values/list';
import type { DateOrder } from './values/parseCalendarDate';
import { parseDate, type SourceDate } from './values/parseDate';
import { parseInteger } from './values/parseNumber';
import { parseRating, type RatingFields, type RatingScale } from './values/parseRating';

export type ParsedField = 'date' | 'rating' | 'vintage' | 'category' | 'favorite';

export interface UnreadableValue {
  field: ParsedField;
  text: string;
}

interface RowContext {
  table: Table;
  dateOrder: DateOrder | undefined;
  currentYear: number;
}

/** `undefined` is a field without a column, which reads as a blank cell. */
type ColumnName = string | undefined;

/** Ways to write "no value". 1001 is CellarTracker's year for a non-vintage wine. */
const PLACEHOLDER =
  /^([-–—?]+|(0|1[.,\s]?001)([.,]0+)?|#?n[./]?[av]\.?|non[ -]?vintage|none|null|unknown)$/i;

/** Reads the cells of one row, and collects those that are not what their column should hold. */
export class SourceRow {
  readonly unreadableValues: UnreadableValue[] = [];

  constructor(
    private readonly cells: Cells,
    private readonly context: RowContext,
  ) {}

  getText(column: ColumnName): string | undefined {
    if (column === undefined) return undefined;
    return parseCellText(this.context.table.getCell(this.cells, column));
  }

  /** Like `getText`, and reads a placeholder such as "Unknown" as a blank cell. */
  getKnownText(column: ColumnName): string | undefined {
    const text = this.getText(column);
    return text === undefined || PLACEHOLDER.test(text) ? undefined : text;
  }

  /** Returns another app's id, without the number format that a spreadsheet program added. */
  getIdentifier(column: ColumnName): string | undefined {
    const text = this.getText(column);
    return text && String(parseInteger(text) ?? text);
  }

  getList(column: ColumnName): string[] {
    const text = this.getText(column);
    return text === undefined ? [] : parseList(text);
  }

  /** `parseValue` returns `undefined` for unreadable text. */
  readValue<T>(
    field: ParsedField,
    column: ColumnName,
    parseValue: (text: string) => T | undefined,
  ): T | undefined {
    const text = this.getKnownText(column);
    if (text === undefined) return undefined;
    // Folding turns full-width digits into ASCII.
    const value = parseValue(text) ?? parseValue(foldText(text));
    if (value === undefined) this.unreadableValues.push({ field, text });
    return value;
  }

  readDate(column: ColumnName): SourceDate | undefined {
    return this.readValue('date', column, (text) => parseDate(text, this.context.dateOrder));
  }

  readRating(column: ColumnName, scale: RatingScale): RatingFields {
    return this.readValue('rating', column, (text) => parseRating(text, scale)) ?? {};
  }

  readVintage(column: ColumnName): number | undefined {
    return this.readValue('vintage', column, (text) => this.parseVintage(text));
  }

  parseVintage(text: string): number | undefined {
    const year = parseInteger(text) ?? NaN;
    return year >= MIN_VINTAGE && year <= this.context.currentYear ? year : undefined;
  }
}
