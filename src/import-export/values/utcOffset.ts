const UTC_NAME = /^(z|utc|gmt)$/i;
const UTC_OFFSET = /^(?:utc|gmt)?([+-])([01]?\d):?([0-5]\d)?$/i;

/** Returns the minutes east of UTC of "Z", "+0530" or "UTC-08:00". */
export function parseUtcOffset(text: string): number | undefined {
  if (UTC_NAME.test(text)) return 0;
  const [, sign, hours, minutes = 0] = UTC_OFFSET.exec(text) ?? [];
  if (sign === undefined) return undefined;
  const minuteCount = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - minuteCount : minuteCount;
}

/** Returns "UTC+05:30". Without the letters, a spreadsheet program would read a formula. */
export function formatUtcOffset(offsetMinutes: number): string {
  const minuteCount = Math.round(Math.abs(offsetMinutes));
  const digits = [Math.floor(minuteCount / 60), minuteCount % 60]
    .map((field) => String(field).padStart(2, '0'))
    .join(':');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${digits}`;
}
