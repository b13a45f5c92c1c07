import type { CloudFile } from '../services/cloudStorage';
import { getJournalRecords } from '../store/journalRecords';
import { encodeChangeset } from './changesetFormat';
import { getChangesetName } from './cloudFileNames';
import { getJournalVersion } from './getJournalVersion';
import { runWithStagingFile } from './stagingFiles';
import type { SyncContext } from './syncContext';
import { supersedeOwnChangeset, updateSyncState } from './syncState';
import { SYNC_STATE } from './syncValues';

/** Writes the whole journal as this device's changeset. `previousFile` is its last one, if listed. */
export async function writeChangeset(
  context: SyncContext,
  previousFile: CloudFile | undefined,
): Promise<void> {
  const { journal, cloud, fileSystem } = context;
  const records = getJournalRecords(journal.records);
  const version = getJournalVersion(records);
  const bytes = encodeChangeset(records);
  const { ownChangeset, mergedVersions } = journal.records.getValue(SYNC_STATE);
  // An unchanged file that is missing keeps its name, so a lagging listing cannot multiply it.
  const isRepeat = ownChangeset && !previousFile && mergedVersions[ownChangeset.name] === version;
  const name = isRepeat ? ownChangeset.name : getChangesetName(journal.createId());

  await runWithStagingFile(context, async (stagingUri) => {
    await fileSystem.writeFile(stagingUri, bytes);
    await cloud.copyToCloud(stagingUri, name);
  });
  await updateSyncState(journal, (state) => ({
    ownChangeset: { name, byteCount: bytes.length },
    mergedVersions: { ...supersedeOwnChangeset(state), [name]: version },
  }));
  // Otherwise each offline save would leave another copy of the journal waiting for upload.
  if (previousFile?.isUploaded === false) await cloud.deleteFile(previousFile.name);
}
