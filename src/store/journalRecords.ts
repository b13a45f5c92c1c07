import { SYNCED_TABLE_IDS, type JournalRecords } from '../domain/journalRecords';
import type { RecordReader } from './RecordStore';
import { SCAN_UNLOCKED_AT } from './storedValues';
import type { Transaction } from './Transaction';

export function getJournalRecords(records: RecordReader): JournalRecords {
  return {
    moments: records.getRecords('moments'),
    tags: records.getRecords('tags'),
    people: records.getRecords('people'),
    presets: records.getRecords('presets'),
    scanUnlockedAt: records.getValue(SCAN_UNLOCKED_AT),
  };
}

/** Writes `changes` as they are. Pass the result of `mergeRecords` to merge. */
export function putJournalRecords(transaction: Transaction, changes: JournalRecords): void {
  for (const tableId of SYNCED_TABLE_IDS) {
    for (const record of changes[tableId]) transaction.putRecord(tableId, record);
  }
  if (changes.scanUnlockedAt !== undefined) {
    transaction.setValue(SCAN_UNLOCKED_AT, changes.scanUnlockedAt);
  }
}
