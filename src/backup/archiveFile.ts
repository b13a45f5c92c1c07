// Carries the bytes of the tar archive to and from a file, encrypted if there is a password.
import { TAG_BYTE_COUNT, type Crypto } from '../services/crypto';
import type { ByteReader, ByteWriter } from '../services/fileSystem';
import type { Services } from '../services/services';
import { MANIFEST_ENTRY_NAME } from './archiveLayout';
import { BackupError } from './BackupError';
import type { ChunkCipher, ChunkKind } from './ChunkCipher';
import {
  createEncryptionHeader,
  HEADER_BYTE_COUNT,
  isEncryptionHeader,
  openEncryptionHeader,
} from './encryptionHeader';
import { hasPrefix } from './hasPrefix';

/** The plaintext size of a full chunk. The last chunk is always shorter, and can be empty. */
export const CHUNK_BYTE_COUNT = 1024 * 1024;

/** A tar archive starts with the null-terminated name of its first entry. */
const ARCHIVE_PREFIX = new TextEncoder().encode(`${MANIFEST_ENTRY_NAME}\0`);

function createEncryptingStream(file: ByteWriter, cipher: ChunkCipher): WritableStream<Uint8Array> {
  const buffer = new Uint8Array(CHUNK_BYTE_COUNT);
  let bufferedByteCount = 0;

  async function flushBuffer(kind: ChunkKind): Promise<void> {
    const plaintext = buffer.subarray(0, bufferedByteCount);
    const { ciphertext, tag } = await cipher.encryptNextChunk(kind, plaintext);
    await file.writeBytes(ciphertext);
    await file.writeBytes(tag);
    bufferedByteCount = 0;
  }

  return new WritableStream({
    async write(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        const part = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT - bufferedByteCount);
        buffer.set(part, bufferedByteCount);
        bufferedByteCount += part.length;
        offset += part.length;
        if (bufferedByteCount === CHUNK_BYTE_COUNT) await flushBuffer('full');
      }
    },
    close: () => flushBuffer('last'),
  });
}

function createDecryptingStream(file: ByteReader, cipher: ChunkCipher): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const bytes = await file.readBytes(CHUNK_BYTE_COUNT + TAG_BYTE_COUNT);
      const ciphertext = bytes.subarray(0, -TAG_BYTE_COUNT);
      const tag = bytes.subarray(-TAG_BYTE_COUNT);
      const kind = ciphertext.length === CHUNK_BYTE_COUNT ? 'full' : 'last';
      const plaintext = await cipher.decryptNextChunk(kind, { ciphertext, tag });
      if (plaintext === undefined)
        throw new BackupError('damaged', 'A chunk failed authentication');
      controller.enqueue(plaintext);
      if (kind === 'last') controller.close();
    },
  });
}

function createPlainStream(file: ByteReader, leadingBytes: Uint8Array): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start: (controller) => controller.enqueue(leadingBytes),
    async pull(controller) {
      const bytes = await file.readBytes(CHUNK_BYTE_COUNT);
      controller.enqueue(bytes);
      if (bytes.length < CHUNK_BYTE_COUNT) controller.close();
    },
  });
}

/** Returns a stream that stores a tar archive in `file`. The caller closes `file`. */
export async function openArchiveOutput(
  services: Pick<Services, 'crypto' | 'random'>,
  file: ByteWriter,
  password: string | undefined,
): Promise<WritableStream<Uint8Array>> {
  if (password === undefined)
    return new WritableStream({ write: (bytes) => file.writeBytes(bytes) });
  const { header, cipher } = await createEncryptionHeader(services, password);
  await file.writeBytes(header);
  return createEncryptingStream(file, cipher);
}

/** Returns the tar archive in `file`, recognized by content alone. The caller closes `file`. */
export async function openArchiveInput(
  crypto: Crypto,
  file: ByteReader,
  password: string | undefined,
): Promise<ReadableStream<Uint8Array>> {
  const leadingBytes = await file.readBytes(HEADER_BYTE_COUNT);
  if (hasPrefix(leadingBytes, ARCHIVE_PREFIX)) return createPlainStream(file, leadingBytes);
  if (!isEncryptionHeader(leadingBytes)) {
    throw new BackupError('notBackup', 'The file starts with neither a manifest nor a header');
  }
  return createDecryptingStream(file, await openEncryptionHeader(crypto, leadingBytes, password));
}
