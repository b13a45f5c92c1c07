import type { CloudFile } from '../services/cloudStorage';
import { getJournalRecords } from '../store/journalRecords';
import { copyPhotos } from './copyPhotos';
import { deleteObsoleteFiles } from './deleteObsoleteFiles';
import { countRecords } from './getJournalVersion';
import { mergeChangeset } from './mergeChangeset';
import { planChangesets, type ChangesetPlan } from './planChangesets';
import { planPhotos, type PhotoPlan } from './planPhotos';
import { deleteStagingFiles } from './stagingFiles';
import type { SyncContext } from './syncContext';
import { acceptAccount, updateSyncState } from './syncState';
import { getSyncStatus, type SyncProblem, type SyncStatus } from './syncStatus';
import { SYNC_STATE } from './syncValues';
import { writeChangeset } from './writeChangeset';

async function checkAccount({ journal, cloud }: SyncContext): Promise<SyncProblem | undefined> {
  const accountId = await cloud.getAccountId();
  const acceptedAccountId = journal.records.getValue(SYNC_STATE).accountId;
  if (accountId !== undefined && accountId === acceptedAccountId) return undefined;

  cloud.clearPendingRequests();
  if (accountId === undefined) return { kind: 'signedOut' };
  const hasRecords = countRecords(getJournalRecords(journal.records)) > 0;
  if (acceptedAccountId !== undefined && hasRecords) return { kind: 'accountChanged', accountId };
  await acceptAccount(journal, accountId);
  return undefined;
}

/** Returns the most urgent work that does not have to wait for the system, if there is any. */
function selectStep(
  context: SyncContext,
  changesets: ChangesetPlan,
  photos: PhotoPlan,
): (() => Promise<void>) | undefined {
  // This comes first because a merge can release a photo, which must be tracked by then.
  if (photos.untrackedIds.length > 0) {
    return () =>
      updateSyncState(context.journal, ({ trackedPhotoIds }) => ({
        trackedPhotoIds: [...trackedPhotoIds, ...photos.untrackedIds],
      }));
  }
  const [fileToMerge] = changesets.filesToMerge;
  if (fileToMerge) return () => mergeChangeset(context, fileToMerge);
  if (changesets.isWriteRequired) return () => writeChangeset(context, changesets.ownFile);
  if (photos.idsToUpload.length + photos.photosToImport.length > 0) {
    return () => copyPhotos(context, photos);
  }
  if (changesets.isSettled && changesets.outdatedNames.length + photos.releasedIds.length > 0) {
    return () =>
      deleteObsoleteFiles(context, new Set(changesets.outdatedNames), new Set(photos.releasedIds));
  }
  return undefined;
}

/** A name always has the same content, so a conflict version holds nothing to merge. */
async function discardConflicts({ cloud }: SyncContext, files: CloudFile[]): Promise<void> {
  for (const { name, hasConflicts } of files) {
    if (hasConflicts) await cloud.discardConflicts(name);
  }
}

/**
 * Compares iCloud with the journal, reports the status and performs one step, until only the
 * system's transfers remain. A pass can fail anywhere: the next one starts from what is stored.
 */
export async function runSyncPass(
  context: SyncContext,
  reportStatus: (status: SyncStatus, hasStep?: boolean) => void,
): Promise<void> {
  const accountProblem = await checkAccount(context);
  if (accountProblem) return reportStatus(accountProblem);

  await deleteStagingFiles(context);
  for (;;) {
    const files = await context.cloud.listFiles();
    const changesets = planChangesets(context, files);
    const photos = planPhotos(context, files);
    const runStep = selectStep(context, changesets, photos);
    reportStatus(getSyncStatus(changesets, photos), runStep !== undefined);
    await context.cloud.startDownloads(
      [...changesets.transferringFiles, ...photos.transferringFiles]
        .filter((file) => !file.isDownloaded)
        .map((file) => file.name),
    );
    if (runStep === undefined) return discardConflicts(context, files);
    await runStep();
  }
}
