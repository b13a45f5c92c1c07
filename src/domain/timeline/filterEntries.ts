import type { FilterCriteria } from '../filterPreset';
import type { LabelDirectory } from '../LabelDirectory';
import { DAY_MS, type LocalDate } from '../localTime';
import { MAX_RATING } from '../moment';
import { searchEntries } from './searchEntries';
import type { TimelineEntry } from './Timeline';

export interface FilterContext {
  tags: LabelDirectory;
  people: LabelDirectory;
  today: LocalDate;
}

type EntryPredicate = (entry: TimelineEntry) => boolean;

function createFavoritePredicate({ favoritesOnly }: FilterCriteria): EntryPredicate | undefined {
  return favoritesOnly ? (entry) => entry.moment.favorite : undefined;
}

function createCategoryPredicate({ categories }: FilterCriteria): EntryPredicate | undefined {
  return categories.length > 0 ? (entry) => categories.includes(entry.moment.category) : undefined;
}

function createRatingPredicate(criteria: FilterCriteria): EntryPredicate | undefined {
  if (criteria.minRating === undefined && criteria.maxRating === undefined) return undefined;
  const { minRating = 0, maxRating = MAX_RATING } = criteria;
  return ({ moment: { rating } }) =>
    rating !== undefined && rating >= minRating && rating <= maxRating;
}

function getFirstDayMs({ period, from }: FilterCriteria, today: LocalDate): number {
  switch (period) {
    case 'last30Days':
      return Date.parse(today) - 29 * DAY_MS;
    case 'thisYear':
      return Date.UTC(new Date(today).getUTCFullYear(), 0);
    case undefined:
      return from === undefined ? -Infinity : Date.parse(from);
  }
}

function createDatePredicate(
  criteria: FilterCriteria,
  today: LocalDate,
): EntryPredicate | undefined {
  const lastDay = criteria.period === undefined ? criteria.to : today;
  if (lastDay === undefined && criteria.from === undefined) return undefined;
  const startMs = getFirstDayMs(criteria, today);
  const endMs = lastDay === undefined ? Infinity : Date.parse(lastDay) + DAY_MS;
  return ({ wallTimeMs }) =>
    wallTimeMs !== undefined && wallTimeMs >= startMs && wallTimeMs < endMs;
}

function createLabelPredicate(
  field: 'tagIds' | 'personIds',
  criteria: FilterCriteria,
  directory: LabelDirectory,
): EntryPredicate | undefined {
  const labels = directory.resolveIds(criteria[field]);
  if (labels.length === 0) return undefined;
  const recordIds = new Set(labels.flatMap((label) => label.recordIds));
  const isSelected = (id: string): boolean => recordIds.has(id);
  return (entry) => entry.moment[field].some(isSelected);
}

function createPredicates(criteria: FilterCriteria, context: FilterContext): EntryPredicate[] {
  return [
    createFavoritePredicate(criteria),
    createRatingPredicate(criteria),
    createDatePredicate(criteria, context.today),
    createCategoryPredicate(criteria),
    createLabelPredicate('tagIds', criteria, context.tags),
    createLabelPredicate('personIds', criteria, context.people),
  ].filter((predicate) => predicate !== undefined);
}

/** Counts the filters of `criteria` that restrict the list. The query is not a filter. */
export function countActiveFilters(criteria: FilterCriteria, context: FilterContext): number {
  return createPredicates(criteria, context).length;
}

/** Returns the entries that pass every filter. Within one filter, any selected value matches. */
export function filterEntries(
  entries: readonly TimelineEntry[],
  criteria: FilterCriteria,
  context: FilterContext,
): readonly TimelineEntry[] {
  let matches = entries;
  for (const predicate of createPredicates(criteria, context)) matches = matches.filter(predicate);
  return searchEntries(matches, criteria.query, [...context.tags.labels, ...context.people.labels]);
}
