import { getRandomValues } from 'expo-crypto';
import type { Random } from '../services/random';

export const deviceRandom: Random = {
  // expo-crypto's `getRandomBytes` stops at 1,024 bytes and can use Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
