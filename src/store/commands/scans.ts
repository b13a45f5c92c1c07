import { MAX_SCAN_COUNT, type Scan } from '../../domain/scan/scan';
import { compareText } from '../../domain/text';
import type { Journal } from '../Journal';

/** The picker's temporary file for a page that `Scan.photos` newly references. */
export interface PageFile {
  photoId: string;
  sourceUri: string;
}

export function sortNewestFirst(scans: readonly Scan[]): Scan[] {
  return [...scans].sort((first, second) => compareText(second.createdAt, first.createdAt));
}

/** Creates or replaces `scan`, and removes the oldest scans beyond `MAX_SCAN_COUNT`. */
export function saveScan(journal: Journal, scan: Scan, pageFile?: PageFile): Promise<void> {
  return journal.runCommand((transaction) => {
    if (pageFile !== undefined) {
      transaction.addPhoto({ ...pageFile, directory: journal.scanPhotos, mode: 'move' });
    }
    // Review also saves when it opens and closes, usually with nothing changed.
    const storedScan = journal.records.getRecord('scans', scan.id);
    if (JSON.stringify(scan) === JSON.stringify(storedScan)) return;
    transaction.putRecord('scans', scan);

    const otherScans = journal.records.getRecords('scans').filter(({ id }) => id !== scan.id);
    for (const { id } of sortNewestFirst(otherScans).slice(MAX_SCAN_COUNT - 1)) {
      transaction.removeRecord('scans', id);
    }
  });
}

/** Deletes the scans with their photos. */
export function deleteScans(journal: Journal, scans: readonly Scan[]): Promise<void> {
  return journal.runCommand((transaction) => {
    for (const { id } of scans) transaction.removeRecord('scans', id);
  });
}
