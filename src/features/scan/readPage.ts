import { DrinkIndex } from '../../domain/matching/DrinkIndex';
import { MAX_SCAN_LINE_COUNT, type Scan } from '../../domain/scan/scan';
import { ScanLimitError, setScanPage } from '../../domain/scan/setScanPage';
import { StorageFullError } from '../../services/errors';
import type { Services } from '../../services/services';
import { saveScan } from '../../store/commands/scans';
import type { Journal } from '../../store/Journal';
import { STORAGE_FULL_ERROR, type ErrorDescription } from '../../ui/writeErrors';

interface PageRequest {
  scan: Scan;
  pageIndex: number;
  /** The picker's temporary file, which is consumed. */
  imageUri: string;
}

/** Reads a photo into a page of the scan, and stores and returns the resulting scan. */
export async function readPage(
  journal: Journal,
  { fileSystem, textRecognizer }: Pick<Services, 'fileSystem' | 'textRecognizer'>,
  { scan, pageIndex, imageUri }: PageRequest,
): Promise<Scan> {
  try {
    const photoId = journal.createId();
    const nextScan = setScanPage(
      scan,
      { pageIndex, photoId, recognizedPage: await textRecognizer.recognizeText(imageUri) },
      {
        createId: () => journal.createId(),
        isKnownDrinkName: (text) => journal.records.getIndex(DrinkIndex).hasDrinkNamed(text),
      },
    );
    await saveScan(journal, nextScan, { photoId, sourceUri: imageUri });
    return nextScan;
  } finally {
    await fileSystem.deleteFile(imageUri);
  }
}

export function describeReadError(error: unknown): ErrorDescription {
  if (error instanceof StorageFullError) return STORAGE_FULL_ERROR;
  if (error instanceof ScanLimitError) {
    return {
      title: 'That’s too much text for one scan',
      message: `A scan holds up to ${MAX_SCAN_LINE_COUNT.toLocaleString()} lines. Photograph a smaller part of the list.`,
    };
  }
  return {
    title: 'That photo couldn’t be read',
    message: 'Try again with the list flat, in focus and well lit.',
  };
}
