import {
  getNextUpdatedAt,
  toTimestamp,
  type SyncedRecord,
  type Timestamp,
} from '../domain/syncedRecord';

/** The `updatedAt` of a newly imported moment, which loses to an edit from any device. */
export const FIRST_IMPORT_VERSION = toTimestamp(0);

const MIN_EDIT_TIMESTAMP = '1971-01-01T00:00:00.000Z';

/** Each undo and each repeated import adds 1 ms: enough to sync, and still older than any edit. */
export function getNextImportVersion(previous: SyncedRecord | undefined): Timestamp {
  return getNextUpdatedAt(previous, FIRST_IMPORT_VERSION);
}

/** True if only imports and their undoing have written `record`. */
export function hasImportVersion(record: SyncedRecord): boolean {
  return record.updatedAt < MIN_EDIT_TIMESTAMP;
}
