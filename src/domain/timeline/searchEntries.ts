import type { Label } from '../LabelDirectory';
import type { Moment } from '../moment';
import { foldText } from '../text';
import type { TimelineEntry } from './Timeline';

/** ASCII, Latin-1 and general punctuation. Other scripts and emoji stay searchable. */
const SEPARATOR = /[^a-z0-9 \u00c0-\u1fff\u2070-\uffff]/g;

/** Such a term must start a word: "gin" does not find "original", but "weizen" finds "Hefeweizen". */
const SHORT_LATIN_TERM = /^[a-z0-9]{1,4}$/;

function toSearchText(text: string): string {
  return ` ${foldText(text).replace(SEPARATOR, ' ')}`;
}

function buildSearchText(moment: Moment): string {
  const { name, producer, style, region, vintage, venue, note, grapes } = moment;
  return toSearchText([name, producer, style, region, vintage, venue, ...grapes, note].join(' '));
}

function parseQuery(query: string): string[] {
  return toSearchText(query)
    .split(' ')
    .filter((term) => term !== '')
    .map((term) => (SHORT_LATIN_TERM.test(term) ? ` ${term}` : term));
}

/** Returns the entries that have each word of `query` in a text field or in one of their `labels`. */
export function searchEntries(
  entries: readonly TimelineEntry[],
  query: string,
  labels: readonly Label[],
): readonly TimelineEntry[] {
  let matches = entries;
  for (const term of parseQuery(query)) {
    const matchingLabels = labels.filter(({ label }) => toSearchText(label).includes(term));
    const labelIds = new Set(matchingLabels.flatMap((label) => label.recordIds));
    const isMatchingLabel = (id: string): boolean => labelIds.has(id);
    matches = matches.filter((entry) => {
      entry.searchText ??= buildSearchText(entry.moment);
      if (entry.searchText.includes(term)) return true;
      if (labelIds.size === 0) return false;
      const { tagIds, personIds } = entry.moment;
      return tagIds.some(isMatchingLabel) || personIds.some(isMatchingLabel);
    });
  }
  return matches;
}
