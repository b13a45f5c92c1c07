import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScript } from '../dev/server/serverProcess';
import { startTestServer, writeCatalogFile } from '../test/serverSteps';
import { runWithMigratedDatabase } from './database';
import { replaceCatalog, seedCatalog } from './storeCatalog';

const ENTRY = { id: '1', metadata: { name: 'Foghorn', category: 'beer' } };

/** Looks for one name of the starter catalog, and for that of `ENTRY`. */
async function findNames(refiner) {
  const results = await refiner.refine(['Orval', 'Foghorn']);
  return results.flat().map(({ metadata }) => metadata.name);
}

test('catalog:import replaces the catalog of a running server', async (context) => {
  const { database, refiner } = await startTestServer(context);
  const path = await writeCatalogFile(context, 'id,name,category,producer\n1,Foghorn,beer,\n');

  await runScript(['server/importCatalog.ts', path], { DATABASE_URL: database.url });

  assert.deepEqual(await findNames(refiner), ['Foghorn']);
});

test('a replacement that fails in the database keeps the previous catalog', async (context) => {
  const { database, refiner } = await startTestServer(context);

  const replacement = runWithMigratedDatabase(database.url, (pool) =>
    replaceCatalog(pool, [ENTRY, ENTRY]),
  );

  await assert.rejects(replacement, /duplicate key/);
  assert.deepEqual(await findNames(refiner), ['Orval']);
});

test('seeding leaves an existing catalog alone', async (context) => {
  const { database, refiner } = await startTestServer(context);

  await runWithMigratedDatabase(database.url, (pool) => seedCatalog(pool, [ENTRY]));

  assert.deepEqual(await findNames(refiner), ['Orval']);
});
