import type { JournalRecords } from '../domain/journalRecords';
import { mergeRecords } from '../domain/mergeRecords';
import { hasContent, type MomentRecord } from '../domain/moment';
import { isActiveRecord, type Timestamp } from '../domain/syncedRecord';
import { hasSameContent, indexById } from './compareRecords';

/** The counts are of moments. */
export interface MergePlan {
  mode: 'merge';
  changes: JournalRecords;
  addedCount: number;
  updatedCount: number;
  /** Deleted in the backup after their last edit here. They move to Recently Deleted. */
  removedCount: number;
  /** Deleted here after their last edit in the backup. They stay deleted. */
  skippedCount: number;
}

/** Turns a winning tombstone into a move to Recently Deleted, so that a merge purges nothing. */
function retainContent(
  winner: MomentRecord,
  local: MomentRecord | undefined,
  now: Timestamp,
): MomentRecord {
  if (hasContent(winner) || local === undefined || !hasContent(local)) return winner;
  return { ...local, updatedAt: winner.updatedAt, deletedAt: local.deletedAt ?? now };
}

/** Returns what to store to combine `backup` with `local`: the newest `updatedAt` wins. */
export function planMerge(
  local: JournalRecords,
  backup: JournalRecords,
  now: Timestamp,
): MergePlan {
  const winners = mergeRecords(local, backup);
  const winnersById = indexById(winners.moments);
  const localById = indexById(local.moments);
  const activeById = indexById(local.moments.filter(isActiveRecord));

  const counts = { addedCount: 0, updatedCount: 0, removedCount: 0, skippedCount: 0 };
  for (const incoming of backup.moments) {
    const active = activeById.get(incoming.id);
    const winner = winnersById.get(incoming.id);
    if (!isActiveRecord(incoming)) {
      if (active && winner && !isActiveRecord(winner)) counts.removedCount += 1;
    } else if (active === undefined) {
      counts[winner ? 'addedCount' : 'skippedCount'] += 1;
    } else if (winner && !hasSameContent(active, winner)) {
      counts.updatedCount += 1;
    }
  }

  const moments = winners.moments.map((winner) =>
    retainContent(winner, localById.get(winner.id), now),
  );
  return { mode: 'merge', changes: { ...winners, moments }, ...counts };
}
