import { getPhotoName } from './cloudFileNames';
import { getSyncedPhotoIds } from './planPhotos';
import type { SyncContext } from './syncContext';
import { updateSyncState } from './syncState';

/**
 * Removes outdated changesets and released photos from iCloud, and with them all purged content.
 * Call it only for a settled `ChangesetPlan`: this device's changeset then replaces them.
 */
export async function deleteObsoleteFiles(
  { journal, cloud }: SyncContext,
  changesetNames: ReadonlySet<string>,
  photoIds: ReadonlySet<string>,
): Promise<void> {
  for (const name of changesetNames) await cloud.deleteFile(name);
  for (const photoId of photoIds) {
    // An import may have restored the photo since the plan was made.
    if (!getSyncedPhotoIds(journal).has(photoId)) await cloud.deleteFile(getPhotoName(photoId));
  }
  await updateSyncState(journal, ({ mergedVersions, trackedPhotoIds }) => ({
    mergedVersions: Object.fromEntries(
      Object.entries(mergedVersions).filter(([name]) => !changesetNames.has(name)),
    ),
    trackedPhotoIds: trackedPhotoIds.filter((photoId) => !photoIds.has(photoId)),
  }));
}
