import { DAY_MS, MINUTE_MS, type MomentTime } from '../../domain/localTime';
import { toTimestamp } from '../../domain/syncedRecord';
import { getDeviceTime, type Clock } from '../../services/clock';
import type { SourceDate } from './parseDate';

/** The zone of a time that states none: UTC, the device's, or minutes east of UTC. */
export type SourceTimeZone = 'utc' | 'device' | number;

const NOON_MS = DAY_MS / 2;

function getOffsetAtWallTime(clock: Clock, wallTimeMs: number): number {
  // The first offset can be from the other side of a daylight-saving change.
  const estimatedTimeMs = wallTimeMs - clock.getUtcOffsetMinutes(wallTimeMs) * MINUTE_MS;
  return clock.getUtcOffsetMinutes(estimatedTimeMs);
}

/** A time in UTC moves to the device's zone. Any other date and time stays as it is written. */
export function toMomentTime(
  date: SourceDate | undefined,
  timeZone: SourceTimeZone,
  clock: Clock,
): MomentTime {
  if (date === undefined) return { utcOffsetMinutes: 0 };
  const isUtc = date.utcOffsetMinutes === undefined ? timeZone === 'utc' : !date.utcOffsetMinutes;
  if (date.hasTime && isUtc) return getDeviceTime(clock, date.wallTimeMs);

  const wallTimeMs = date.wallTimeMs + (date.hasTime ? 0 : NOON_MS);
  const utcOffsetMinutes =
    date.utcOffsetMinutes ??
    (typeof timeZone === 'number' ? timeZone : getOffsetAtWallTime(clock, wallTimeMs));
  return {
    occurredAt: toTimestamp(wallTimeMs - utcOffsetMinutes * MINUTE_MS),
    utcOffsetMinutes,
    isDateOnly: date.hasTime ? undefined : true,
  };
}
