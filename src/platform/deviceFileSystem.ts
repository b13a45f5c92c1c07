import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import type { ByteReader, ByteWriter, FileSystem } from '../services/fileSystem';
import { translateStorageErrors } from './translateStorageErrors';

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function listFileNames(directoryUri: string): Promise<string[]> {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => file.name);
}

/** `handle.readBytes` can return fewer bytes anywhere; only an empty result ends the file. */
async function readBytesFully(handle: FileHandle, byteCount: number): Promise<Uint8Array> {
  const firstChunk = await handle.readBytes(byteCount);
  if (firstChunk.length === byteCount) return firstChunk;

  const bytes = new Uint8Array(byteCount);
  bytes.set(firstChunk);
  let offset = firstChunk.length;
  while (offset < byteCount) {
    const chunk = await handle.readBytes(byteCount - offset);
    if (chunk.length === 0) return bytes.slice(0, offset);
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function openReader(uri: string): Promise<ByteReader> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    readBytes: (byteCount) => readBytesFully(handle, byteCount),
    close: () => handle.close(),
  };
}

function openWriter(uri: string): Promise<ByteWriter> {
  return translateStorageErrors(async () => {
    const file = new File(uri);
    createParentDirectory(file);
    // `open` needs an existing file, and `create` does not report that it failed to make one.
    await file.write('');
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: (bytes) => translateStorageErrors(() => handle.writeBytes(bytes)),
      close: () => handle.close(),
    };
  });
}

async function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(uri);
  try {
    await writer.writeBytes(bytes);
  } finally {
    writer.close();
  }
}

function transferFile(
  method: 'copy' | 'move',
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  return translateStorageErrors(async () => {
    const source = new File(sourceUri);
    const destination = new File(destinationUri);
    // `overwrite` deletes the destination first, so either case below would lose it.
    if (!source.exists) throw new Error(`Cannot ${method} ${sourceUri}: the file does not exist`);
    if (source.uri === destination.uri) return;
    createParentDirectory(destination);
    await source[method](destination, { overwrite: true });
  });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileSystem: FileSystem = {
  documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
  cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),
  hasFile: (uri) => new File(uri).exists,
  getFileSize: (uri) => new File(uri).size,
  listFileNames,
  readFile: async (uri) => new File(uri).bytes(),
  writeFile,
  openReader,
  openWriter,
  copyFile: (sourceUri, destinationUri) => transferFile('copy', sourceUri, destinationUri),
  moveFile: (sourceUri, destinationUri) => transferFile('move', sourceUri, destinationUri),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (directoryUri) => deleteIfPresent(new Directory(directoryUri)),
  resolveImageUri: (uri) => uri,
};
