import { getWallTimeMs } from '../localTime';
import type { Moment } from '../moment';
import type { MomentIndex } from '../momentIndex';
import { compareText } from '../text';

/** Sorts an undated moment after every dated one. */
const UNDATED_TIME_MS = Number.MIN_SAFE_INTEGER;

export interface TimelineEntry {
  kind: 'moment';
  moment: Moment;
  /** See `getWallTimeMs`. Absent for an undated moment, as is `monthStartMs`. */
  wallTimeMs: number | undefined;
  monthStartMs: number | undefined;
  /** A cache that the first search fills. */
  searchText: string | undefined;
}

function getMonthStartMs(wallTimeMs: number): number {
  const date = new Date(wallTimeMs);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}

function createEntry(moment: Moment): TimelineEntry {
  const wallTimeMs = getWallTimeMs(moment);
  const monthStartMs = wallTimeMs === undefined ? undefined : getMonthStartMs(wallTimeMs);
  return { kind: 'moment', moment, wallTimeMs, monthStartMs, searchText: undefined };
}

function compareNewestFirst(first: TimelineEntry, second: TimelineEntry): number {
  return (
    (second.wallTimeMs ?? UNDATED_TIME_MS) - (first.wallTimeMs ?? UNDATED_TIME_MS) ||
    compareText(second.moment.createdAt, first.moment.createdAt) ||
    compareText(second.moment.id, first.moment.id)
  );
}

/** The active moments, newest first by the drinker's own clock, so that months never interleave. */
export class Timeline implements MomentIndex {
  private readonly sortedEntries: TimelineEntry[];

  constructor(moments: readonly Moment[]) {
    this.sortedEntries = moments.map(createEntry).sort(compareNewestFirst);
  }

  /** A live view: later changes to the journal mutate it. */
  get entries(): readonly TimelineEntry[] {
    return this.sortedEntries;
  }

  addMoment(moment: Moment): void {
    const entry = createEntry(moment);
    this.sortedEntries.splice(this.findSortedIndex(entry), 0, entry);
  }

  removeMoment(moment: Moment): void {
    this.sortedEntries.splice(this.findSortedIndex(createEntry(moment)), 1);
  }

  /** Binary search for the first entry that does not sort before `entry`. */
  private findSortedIndex(entry: TimelineEntry): number {
    let lowIndex = 0;
    let highIndex = this.sortedEntries.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (compareNewestFirst(this.sortedEntries[middleIndex]!, entry) < 0) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }
}
