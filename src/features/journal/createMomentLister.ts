import type { Filters } from '../../domain/filterPreset';
import type { LocalDate } from '../../domain/localTime';
import { createSearch } from '../../domain/timeline/createSearch';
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

/** Applies `filters` once, and returns a function that lists their result for each search query. */
export function createMomentLister(
  records: RecordReader,
  filters: Filters,
  today: LocalDate,
): (query: string) => JournalListing {
  const tags = getLabelDirectory(records, 'tags');
  const people = getLabelDirectory(records, 'people');
  const context: FilterContext = { tags, people, today };
  const { entries } = records.getIndex(Timeline);
  const searchEntries = createSearch(filterEntries(entries, filters, context), [
    ...tags.labels,
    ...people.labels,
  ]);
  return (query) => {
    const matches = searchEntries(query);
    return {
      items: groupByMonth(matches),
      matchCount: matches.length,
      totalCount: entries.length,
      activeFilterCount: countActiveFilters(filters, context),
    };
  };
}
