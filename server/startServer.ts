import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { buildServer, type LogStream } from './buildServer';
import type { ServerConfig } from './config';
import { runWithMigratedDatabase } from './database';
import { readCatalogFiles } from './readCatalogFiles';
import { seedCatalog } from './storeCatalog';

export const STARTER_CATALOG_PATH = join(__dirname, 'starterCatalog.csv');

/** Migrates the database, loads the starter catalog if there is no other, and listens. */
export async function startServer(
  config: ServerConfig,
  logStream: LogStream,
): Promise<FastifyInstance> {
  const starterEntries = await readCatalogFiles([STARTER_CATALOG_PATH]);
  await runWithMigratedDatabase(config.databaseUrl, (pool) => seedCatalog(pool, starterEntries));
  const server = await buildServer(config, logStream);
  await server.listen({ host: config.host, port: config.port });
  return server;
}
