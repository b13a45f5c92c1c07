export type SqlValue = string | number | null;

/**
 * One SQLite connection, opened on first use. The caller awaits each call before the next.
 * A full disk rejects with `StorageFullError`.
 */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}
