import { getOrCreate } from '../../domain/getOrCreate';
import { collapseWhitespace, tokenizeText } from '../../domain/text';

export type Cells = readonly string[];

/** "Wine name", "wine_name" and "WineName " are one column. */
export function getColumnKey(name: string): string {
  return tokenizeText(name).join('') || name.trim();
}

/** Rows of text, whose columns are addressed by name. */
export class Table {
  /** Distinct and never blank. */
  readonly columnNames: string[] = [];
  /** The columns that have a value in some row. */
  readonly filledColumnNames: string[];
  /** The filled columns, in an order that does not depend on the file's. */
  readonly sortedColumnKeys: string[];
  private readonly indexesByKey = new Map<string, number>();
  private readonly indexesByName = new Map<string, number>();

  constructor(
    header: Cells,
    readonly rows: readonly Cells[],
  ) {
    header.forEach((cell, index) => {
      const label = collapseWhitespace(cell) || `Column ${index + 1}`;
      const isRepeated = this.indexesByKey.has(getColumnKey(label));
      const name = isRepeated ? `${label} (column ${index + 1})` : label;
      this.columnNames.push(name);
      this.indexesByKey.set(getColumnKey(name), index);
    });
    this.filledColumnNames = this.columnNames.filter((name) => this.getValues(name, 1).length > 0);
    this.sortedColumnKeys = this.filledColumnNames.map(getColumnKey).sort();
  }

  hasColumn(name: string): boolean {
    return this.getColumnIndex(name) >= 0;
  }

  /** Returns an empty string for a column that the table or the row lacks. */
  getCell(cells: Cells, name: string): string {
    return cells[this.getColumnIndex(name)] ?? '';
  }

  /** Returns up to `maxCount` trimmed cells of a column, without the blank ones. */
  getValues(name: string, maxCount = Infinity): string[] {
    const values: string[] = [];
    for (const cells of this.rows) {
      const value = this.getCell(cells, name).trim();
      if (value !== '') values.push(value);
      if (values.length === maxCount) break;
    }
    return values;
  }

  private getColumnIndex(name: string): number {
    return getOrCreate(
      this.indexesByName,
      name,
      () => this.indexesByKey.get(getColumnKey(name)) ?? -1,
    );
  }
}
