import { createTarDecoder, type ParsedTarEntry } from 'modern-tar';
import { BackupError } from './BackupError';

/** Resolves to `undefined` at the end of the stream. */
async function readNextValue<T>(reader: ReadableStreamDefaultReader<T>): Promise<T | undefined> {
  try {
    return (await reader.read()).value;
  } catch (cause) {
    throw new BackupError('damaged', 'The archive cannot be read to its end', { cause });
  }
}

/** Reads a tar archive whose entries are known in advance, one entry at a time. */
export class TarReader {
  private readonly entries: ReadableStreamDefaultReader<ParsedTarEntry>;
  /** Shared by all entries: allocating one for each photo slows an import and raises its memory. */
  private buffer = new Uint8Array();

  constructor(archive: ReadableStream<Uint8Array>) {
    // Only strict mode detects truncation and damaged entry headers.
    this.entries = archive.pipeThrough(createTarDecoder({ strict: true })).getReader();
  }

  /** Returns the content of the next entry. The next call overwrites the returned bytes. */
  async readEntry(expectedName: string, maxByteCount: number): Promise<Uint8Array> {
    const entry = await readNextValue(this.entries);
    if (entry?.header.name !== expectedName || entry.header.type !== 'file') {
      throw new BackupError('damaged', `The next entry is not the file ${expectedName}`);
    }
    const byteCount = entry.header.size;
    if (byteCount > maxByteCount) {
      throw new BackupError('tooLarge', `${expectedName} exceeds ${maxByteCount} bytes`);
    }
    if (byteCount > this.buffer.length) this.buffer = new Uint8Array(byteCount);

    const body = entry.body.getReader();
    let offset = 0;
    for (let chunk = await readNextValue(body); chunk; chunk = await readNextValue(body)) {
      this.buffer.set(chunk, offset);
      offset += chunk.length;
    }
    return this.buffer.subarray(0, offset);
  }

  /** Reads the rest of the input, and rejects unless it is the end-of-archive marker. */
  async readEndMarker(): Promise<void> {
    if ((await readNextValue(this.entries)) !== undefined) {
      throw new BackupError('damaged', 'The archive has an entry that the manifest does not list');
    }
  }

  /** Stops reading the input. */
  async close(): Promise<void> {
    // Cancelling a failed stream rejects with the error that a read has already reported.
    await this.entries.cancel().catch(() => undefined);
  }
}
