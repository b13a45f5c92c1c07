import {
  getLabelKey,
  MAX_LABEL_LENGTH,
  type LabelKind,
  type LabelRecord,
} from '../../domain/label';
import { parseName } from '../../domain/parseName';
import { reviseRecord } from '../../domain/syncedRecord';
import type { Journal } from '../Journal';
import { getLabelDirectory } from '../labelDirectories';
import type { Transaction } from '../Transaction';

/** Returns a function that maps a label's text to its id, and creates it in `transaction` if new. */
export function createLabelResolver(
  journal: Journal,
  transaction: Transaction,
  kind: LabelKind,
): (text: string) => string {
  const directory = getLabelDirectory(journal.records, kind);
  const createdIdsByKey = new Map<string, string>();
  return (text) => {
    const label = parseName(text, MAX_LABEL_LENGTH[kind]);
    const existingId = directory.findByText(label)?.id ?? createdIdsByKey.get(getLabelKey(label));
    if (existingId !== undefined) return existingId;

    const id = journal.createId();
    createdIdsByKey.set(getLabelKey(label), id);
    transaction.putRecord(kind, { id, label, updatedAt: transaction.now });
    return id;
  };
}

/** Returns every record that is read as the same label as `labelId`. */
function getJoinedRecords(journal: Journal, kind: LabelKind, labelId: string): LabelRecord[] {
  const recordIds = getLabelDirectory(journal.records, kind).findById(labelId)?.recordIds ?? [];
  return journal.records.getRecords(kind).filter((record) => recordIds.includes(record.id));
}

/** Renaming a label to the text of another joins the two. */
export function renameLabel(
  journal: Journal,
  kind: LabelKind,
  labelId: string,
  text: string,
): Promise<void> {
  return journal.runCommand((transaction) => {
    const label = parseName(text, MAX_LABEL_LENGTH[kind]);
    for (const record of getJoinedRecords(journal, kind, labelId)) {
      transaction.putRecord(kind, reviseRecord(record, { label }, transaction.now));
    }
  });
}

/** Rewrites no moment, which could overwrite another device's edit: readers skip deleted ids. */
export function deleteLabel(journal: Journal, kind: LabelKind, labelId: string): Promise<void> {
  return journal.runCommand((transaction) => {
    const { now } = transaction;
    for (const record of getJoinedRecords(journal, kind, labelId)) {
      transaction.putRecord(kind, reviseRecord(record, { deletedAt: now }, now));
    }
  });
}
