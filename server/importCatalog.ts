// Usage: npm run catalog:import -- FILE...
import { readDatabaseUrl } from './config';
import { withMigratedDatabase } from './database';
import { exitWithError } from './describeError';
import { readCatalogFiles } from './readCatalogFiles';
import { replaceCatalog } from './storeCatalog';

async function importCatalog(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: npm run catalog:import -- FILE...');
  const databaseUrl = readDatabaseUrl(process.env);
  const entries = await readCatalogFiles(paths);
  await withMigratedDatabase(databaseUrl, (pool) => replaceCatalog(pool, entries));
  console.log(`Catalog replaced. Names: ${entries.length}`);
}

importCatalog(process.argv.slice(2)).catch(exitWithError);
