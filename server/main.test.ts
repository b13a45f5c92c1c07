import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScript, startServerProcess } from '../dev/server/serverProcess';
import { createTestDatabase, lockCatalog, postRefineBody } from '../test/serverSteps';
import { readServerConfig } from './config';

test('without DATABASE_URL, the server exits and names the variable', async () => {
  await assert.rejects(runScript(['server/main.ts'], { DATABASE_URL: '' }), {
    code: 1,
    stderr: /Set DATABASE_URL/,
  });
});

test('with an unreachable database, the server exits and names the variable', async (context) => {
  const database = await createTestDatabase(context);
  await database.setAvailable(false);

  await assert.rejects(runScript(['server/main.ts'], { DATABASE_URL: database.url }), {
    code: 1,
    stderr: /Cannot connect to PostgreSQL at DATABASE_URL/,
  });
});

test('an invalid rate limit is refused by name', () => {
  const environment = { DATABASE_URL: 'postgres://localhost', RATE_LIMIT_PER_MINUTE: 'many' };

  assert.throws(() => readServerConfig(environment), /RATE_LIMIT_PER_MINUTE must be an integer/);
});

test('two replicas can start on an empty database at once', async (context) => {
  const environment = { DATABASE_URL: (await createTestDatabase(context)).url };

  const servers = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
  await Promise.all(servers.map(({ stopServer }) => stopServer()));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200],
  );
});

test('on SIGTERM, the server answers the request in progress and exits', async (context) => {
  const database = await createTestDatabase(context);
  const { url, stopServer } = await startServerProcess({ DATABASE_URL: database.url });
  context.after(stopServer);
  const lockClient = await lockCatalog(database.url);
  const pendingResponse = postRefineBody(url, '{"lines": ["Orval"]}');
  await context.waitFor(async () => {
    const sql = "SELECT FROM pg_locks WHERE relation = 'catalog_entries'::regclass AND NOT granted";
    assert.equal((await lockClient.query(sql)).rowCount, 1);
  });

  const exitCode = stopServer();
  await context.waitFor(() => assert.rejects(fetch(`${url}/health`)));
  await lockClient.end();

  const response = await pendingResponse;
  assert.equal(response.status, 200);
  assert.equal(response.headers.get('connection'), 'close');
  assert.equal(await exitCode, 0);
});
