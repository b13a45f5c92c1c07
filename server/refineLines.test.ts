import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { chooseSuggestion } from '../src/domain/refinement/chooseSuggestion';
import { startTestServer } from '../test/serverSteps';
import { runWithMigratedDatabase } from './database';
import { readCatalogFiles } from './readCatalogFiles';
import { STARTER_CATALOG_PATH } from './startServer';
import { replaceCatalog } from './storeCatalog';

test("the app's client gets three candidates, best first", async (context) => {
  const { refiner } = await startTestServer(context);

  const [[best, ...others]] = await refiner.refine(['Macallan 12']);

  assert.deepEqual(best, {
    id: 's-1',
    score: 1,
    metadata: { name: '12 Year Old', category: 'spirit', producer: 'Macallan' },
  });
  assert.deepEqual(
    others.map(({ score }) => score < 0.85),
    [true, true],
  );
});

for (const [line, expected] of [
  ['Cloudy Bav Sauvignon B1anc 2023', 'Cloudy Bay Sauvignon Blanc 2023'],
  ['Weihen stephaner Hefe weissbier', 'Weihenstephaner Hefeweissbier'],
  ['LAGAVUUN 16', 'Lagavulin 16 Year Old'],
  ['Chateau Lynch Baqes 2016', 'Château Lynch-Bages 2016'],
  ['Macalan 25', undefined],
  ['House lemonade', undefined],
]) {
  test(`"${line}" gets the suggestion ${expected}`, async (context) => {
    const { refiner } = await startTestServer(context);

    const [candidates] = await refiner.refine([line]);

    assert.equal(chooseSuggestion(line, candidates), expected);
  });
}

test('every name of the starter catalog finds its own entry', async (context) => {
  const { refiner } = await startTestServer(context);
  const entries = await readCatalogFiles([STARTER_CATALOG_PATH]);

  const results = await refiner.refine(
    entries.map(({ metadata }) => `${metadata.producer} ${metadata.name}`),
  );

  assert.deepEqual(
    results.map(([best]) => best?.id),
    entries.map(({ id }) => id),
  );
});

test("a vineyard that the catalog knows is not corrected to the producer's similar one", async (context) => {
  const { refiner, database } = await startTestServer(context);
  await runWithMigratedDatabase(database.url, (pool) =>
    replaceCatalog(pool, [
      { id: '1', metadata: { name: 'Volnay, Les Brelles', category: 'wine', producer: 'Marelle' } },
      {
        id: '2',
        metadata: { name: 'Volnay, Les Grelles', category: 'wine', producer: 'Duvernay' },
      },
    ]),
  );

  const results = await refiner.refine([
    'Marelle Volnay Les Grelles',
    'Marelle Volnay Les Brellcs',
  ]);

  assert.deepEqual(
    results.map(([best]) => best.score >= 0.85),
    [false, true],
  );
});

test('any text within the limits gets a result', async (context) => {
  const { postBody } = await startTestServer(context);
  const randomLines = fc.sample(fc.string({ unit: 'grapheme' }), { numRuns: 90, seed: 1 });
  const lines = [
    ...randomLines,
    '',
    '\ud800',
    `Bell's "{Oberon}" \\ 100%`,
    'a '.repeat(100),
    '酒'.repeat(200),
  ];

  const response = await postBody(JSON.stringify({ lines }));

  assert.equal((await response.json()).results.length, lines.length);
});
