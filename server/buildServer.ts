import { createHmac, randomBytes } from 'node:crypto';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyError, type FastifyInstance } from 'fastify';
import {
  REFINE_PATH,
  refineRequestSchema,
  type RefineResponse,
} from '../src/domain/refinement/protocol';
import type { ServerConfig } from './config';
import { createPool } from './database';
import { describeError } from './describeError';
import { HttpError, throwDatabaseUnavailable } from './HttpError';
import { refineLines } from './refineLines';

/** Holds the longest valid request, even with every character as a six-byte JSON escape. */
const MAX_BODY_BYTE_COUNT = 128 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 3000;
/** Ends the wait for a database that has stopped answering, which `STATEMENT_TIMEOUT_MS` cannot. */
const QUERY_TIMEOUT_MS = 4000;

export interface LogStream {
  write: (line: string) => void;
}

function parseLines(body: unknown): string[] {
  try {
    return refineRequestSchema.assert(body).lines;
  } catch (error) {
    throw new HttpError(400, describeError(error));
  }
}

async function addRateLimit(server: FastifyInstance, maxPerMinute: number): Promise<void> {
  // The counters are keyed by a hash with a per-process secret, so that they hold no address.
  const secret = randomBytes(32);
  await server.register(rateLimit, {
    max: maxPerMinute,
    timeWindow: '1 minute',
    keyGenerator: ({ ip }) => createHmac('sha256', secret).update(normalizeIP(ip)).digest('base64'),
  });
}

/** The API is public and has no credentials, so a page from any origin may call it. */
function allowAnyOrigin(server: FastifyInstance): void {
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
  });
  server.options(REFINE_PATH, { config: { rateLimit: false } }, (_request, reply) =>
    reply.header('access-control-allow-headers', 'content-type').code(204).send(),
  );
}

/** Closing the server answers the requests in progress, then closes its database connections. */
export async function buildServer(
  config: ServerConfig,
  logStream: LogStream,
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { stream: logStream },
    // Fastify's request log holds client addresses.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  });
  const pool = createPool(config.databaseUrl, {
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Compiling the search statement takes longer than running it.
    options: '-c jit=off',
  });
  server.addHook('onClose', () => pool.end());
  server.addHook('onSend', async (_request, reply) => {
    // During shutdown, a connection kept alive would delay the exit until its idle timeout.
    if (!server.server.listening) reply.header('connection', 'close');
  });
  await addRateLimit(server, config.rateLimitPerMinute);
  allowAnyOrigin(server);

  server.setErrorHandler<FastifyError>(
    ({ statusCode = 500, code, name, message }, _request, reply) => {
      // A message can quote a line, so it stays out of the log.
      if (statusCode >= 500)
        server.log.error({ statusCode, code, errorName: name }, 'Request failed');
      return reply
        .code(statusCode)
        .send({ message: statusCode === 500 ? 'Internal error' : message });
    },
  );

  server.get('/health', { config: { rateLimit: false } }, async () => {
    await pool.query('SELECT 1').catch(throwDatabaseUnavailable);
    return { status: 'ok' };
  });

  server.post(REFINE_PATH, async ({ body }): Promise<RefineResponse> => {
    return { results: await refineLines(pool, parseLines(body)) };
  });
  return server;
}
