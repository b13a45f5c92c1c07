import type { JournalRecords } from '../domain/journalRecords';
import { mergeRecords } from '../domain/mergeRecords';
import type { CloudFile } from '../services/cloudStorage';
import type { Journal } from '../store/Journal';
import { getJournalRecords, putJournalRecords } from '../store/journalRecords';
import { decodeChangeset } from './changesetFormat';
import { countRecords, getJournalVersion } from './getJournalVersion';
import { listPhotoIds } from './planPhotos';
import { runWithStagingFile } from './stagingFiles';
import type { SyncContext } from './syncContext';
import { supersedeOwnChangeset } from './syncState';
import { SYNC_STATE } from './syncValues';

function readCloudFile(context: SyncContext, name: string): Promise<Uint8Array> {
  return runWithStagingFile(context, async (stagingUri) => {
    await context.cloud.copyFromCloud(name, stagingUri);
    return context.fileSystem.readFile(stagingUri);
  });
}

/** One transaction stores the records and marks the file as merged. */
function commitMerge(journal: Journal, name: string, incoming: JournalRecords): Promise<void> {
  return journal.runCommand((transaction) => {
    const changes = mergeRecords(getJournalRecords(journal.records), incoming);
    putJournalRecords(transaction, changes);
    const state = journal.records.getValue(SYNC_STATE);
    // The winner of a tie on `updatedAt` changes the journal without changing its version.
    const versions =
      countRecords(changes) > 0 ? supersedeOwnChangeset(state) : state.mergedVersions;
    transaction.setValue(SYNC_STATE, {
      ...state,
      mergedVersions: { ...versions, [name]: getJournalVersion(incoming) },
      // Includes the photos of losing versions, which the journal never references.
      trackedPhotoIds: [...new Set([...state.trackedPhotoIds, ...listPhotoIds(incoming.moments)])],
    });
  });
}

/** Merges `file` into the journal. An unreadable one goes to `fileFailures` and changes nothing. */
export function mergeChangeset(context: SyncContext, file: CloudFile): Promise<void> {
  const { journal, fileFailures } = context;
  return fileFailures.attemptTransfer(file, async () => {
    const changeset = decodeChangeset(await readCloudFile(context, file.name));
    if (changeset.kind === 'valid') await commitMerge(journal, file.name, changeset.records);
    else fileFailures.setReason(file, changeset.kind);
  });
}
