import type { Unsubscribe } from './subscription';

export interface CloudFile {
  name: string;
  /** Absent while the system does not know the size. */
  byteCount?: number;
  /** True if this device holds the current content. */
  isDownloaded: boolean;
  /** True once iCloud's servers hold the file. */
  isUploaded: boolean;
  /** True if two devices have created a file with this name. */
  hasConflicts: boolean;
  /** Why the upload or download is not progressing. The system keeps retrying. */
  transferError?: 'quotaExceeded' | 'unavailable';
}

/**
 * One directory of immutable files in the user's iCloud. Calls act on this device's replica, which
 * the system uploads and downloads later. Copies reject with `StorageFullError` on a full disk.
 */
export interface CloudStorage {
  /**
   * Returns `undefined` when signed out. One account can have several ids, so the result is
   * `knownAccountId` itself whenever that identifies the current account.
   */
  getAccountId: (knownAccountId: string | undefined) => Promise<string | undefined>;
  /** Can lag behind every device's writes and deletions, including this one's. */
  listFiles: () => Promise<CloudFile[]>;
  startDownloads: (names: string[]) => Promise<void>;
  /** Atomic. Does nothing if the replica already holds `name`. */
  copyToCloud: (sourceUri: string, name: string) => Promise<void>;
  /** `name` must be downloaded, and `destinationUri` must not exist. */
  copyFromCloud: (name: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile: (name: string) => Promise<void>;
  /** Keeps the current version of `name` and frees the quota of the others. */
  discardConflicts: (name: string) => Promise<void>;
  /** Calls `listener` when the account or the listing changes. Supports one listener at a time. */
  subscribe: (listener: () => void) => Unsubscribe;
}
