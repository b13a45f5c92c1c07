import { SYNCED_TABLE_IDS, type JournalRecords } from '../domain/journalRecords';
import { hasContent } from '../domain/moment';

export type JournalVersion = string;

export function countRecords(records: JournalRecords): number {
  return SYNCED_TABLE_IDS.reduce((count, tableId) => count + records[tableId].length, 0);
}

/**
 * Distinguishes a journal from its earlier states and from the changesets merged into it, without
 * serializing it: records are never removed, an edit raises `updatedAt`, and a purge adds a
 * tombstone. Devices that hold the same records compute the same version.
 */
export function getJournalVersion(records: JournalRecords): JournalVersion {
  let updatedAtSumMs = 0n;
  for (const tableId of SYNCED_TABLE_IDS) {
    for (const { updatedAt } of records[tableId]) updatedAtSumMs += BigInt(Date.parse(updatedAt));
  }
  const tombstoneCount = records.moments.filter((record) => !hasContent(record)).length;
  return [countRecords(records), updatedAtSumMs, tombstoneCount, records.scanUnlockedAt].join('/');
}
