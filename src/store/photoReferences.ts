import type { RecordReader } from './RecordStore';
import type { AnyRecord } from './tables';
import type { Transaction } from './Transaction';

const PHOTO_TABLE_IDS = ['moments', 'drafts', 'scans'] as const;

function getPhotoIds(record: AnyRecord | undefined): string[] {
  return record !== undefined && 'photos' in record ? record.photos.map((photo) => photo.id) : [];
}

/** Returns the photo ids of every moment (Recently Deleted included), draft and scan. */
export function getReferencedPhotoIds(records: RecordReader): Set<string> {
  return new Set(
    PHOTO_TABLE_IDS.flatMap((tableId) => records.getRecords(tableId).flatMap(getPhotoIds)),
  );
}

/** Returns the photo ids that `transaction` removes from a record. Others may still hold them. */
export function getReleasedPhotoIds(records: RecordReader, transaction: Transaction): string[] {
  return PHOTO_TABLE_IDS.flatMap((tableId) =>
    [...transaction.getPendingRecords(tableId)].flatMap(([rowId, next]) =>
      getPhotoIds(records.getRecord(tableId, rowId)).filter(
        (photoId) => !getPhotoIds(next).includes(photoId),
      ),
    ),
  );
}
