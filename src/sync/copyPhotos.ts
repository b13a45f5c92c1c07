import type { CloudFile } from '../services/cloudStorage';
import { getPhotoName } from './cloudFileNames';
import { getSyncedPhotoIds, type PhotoPlan } from './planPhotos';
import { runWithStagingFile } from './stagingFiles';
import type { SyncContext } from './syncContext';

/** Between batches, the status advances and new records go first. */
export const PHOTO_BATCH_SIZE = 50;

async function uploadPhoto({ journal, cloud }: SyncContext, photoId: string): Promise<void> {
  // A command may have removed the photo since the plan was made.
  if (!journal.momentPhotos.hasPhoto(photoId)) return;
  await cloud.copyToCloud(journal.momentPhotos.getPhotoUri(photoId), getPhotoName(photoId));
}

/** Copies outside the journal's write queue, which then only renames the file. */
function importPhoto(context: SyncContext, photoId: string, file: CloudFile): Promise<void> {
  const { journal, cloud, fileSystem } = context;
  return runWithStagingFile(context, async (sourceUri) => {
    await cloud.copyFromCloud(file.name, sourceUri);
    const byteCount = fileSystem.getFileSize(sourceUri);
    if (file.byteCount !== undefined && byteCount !== file.byteCount) {
      throw new Error(`Copied ${byteCount} of the ${file.byteCount} bytes of ${file.name}`);
    }
    await journal.runCommand((transaction) => {
      if (!getSyncedPhotoIds(journal).has(photoId)) return;
      transaction.addPhoto({ directory: journal.momentPhotos, photoId, sourceUri, mode: 'move' });
    });
  });
}

/** Copies one batch of photos in each direction. */
export async function copyPhotos(context: SyncContext, plan: PhotoPlan): Promise<void> {
  for (const photoId of plan.idsToUpload.slice(0, PHOTO_BATCH_SIZE)) {
    const file = { name: getPhotoName(photoId) };
    await context.fileFailures.attemptTransfer(file, () => uploadPhoto(context, photoId));
  }
  for (const { photoId, file } of plan.photosToImport.slice(0, PHOTO_BATCH_SIZE)) {
    await context.fileFailures.attemptTransfer(file, () => importPhoto(context, photoId, file));
  }
}
