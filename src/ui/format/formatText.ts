import { MAX_RATING } from '../../domain/moment';

/** Returns "1 moment" or "1,200 moments". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns `rating` as VoiceOver speaks it. */
export function describeRating(rating: number | undefined): string {
  return rating ? `${rating.toLocaleString()} of ${MAX_RATING} stars` : 'Not rated';
}

/** Returns "4.0". */
export function formatAverageRating(rating: number): string {
  return rating.toLocaleString(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

/** Returns "once", "twice" or "3 times". */
export function formatTimes(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : formatCount(count, 'time');
}
