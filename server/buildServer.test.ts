import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lockCatalog, startTestServer } from '../test/serverSteps';

const VALID_BODY = JSON.stringify({ lines: ['Macallan 12'] });

for (const [label, body, expectedStatus, expectedMessage] of [
  ['invalid JSON', '{"lines": [', 400, /not valid JSON/],
  ['no lines', '{}', 400, /lines must be an array/],
  ['a line that is no string', '{"lines": [12]}', 400, /lines\[0\] must be a string/],
  ['an unknown field', '{"lines": [], "deviceId": "1"}', 400, /deviceId must be removed/],
  ['a NUL character', JSON.stringify({ lines: ['a\0b'] }), 400, /lines\[0\].*NUL/],
  ['101 lines', JSON.stringify({ lines: Array(101).fill('Orval') }), 400, /lines.*100/],
  [
    'a line of 201 characters',
    JSON.stringify({ lines: ['a'.repeat(201)] }),
    400,
    /lines\[0\].*200/,
  ],
  ['200 kB', JSON.stringify({ lines: ['a'.repeat(200_000)] }), 413, /too large/],
]) {
  test(`a body with ${label} gets status ${expectedStatus} and the cause`, async (context) => {
    const { postBody } = await startTestServer(context);

    const response = await postBody(body);

    assert.equal(response.status, expectedStatus);
    assert.match((await response.json()).message, expectedMessage);
  });
}

test('a client over the rate limit gets status 429', async (context) => {
  const { postBody } = await startTestServer(context, { RATE_LIMIT_PER_MINUTE: '1' });

  const responses = [await postBody(VALID_BODY), await postBody(VALID_BODY)];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 429],
  );
});

test('clients behind a trusted proxy have separate rate limits', async (context) => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' };
  const { postBody } = await startTestServer(context, environment);
  await postBody(VALID_BODY, { 'x-forwarded-for': '192.0.2.1' });

  const response = await postBody(VALID_BODY, { 'x-forwarded-for': '192.0.2.2' });

  assert.equal(response.status, 200);
});

test('a page from another origin may post JSON', async (context) => {
  const { url } = await startTestServer(context);

  const { headers } = await fetch(`${url}/v1/refine`, { method: 'OPTIONS' });

  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.equal(headers.get('access-control-allow-headers'), 'content-type');
});

test('both routes answer 503 during a database outage, and 200 after it', async (context) => {
  const { url, database, postBody } = await startTestServer(context);
  const getStatuses = async () => [
    (await postBody(VALID_BODY)).status,
    (await fetch(`${url}/health`)).status,
  ];
  assert.deepEqual(await getStatuses(), [200, 200]);

  await database.setAvailable(false);
  assert.deepEqual(await getStatuses(), [503, 503]);

  await database.setAvailable(true);
  assert.deepEqual(await getStatuses(), [200, 200]);
});

test('a search that exceeds the statement timeout gets status 503', async (context) => {
  const { database, postBody, logLines } = await startTestServer(context);
  const lockClient = await lockCatalog(database.url);

  const response = await postBody(VALID_BODY).finally(() => lockClient.end());

  const queryCanceledCode = '57014';
  assert.equal(response.status, 503);
  assert.equal(JSON.parse(logLines.at(-1)).code, queryCanceledCode);
});

test('the log holds neither line text nor client addresses', async (context) => {
  const { database, postBody, logLines } = await startTestServer(context);
  const startupLineCount = logLines.length;

  await postBody(VALID_BODY);
  await postBody('{"lines": "Macallan 12"');
  await database.setAvailable(false);
  await postBody(VALID_BODY);

  const log = logLines.slice(startupLineCount).join('');
  assert.match(log, /"statusCode":503/);
  assert.doesNotMatch(log, /maca|127\.0\.0\.1/i);
});
