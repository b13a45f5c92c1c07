import type { JournalRecords } from '../domain/journalRecords';
import { collectLabelIds, hasContent, isRecentlyDeleted, type Moment } from '../domain/moment';
import {
  getNextUpdatedAt,
  isActiveRecord,
  reviseRecord,
  type SyncedRecord,
  type Timestamp,
} from '../domain/syncedRecord';
import { hasSameContent, indexById } from './compareRecords';

/** The counts are of moments. */
export interface ReplacePlan {
  mode: 'replace';
  changes: JournalRecords;
  restoredCount: number;
  /** Not in the backup. They move to Recently Deleted. */
  removedCount: number;
  /** Edited after the backup's version. A copy of each goes to Recently Deleted. */
  overwrittenCount: number;
}

/**
 * Returns the writes that leave active only the backup's active records and `retainedIds`.
 * Restored and removed records get a new `updatedAt`, so that the next sync does not undo them.
 */
function replaceTable<T extends SyncedRecord>(
  local: readonly T[],
  backup: readonly T[],
  now: Timestamp,
  retainedIds: ReadonlySet<string> = new Set(),
): T[] {
  const localById = indexById(local);
  const restoredById = indexById(backup.filter(isActiveRecord));
  const restored = [...restoredById.values()].map((record) =>
    // Later than both versions, even if either came from a clock that runs ahead.
    reviseRecord(record, {}, getNextUpdatedAt(localById.get(record.id), now)),
  );
  const removed = local
    .filter(isActiveRecord)
    .filter(({ id }) => !restoredById.has(id) && !retainedIds.has(id))
    .map((record) => ({ ...record, updatedAt: getNextUpdatedAt(record, now), deletedAt: now }));
  const unknownDeletions = backup.filter(
    (record) => !isActiveRecord(record) && !localById.has(record.id),
  );
  return [...unknownDeletions, ...removed, ...restored];
}

function findOverwrittenMoments(local: JournalRecords, backup: JournalRecords): Moment[] {
  const restoredById = indexById(backup.moments.filter(isActiveRecord));
  return local.moments.filter(hasContent).filter((moment) => {
    const restored = restoredById.get(moment.id);
    return restored && moment.updatedAt > restored.updatedAt && !hasSameContent(moment, restored);
  });
}

/** Returns what to store to make `local` show what `backup` shows, with every loss recoverable. */
export function planReplace(
  local: JournalRecords,
  backup: JournalRecords,
  now: Timestamp,
  createId: () => string,
): ReplacePlan {
  const replaced = replaceTable(local.moments, backup.moments, now);
  const copies = findOverwrittenMoments(local, backup).map((moment) => ({
    ...moment,
    id: createId(),
    updatedAt: now,
    deletedAt: now,
  }));
  const moments = [...replaced, ...copies];

  // A moment restored from Recently Deleted must still have its tags and people.
  const retainedLabelIds = collectLabelIds(
    [...indexById([...local.moments, ...moments]).values()].filter(isRecentlyDeleted),
  );

  return {
    mode: 'replace',
    changes: {
      moments,
      tags: replaceTable(local.tags, backup.tags, now, retainedLabelIds),
      people: replaceTable(local.people, backup.people, now, retainedLabelIds),
      presets: replaceTable(local.presets, backup.presets, now),
      scanUnlockedAt: local.scanUnlockedAt ?? backup.scanUnlockedAt,
    },
    restoredCount: replaced.filter(isActiveRecord).length,
    removedCount: replaced.filter(isRecentlyDeleted).length,
    overwrittenCount: copies.length,
  };
}
