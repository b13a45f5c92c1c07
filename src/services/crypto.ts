export const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

export interface KeyDerivation {
  /** Encoded as UTF-8, without normalization. */
  password: string;
  salt: Uint8Array;
  iterationCount: number;
}

export interface ChunkParameters {
  key: Uint8Array;
  /** Must never repeat for one `key`. */
  nonce: Uint8Array;
  /** Authenticated, but not encrypted. */
  associatedData: Uint8Array;
}

export interface EncryptedChunk {
  ciphertext: Uint8Array;
  tag: Uint8Array;
}

export interface Crypto {
  computeSha256: (bytes: Uint8Array) => Promise<Uint8Array>;
  /** PBKDF2 with HMAC-SHA256. */
  deriveKey: (derivation: KeyDerivation) => Promise<Uint8Array>;
  /** AES-256-GCM. */
  encryptChunk: (plaintext: Uint8Array, parameters: ChunkParameters) => Promise<EncryptedChunk>;
  /** Resolves to `undefined` if authentication fails. A wrong key and damage look the same. */
  decryptChunk: (
    chunk: EncryptedChunk,
    parameters: ChunkParameters,
  ) => Promise<Uint8Array | undefined>;
}
