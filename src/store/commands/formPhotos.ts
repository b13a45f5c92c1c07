import type { FormPhoto } from '../../domain/capture/momentForm';
import type { Photo } from '../../domain/moment';
import type { Journal } from '../Journal';
import type { Transaction } from '../Transaction';

/** Copies newly picked photos with `transaction`, and returns `photos` as a record stores them. */
export function storeFormPhotos(
  journal: Journal,
  transaction: Transaction,
  photos: FormPhoto[],
): Photo[] {
  for (const { id: photoId, sourceUri } of photos) {
    if (sourceUri === undefined) continue;
    transaction.addPhoto({ directory: journal.momentPhotos, photoId, sourceUri, mode: 'copy' });
  }
  return photos.map(({ id, width, height }) => ({ id, width, height }));
}
