import stringifyCanonically from 'fast-json-stable-stringify';
import type { SyncedRecord } from '../domain/syncedRecord';

export function indexById<T extends SyncedRecord>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

function serializeContent(record: SyncedRecord): string {
  return stringifyCanonically({ ...record, updatedAt: undefined, deletedAt: undefined });
}

/** True if two versions of a record differ at most in `updatedAt` and `deletedAt`. */
export function hasSameContent(first: SyncedRecord, second: SyncedRecord): boolean {
  return serializeContent(first) === serializeContent(second);
}
