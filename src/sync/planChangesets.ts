import type { CloudFile } from '../services/cloudStorage';
import { getJournalRecords } from '../store/journalRecords';
import { isChangesetName } from './cloudFileNames';
import type { FailureReason } from './FileFailures';
import { countRecords, getJournalVersion } from './getJournalVersion';
import type { SyncContext } from './syncContext';
import { SYNC_STATE } from './syncValues';

/** How the changesets in iCloud differ from the journal. */
export interface ChangesetPlan {
  /** Downloaded, and not merged yet. */
  filesToMerge: CloudFile[];
  /** Waiting for the system to upload or download them. */
  transferringFiles: CloudFile[];
  failureReasons: FailureReason[];
  /** This device's changeset, if iCloud lists it. */
  ownFile: CloudFile | undefined;
  /** True if this device's changeset is outdated, missing or truncated. */
  isWriteRequired: boolean;
  /** Merged changesets that lack something which the journal holds. */
  outdatedNames: string[];
  /** True if the journal includes every changeset, and iCloud's servers hold the whole journal. */
  isSettled: boolean;
}

export function planChangesets(
  { journal, fileFailures }: SyncContext,
  files: CloudFile[],
): ChangesetPlan {
  const { ownChangeset, mergedVersions } = journal.records.getValue(SYNC_STATE);
  const records = getJournalRecords(journal.records);
  const version = getJournalVersion(records);
  const ownFile = files.find(({ name }) => name === ownChangeset?.name);
  const unmergedFiles = files.filter(
    ({ name }) => isChangesetName(name) && !(name in mergedVersions),
  );

  function checkWriteRequired(): boolean {
    if (countRecords(records) === 0) return false;
    if (ownChangeset === undefined || mergedVersions[ownChangeset.name] !== version) return true;
    // The writer of an unmerged changeset may have deleted this one as outdated, and would again.
    if (ownFile === undefined) return unmergedFiles.length === 0;
    return ownFile.byteCount !== undefined && ownFile.byteCount !== ownChangeset.byteCount;
  }

  const isWriteRequired = checkWriteRequired();
  return {
    filesToMerge: unmergedFiles.filter(
      (file) => file.isDownloaded && !fileFailures.getReason(file),
    ),
    transferringFiles: [
      ...unmergedFiles.filter((file) => !file.isDownloaded),
      ...(ownFile?.isUploaded === false ? [ownFile] : []),
    ],
    failureReasons: unmergedFiles.flatMap((file) => fileFailures.getReason(file) ?? []),
    ownFile,
    isWriteRequired,
    outdatedNames: Object.keys(mergedVersions).filter((name) => mergedVersions[name] !== version),
    isSettled: unmergedFiles.length === 0 && !isWriteRequired && ownFile?.isUploaded === true,
  };
}
