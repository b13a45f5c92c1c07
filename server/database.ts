import { join } from 'node:path';
import { runner as runMigrations } from 'node-pg-migrate';
import { Pool, type PoolConfig } from 'pg';
import { describeError } from './describeError';

const CONNECTION_TIMEOUT_MS = 4000;

function ignoreMessage(): void {}

async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeError(error)}`);
  });
  try {
    await runMigrations({
      dbClient: client,
      dir: join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      // Replicas may start at the same time.
      advisoryLockMode: 'wait',
      log: ignoreMessage,
    });
  } finally {
    client.release();
  }
}

export function createPool(databaseUrl: string, options: PoolConfig = {}): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
  // The pool replaces a lost idle connection, but its event would end the process if unhandled.
  pool.on('error', ignoreMessage);
  return pool;
}

/** Migrates the database, then runs `task` on a pool that has no statement timeout. */
export async function runWithMigratedDatabase<T>(
  databaseUrl: string,
  task: (pool: Pool) => Promise<T>,
): Promise<T> {
  const pool = createPool(databaseUrl);
  try {
    await migrateDatabase(pool);
    return await task(pool);
  } finally {
    await pool.end();
  }
}
