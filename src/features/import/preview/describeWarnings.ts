import { MAX_NOTE_LENGTH } from '../../../domain/moment';
import type { ImportEntry } from '../../../import-export/createEntry';
import type { FileWarning, ImportFile } from '../../../import-export/parseImportFile';
import type { ImportPlan } from '../../../import-export/planImport';
import type { ParsedField } from '../../../import-export/SourceRow';
import { formatCount } from '../../../ui/format/formatText';
import type { ErrorDescription } from '../../../ui/writeErrors';
import { shortenExample } from '../shortenExample';

const FILE_WARNINGS: Record<FileWarning, ErrorDescription> = {
  replacement_characters: {
    title: 'Some accents are already lost',
    message:
      'Another program replaced letters like “é” in this file. A fresh export may have them.',
  },
  first_page_only: {
    title: 'Is this only the first page?',
    message:
      'This file has exactly 25 rows. If you have more, export all pages from CellarTracker.',
  },
};

const UNREADABLE_TITLES: Record<ParsedField, [singular: string, plural: string]> = {
  date: ['date couldn’t be read', 'dates couldn’t be read'],
  rating: ['rating doesn’t fit the scale', 'ratings don’t fit the scale'],
  vintage: ['vintage couldn’t be read', 'vintages couldn’t be read'],
  category: ['category couldn’t be read', 'categories couldn’t be read'],
  favorite: ['favorite isn’t a yes or no', 'favorites aren’t a yes or no'],
};

function describeUnreadableValues(entries: ImportEntry[]): ErrorDescription[] {
  const allValues = entries.flatMap(({ moment, unreadableValues }) =>
    unreadableValues.map((value) => ({ ...value, name: moment.name })),
  );
  return Object.entries(UNREADABLE_TITLES).flatMap(([field, titles]) => {
    const values = allValues.filter((value) => value.field === field);
    const [example] = values;
    if (example === undefined) return [];
    return {
      title: formatCount(values.length, ...titles),
      message: `${shortenExample(example.name)} has “${shortenExample(example.text)}”. What you wrote goes into the note instead.`,
    };
  });
}

function describeTruncatedNotes(entries: ImportEntry[]): ErrorDescription[] {
  const truncatedEntries = entries.filter(({ isNoteTruncated }) => isNoteTruncated);
  const [example] = truncatedEntries;
  if (example === undefined) return [];
  return [
    {
      title: `${formatCount(truncatedEntries.length, 'note')} will be cut short`,
      message: `A note holds ${MAX_NOTE_LENGTH.toLocaleString()} characters, and the one for ${shortenExample(example.moment.name)} is longer. Keep your file for the rest.`,
    },
  ];
}

/** Lists each way in which the moments will differ from what the drinker would expect. */
export function describeWarnings(file: ImportFile, { entries }: ImportPlan): ErrorDescription[] {
  return [
    ...file.warnings.map((warning) => FILE_WARNINGS[warning]),
    ...describeUnreadableValues(entries),
    ...describeTruncatedNotes(entries),
  ];
}
