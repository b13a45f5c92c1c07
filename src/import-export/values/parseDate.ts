import { DAY_MS, MINUTE_MS } from '../../domain/localTime';
import { collapseWhitespace, foldText } from '../../domain/text';
import { parseCalendarDate, type DateOrder } from './parseCalendarDate';
import { parseNumber } from './parseNumber';
import { parseUtcOffset } from './utcOffset';

/** A date as the file has it, independent of the device's time zone. */
export interface SourceDate {
  /** The time value whose UTC fields are the written date and time. */
  wallTimeMs: number;
  hasTime: boolean;
  /** Present only if the file states it. */
  utcOffsetMinutes?: number;
}

const SECOND_MS = 1000;
const MAX_DATE_LENGTH = 60;
const DATE_AND_TIME =
  /^(.+?)(?:t|,? (?:at )?)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\b\.?)? ?\(?([^\s)]*)\)?$/;
/** "EST" or the German "Uhr". An abbreviation can name several zones, so it gives no offset. */
const TIME_SUFFIX = /^([a-z]{1,3}t|uhr|h)$/;

/** A spreadsheet shows an unformatted date as its number of days since this one. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** From 1954 to 2064. */
const SERIAL_NUMBER = /^[2-5]\d{4}([.,]\d+)?$/;

function parseSerialNumber(text: string): SourceDate | undefined {
  const dayCount = SERIAL_NUMBER.test(text) ? parseNumber(text) : undefined;
  if (dayCount === undefined) return undefined;
  const elapsedMs = Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
  return { wallTimeMs: SERIAL_EPOCH_MS + elapsedMs, hasTime: !Number.isInteger(dayCount) };
}

function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined) return hour;
  return (hour % 12) + (meridiem === 'p' ? 12 : 0);
}

/** Reads a date with an optional time and offset. `order` applies only to dates like 03/04/2024. */
export function parseDateInOrder(text: string, order: DateOrder): SourceDate | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const foldedText = collapseWhitespace(foldText(text));
  const [, dateText = foldedText, hour, minute, second = 0, meridiem, zone] =
    DATE_AND_TIME.exec(foldedText) ?? [];
  const dateMs = parseCalendarDate(dateText, order);
  if (dateMs === undefined) return parseSerialNumber(foldedText);
  if (hour === undefined) return { wallTimeMs: dateMs, hasTime: false };

  const utcOffsetMinutes = zone ? parseUtcOffset(zone) : undefined;
  if (zone && utcOffsetMinutes === undefined && !TIME_SUFFIX.test(zone)) return undefined;
  const minuteOfDay = toHourOfDay(Number(hour), meridiem) * 60 + Number(minute);
  const wallTimeMs = dateMs + minuteOfDay * MINUTE_MS + Number(second) * SECOND_MS;
  return { wallTimeMs, hasTime: true, utcOffsetMinutes };
}

/** Like `parseDateInOrder`, and accepts a date that exists only in the other order. */
export function parseDate(text: string, order: DateOrder = 'dayFirst'): SourceDate | undefined {
  const otherOrder = order === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  return parseDateInOrder(text, order) ?? parseDateInOrder(text, otherOrder);
}
