import type { Database } from '../services/database';
import { MIGRATIONS } from './migrations';
import type { RowChange, StoredRow } from './tables';

/** Keeps a statement far below SQLite's limit of 32,766 variables. */
const MAX_ROWS_PER_STATEMENT = 500;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

async function runTransaction(database: Database, write: () => Promise<void>): Promise<void> {
  try {
    await database.executeScript('BEGIN IMMEDIATE');
    await write();
    await database.executeScript('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Configures the connection and applies pending migrations. */
export async function prepareDatabase(database: Database): Promise<void> {
  await database.executeScript(`
    PRAGMA busy_timeout = 5000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
  `);
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === MIGRATIONS.length) return;

  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.executeScript(migration);
    await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

export function loadRows(database: Database): Promise<StoredRow[]> {
  return database.selectRows('SELECT table_id AS tableId, row_id AS rowId, json FROM records');
}

async function writeRows(database: Database, rows: StoredRow[]): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT);
    const placeholders = batch.map(() => '(?, ?, ?)').join(', ');
    await database.runStatement(
      `INSERT INTO records (table_id, row_id, json) VALUES ${placeholders}
       ON CONFLICT (table_id, row_id) DO UPDATE SET json = excluded.json`,
      batch.flatMap(({ tableId, rowId, json }) => [tableId, rowId, json]),
    );
  }
}

/** Commits all of `changes`, or none. */
export async function commitChanges(database: Database, changes: RowChange[]): Promise<void> {
  const writes = changes.filter((change): change is StoredRow => change.json !== undefined);
  const removals = changes.filter((change) => change.json === undefined);
  await runTransaction(database, async () => {
    for (const { tableId, rowId } of removals) {
      const sql = 'DELETE FROM records WHERE table_id = ? AND row_id = ?';
      await database.runStatement(sql, [tableId, rowId]);
    }
    await writeRows(database, writes);
  });
}
