import type { Category } from './drink';
import type { LocalDate } from './localTime';
import type { SyncedRecord } from './syncedRecord';

export const MAX_PRESET_NAME_LENGTH = 40;

/** A date range that ends today, so that a saved preset moves with the calendar. */
export type RelativePeriod = 'last30Days' | 'thisYear';

/** Filters combine with AND. An empty list or an absent bound does not restrict. */
export interface Filters {
  categories: Category[];
  minRating?: number;
  maxRating?: number;
  period?: RelativePeriod;
  /** Inclusive. */
  from?: LocalDate;
  /** Inclusive. */
  to?: LocalDate;
  tagIds: string[];
  personIds: string[];
  favoritesOnly: boolean;
}

export interface FilterCriteria extends Filters {
  query: string;
}

export const EMPTY_CRITERIA: FilterCriteria = {
  query: '',
  categories: [],
  tagIds: [],
  personIds: [],
  favoritesOnly: false,
};

export interface FilterPreset extends SyncedRecord {
  name: string;
  criteria: FilterCriteria;
}
