import {
  getFirstImportedAt,
  getNextImportVersion,
  hasImportVersion,
} from '../domain/importVersion';
import { isActiveMoment, type Moment } from '../domain/moment';
import { assertValidMoment } from '../domain/recordSchemas';
import type { Timestamp } from '../domain/syncedRecord';
import { createLabelResolver } from '../store/commands/labels';
import type { Journal } from '../store/Journal';
import type { RecordReader } from '../store/RecordStore';
import type { FormatId } from './formats/importFormat';
import type { ImportPlan, SkipReason } from './planImport';
import { LAST_IMPORT } from './undoImport';

function getJournalSkipReason(records: RecordReader, momentId: string): SkipReason | undefined {
  const record = records.getRecord('moments', momentId);
  if (record === undefined) return undefined;
  if (isActiveMoment(record)) return 'in_journal';
  // What an undo removed can return; what the drinker deleted cannot.
  return hasImportVersion(record) ? undefined : 'deleted';
}

/** Moves the entries that the journal holds, or that the drinker deleted, to the skipped rows. */
export function excludeJournalMoments(plan: ImportPlan, records: RecordReader): ImportPlan {
  const result: ImportPlan = { entries: [], skippedRows: [...plan.skippedRows] };
  for (const entry of plan.entries) {
    const { rowNumber, moment } = entry;
    const reason = getJournalSkipReason(records, moment.id);
    if (reason === undefined) result.entries.push(entry);
    else result.skippedRows.push({ rowNumber, reason, name: moment.name });
  }
  return result;
}

/** Adds the new moments of `plan` in one transaction, and resolves to their count. */
export function commitImport(
  journal: Journal,
  formatId: FormatId,
  plan: ImportPlan,
): Promise<number> {
  return journal.runCommand((transaction) => {
    const { entries } = excludeJournalMoments(plan, journal.records);
    if (entries.length === 0) return 0;

    const resolveTag = createLabelResolver(journal, transaction, 'tags');
    const resolvePerson = createLabelResolver(journal, transaction, 'people');
    const createdAtValues = new Set<Timestamp>();
    for (const entry of entries) {
      const undone = journal.records.getRecord('moments', entry.moment.id);
      const moment: Moment = {
        ...entry.moment,
        tagIds: [...new Set(entry.tags.map(resolveTag))],
        personIds: [...new Set(entry.people.map(resolvePerson))],
        createdAt: undone === undefined ? transaction.now : getFirstImportedAt(undone),
        updatedAt: getNextImportVersion(undone),
      };
      assertValidMoment(moment);
      transaction.putRecord('moments', moment);
      createdAtValues.add(moment.createdAt);
    }
    transaction.setValue(LAST_IMPORT, {
      formatId,
      importedAt: transaction.now,
      createdAtValues: [...createdAtValues],
      createdIds: {
        moments: [...transaction.getPendingRecords('moments').keys()],
        tags: [...transaction.getPendingRecords('tags').keys()],
        people: [...transaction.getPendingRecords('people').keys()],
      },
    });
    return entries.length;
  });
}
