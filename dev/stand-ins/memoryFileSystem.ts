import { concatenateBytes } from '../../src/backup/concatenateBytes';
import type { ByteReader, ByteWriter, FileSystem } from '../../src/services/fileSystem';

export interface MemoryFileSystem extends FileSystem {
  /** File contents by URI. */
  files: Map<string, Uint8Array>;
}

export interface MemoryFileSystemOptions {
  containerUri?: string;
  files?: Map<string, Uint8Array>;
  /** Called after each change; `bytes` is `undefined` for a deletion. */
  onChange?: (uri: string, bytes: Uint8Array | undefined) => Promise<void>;
}

export function createMemoryFileSystem({
  containerUri = 'file:///container',
  files = new Map(),
  onChange,
}: MemoryFileSystemOptions = {}): MemoryFileSystem {
  function getBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (bytes === undefined) throw new Error(`No file at ${uri}`);
    return bytes;
  }

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  async function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    const copy = new Uint8Array(bytes);
    files.set(uri, copy);
    await onChange?.(uri, copy);
  }

  async function deleteFile(uri: string): Promise<void> {
    if (files.delete(uri)) await onChange?.(uri, undefined);
  }

  async function openReader(uri: string): Promise<ByteReader> {
    const bytes = getBytes(uri);
    let offset = 0;
    return {
      async readBytes(byteCount) {
        const chunk = bytes.slice(offset, offset + byteCount);
        offset += chunk.length;
        return chunk;
      },
      close: () => undefined,
    };
  }

  async function openWriter(uri: string): Promise<ByteWriter> {
    const chunks: Uint8Array[] = [];
    await writeFile(uri, new Uint8Array());
    return {
      writeBytes: async (bytes) => void chunks.push(new Uint8Array(bytes)),
      close: () => void writeFile(uri, concatenateBytes(chunks)),
    };
  }

  return {
    files,
    documentDirectoryUri: `${containerUri}/Documents`,
    cacheDirectoryUri: `${containerUri}/Caches`,
    hasFile: (uri) => files.has(uri),
    getFileSize: (uri) => getBytes(uri).length,
    listFileNames: async (directoryUri) =>
      listUris(directoryUri)
        .map((uri) => uri.slice(directoryUri.length + 1))
        .filter((relativePath) => !relativePath.includes('/')),
    readFile: async (uri) => getBytes(uri).slice(),
    writeFile,
    openReader,
    openWriter,
    copyFile: async (sourceUri, destinationUri) => writeFile(destinationUri, getBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await writeFile(destinationUri, getBytes(sourceUri));
      await deleteFile(sourceUri);
    },
    deleteFile,
    async deleteDirectory(directoryUri) {
      await Promise.all(listUris(directoryUri).map(deleteFile));
    },
    resolveImageUri: (uri) => uri,
  };
}
