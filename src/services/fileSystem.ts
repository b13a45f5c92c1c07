export interface ByteReader {
  /** Returns `byteCount` bytes, or fewer only at the end of the file. */
  readBytes: (byteCount: number) => Promise<Uint8Array>;
  close: () => void;
}

export interface ByteWriter {
  writeBytes: (bytes: Uint8Array) => Promise<void>;
  close: () => void;
}

/**
 * The app's sandbox, addressed by `file://` URIs. Writes create missing parent directories,
 * replace an existing destination, and reject with `StorageFullError` on a full disk.
 */
export interface FileSystem {
  /** Has no trailing slash. It changes between app updates, so records hold relative paths. */
  documentDirectoryUri: string;
  /** Has no trailing slash. Excluded from device backups; the system may empty it. */
  cacheDirectoryUri: string;
  hasFile: (uri: string) => boolean;
  getFileSize: (uri: string) => number;
  /** Returns an empty list for a missing directory. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  readFile: (uri: string) => Promise<Uint8Array>;
  /** Not atomic: a failure can leave a partial file. */
  writeFile: (uri: string, bytes: Uint8Array) => Promise<void>;
  openReader: (uri: string) => Promise<ByteReader>;
  openWriter: (uri: string) => Promise<ByteWriter>;
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile: (uri: string) => Promise<void>;
  /** Deletes recursively. Does nothing if the directory is missing. */
  deleteDirectory: (directoryUri: string) => Promise<void>;
  /** Returns the URI from which an image component can load the file at `uri`. */
  resolveImageUri: (uri: string) => string;
}
