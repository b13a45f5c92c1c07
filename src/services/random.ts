import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns cryptographically secure random bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
}

/** Returns a random UUID. `random` is explicit because Hermes has no global `crypto`. */
export function createId(random: Random): string {
  return createUuid({ random: random.getRandomBytes(16) });
}
