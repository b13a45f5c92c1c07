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

  constructor(archive: ReadableStream<Uint8Array>) {
    // Only strict mode detects truncation and damaged entry headers.
    this.entries = archive.pipeThrough(createTarDecoder({ strict: true })).getReader();
  }

  /** Returns the content of the next entry, in chunks: joining them would copy every photo. */
  async readEntry(expectedName: string, maxByteCount: number): Promise<Uint8Array[]> {
    const entry = await readNextValue(this.entries);
    if (entry?.header.name !== expectedName || entry.header.type !== 'file') {
      throw new BackupError('damaged', `The next entry is not the file ${expectedName}`);
    }
    if (entry.header.size > maxByteCount) {
      throw new BackupError('tooLarge', `${expectedName} exceeds ${maxByteCount} bytes`);
    }
    const body = entry.body.getReader();
    const chunks: Uint8Array[] = [];
    for (let chunk = await readNextValue(body); chunk; chunk = await readNextValue(body)) {
      chunks.push(chunk);
    }
    return chunks;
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
