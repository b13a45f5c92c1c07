import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlValue } from '../../src/services/database';
import { StorageFullError } from '../../src/services/errors';

export interface SqlJsDatabase extends Database {
  /** Returns the database file. sql.js reopens the connection, so no transaction may be open. */
  exportBytes: () => Uint8Array;
}

async function runQuery<T>(query: () => T): Promise<T> {
  try {
    return query();
  } catch (error) {
    const isStorageFull = error instanceof Error && error.message.includes('disk is full');
    throw isStorageFull ? new StorageFullError({ cause: error }) : error;
  }
}

/** Real SQLite in memory, starting from the database file in `initialBytes`. */
export async function createSqlJsDatabase(initialBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(initialBytes);

  function selectRows<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: (sql) => runQuery(() => void connection.exec(sql)),
    runStatement: (sql, parameters) => runQuery(() => void connection.run(sql, parameters)),
    selectRows: (sql, parameters = []) => runQuery(() => selectRows(sql, parameters)),
    exportBytes: () => connection.export(),
  };
}
