import type { FileSystem } from '../services/fileSystem';
import type { SyncContext } from './syncContext';

function getStagingDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/sync`;
}

/** Calls `transfer` with an unused URI, and deletes the file there afterwards. */
export async function runWithStagingFile<T>(
  { journal, fileSystem }: SyncContext,
  transfer: (stagingUri: string) => Promise<T>,
): Promise<T> {
  const stagingUri = `${getStagingDirectoryUri(fileSystem)}/${journal.createId()}`;
  try {
    return await transfer(stagingUri);
  } finally {
    await fileSystem.deleteFile(stagingUri);
  }
}

/** Deletes the files left by a terminated process, or by a copy that finished after its timeout. */
export function deleteStagingFiles({ fileSystem }: SyncContext): Promise<void> {
  return fileSystem.deleteDirectory(getStagingDirectoryUri(fileSystem));
}
