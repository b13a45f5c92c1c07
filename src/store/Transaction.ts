import { getOrCreate } from '../domain/getOrCreate';
import type { Timestamp } from '../domain/syncedRecord';
import type { PhotoDirectory } from './PhotoDirectory';
import type { StoredValue } from './storedValues';
import type { AnyRecord, RowChange, TableId, TableRecords } from './tables';

export interface PhotoAddition {
  directory: PhotoDirectory;
  photoId: string;
  sourceUri: string;
  /** `move` consumes the source even if the command fails, so use it only for staging files. */
  mode: 'copy' | 'move';
}

/** Collects what a command writes. Nothing is visible in the store until it has committed. */
export class Transaction {
  readonly photoAdditions: PhotoAddition[] = [];
  private readonly pendingTables = new Map<TableId, Map<string, AnyRecord | undefined>>();

  constructor(readonly now: Timestamp) {}

  putRecord<Id extends TableId>(tableId: Id, record: TableRecords[Id]): void {
    this.getPendingRecords(tableId).set(record.id, record);
  }

  /** Synced records are never removed: they get `deletedAt`, so the deletion can travel. */
  removeRecord(tableId: 'scans' | 'drafts', rowId: string): void {
    this.getPendingRecords(tableId).set(rowId, undefined);
  }

  setValue<T>({ key }: StoredValue<T>, value: NoInfer<T>): void {
    this.putRecord('values', { id: key, value });
  }

  /** Adds the file before the commit, unless the directory already has `photoId`. */
  addPhoto(addition: PhotoAddition): void {
    this.photoAdditions.push(addition);
  }

  /** Returns this transaction's writes to one table by row id; `undefined` is a removal. */
  getPendingRecords<Id extends TableId>(tableId: Id): Map<string, TableRecords[Id] | undefined> {
    const records = getOrCreate(this.pendingTables, tableId, () => new Map());
    return records as Map<string, TableRecords[Id] | undefined>;
  }

  serializeChanges(): RowChange[] {
    return [...this.pendingTables].flatMap(([tableId, records]) =>
      [...records].map(([rowId, record]) => ({
        tableId,
        rowId,
        json: record === undefined ? undefined : JSON.stringify(record),
      })),
    );
  }
}
