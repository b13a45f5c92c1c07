import { toTimestamp } from '../domain/syncedRecord';
import { createId } from '../services/random';
import type { Services } from '../services/services';
import { PhotoDirectory } from './PhotoDirectory';
import { getReferencedPhotoIds, getReleasedPhotoIds } from './photoReferences';
import { commitChanges, loadRows, prepareDatabase } from './recordDatabase';
import { RecordStore, type RecordReader } from './RecordStore';
import { recordScanUnlock } from './scanUnlock';
import { Transaction, type PhotoAddition } from './Transaction';

export type JournalServices = Pick<Services, 'clock' | 'database' | 'fileSystem' | 'random'>;

/**
 * The records, their photos, and the only write path to both. An instance exists only after a
 * successful load, so nothing can write, sync or clean up after a failed one.
 */
export class Journal {
  readonly records: RecordReader;
  readonly momentPhotos: PhotoDirectory;
  readonly scanPhotos: PhotoDirectory;
  private queueTail: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly services: JournalServices,
    private readonly store: RecordStore,
  ) {
    const { fileSystem } = services;
    this.records = store;
    this.momentPhotos = new PhotoDirectory(fileSystem, `${fileSystem.documentDirectoryUri}/photos`);
    this.scanPhotos = new PhotoDirectory(fileSystem, `${fileSystem.cacheDirectoryUri}/scans`);
  }

  static async open(services: JournalServices): Promise<Journal> {
    await prepareDatabase(services.database);
    return new Journal(services, new RecordStore(await loadRows(services.database)));
  }

  createId(): string {
    return createId(this.services.random);
  }

  /**
   * Queues `command`, which reads `records` and writes to its transaction, then adds its photos,
   * commits, and updates the store. A rejection means that nothing changed.
   * A command must not await another command: the queue would deadlock.
   */
  runCommand<T>(command: (transaction: Transaction) => T | Promise<T>): Promise<T> {
    const result = this.queueTail.then(() => this.executeCommand(command));
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** Deletes the files that no record references, such as those of an interrupted save. */
  deleteOrphanPhotos(): Promise<void> {
    return this.runCommand(async () => {
      const referencedIds = getReferencedPhotoIds(this.records);
      await this.momentPhotos.deleteFilesExcept(referencedIds);
      await this.scanPhotos.deleteFilesExcept(referencedIds);
    });
  }

  private async executeCommand<T>(
    command: (transaction: Transaction) => T | Promise<T>,
  ): Promise<T> {
    const transaction = new Transaction(toTimestamp(this.services.clock.getTimeMs()));
    const result = await command(transaction);
    recordScanUnlock(this.records, transaction);
    const releasedPhotoIds = getReleasedPhotoIds(this.records, transaction);
    await this.commitTransaction(transaction);
    await this.deleteUnreferencedPhotos(releasedPhotoIds);
    return result;
  }

  private async commitTransaction(transaction: Transaction): Promise<void> {
    const changes = transaction.serializeChanges();
    const completedAdditions: PhotoAddition[] = [];
    try {
      for (const addition of transaction.photoAdditions) {
        const { directory, photoId, sourceUri, mode } = addition;
        if (directory.hasPhoto(photoId)) continue;
        if (mode === 'copy') await directory.copyPhoto(photoId, sourceUri);
        else await directory.movePhoto(photoId, sourceUri);
        completedAdditions.push(addition);
      }
      if (changes.length > 0) await commitChanges(this.services.database, changes);
    } catch (error) {
      await Promise.allSettled(
        completedAdditions.map(({ directory, photoId }) => directory.deletePhoto(photoId)),
      );
      throw error;
    }
    this.store.applyChanges(changes);
  }

  /** Never rejects: the command has committed, and `deleteOrphanPhotos` retries at launch. */
  private async deleteUnreferencedPhotos(photoIds: string[]): Promise<void> {
    if (photoIds.length === 0) return;
    const referencedIds = getReferencedPhotoIds(this.records);
    await Promise.allSettled(
      photoIds
        .filter((photoId) => !referencedIds.has(photoId))
        .flatMap((photoId) => [
          this.momentPhotos.deletePhoto(photoId),
          this.scanPhotos.deletePhoto(photoId),
        ]),
    );
  }
}
