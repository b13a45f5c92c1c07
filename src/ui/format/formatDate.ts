import {
  DAY_MS,
  getMomentDate,
  getWallTimeMs,
  type LocalDate,
  type MomentTime,
} from '../../domain/localTime';

const NO_DATE = 'No date';

/** Formats a wall time (see `getWallTimeMs`) in the device's locale. Formatters are slow to build. */
function createFormatter(options: Intl.DateTimeFormatOptions): (wallTimeMs: number) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (wallTimeMs) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(wallTimeMs);
  };
}

const formatMonthName = createFormatter({ month: 'long' });
const formatMonthAndYear = createFormatter({ month: 'long', year: 'numeric' });
const formatDayAndMonth = createFormatter({ month: 'short', day: 'numeric' });
const formatDayMonthAndYear = createFormatter({ month: 'short', day: 'numeric', year: 'numeric' });
const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });
const formatFullDate = createFormatter({
  weekday: 'short',
  month: 'long',
  day: 'numeric',
  year: 'numeric',
});

function isCurrentYear(wallTimeMs: number, today: LocalDate): boolean {
  return new Date(wallTimeMs).getUTCFullYear() === new Date(today).getUTCFullYear();
}

/** Returns "January", or "December 2026" in another year. */
export function formatMonth(monthStartMs: number | undefined, today: LocalDate): string {
  if (monthStartMs === undefined) return NO_DATE;
  return (isCurrentYear(monthStartMs, today) ? formatMonthName : formatMonthAndYear)(monthStartMs);
}

/** Returns "Today", "Yesterday", "Jan 3", or "Dec 28, 2026" in another year. */
export function formatLocalDate(date: LocalDate, today: LocalDate): string {
  const dateMs = Date.parse(date);
  if (date === today) return 'Today';
  if (dateMs === Date.parse(today) - DAY_MS) return 'Yesterday';
  return (isCurrentYear(dateMs, today) ? formatDayAndMonth : formatDayMonthAndYear)(dateMs);
}

export function formatShortDate(time: MomentTime, today: LocalDate): string {
  const date = getMomentDate(time);
  return date === undefined ? NO_DATE : formatLocalDate(date, today);
}

/** Returns "Today, 8:42 PM". */
export function formatShortDateTime(time: MomentTime, today: LocalDate): string {
  const wallTimeMs = getWallTimeMs(time);
  const date = formatShortDate(time, today);
  return wallTimeMs === undefined || time.isDateOnly ? date : `${date}, ${formatTime(wallTimeMs)}`;
}

/** Returns "Fri, January 8, 2027 at 8:42 PM". */
export function formatLongDateTime(time: MomentTime): string {
  const wallTimeMs = getWallTimeMs(time);
  if (wallTimeMs === undefined) return NO_DATE;
  const date = formatFullDate(wallTimeMs);
  return time.isDateOnly ? date : `${date} at ${formatTime(wallTimeMs)}`;
}
