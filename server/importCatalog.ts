// Usage: npm run catalog:import -- FILE...
import { readDatabaseUrl } from './config';
import { runWithMigratedDatabase } from './database';
import { exitWithError } from './describeError';
import { readCatalogFiles } from './readCatalogFiles';
import { replaceCatalog } from './storeCatalog';

async function importCatalog(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: npm run catalog:import -- FILE...');
  const databaseUrl = readDatabaseUrl(process.env);
  const entries = await readCatalogFiles(paths);
  await runWithMigratedDatabase(databaseUrl, (pool) => replaceCatalog(pool, entries));
  console.log(`Catalog replaced. Names: ${entries.length}`);
}

importCatalog(process.argv.slice(2)).catch(exitWithError);
