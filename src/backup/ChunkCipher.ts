import {
  NONCE_BYTE_COUNT,
  type ChunkParameters,
  type Crypto,
  type EncryptedChunk,
} from '../services/crypto';

const CHUNK_KIND_CODES = { passwordCheck: 0, full: 1, last: 2 };
const NONCE_INDEX_OFFSET = 8;

export type ChunkKind = keyof typeof CHUNK_KIND_CODES;

/**
 * Encrypts or decrypts the chunks of one file, in order. Each nonce holds the chunk's kind and
 * index, so a moved, repeated or missing chunk fails authentication. A counter is a safe nonce
 * because each file has its own salt, and so its own key.
 */
export class ChunkCipher {
  private chunkIndex = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly key: Uint8Array,
    private readonly associatedData: Uint8Array,
  ) {}

  encryptNextChunk(kind: ChunkKind, plaintext: Uint8Array): Promise<EncryptedChunk> {
    return this.crypto.encryptChunk(plaintext, this.takeNextParameters(kind));
  }

  /** Resolves to `undefined` if authentication fails. */
  decryptNextChunk(kind: ChunkKind, chunk: EncryptedChunk): Promise<Uint8Array | undefined> {
    return this.crypto.decryptChunk(chunk, this.takeNextParameters(kind));
  }

  private takeNextParameters(kind: ChunkKind): ChunkParameters {
    const nonce = new Uint8Array(NONCE_BYTE_COUNT);
    nonce[0] = CHUNK_KIND_CODES[kind];
    new DataView(nonce.buffer).setUint32(NONCE_INDEX_OFFSET, this.chunkIndex);
    this.chunkIndex += 1;
    return { key: this.key, nonce, associatedData: this.associatedData };
  }
}
