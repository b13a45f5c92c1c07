import { createFakeClock } from '../../test/fakes/fakeClock';
import { mockFetch } from '../../test/refinementSteps';
import { createConfiguredRefiner, createHttpNameRefiner } from './httpNameRefiner';

const refiner = createHttpNameRefiner('https://refiner.test/', createFakeClock());

function echoLines(lines: string[]) {
  return {
    results: lines.map((name) => [{ id: name, score: 1, metadata: { name, category: 'wine' } }]),
  };
}

test('a build without a server URL has no refiner', () => {
  delete process.env.EXPO_PUBLIC_REFINER_URL;

  expect(createConfiguredRefiner(createFakeClock())).toBeUndefined();
});

test('250 lines are sent in batches of at most 100, and answered in order', async () => {
  const fetchMock = mockFetch(echoLines);
  const lines = Array.from({ length: 250 }, (_, index) => `Lot ${index}`);

  const results = await refiner.refine(lines);

  expect(fetchMock.mock.calls.map(([, { body }]) => JSON.parse(body).lines.length)).toEqual([
    100, 100, 50,
  ]);
  expect(results.map(([candidate]) => candidate.id)).toEqual(lines);
});

test.each([
  ['over 200 characters', 'a'.repeat(201)],
  ['with a NUL character', 'Alta\0Malbec'],
])('a line %s is not sent, and the other lines are refined', async (_label, line) => {
  mockFetch(echoLines);

  const results = await refiner.refine([line, 'Falk Riesling']);

  expect(results).toMatchObject([[], [{ id: 'Falk Riesling' }]]);
});

test('a reply with a result missing is rejected', async () => {
  mockFetch(() => ({ results: [[]] }));

  await expect(refiner.refine(['Alta', 'Falk'])).rejects.toThrow('1 results for 2 lines');
});
