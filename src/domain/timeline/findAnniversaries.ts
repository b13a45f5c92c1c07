import { DAY_MS, type LocalDate } from '../localTime';
import type { Moment } from '../moment';
import type { TimelineEntry } from './Timeline';

export interface Anniversary {
  moment: Moment;
  yearCount: number;
}

const MAX_YEAR_COUNT = 100;

/** Returns the moments that occurred on the month and day of `today` in earlier years. */
export function findAnniversaries(
  entries: readonly TimelineEntry[],
  today: LocalDate,
): Anniversary[] {
  const date = new Date(today);
  const yearCountsByDay = new Map<number, number>();
  for (let yearCount = 1; yearCount <= MAX_YEAR_COUNT; yearCount += 1) {
    const earlierDate = new Date(date);
    earlierDate.setUTCFullYear(date.getUTCFullYear() - yearCount);
    // 29 February overflows into March in a common year.
    if (earlierDate.getUTCMonth() === date.getUTCMonth()) {
      yearCountsByDay.set(earlierDate.getTime() / DAY_MS, yearCount);
    }
  }

  const anniversaries: Anniversary[] = [];
  for (const { moment, wallTimeMs } of entries) {
    if (wallTimeMs === undefined) break;
    const yearCount = yearCountsByDay.get(Math.floor(wallTimeMs / DAY_MS));
    if (yearCount !== undefined) anniversaries.push({ moment, yearCount });
  }
  return anniversaries;
}
