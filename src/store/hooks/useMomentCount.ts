import { Timeline } from '../../domain/timeline/Timeline';
import type { RecordReader } from '../RecordStore';
import { useJournalQuery } from './useJournalQuery';

function countMoments(records: RecordReader): number {
  return records.getIndex(Timeline).entries.length;
}

/** Counts the moments that are not deleted. */
export function useMomentCount(): number {
  return useJournalQuery(countMoments);
}
