import type { Moment } from './moment';
import { toTimestamp } from './syncedRecord';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** A calendar date as `YYYY-MM-DD`, in no time zone. */
export type LocalDate = string;

/** Returns the calendar date at `timeMs` in a zone `utcOffsetMinutes` east of UTC. */
export function toLocalDate(timeMs: number, utcOffsetMinutes: number): LocalDate {
  return toTimestamp(timeMs + utcOffsetMinutes * MINUTE_MS).slice(0, 'YYYY-MM-DD'.length);
}

export type MomentTime = Pick<Moment, 'occurredAt' | 'utcOffsetMinutes' | 'isDateOnly'>;

/** Returns the time value whose UTC fields are the date and time that the drinker's clock showed. */
export function getWallTimeMs(moment: MomentTime): number | undefined {
  return moment.occurredAt === undefined
    ? undefined
    : Date.parse(moment.occurredAt) + moment.utcOffsetMinutes * MINUTE_MS;
}

/** Returns the date on which `moment` occurred, wherever the device is now. */
export function getMomentDate(moment: MomentTime): LocalDate | undefined {
  return moment.occurredAt === undefined
    ? undefined
    : toLocalDate(Date.parse(moment.occurredAt), moment.utcOffsetMinutes);
}
