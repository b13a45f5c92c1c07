import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { describeError } from '../../server/describeError';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://localhost/postgres';

export interface TemporaryDatabase {
  url: string;
  /** With `false`, ends every connection to the database and refuses new ones, as in an outage. */
  setAvailable: (isAvailable: boolean) => Promise<void>;
  dropDatabase: () => Promise<void>;
}

async function runAdminStatement(sql: string): Promise<void> {
  const client = new Client(ADMIN_URL);
  await client.connect().catch((error: unknown) => {
    throw new Error(`Set DATABASE_URL to a running PostgreSQL server: ${describeError(error)}`);
  });
  await client.query(sql).finally(() => client.end());
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `wine_journal_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    url: url.href,
    async setAvailable(isAvailable) {
      await runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
      if (isAvailable) return;
      await runAdminStatement(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    dropDatabase: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
