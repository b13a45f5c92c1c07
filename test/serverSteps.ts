import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { Client } from 'pg';
import { createTemporaryDatabase } from '../dev/server/temporaryDatabase';
import { readServerConfig } from '../server/config';
import { startServer } from '../server/startServer';
import { systemClock } from '../src/services/clock';
import { createHttpNameRefiner } from '../src/services/httpNameRefiner';

export async function createTestDatabase(context: TestContext) {
  const database = await createTemporaryDatabase();
  context.after(database.dropDatabase);
  return database;
}

export function postRefineBody(url: string, body: string, headers = {}) {
  return fetch(`${url}/v1/refine`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

/** Starts a server with the starter catalog in its own database, and connects the app's client. */
export async function startTestServer(context: TestContext, environment = {}) {
  const database = await createTestDatabase(context);
  const logLines: string[] = [];
  const config = readServerConfig({ DATABASE_URL: database.url, PORT: '0', ...environment });
  const server = await startServer(config, { write: (line) => logLines.push(line) });
  context.after(() => server.close());
  const url = server.listeningOrigin;

  const postBody = (body: string, headers = {}) => postRefineBody(url, body, headers);

  return { url, database, logLines, postBody, refiner: createHttpNameRefiner(url, systemClock) };
}

export async function writeCatalogFile(context: TestContext, content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'catalog-'));
  context.after(() => rm(directory, { recursive: true }));
  const path = join(directory, 'catalog.csv');
  await writeFile(path, content);
  return path;
}

/** Blocks every search until the returned client ends. */
export async function lockCatalog(databaseUrl: string) {
  const client = await new Client(databaseUrl).connect();
  await client.query('BEGIN; LOCK TABLE catalog_entries');
  return client;
}
