import { SYNCED_TABLE_IDS } from '../domain/journalRecords';
import type { CancelTimer } from '../services/clock';
import { StorageFullError } from '../services/errors';
import type { LifecycleState } from '../services/lifecycle';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import type { Journal } from '../store/Journal';
import { SCAN_UNLOCKED_AT } from '../store/storedValues';
import { CloudConnection } from './CloudConnection';
import { FileFailures } from './FileFailures';
import { runSyncPass } from './runSyncPass';
import type { SyncContext } from './syncContext';
import { acceptAccount } from './syncState';
import type { SyncStatus } from './syncStatus';
import { SYNC_STATE } from './syncValues';

export const WRITE_DELAY_MS = 10_000;
export const RETRY_DELAY_MS = 30_000;

const CHECKING_STATUS: SyncStatus = { kind: 'syncing', photoCount: 0 };

export type SyncServices = Pick<Services, 'clock' | 'cloudStorage' | 'fileSystem' | 'lifecycle'>;

/** Decides when a sync pass runs, one at a time, and holds the latest status. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly listeners = new Set<() => void>();
  private status = CHECKING_STATUS;
  private isStarted = false;
  private isPassRunning = false;
  private isPassRequested = false;
  private isRetryRequested = false;
  /** True once iCloud has reported nothing for `RETRY_DELAY_MS` while a transfer is unfinished. */
  private isStalled = false;
  private cancelWriteTimer: CancelTimer | undefined;
  private cancelRetryTimer: CancelTimer | undefined;

  constructor(
    private readonly journal: Journal,
    private readonly services: SyncServices,
  ) {
    const { clock, cloudStorage, fileSystem } = services;
    const cloud = new CloudConnection(
      cloudStorage,
      clock,
      () => journal.records.getValue(SYNC_STATE).accountId,
    );
    this.context = { journal, cloud, fileSystem, fileFailures: new FileFailures() };
  }

  /** Returns the function that stops the engine. iCloud is called only in between. */
  start(): Unsubscribe {
    const { records } = this.journal;
    const subscriptions = [
      this.context.cloud.open(() => this.handleCloudChange()),
      records.subscribeToTables(SYNCED_TABLE_IDS, () => this.handleJournalChange()),
      records.subscribeToRecord('values', SCAN_UNLOCKED_AT.key, () => this.handleJournalChange()),
      this.services.lifecycle.subscribe((state) => this.handleLifecycleChange(state)),
    ];
    this.isStarted = true;
    this.syncNow();
    return () => {
      this.isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.cancelWriteTimer?.();
      this.cancelRetryTimer?.();
    };
  }

  readonly getStatus = (): SyncStatus => this.status;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  syncNow(): void {
    this.isStalled = false;
    this.setStatus(CHECKING_STATUS);
    this.retryFailures();
  }

  /** Records the user's consent to sync with the account of an `accountChanged` status. */
  async switchAccount(accountId: string): Promise<void> {
    await acceptAccount(this.journal, accountId);
    this.syncNow();
  }

  private handleCloudChange(): void {
    this.isStalled = false;
    this.requestPass();
  }

  private handleJournalChange(): void {
    const { clock, lifecycle } = this.services;
    if (this.status.kind === 'upToDate' || this.status.kind === 'photosMissing') {
      this.setStatus({ kind: 'pending' });
    }
    this.cancelWriteTimer?.();
    // Outside the foreground, the system suspends the app before a timer would fire.
    if (lifecycle.getState() !== 'active') this.requestPass();
    else this.cancelWriteTimer = clock.startTimer(() => this.requestPass(), WRITE_DELAY_MS);
  }

  private handleLifecycleChange(state: LifecycleState): void {
    if (state === 'active') this.syncNow();
    else this.requestPass();
  }

  private retryFailures(): void {
    this.isRetryRequested = true;
    this.requestPass();
  }

  private requestPass(): void {
    this.isPassRequested = true;
    if (!this.isPassRunning) void this.runRequestedPasses();
  }

  private async runRequestedPasses(): Promise<void> {
    this.isPassRunning = true;
    this.cancelRetryTimer?.();
    while (this.isStarted && this.isPassRequested) {
      this.isPassRequested = false;
      await this.runPass();
    }
    this.isPassRunning = false;
    const isUnfinished = this.status.kind === 'syncing' || this.status.kind === 'waiting';
    if (this.isStarted && isUnfinished) this.scheduleRetry();
    else this.isStalled = false;
  }

  private async runPass(): Promise<void> {
    // Failures are cleared between passes, since a running one can still record another.
    if (this.isRetryRequested) {
      this.isRetryRequested = false;
      this.context.fileFailures.clearReasons();
      this.context.cloud.clearPendingRequests();
    }
    try {
      await runSyncPass(this.context, (status, hasStep) => {
        const isWaiting = status.kind === 'syncing' && this.isStalled && !hasStep;
        this.setStatus(isWaiting ? { kind: 'waiting' } : status);
      });
    } catch (error) {
      this.setStatus({ kind: error instanceof StorageFullError ? 'deviceFull' : 'waiting' });
    }
  }

  private scheduleRetry(): void {
    this.cancelRetryTimer = this.services.clock.startTimer(() => {
      this.isStalled = true;
      this.retryFailures();
    }, RETRY_DELAY_MS);
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}
