import { KEY_BYTE_COUNT, TAG_BYTE_COUNT, type Crypto } from '../services/crypto';

const ALGORITHM = 'aes-256-gcm';

interface GcmOperation {
  setAAD(associatedData: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  /** GCM buffers nothing, so this returns no bytes. */
  final(): unknown;
}

/** The part of the `node:crypto` API that the app uses. react-native-quick-crypto implements it. */
export interface CryptoLibrary {
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmOperation & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmOperation & { setAuthTag(tag: Uint8Array): unknown };
  createHash(algorithm: 'sha256'): { update(bytes: Uint8Array): unknown; digest(): Uint8Array };
  pbkdf2(
    password: string,
    salt: Uint8Array,
    iterationCount: number,
    keyByteCount: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
}

/** `getLibrary` is not called until the first operation. */
export function createCryptoAdapter(getLibrary: () => CryptoLibrary): Crypto {
  return {
    async computeSha256(bytes) {
      const hash = getLibrary().createHash('sha256');
      hash.update(bytes);
      return hash.digest();
    },

    deriveKey: ({ password, salt, iterationCount }) =>
      new Promise((resolve, reject) => {
        getLibrary().pbkdf2(
          password,
          salt,
          iterationCount,
          KEY_BYTE_COUNT,
          'sha256',
          (error, key) =>
            key ? resolve(key) : reject(new Error('pbkdf2 returned no key', { cause: error })),
        );
      }),

    async encryptChunk(plaintext, { key, nonce, associatedData }) {
      const cipher = getLibrary().createCipheriv(ALGORITHM, key, nonce);
      cipher.setAAD(associatedData);
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return { ciphertext, tag: cipher.getAuthTag() };
    },

    async decryptChunk({ ciphertext, tag }, { key, nonce, associatedData }) {
      // react-native-quick-crypto accepts a shortened tag, which is easier to forge.
      if (tag.length !== TAG_BYTE_COUNT) return undefined;
      const decipher = getLibrary().createDecipheriv(ALGORITHM, key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(tag);
      const plaintext = decipher.update(ciphertext);
      try {
        // Only this call checks the tag.
        decipher.final();
        return plaintext;
      } catch {
        return undefined;
      }
    },
  };
}
