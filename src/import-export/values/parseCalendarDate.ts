export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
/** A two-digit year from this one on is in the 20th century. */
const CENTURY_PIVOT = 60;
const MONTH_COUNT = 12;

/** The starts of month names, without accents, in English and other Western European languages. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|maa|mr[tz])/,
  /^a[pbv]r/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[csz]|dic)/,
];

/** An English weekday, or one in any language if a comma follows it. */
const WEEKDAY = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?|[a-z-]+\.?,) /;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
// "24-03-09" is excluded, since its year can be at either end.
const YEAR_LAST = /^(?!\d\d-\d\d-\d\d$)(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_BEFORE_NAME =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[ -](?:de |of )?([a-z]+)\.?,?[ -](?:de )?(\d{4}|\d\d)$/;
const DAY_AFTER_NAME = /^([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;

type DateFields = [year?: string, month?: string, day?: string];

function splitDate(text: string, order: DateOrder): DateFields {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3]];

  const dayAfterName = DAY_AFTER_NAME.exec(text);
  if (dayAfterName) return [dayAfterName[3], dayAfterName[1], dayAfterName[2]];

  const dayBeforeName = DAY_BEFORE_NAME.exec(text);
  if (dayBeforeName) return [dayBeforeName[3], dayBeforeName[2], dayBeforeName[1]];

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return order === 'dayFirst' ? [year, second, first] : [year, first, second];
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Returns midnight UTC of the date in `foldedText`, or `undefined` if no such date exists. */
export function parseCalendarDate(foldedText: string, order: DateOrder): number | undefined {
  const [yearText, monthText, dayText] = splitDate(foldedText.replace(WEEKDAY, ''), order);
  if (yearText === undefined || monthText === undefined) return undefined;

  const year = parseYear(yearText);
  const month =
    Number(monthText) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthText)) + 1;
  const day = Number(dayText);
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > MONTH_COUNT) return undefined;

  const timeMs = Date.UTC(year, month - 1, day);
  return new Date(timeMs).getUTCDate() === day ? timeMs : undefined;
}
