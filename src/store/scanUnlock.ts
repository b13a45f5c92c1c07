import { SCAN_UNLOCK_THRESHOLD } from '../domain/scan/scan';
import { isActiveRecord } from '../domain/syncedRecord';
import type { RecordReader } from './RecordStore';
import { SCAN_UNLOCKED_AT } from './storedValues';
import type { Transaction } from './Transaction';

/** Adds the unlock to a `transaction` that leaves the journal with enough active moments. */
export function recordScanUnlock(records: RecordReader, transaction: Transaction): void {
  const pendingMoments = transaction.getPendingRecords('moments');
  const isUnlocked =
    records.getValue(SCAN_UNLOCKED_AT) !== undefined ||
    transaction.getPendingRecords('values').has(SCAN_UNLOCKED_AT.key);
  if (isUnlocked || pendingMoments.size === 0) return;

  const unchanged = records.getActiveMoments().filter((moment) => !pendingMoments.has(moment.id));
  const written = [...pendingMoments.values()].filter((record) => record && isActiveRecord(record));
  if (unchanged.length + written.length >= SCAN_UNLOCK_THRESHOLD) {
    transaction.setValue(SCAN_UNLOCKED_AT, transaction.now);
  }
}
