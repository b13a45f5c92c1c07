import type { CloudFile } from '../../src/services/cloudStorage';
import type { CloudDirectory } from './CloudDirectory';
import { hasPrefix, type CloudFaults } from './cloudFaults';

interface ReplicaFile {
  byteCount: number;
  /** Absent until the file is downloaded. */
  bytes?: Uint8Array;
  isUploaded: boolean;
  isDownloadRequested?: boolean;
  hasConflicts?: boolean;
}

function getTransferError(file: ReplicaFile, faults: CloudFaults): CloudFile['transferError'] {
  if (!file.isUploaded && faults.isQuotaExceeded) return 'quotaExceeded';
  const isTransferred = file.isUploaded && file.bytes !== undefined;
  return !isTransferred && faults.connection === 'offline' ? 'unavailable' : undefined;
}

/** One device's copy of one account's files, which the system keeps on an iPhone. */
export class CloudReplica {
  private readonly files = new Map<string, ReplicaFile>();
  private readonly pendingDeletions = new Set<string>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly directory: CloudDirectory,
    readonly accountId: string,
  ) {}

  listFiles(faults: CloudFaults): CloudFile[] {
    return [...this.files]
      .filter(([name]) => !hasPrefix(name, faults.unlistedPrefix))
      .map(([name, file]) => ({
        name,
        byteCount: file.byteCount,
        isDownloaded: file.bytes !== undefined,
        isUploaded: file.isUploaded,
        hasConflicts: file.hasConflicts === true,
        transferError: getTransferError(file, faults),
      }));
  }

  readFile(name: string): Uint8Array {
    const bytes = this.files.get(name)?.bytes;
    if (bytes === undefined) throw new Error(`${name} is missing or not downloaded`);
    return bytes;
  }

  addFile(name: string, bytes: Uint8Array): void {
    if (this.files.has(name)) return;
    this.files.set(name, { bytes, byteCount: bytes.length, isUploaded: false });
  }

  updateFile(name: string, changes: Partial<ReplicaFile>): void {
    const file = this.files.get(name);
    if (file) Object.assign(file, changes);
  }

  deleteFile(name: string): void {
    if (this.files.get(name)?.isUploaded) this.pendingDeletions.add(name);
    this.files.delete(name);
  }

  /** Performs every upload and download that `faults` allow. */
  transferFiles(faults: CloudFaults): Promise<void> {
    const result = this.queueTail.then(async () => {
      if (faults.connection !== 'online') return;
      await this.pushChanges(faults);
      await this.pullChanges(faults);
    });
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private async pushChanges(faults: CloudFaults): Promise<void> {
    for (const name of this.pendingDeletions) {
      this.pendingDeletions.delete(name);
      await this.directory.deleteFile(this.accountId, name);
    }
    if (faults.isQuotaExceeded) return;
    for (const [name, file] of this.files) {
      if (file.isUploaded || file.bytes === undefined) continue;
      file.hasConflicts = this.directory.hasFile(this.accountId, name);
      await this.directory.writeFile(this.accountId, name, file.bytes);
      file.isUploaded = true;
    }
  }

  private async pullChanges(faults: CloudFaults): Promise<void> {
    const byteCountsByName = await this.directory.listFiles(this.accountId);
    for (const [name, file] of this.files) {
      if (file.isUploaded && byteCountsByName.get(name) !== file.byteCount) this.files.delete(name);
    }
    for (const [name, byteCount] of byteCountsByName) {
      if (this.pendingDeletions.has(name)) continue;
      const file = this.files.get(name) ?? { byteCount, isUploaded: true };
      this.files.set(name, file);
      if (file.isDownloadRequested && !hasPrefix(name, faults.undownloadedPrefix)) {
        file.bytes ??= await this.directory.readFile(this.accountId, name);
      }
    }
  }
}
