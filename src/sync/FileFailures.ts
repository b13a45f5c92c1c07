import { StorageFullError } from '../services/errors';
import { CloudConnectionError } from './CloudConnection';

export type FailureReason = 'newerFormat' | 'damaged' | 'unavailable';

interface FileIdentity {
  name: string;
  byteCount?: number;
}

/** Includes the size, so that a half-written file is read again once it has grown. */
function getKey({ name, byteCount }: FileIdentity): string {
  return `${name}/${byteCount}`;
}

/** The files that sync skips until its next retry, so that one of them cannot block the others. */
export class FileFailures {
  private readonly reasonsByKey = new Map<string, FailureReason>();

  getReason(file: FileIdentity): FailureReason | undefined {
    return this.reasonsByKey.get(getKey(file));
  }

  setReason(file: FileIdentity, reason: FailureReason): void {
    this.reasonsByKey.set(getKey(file), reason);
  }

  clearReasons(): void {
    this.reasonsByKey.clear();
  }

  /** Records a rejection of `transfer`. An error that would fail every file is rethrown. */
  async attemptTransfer(file: FileIdentity, transfer: () => Promise<void>): Promise<void> {
    try {
      await transfer();
    } catch (error) {
      if (error instanceof StorageFullError || error instanceof CloudConnectionError) throw error;
      this.setReason(file, 'unavailable');
    }
  }
}
