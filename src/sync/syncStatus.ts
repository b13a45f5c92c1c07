import type { ChangesetPlan } from './planChangesets';
import type { PhotoPlan } from './planPhotos';
import { SYNC_PROBLEM_TEXTS } from './syncProblemTexts';

/** A state that sync cannot leave by its own work. */
export type SyncProblem =
  | { kind: 'signedOut' | 'waiting' | 'cloudFull' | 'deviceFull' | 'newerFormat' | 'damaged' }
  | { kind: 'accountChanged'; accountId: string };

/** docs/sync.md defines each status. */
export type SyncStatus =
  | SyncProblem
  | { kind: 'off' | 'pending' | 'upToDate' }
  | { kind: 'syncing' | 'photosMissing'; photoCount: number };

export function isSyncProblem(status: SyncStatus): status is SyncProblem {
  return status.kind in SYNC_PROBLEM_TEXTS;
}

export function getSyncStatus(changesets: ChangesetPlan, photos: PhotoPlan): SyncStatus {
  const { failureReasons } = changesets;
  const transferErrors = [...changesets.transferringFiles, ...photos.transferringFiles].flatMap(
    (file) => file.transferError ?? [],
  );
  if (transferErrors.includes('quotaExceeded')) return { kind: 'cloudFull' };
  if (failureReasons.includes('newerFormat')) return { kind: 'newerFormat' };
  if (failureReasons.includes('damaged')) return { kind: 'damaged' };
  if (transferErrors.length + failureReasons.length + photos.failedCount > 0) {
    return { kind: 'waiting' };
  }

  const photoCount =
    photos.idsToUpload.length + photos.photosToImport.length + photos.transferringFiles.length;
  const changesetCount = changesets.filesToMerge.length + changesets.transferringFiles.length;
  if (changesets.isWriteRequired || changesetCount > 0 || photoCount > 0) {
    return { kind: 'syncing', photoCount };
  }
  if (photos.missingCount > 0) return { kind: 'photosMissing', photoCount: photos.missingCount };
  return { kind: 'upToDate' };
}
