/** An instant in the exact form of `Date.prototype.toISOString`, so text order is time order. */
export type Timestamp = string;

/** A record that travels between devices, through sync and backups. */
export interface SyncedRecord {
  id: string;
  updatedAt: Timestamp;
  deletedAt?: Timestamp;
}

export function toTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** Returns the `updatedAt` of an edit to `previous`: later than it, even on a slow clock. */
export function getNextUpdatedAt(previous: SyncedRecord | undefined, now: Timestamp): Timestamp {
  return previous === undefined || now > previous.updatedAt
    ? now
    : toTimestamp(Date.parse(previous.updatedAt) + 1);
}

/** Returns a copy of `record` with `changes` applied and `updatedAt` advanced. */
export function reviseRecord<T extends SyncedRecord>(
  record: T,
  changes: Partial<NoInfer<T>>,
  now: Timestamp,
): T {
  return { ...record, ...changes, updatedAt: getNextUpdatedAt(record, now) };
}

export function isActiveRecord(record: SyncedRecord): boolean {
  return record.deletedAt === undefined;
}
