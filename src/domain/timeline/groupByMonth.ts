import type { TimelineEntry } from './Timeline';

export interface MonthHeading {
  kind: 'month';
  /** Absent for the group of undated moments. */
  monthStartMs: number | undefined;
  momentCount: number;
}

export type TimelineItem = MonthHeading | TimelineEntry;

/** Returns `entries`, which are in timeline order, with a heading before each month. */
export function groupByMonth(entries: readonly TimelineEntry[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let heading: MonthHeading | undefined;
  for (const entry of entries) {
    if (heading === undefined || heading.monthStartMs !== entry.monthStartMs) {
      heading = { kind: 'month', monthStartMs: entry.monthStartMs, momentCount: 0 };
      items.push(heading);
    }
    heading.momentCount += 1;
    items.push(entry);
  }
  return items;
}
