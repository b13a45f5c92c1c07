import { toLocalDate, type LocalDate, type MomentTime } from '../domain/localTime';
import { toTimestamp } from '../domain/syncedRecord';

export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock milliseconds since the epoch. The user can set it back. */
  getTimeMs: () => number;
  /** Milliseconds from an arbitrary origin. Never decreases while the process lives. */
  getMonotonicTimeMs: () => number;
  /** Minutes east of UTC in the device's time zone at `timeMs`. */
  getUtcOffsetMinutes: (timeMs: number) => number;
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

/** Uses only standard JavaScript, so the phone, the preview and scripts share it. */
export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  getUtcOffsetMinutes: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export function getToday(clock: Clock): LocalDate {
  const timeMs = clock.getTimeMs();
  return toLocalDate(timeMs, clock.getUtcOffsetMinutes(timeMs));
}

export function getCurrentYear(clock: Clock): number {
  return new Date(getToday(clock)).getUTCFullYear();
}

/** Returns `timeMs` with the offset that the device's time zone has at that instant. */
export function getDeviceTime(clock: Clock, timeMs: number = clock.getTimeMs()): MomentTime {
  return { occurredAt: toTimestamp(timeMs), utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) };
}
