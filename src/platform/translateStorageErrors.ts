import { Paths } from 'expo-file-system';
import { StorageFullError } from '../services/errors';

/** Expo drops the native error code, leaving SQLite's and Foundation's messages. */
const STORAGE_FULL_MESSAGE = /Error code 13\b|out of space|enough space|No space left/;

/**
 * Below this much free space, any failure counts as a full disk: Foundation localizes its
 * messages, and SQLite reports a journal file that it cannot create as an I/O or open error.
 */
const MIN_FREE_BYTE_COUNT = 1024 * 1024;

function isCausedByFullStorage(error: unknown): boolean {
  return STORAGE_FULL_MESSAGE.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT;
}

/** Runs `operation`, and rejects with `StorageFullError` if it fails for lack of space. */
export async function translateStorageErrors<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw isCausedByFullStorage(error) ? new StorageFullError({ cause: error }) : error;
  }
}
