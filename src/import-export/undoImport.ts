import {
  getFirstImportedAt,
  getNextImportVersion,
  hasImportVersion,
} from '../domain/importVersion';
import type { LabelKind } from '../domain/label';
import { collectLabelIds, type Moment } from '../domain/moment';
import { reviseRecord, type Timestamp } from '../domain/syncedRecord';
import type { Journal } from '../store/Journal';
import type { RecordReader } from '../store/RecordStore';
import { defineValue } from '../store/storedValues';
import type { Transaction } from '../store/Transaction';
import type { FormatId } from './formats/importFormat';

interface CommittedImport {
  formatId: FormatId;
  importedAt: Timestamp;
  createdIds: Record<'moments' | LabelKind, string[]>;
  /** A moment with any other `createdAt` has been replaced by another device's earlier import. */
  createdAtValues: Timestamp[];
}

/** The import that this device can undo. */
export const LAST_IMPORT = defineValue<CommittedImport | undefined>('lastImport', undefined);

/** Returns the moments of the last import that nobody has edited or deleted. */
export function listUndoableMoments(records: RecordReader): Moment[] {
  const lastImport = records.getValue(LAST_IMPORT);
  if (lastImport === undefined) return [];
  return lastImport.createdIds.moments
    .flatMap((id) => records.getActiveMoment(id) ?? [])
    .filter(
      (moment) => hasImportVersion(moment) && lastImport.createdAtValues.includes(moment.createdAt),
    );
}

/** Deletes the import's tags and people, unless they were renamed or a remaining moment has them. */
function deleteUnusedLabels(
  records: RecordReader,
  transaction: Transaction,
  { createdIds, importedAt }: CommittedImport,
): void {
  const { now } = transaction;
  const removedMoments = transaction.getPendingRecords('moments');
  const usedIds = collectLabelIds(
    records.getRecords('moments').filter(({ id }) => !removedMoments.has(id)),
  );
  for (const kind of ['tags', 'people'] as const) {
    for (const id of createdIds[kind]) {
      const label = records.getRecord(kind, id);
      if (label?.updatedAt === importedAt && !usedIds.has(id)) {
        transaction.putRecord(kind, reviseRecord(label, { deletedAt: now }, now));
      }
    }
  }
}

/** Removes `listUndoableMoments`, bypassing Recently Deleted, and resolves to their count. */
export function undoImport(journal: Journal): Promise<number> {
  return journal.runCommand((transaction) => {
    const lastImport = journal.records.getValue(LAST_IMPORT);
    if (lastImport === undefined) return 0;

    const moments = listUndoableMoments(journal.records);
    for (const moment of moments) {
      transaction.putRecord('moments', {
        id: moment.id,
        updatedAt: getNextImportVersion(moment),
        deletedAt: getFirstImportedAt(moment),
      });
    }
    deleteUnusedLabels(journal.records, transaction, lastImport);
    transaction.setValue(LAST_IMPORT, undefined);
    return moments.length;
  });
}
