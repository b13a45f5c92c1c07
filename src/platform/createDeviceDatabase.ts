import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue } from '../services/database';
import { translateStorageErrors } from './translateStorageErrors';

/** Stored in Documents/SQLite, which device backups include. */
const DATABASE_FILE_NAME = 'journal.db';

export function createDeviceDatabase(): Database {
  // Stays undefined after a failed open, so the next call opens again.
  let openConnection: SQLiteDatabase | undefined;

  function runOnConnection<Result>(
    operation: (connection: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    return translateStorageErrors(async () => {
      openConnection ??= await openDatabaseAsync(DATABASE_FILE_NAME);
      return operation(openConnection);
    });
  }

  return {
    executeScript: (sql) => runOnConnection((connection) => connection.execAsync(sql)),
    async runStatement(sql, parameters) {
      await runOnConnection((connection) => connection.runAsync(sql, parameters));
    },
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runOnConnection((connection) => connection.getAllAsync<Row>(sql, parameters)),
  };
}
