import {
  getFirstImportedAt,
  getNextImportVersion,
  hasImportVersion,
} from '../domain/importVersion';
import type { LabelKind } from '../domain/label';
import { hasContent, type Moment } from '../domain/moment';
import { reviseRecord, type Timestamp } from '../domain/syncedRecord';
import type { Journal } from '../store/Journal';
import type { RecordReader } from '../store/RecordStore';
import { defineValue } from '../store/storedValues';
import type { Transaction } from '../store/Transaction';
import type { FormatId } from './formats/importFormat';

interface CommittedImport {
  formatId: FormatId;
  importedAt: Timestamp;
  /** The imported moments. Another `createdAt` means that an earlier import has replaced one. */
  createdAtByMomentId: Record<string, Timestamp>;
  createdLabelIds: Record<LabelKind, string[]>;
}

/** The import that this device can undo. */
export const LAST_IMPORT = defineValue<CommittedImport | undefined>('lastImport', undefined);

/** Returns the moments of the last import that nobody has edited or deleted. */
export function listUndoableMoments(records: RecordReader): Moment[] {
  const createdAtByMomentId = records.getValue(LAST_IMPORT)?.createdAtByMomentId ?? {};
  return Object.keys(createdAtByMomentId)
    .flatMap((id) => records.getActiveMoment(id) ?? [])
    .filter(
      (moment) => hasImportVersion(moment) && moment.createdAt === createdAtByMomentId[moment.id],
    );
}

/** Deletes the import's tags and people, unless they were renamed or a remaining moment has them. */
function deleteUnusedLabels(
  records: RecordReader,
  transaction: Transaction,
  { createdLabelIds, importedAt }: CommittedImport,
): void {
  const { now } = transaction;
  const removedMoments = transaction.getPendingRecords('moments');
  const usedIds = new Set(
    records
      .getRecords('moments')
      .filter(hasContent)
      .filter(({ id }) => !removedMoments.has(id))
      .flatMap(({ tagIds, personIds }) => [...tagIds, ...personIds]),
  );
  for (const kind of ['tags', 'people'] as const) {
    for (const id of createdLabelIds[kind]) {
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
