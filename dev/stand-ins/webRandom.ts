import type { Random } from '../../src/services/random';

export const webRandom: Random = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
