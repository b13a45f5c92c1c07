import type { Pool, PoolClient } from 'pg';
import type { CatalogEntry } from '../src/domain/refinement/protocol';
import { buildSearchIndex } from './searchIndex';

const TABLES = ['catalog_entries', 'token_variants', 'token_postings', 'token_pairs'] as const;
const ROWS_PER_STATEMENT = 20_000;

/** Runs `task` in a transaction that excludes other writers. Readers see the previous catalog. */
async function runCatalogTransaction(
  pool: Pool,
  task: (client: PoolClient) => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN; LOCK TABLE catalog_entries IN EXCLUSIVE MODE');
    await task(client);
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back a transaction that did not commit.
    client.release(true);
  }
}

async function writeCatalog(client: PoolClient, entries: CatalogEntry[]): Promise<void> {
  const index = buildSearchIndex(entries);
  for (const table of TABLES) {
    const rows = index[table];
    // TRUNCATE would block requests until the commit.
    await client.query(`DELETE FROM ${table}`);
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      await client.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))],
      );
    }
    await client.query(`ANALYZE ${table}`);
  }
}

async function isCatalogEmpty(database: Pool | PoolClient): Promise<boolean> {
  return (await database.query('SELECT FROM catalog_entries LIMIT 1')).rowCount === 0;
}

export function replaceCatalog(pool: Pool, entries: CatalogEntry[]): Promise<void> {
  return runCatalogTransaction(pool, (client) => writeCatalog(client, entries));
}

/** Stores `entries` only if the catalog is empty. */
export async function seedCatalog(pool: Pool, entries: CatalogEntry[]): Promise<void> {
  // The first check takes no lock, so that a replica can start during an import.
  if (!(await isCatalogEmpty(pool))) return;
  await runCatalogTransaction(pool, async (client) => {
    if (await isCatalogEmpty(client)) await writeCatalog(client, entries);
  });
}
