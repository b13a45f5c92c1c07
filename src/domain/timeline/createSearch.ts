import type { Label } from '../LabelDirectory';
import type { Moment } from '../moment';
import { foldText } from '../text';
import type { TimelineEntry } from './Timeline';

/** ASCII, Latin-1 and general punctuation. Other scripts and emoji stay searchable. */
const SEPARATOR = /[^a-z0-9 \u00c0-\u1fff\u2070-\uffff]/g;

/** Such a term must start a word: "gin" does not find "original", but "weizen" finds "Hefeweizen". */
const SHORT_LATIN_TERM = /^[a-z0-9]{1,4}$/;

type Entries = readonly TimelineEntry[];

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

function filterByTerm(entries: Entries, term: string, labels: readonly Label[]): Entries {
  const matchingLabels = labels.filter(({ label }) => toSearchText(label).includes(term));
  const labelIds = new Set(matchingLabels.flatMap((label) => label.recordIds));
  const isMatchingLabel = (id: string): boolean => labelIds.has(id);
  return entries.filter((entry) => {
    entry.searchText ??= buildSearchText(entry.moment);
    if (entry.searchText.includes(term)) return true;
    if (matchingLabels.length === 0) return false;
    const { tagIds, personIds } = entry.moment;
    return tagIds.some(isMatchingLabel) || personIds.some(isMatchingLabel);
  });
}

/**
 * Returns a function that finds the `entries` with each word of a query in a text field or in one
 * of their `labels`. A query that narrows the previous one searches only the previous matches.
 */
export function createSearch(
  entries: Entries,
  labels: readonly Label[],
): (query: string) => Entries {
  let previousTerms: string[] = [];
  let matches = entries;
  return (query) => {
    const terms = parseQuery(query);
    const isNarrower = previousTerms.every((previous) =>
      terms.some((term) => term.includes(previous)),
    );
    if (!isNarrower) matches = entries;
    for (const term of terms) matches = filterByTerm(matches, term, labels);
    previousTerms = terms;
    return matches;
  };
}
