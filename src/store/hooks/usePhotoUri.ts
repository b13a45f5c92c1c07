import { useSyncExternalStore } from 'react';
import type { Photo } from '../../domain/moment';
import type { PhotoDirectory } from '../PhotoDirectory';

/** Returns the file URI of `photo`, or `undefined` while the file is not on this device. */
export function usePhotoUri(
  directory: PhotoDirectory,
  photo: Photo | undefined,
): string | undefined {
  return useSyncExternalStore(directory.subscribe, () =>
    photo !== undefined && directory.hasPhoto(photo.id)
      ? directory.getPhotoUri(photo.id)
      : undefined,
  );
}
