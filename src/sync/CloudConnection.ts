import type { Clock } from '../services/clock';
import type { CloudFile, CloudStorage } from '../services/cloudStorage';
import type { Unsubscribe } from '../services/subscription';

export const CLOUD_TIMEOUT_MS = 30_000;

/** A failure that concerns the whole connection, not one file. */
export class CloudConnectionError extends Error {
  override name = 'CloudConnectionError';
}

/**
 * Sync's only access to `CloudStorage`. Every call has a timeout and rejects once the connection
 * is closed, and files are listed, written and deleted only in the accepted account.
 */
export class CloudConnection {
  private isOpen = false;
  /** This device's changes that the system's listing does not show yet. */
  private readonly unlistedWrites = new Set<string>();
  private readonly unlistedDeletions = new Set<string>();
  private requestedDownloads = new Set<string>();

  constructor(
    private readonly storage: CloudStorage,
    private readonly clock: Clock,
    private readonly getAcceptedAccountId: () => string | undefined,
  ) {}

  /** Returns the function that closes the connection. */
  open(onChange: () => void): Unsubscribe {
    const unsubscribe = this.storage.subscribe(onChange);
    this.isOpen = true;
    return () => {
      this.isOpen = false;
      unsubscribe();
    };
  }

  /** Makes sync repeat the requests that have had no visible effect. */
  clearPendingRequests(): void {
    this.unlistedWrites.clear();
    this.unlistedDeletions.clear();
    this.requestedDownloads.clear();
  }

  getAccountId(): Promise<string | undefined> {
    return this.runCall(() => this.storage.getAccountId(this.getAcceptedAccountId()));
  }

  /** Reflects this device's writes and deletions at once, so that sync does not repeat them. */
  async listFiles(): Promise<CloudFile[]> {
    const files = await this.runCall(() => this.storage.listFiles());
    await this.assertAcceptedAccount();
    const listedNames = new Set(files.map(({ name }) => name));
    for (const name of listedNames) this.unlistedWrites.delete(name);
    for (const name of this.unlistedDeletions) {
      if (!listedNames.has(name)) this.unlistedDeletions.delete(name);
    }
    return [
      ...files.filter(({ name }) => !this.unlistedDeletions.has(name)),
      ...[...this.unlistedWrites].map((name) => ({
        name,
        isDownloaded: true,
        isUploaded: false,
        hasConflicts: false,
      })),
    ];
  }

  /** `names` holds every unfinished download. A file that leaves it can be requested again. */
  async startDownloads(names: string[]): Promise<void> {
    const newNames = names.filter((name) => !this.requestedDownloads.has(name));
    if (newNames.length > 0) await this.runCall(() => this.storage.startDownloads(newNames));
    this.requestedDownloads = new Set(names);
  }

  copyFromCloud(name: string, destinationUri: string): Promise<void> {
    return this.runCall(() => this.storage.copyFromCloud(name, destinationUri));
  }

  async copyToCloud(sourceUri: string, name: string): Promise<void> {
    await this.assertAcceptedAccount();
    await this.runCall(() => this.storage.copyToCloud(sourceUri, name));
    this.unlistedDeletions.delete(name);
    this.unlistedWrites.add(name);
  }

  async deleteFile(name: string): Promise<void> {
    await this.assertAcceptedAccount();
    await this.runCall(() => this.storage.deleteFile(name));
    this.unlistedWrites.delete(name);
    this.unlistedDeletions.add(name);
  }

  discardConflicts(name: string): Promise<void> {
    return this.runCall(() => this.storage.discardConflicts(name));
  }

  private async assertAcceptedAccount(): Promise<void> {
    if ((await this.getAccountId()) !== this.getAcceptedAccountId()) {
      throw new CloudConnectionError('The iCloud account changed during a sync pass');
    }
  }

  private async runCall<T>(call: () => Promise<T>): Promise<T> {
    if (!this.isOpen) throw new CloudConnectionError('The iCloud connection is closed');
    return new Promise((resolve, reject) => {
      const cancelTimer = this.clock.startTimer(
        () =>
          reject(
            new CloudConnectionError(
              `An iCloud call exceeded the timeout of ${CLOUD_TIMEOUT_MS} ms`,
            ),
          ),
        CLOUD_TIMEOUT_MS,
      );
      call().finally(cancelTimer).then(resolve, reject);
    });
  }
}
