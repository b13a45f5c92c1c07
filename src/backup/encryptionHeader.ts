// docs/backup-format.md describes this layout.
import type { Crypto } from '../services/crypto';
import type { Random } from '../services/random';
import { BackupError } from './BackupError';
import { ChunkCipher } from './ChunkCipher';
import { hasPrefix } from './hasPrefix';

const MAGIC_BYTES = new TextEncoder().encode('WJBACKUP');
const ENCRYPTION_VERSION = 1;
const ITERATION_COUNT = 200_000;
/** Bounds the time that a file can make key derivation take. */
const MAX_ITERATION_COUNT = 10_000_000;

const OFFSETS = { version: 8, iterationCount: 12, salt: 16, passwordCheck: 32, checksum: 48 };
export const HEADER_BYTE_COUNT = 80;

function getDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function computeChecksum(crypto: Crypto, header: Uint8Array): Promise<Uint8Array> {
  return crypto.computeSha256(header.subarray(0, OFFSETS.checksum));
}

async function deriveCipher(
  crypto: Crypto,
  header: Uint8Array,
  password: string,
): Promise<ChunkCipher> {
  const iterationCount = getDataView(header).getUint32(OFFSETS.iterationCount);
  if (iterationCount < 1 || iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError('damaged', `iterationCount ${iterationCount} is out of range`);
  }
  const key = await crypto.deriveKey({
    // Keyboards differ in whether "é" is one code point or two.
    password: password.normalize('NFC'),
    salt: header.subarray(OFFSETS.salt, OFFSETS.passwordCheck),
    iterationCount,
  });
  return new ChunkCipher(crypto, key, header.subarray(0, OFFSETS.passwordCheck));
}

export function isEncryptionHeader(bytes: Uint8Array): boolean {
  return hasPrefix(bytes, MAGIC_BYTES);
}

/** Returns a header with a new salt, and the cipher for the chunks that follow it. */
export async function createEncryptionHeader(
  { crypto, random }: { crypto: Crypto; random: Random },
  password: string,
): Promise<{ header: Uint8Array; cipher: ChunkCipher }> {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  header.set(MAGIC_BYTES);
  getDataView(header).setUint32(OFFSETS.version, ENCRYPTION_VERSION);
  getDataView(header).setUint32(OFFSETS.iterationCount, ITERATION_COUNT);
  header.set(random.getRandomBytes(OFFSETS.passwordCheck - OFFSETS.salt), OFFSETS.salt);

  const cipher = await deriveCipher(crypto, header, password);
  const { tag } = await cipher.encryptNextChunk('passwordCheck', new Uint8Array());
  header.set(tag, OFFSETS.passwordCheck);
  header.set(await computeChecksum(crypto, header), OFFSETS.checksum);
  return { header, cipher };
}

/** Verifies `header` and `password`, and returns the cipher for the chunks that follow. */
export async function openEncryptionHeader(
  crypto: Crypto,
  header: Uint8Array,
  password: string | undefined,
): Promise<ChunkCipher> {
  // Without the checksum, a damaged salt would be reported as an incorrect password.
  if (!hasPrefix(header.subarray(OFFSETS.checksum), await computeChecksum(crypto, header))) {
    throw new BackupError('damaged', 'The header does not match its checksum');
  }
  const version = getDataView(header).getUint32(OFFSETS.version);
  if (version > ENCRYPTION_VERSION) {
    throw new BackupError('newerFormat', `Header version ${version} exceeds ${ENCRYPTION_VERSION}`);
  }
  if (password === undefined) throw new BackupError('passwordRequired', 'The file is encrypted');

  const cipher = await deriveCipher(crypto, header, password);
  const plaintext = await cipher.decryptNextChunk('passwordCheck', {
    ciphertext: new Uint8Array(),
    tag: header.subarray(OFFSETS.passwordCheck, OFFSETS.checksum),
  });
  if (plaintext === undefined)
    throw new BackupError('incorrectPassword', 'The password check failed');
  return cipher;
}
