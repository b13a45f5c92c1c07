import { saveValue } from '../src/store/commands/values';
import { Journal } from '../src/store/Journal';
import { REFINEMENT_ENABLED } from '../src/store/storedValues';
import { createTestServices } from './createTestServices';

/** An online device with name refinement turned on. */
export async function createRefiningServices() {
  const services = await createTestServices();
  await saveValue(await Journal.open(services), REFINEMENT_ENABLED, true);
  return services;
}

/** Makes `fetch` answer each request with `status` and the body that `getBody` gives for its lines. */
export function mockFetch(getBody: (lines: string[]) => unknown, status = 200) {
  const fetchMock = jest.fn(async (_url, { body }) => ({
    ok: status === 200,
    status,
    json: async () => getBody(JSON.parse(body).lines),
  }));
  globalThis.fetch = fetchMock;
  return fetchMock;
}

/** Makes `fetch` wait until its request is aborted. */
export function mockUnansweredFetch() {
  globalThis.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
}
