import { DAY_MS } from '../../domain/localTime';
import {
  isRecentlyDeleted,
  RETENTION_DAYS,
  toTombstone,
  type Moment,
  type Tombstone,
} from '../../domain/moment';
import { reviseRecord } from '../../domain/syncedRecord';
import { compareText } from '../../domain/text';
import type { Journal } from '../Journal';
import type { RecordReader } from '../RecordStore';

export type DeletedMoment = Moment & Tombstone;

/** Returns the moments in Recently Deleted, the last deleted first. */
export function listRecentlyDeleted(records: RecordReader): DeletedMoment[] {
  return records
    .getRecords('moments')
    .filter(isRecentlyDeleted)
    .sort(
      (first, second) =>
        compareText(second.deletedAt, first.deletedAt) ||
        compareText(second.occurredAt ?? '', first.occurredAt ?? ''),
    );
}

/** Returns the days until `moment` is purged, rounded up; 0 once it has expired. */
export function countRemainingDays(moment: DeletedMoment, nowMs: number): number {
  // `deletedAt` can be in the future, if it came from a device whose clock runs ahead.
  const elapsedMs = Math.max(0, nowMs - Date.parse(moment.deletedAt));
  return Math.max(0, RETENTION_DAYS - Math.floor(elapsedMs / DAY_MS));
}

/** Skips a moment that a sync has restored or purged since the screen listed it. */
function findDeletedMoments(journal: Journal, momentIds: readonly string[]): DeletedMoment[] {
  return momentIds
    .flatMap((momentId) => journal.records.getRecord('moments', momentId) ?? [])
    .filter(isRecentlyDeleted);
}

export function restoreMoments(journal: Journal, momentIds: readonly string[]): Promise<void> {
  return journal.runCommand((transaction) => {
    for (const moment of findDeletedMoments(journal, momentIds)) {
      const restored = reviseRecord<Moment>(moment, { deletedAt: undefined }, transaction.now);
      transaction.putRecord('moments', restored);
    }
  });
}

/** Erases the content and the photos of moments in Recently Deleted. */
export function purgeMoments(journal: Journal, momentIds: readonly string[]): Promise<void> {
  return journal.runCommand((transaction) => {
    for (const moment of findDeletedMoments(journal, momentIds)) {
      transaction.putRecord('moments', toTombstone(moment));
    }
  });
}

/** Purges the moments that were deleted at least `RETENTION_DAYS` ago. */
export function purgeExpiredMoments(journal: Journal): Promise<void> {
  return journal.runCommand((transaction) => {
    const nowMs = Date.parse(transaction.now);
    for (const moment of listRecentlyDeleted(journal.records)) {
      if (countRemainingDays(moment, nowMs) === 0)
        transaction.putRecord('moments', toTombstone(moment));
    }
  });
}
