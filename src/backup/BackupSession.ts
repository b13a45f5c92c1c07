import type { FileSystem } from '../services/fileSystem';
import type { Services } from '../services/services';
import type { Journal } from '../store/Journal';

export type BackupServices = Pick<Services, 'clock' | 'crypto' | 'fileSystem' | 'random'>;

export interface TransferOptions {
  password?: string;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function getStagingRootUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/backup-staging`;
}

/** Deletes the files of sessions that were open when the process ended. Call only at launch. */
export function deleteStagingFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deleteDirectory(getStagingRootUri(fileSystem));
}

/** One export or import: its staging directory and its cancellation. */
export class BackupSession {
  readonly directoryUri: string;
  private readonly abortController = new AbortController();
  private readonly tasks: Promise<unknown>[] = [];
  private inputSourceUri: string | undefined;

  constructor(
    readonly journal: Journal,
    readonly services: BackupServices,
  ) {
    this.directoryUri = `${getStagingRootUri(services.fileSystem)}/${journal.createId()}`;
  }

  /** Aborted by `close`. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Runs a `task` that uses the staging directory, so that `close` waits for it. */
  async runTask<T>(task: () => Promise<T>): Promise<T> {
    this.signal.throwIfAborted();
    const result = task();
    this.tasks.push(result);
    return result;
  }

  /**
   * Takes ownership of the file to import, and returns its URI in the staging directory. There,
   * the next launch finds it if the process ends before `close`. Later calls return the same file.
   */
  async acquireInputFile(sourceUri: string): Promise<string> {
    const { fileSystem } = this.services;
    const inputUri = `${this.directoryUri}/input`;
    this.inputSourceUri = sourceUri;
    if (!fileSystem.hasFile(inputUri)) await fileSystem.moveFile(sourceUri, inputUri);
    return inputUri;
  }

  /** Cancels the running task, then deletes the session's files. Never rejects. */
  async close(): Promise<void> {
    const { fileSystem } = this.services;
    this.abortController.abort();
    await Promise.allSettled(this.tasks);
    await Promise.allSettled([
      // After a failure, `deleteStagingFiles` retries at the next launch.
      fileSystem.deleteDirectory(this.directoryUri),
      // The input is still there if moving it failed.
      this.inputSourceUri && fileSystem.deleteFile(this.inputSourceUri),
    ]);
  }
}
