import type { Filters } from '../filterPreset';
import type { LabelDirectory } from '../LabelDirectory';
import { DAY_MS, type LocalDate } from '../localTime';
import { MAX_RATING } from '../moment';
import type { TimelineEntry } from './Timeline';

export interface FilterContext {
  tags: LabelDirectory;
  people: LabelDirectory;
  today: LocalDate;
}

type EntryPredicate = (entry: TimelineEntry) => boolean;

function createFavoritePredicate({ favoritesOnly }: Filters): EntryPredicate | undefined {
  return favoritesOnly ? (entry) => entry.moment.favorite : undefined;
}

function createCategoryPredicate({ categories }: Filters): EntryPredicate | undefined {
  return categories.length > 0 ? (entry) => categories.includes(entry.moment.category) : undefined;
}

function createRatingPredicate(filters: Filters): EntryPredicate | undefined {
  if (filters.minRating === undefined && filters.maxRating === undefined) return undefined;
  const { minRating = 0, maxRating = MAX_RATING } = filters;
  return ({ moment: { rating } }) =>
    rating !== undefined && rating >= minRating && rating <= maxRating;
}

function getFirstDayMs({ period, from }: Filters, today: LocalDate): number {
  switch (period) {
    case 'last30Days':
      return Date.parse(today) - 29 * DAY_MS;
    case 'thisYear':
      return Date.UTC(new Date(today).getUTCFullYear(), 0);
    case undefined:
      return from === undefined ? -Infinity : Date.parse(from);
  }
}

function createDatePredicate(filters: Filters, today: LocalDate): EntryPredicate | undefined {
  const lastDay = filters.period === undefined ? filters.to : today;
  if (lastDay === undefined && filters.from === undefined) return undefined;
  const startMs = getFirstDayMs(filters, today);
  const endMs = lastDay === undefined ? Infinity : Date.parse(lastDay) + DAY_MS;
  return ({ wallTimeMs }) =>
    wallTimeMs !== undefined && wallTimeMs >= startMs && wallTimeMs < endMs;
}

function createLabelPredicate(
  field: 'tagIds' | 'personIds',
  filters: Filters,
  directory: LabelDirectory,
): EntryPredicate | undefined {
  const labels = directory.resolveIds(filters[field]);
  if (labels.length === 0) return undefined;
  const recordIds = new Set(labels.flatMap((label) => label.recordIds));
  const isSelected = (id: string): boolean => recordIds.has(id);
  return (entry) => entry.moment[field].some(isSelected);
}

function createPredicates(filters: Filters, context: FilterContext): EntryPredicate[] {
  return [
    createFavoritePredicate(filters),
    createRatingPredicate(filters),
    createDatePredicate(filters, context.today),
    createCategoryPredicate(filters),
    createLabelPredicate('tagIds', filters, context.tags),
    createLabelPredicate('personIds', filters, context.people),
  ].filter((predicate) => predicate !== undefined);
}

/** Counts the filters that restrict the list. */
export function countActiveFilters(filters: Filters, context: FilterContext): number {
  return createPredicates(filters, context).length;
}

/** Returns the entries that pass every filter. Within one filter, any selected value matches. */
export function filterEntries(
  entries: readonly TimelineEntry[],
  filters: Filters,
  context: FilterContext,
): readonly TimelineEntry[] {
  let matches = entries;
  for (const predicate of createPredicates(filters, context)) matches = matches.filter(predicate);
  return matches;
}
