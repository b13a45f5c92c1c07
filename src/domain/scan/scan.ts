import type { Drink } from '../drink';
import type { LocalDate } from '../localTime';
import type { Photo } from '../moment';
import type { Frame } from '../recognizedPage';
import type { Timestamp } from '../syncedRecord';

export const SCAN_UNLOCK_THRESHOLD = 10;
export const MAX_SCAN_COUNT = 20;
export const MAX_SCAN_LINE_COUNT = 1000;

/** The result of matching one line. It is stored, so a reopened scan shows what it showed then. */
export type LineVerdict = {
  /** The fields that logging this line saves. */
  drink: Drink;
  price?: string;
} & (
  | {
      bucket: 'had';
      matchedMomentId: string;
      momentCount: number;
      rating?: number;
      lastDate?: LocalDate;
    }
  | { bucket: 'match'; fitScore: number; likedFeatureCount?: number; reason: string }
  | { bucket: 'new'; knownProducer?: string }
);

export const BUCKETS = ['had', 'match', 'new'] as const;

export type Bucket = (typeof BUCKETS)[number];

export interface ScanLine {
  id: string;
  /** As read from the photo; empty for a line that the drinker added. */
  rawText: string;
  editedText: string;
  /** A catalog name that the drinker has not yet accepted or dismissed. */
  refinedText?: string;
  /** The heading and continuation text. */
  detail?: string;
  price?: string;
  /** An index into `Scan.photos`. Absent, with `frame`, for a line that the drinker added. */
  pageIndex?: number;
  frame?: Frame;
  verdict?: LineVerdict;
}

export interface Scan {
  id: string;
  createdAt: Timestamp;
  state: 'reviewing' | 'matched';
  /** One per page, sized in the pixels that frames use. */
  photos: Photo[];
  lines: ScanLine[];
  /** Text that is not a drink, or that the drinker deleted. Any of it can be restored. */
  omittedLines: ScanLine[];
}
