import {
  lineSchema,
  MAX_REQUEST_LINE_COUNT,
  REFINE_PATH,
  refineResponseSchema,
  type Candidate,
  type RefineRequest,
} from '../domain/refinement/protocol';
import type { Clock } from './clock';
import type { NameRefiner } from './nameRefiner';

const BATCH_TIMEOUT_MS = 5000;

async function postBatch(url: string, lines: string[], clock: Clock): Promise<Candidate[][]> {
  const controller = new AbortController();
  const cancelTimeout = clock.startTimer(() => controller.abort(), BATCH_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ lines } satisfies RefineRequest),
      // A cookie from a proxy would link one drinker's requests.
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
    const { results } = refineResponseSchema.assert(await response.json());
    if (results.length !== lines.length) {
      throw new Error(`${url} returned ${results.length} results for ${lines.length} lines`);
    }
    return results;
  } finally {
    cancelTimeout();
  }
}

export function createHttpNameRefiner(serverUrl: string, clock: Clock): NameRefiner {
  const url = serverUrl.replace(/\/$/, '') + REFINE_PATH;
  return {
    async refine(lines) {
      // A line over the length limit is left out: a name for its first part would replace all of it.
      const validLines = [...new Set(lines)].filter((line) => lineSchema.allows(line));
      const candidatesByLine = new Map<string, Candidate[] | undefined>();
      for (let start = 0; start < validLines.length; start += MAX_REQUEST_LINE_COUNT) {
        const batch = validLines.slice(start, start + MAX_REQUEST_LINE_COUNT);
        const results = await postBatch(url, batch, clock);
        batch.forEach((line, index) => candidatesByLine.set(line, results[index]));
      }
      return lines.map((line) => candidatesByLine.get(line) ?? []);
    },
  };
}

/** Returns `undefined` in a build without `EXPO_PUBLIC_REFINER_URL`. */
export function createConfiguredRefiner(clock: Clock): NameRefiner | undefined {
  const serverUrl = process.env.EXPO_PUBLIC_REFINER_URL as string | undefined;
  return serverUrl ? createHttpNameRefiner(serverUrl, clock) : undefined;
}
