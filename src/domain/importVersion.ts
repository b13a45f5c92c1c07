import { hasContent, isActiveMoment, type Moment, type MomentRecord } from './moment';
import { getNextUpdatedAt, toTimestamp, type SyncedRecord, type Timestamp } from './syncedRecord';
import { compareText } from './text';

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

/**
 * Identifies the import that first wrote `record`. An undo stores the moment's `createdAt` as the
 * tombstone's `deletedAt`, and a repeated import copies it back.
 */
export function getFirstImportedAt(record: MomentRecord): Timestamp {
  return hasContent(record) ? record.createdAt : record.deletedAt;
}

/**
 * Merges two unedited versions of a row that two devices imported independently. The earliest
 * import that was not undone wins, so that an undo cannot erase another device's history.
 * Returns `undefined` for any other pair.
 */
export function mergeIndependentImports(
  first: MomentRecord,
  second: MomentRecord,
): Moment | undefined {
  if (!hasImportVersion(first) || !hasImportVersion(second)) return undefined;
  if (getFirstImportedAt(first) === getFirstImportedAt(second)) return undefined;

  const [winner] = [first, second]
    .filter(isActiveMoment)
    .sort((left, right) => compareText(left.createdAt, right.createdAt));
  if (winner === undefined) return undefined;
  const loser = winner === first ? second : first;
  // Sync relies on `updatedAt` never decreasing.
  return winner.updatedAt > loser.updatedAt
    ? winner
    : { ...winner, updatedAt: getNextImportVersion(loser) };
}
