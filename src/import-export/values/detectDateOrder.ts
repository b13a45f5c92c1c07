import type { DateOrder } from './parseCalendarDate';
import { parseDateInOrder } from './parseDate';

/** A date with two readings, each as a wall time. */
export interface AmbiguousDate extends Record<DateOrder, number> {
  text: string;
}

/** Both fields are absent if no date depends on the order. */
export interface DateOrderDetection {
  order?: DateOrder;
  /** Present if the drinker has to choose the order. */
  ambiguousDate?: AmbiguousDate;
}

const LEADING_YEAR = /^\d{4}/;

/** A date that exists in only one order decides for the file, unless another contradicts it. */
export function detectDateOrder(texts: readonly string[]): DateOrderDetection {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | undefined;
  for (const text of texts) {
    if (LEADING_YEAR.test(text)) continue;
    const dayFirst = parseDateInOrder(text, 'dayFirst')?.wallTimeMs;
    const monthFirst = parseDateInOrder(text, 'monthFirst')?.wallTimeMs;
    if (dayFirst === monthFirst) continue;
    if (monthFirst === undefined) provenOrders.add('dayFirst');
    else if (dayFirst === undefined) provenOrders.add('monthFirst');
    else ambiguousDate ??= { text, dayFirst, monthFirst };
  }
  return provenOrders.size === 1 ? { order: [...provenOrders][0] } : { ambiguousDate };
}
