import { collectPhotoIds, type MomentRecord } from '../domain/moment';
import type { CloudFile } from '../services/cloudStorage';
import type { Journal } from '../store/Journal';
import { getPhotoName } from './cloudFileNames';
import type { SyncContext } from './syncContext';
import { SYNC_STATE } from './syncValues';

/** How the photos in iCloud differ from those that the journal's moments reference. */
export interface PhotoPlan {
  /** Referenced, and absent from `trackedPhotoIds`. */
  untrackedIds: string[];
  /** Tracked, and no longer referenced. */
  releasedIds: string[];
  idsToUpload: string[];
  /** Downloaded by the system, and not in the journal's directory yet. */
  photosToImport: { photoId: string; file: CloudFile }[];
  /** Waiting for the system to upload or download them. */
  transferringFiles: CloudFile[];
  /** Neither on this device nor in iCloud. */
  missingCount: number;
  failedCount: number;
}

const photoIdsBySnapshot = new WeakMap<readonly MomentRecord[], ReadonlySet<string>>();

/** Includes Recently Deleted. The photos of drafts and scans never sync. */
export function getSyncedPhotoIds(journal: Journal): ReadonlySet<string> {
  const moments = journal.records.getRecords('moments');
  const photoIds = photoIdsBySnapshot.get(moments) ?? collectPhotoIds(moments);
  photoIdsBySnapshot.set(moments, photoIds);
  return photoIds;
}

export function planPhotos({ journal, fileFailures }: SyncContext, files: CloudFile[]): PhotoPlan {
  const filesByName = new Map(files.map((file) => [file.name, file]));
  const referencedIds = getSyncedPhotoIds(journal);
  const trackedIds = new Set(journal.records.getValue(SYNC_STATE).trackedPhotoIds);
  const plan: PhotoPlan = {
    untrackedIds: [...referencedIds].filter((photoId) => !trackedIds.has(photoId)),
    releasedIds: [...trackedIds].filter((photoId) => !referencedIds.has(photoId)),
    idsToUpload: [],
    photosToImport: [],
    transferringFiles: [],
    missingCount: 0,
    failedCount: 0,
  };
  for (const photoId of referencedIds) {
    const name = getPhotoName(photoId);
    const file = filesByName.get(name);
    if (fileFailures.getReason(file ?? { name })) {
      plan.failedCount += 1;
    } else if (journal.momentPhotos.hasPhoto(photoId)) {
      if (file === undefined) plan.idsToUpload.push(photoId);
      else if (!file.isUploaded) plan.transferringFiles.push(file);
    } else if (file === undefined) {
      plan.missingCount += 1;
    } else if (file.isDownloaded) {
      plan.photosToImport.push({ photoId, file });
    } else {
      plan.transferringFiles.push(file);
    }
  }
  return plan;
}
