// docs/backup-format.md describes this layout.
export const BACKUP_FILE_EXTENSION = '.winejournal';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const CHECKSUMS_ENTRY_NAME = 'SHA256SUMS';

/** Import holds one entry in memory at a time, so these limits bound its memory. */
export const MAX_MANIFEST_BYTE_COUNT = 200_000_000;
export const MAX_PHOTO_BYTE_COUNT = 50_000_000;

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
