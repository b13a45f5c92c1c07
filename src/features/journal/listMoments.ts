import type { FilterCriteria } from '../../domain/filterPreset';
import type { LocalDate } from '../../domain/localTime';
import {
  countActiveFilters,
  filterEntries,
  type FilterContext,
} from '../../domain/timeline/filterEntries';
import { groupByMonth, type TimelineItem } from '../../domain/timeline/groupByMonth';
import { Timeline } from '../../domain/timeline/Timeline';
import { getLabelDirectory } from '../../store/labelDirectories';
import type { RecordReader } from '../../store/RecordStore';

export interface JournalListing {
  items: TimelineItem[];
  matchCount: number;
  totalCount: number;
  activeFilterCount: number;
}

export function listMoments(
  records: RecordReader,
  criteria: FilterCriteria,
  today: LocalDate,
): JournalListing {
  const context: FilterContext = {
    tags: getLabelDirectory(records, 'tags'),
    people: getLabelDirectory(records, 'people'),
    today,
  };
  const { entries } = records.getIndex(Timeline);
  const matches = filterEntries(entries, criteria, context);
  return {
    items: groupByMonth(matches),
    matchCount: matches.length,
    totalCount: entries.length,
    activeFilterCount: countActiveFilters(criteria, context),
  };
}
