import { FIRST_IMPORT_VERSION } from '../domain/importVersion';
import { MAX_LABEL_LENGTH } from '../domain/label';
import { MAX_FIELD_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Moment } from '../domain/moment';
import { collapseWhitespace, truncateText } from '../domain/text';
import type { Clock } from '../services/clock';
import type { MappedRow } from './formats/importFormat';
import { FIELD_LABELS, type Field } from './importChoices';
import type { UnreadableValue } from './SourceRow';
import { toMomentTime } from './values/toMomentTime';

/** A row that can be imported. */
export interface ImportEntry {
  /** Counts data rows from 1, without the header and empty rows. */
  rowNumber: number;
  /** The commit sets its `tagIds`, `personIds` and `createdAt`. */
  moment: Moment;
  tags: string[];
  people: string[];
  unreadableValues: UnreadableValue[];
  isNoteTruncated: boolean;
}

interface EntryOptions extends Pick<ImportEntry, 'rowNumber' | 'unreadableValues'> {
  id: string;
  clock: Clock;
}

/** Fits `row` to the limits of Capture. A value that is unreadable or too long joins the note. */
export function createEntry(row: MappedRow, options: EntryOptions): ImportEntry {
  const { id, rowNumber, unreadableValues, clock } = options;
  const noteLines = unreadableValues.map(({ field, text }) => `${FIELD_LABELS[field]}: ${text}`);

  function fitText(field: Field, value?: string, maxLength = MAX_FIELD_LENGTH): string | undefined {
    if (value === undefined) return undefined;
    const text = collapseWhitespace(value);
    if (text.length > maxLength) noteLines.push(`${FIELD_LABELS[field]}: ${text}`);
    return truncateText(text, maxLength).trimEnd() || undefined;
  }

  function fitList(field: Field, values: string[] = [], maxLength?: number): string[] {
    return [...new Set(values.flatMap((value) => fitText(field, value, maxLength) ?? []))];
  }

  const moment: Moment = {
    id,
    name: fitText('name', row.name, MAX_NAME_LENGTH) ?? '',
    category: row.category,
    producer: fitText('producer', row.producer),
    style: fitText('style', row.style),
    grapes: fitList('grapes', row.grapes),
    region: fitText('region', row.region),
    vintage: row.vintage,
    rating: row.rating,
    sourceRating: row.rating && row.sourceRating,
    venue: fitText('venue', row.venue),
    price: fitText('price', row.price),
    favorite: row.favorite ?? false,
    tagIds: [],
    personIds: [],
    photos: [],
    createdAt: FIRST_IMPORT_VERSION,
    updatedAt: FIRST_IMPORT_VERSION,
    ...toMomentTime(row.date, row.timeZone ?? 'device', clock),
  };
  const tags = fitList('tags', row.tags, MAX_LABEL_LENGTH.tags);
  const people = fitList('people', row.people, MAX_LABEL_LENGTH.people);

  const note = `${row.note ?? ''}\n\n${noteLines.join('\n')}`.trim();
  moment.note = truncateText(note, MAX_NOTE_LENGTH) || undefined;
  const isNoteTruncated = note.length > MAX_NOTE_LENGTH;
  return { rowNumber, moment, tags, people, unreadableValues, isNoteTruncated };
}
