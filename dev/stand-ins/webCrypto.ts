import { concatenateBytes } from '../../src/backup/concatenateBytes';
import {
  KEY_BYTE_COUNT,
  TAG_BYTE_COUNT,
  type ChunkParameters,
  type Crypto,
} from '../../src/services/crypto';

async function runCipher(
  operation: 'encrypt' | 'decrypt',
  bytes: Uint8Array,
  { key, nonce, associatedData }: ChunkParameters,
): Promise<Uint8Array> {
  const cipherKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  const algorithm = { name: 'AES-GCM', iv: nonce.slice(), additionalData: associatedData.slice() };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cipherKey, bytes.slice()));
}

export const webCrypto: Crypto = {
  computeSha256: async (bytes) =>
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),

  async deriveKey({ password, salt, iterationCount }) {
    const passwordBytes = new TextEncoder().encode(password);
    const keyBuffer = await crypto.subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations: iterationCount },
      await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, ['deriveBits']),
      KEY_BYTE_COUNT * 8,
    );
    return new Uint8Array(keyBuffer);
  },

  async encryptChunk(plaintext, parameters) {
    const bytes = await runCipher('encrypt', plaintext, parameters);
    return { ciphertext: bytes.subarray(0, -TAG_BYTE_COUNT), tag: bytes.subarray(-TAG_BYTE_COUNT) };
  },

  decryptChunk: ({ ciphertext, tag }, parameters) =>
    runCipher('decrypt', concatenateBytes([ciphertext, tag]), parameters).catch(() => undefined),
};
