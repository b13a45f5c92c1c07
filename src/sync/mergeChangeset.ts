import type { JournalRecords } from '../domain/journalRecords';
import { mergeRecords } from '../domain/mergeRecords';
import { collectPhotoIds } from '../domain/moment';
import type { CloudFile } from '../services/cloudStorage';
import type { Journal } from '../store/Journal';
import { getJournalRecords, putJournalRecords } from '../store/journalRecords';
import { decodeChangeset, type ValidChangeset } from './changesetFormat';
import { countRecords, getJournalVersion } from './getJournalVersion';
import { runWithStagingFile } from './stagingFiles';
import type { SyncContext } from './syncContext';
import { supersedeAllChangesets } from './syncState';
import { SUPERSEDED_VERSION, SYNC_STATE } from './syncValues';

function readCloudFile(context: SyncContext, name: string): Promise<Uint8Array> {
  return runWithStagingFile(context, async (stagingUri) => {
    await context.cloud.copyFromCloud(name, stagingUri);
    return context.fileSystem.readFile(stagingUri);
  });
}

/** True if `local` holds a record that `changeset` lacks, or has in a losing version. */
function isOutdated({ records, identicalMoments }: ValidChangeset, local: JournalRecords): boolean {
  const identicalIds = new Set(identicalMoments.map(({ id }) => id));
  const moments = local.moments.filter(({ id }) => !identicalIds.has(id));
  return countRecords(mergeRecords(records, { ...local, moments })) > 0;
}

/** One transaction stores the records and marks the file as merged. */
function commitMerge(journal: Journal, name: string, changeset: ValidChangeset): Promise<void> {
  const { records, identicalMoments } = changeset;
  const moments = [...identicalMoments, ...records.moments];
  return journal.runCommand((transaction) => {
    const local = getJournalRecords(journal.records);
    const changes = mergeRecords(local, records);
    putJournalRecords(transaction, changes);

    // Versions do not reveal who lost a tie on `updatedAt`, so a losing side is marked explicitly.
    const state = journal.records.getValue(SYNC_STATE);
    const versions =
      countRecords(changes) > 0 ? supersedeAllChangesets(state) : state.mergedVersions;
    const version = isOutdated(changeset, local)
      ? SUPERSEDED_VERSION
      : getJournalVersion({ ...records, moments });
    transaction.setValue(SYNC_STATE, {
      ...state,
      mergedVersions: { ...versions, [name]: version },
      // Includes the photos of losing versions, which the journal never references.
      trackedPhotoIds: [...new Set([...state.trackedPhotoIds, ...collectPhotoIds(moments)])],
    });
  });
}

/** Merges `file` into the journal. An unreadable one goes to `fileFailures` and changes nothing. */
export function mergeChangeset(context: SyncContext, file: CloudFile): Promise<void> {
  const { journal, fileFailures } = context;
  return fileFailures.attemptTransfer(file, async () => {
    const bytes = await readCloudFile(context, file.name);
    const changeset = decodeChangeset(bytes, (id) => journal.records.getRecord('moments', id));
    if (changeset.kind === 'valid') await commitMerge(journal, file.name, changeset);
    else fileFailures.setReason(file, changeset.kind);
  });
}
