import { csvFormatRow } from 'd3-dsv';
import { getMomentDate, getWallTimeMs } from '../domain/localTime';
import type { Moment } from '../domain/moment';
import { toTimestamp } from '../domain/syncedRecord';
import { Timeline } from '../domain/timeline/Timeline';
import { getLabelTexts } from '../store/labelDirectories';
import type { RecordReader } from '../store/RecordStore';
import type { Field } from './importChoices';
import { escapeFormula } from './values/cellText';
import { formatList } from './values/list';
import { formatUtcOffset } from './values/utcOffset';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

type ColumnName = Field | 'source_rating' | 'utc_offset' | 'id';
type CellGetter = (moment: Moment, records: RecordReader) => string | number | undefined;

/** Returns the drinker's own date and time, in a form that spreadsheet programs recognize. */
function formatDate(moment: Moment): string | undefined {
  const wallTimeMs = getWallTimeMs(moment);
  return wallTimeMs === undefined || moment.isDateOnly
    ? getMomentDate(moment)
    : toTimestamp(wallTimeMs).slice(0, 'YYYY-MM-DDTHH:mm:ss'.length).replace('T', ' ');
}

const COLUMNS: Record<ColumnName, CellGetter> = {
  date: formatDate,
  name: ({ name }) => name,
  category: ({ category }) => category,
  producer: ({ producer }) => producer,
  vintage: ({ vintage }) => vintage,
  style: ({ style }) => style,
  grapes: ({ grapes }) => formatList(grapes),
  region: ({ region }) => region,
  rating: ({ rating }) => rating,
  favorite: ({ favorite }) => (favorite ? 'yes' : undefined),
  note: ({ note }) => note,
  venue: ({ venue }) => venue,
  price: ({ price }) => price,
  tags: ({ tagIds }, records) => formatList(getLabelTexts(records, 'tags', tagIds)),
  people: ({ personIds }, records) => formatList(getLabelTexts(records, 'people', personIds)),
  source_rating: ({ sourceRating }) => sourceRating,
  utc_offset: ({ occurredAt, utcOffsetMinutes }) => occurredAt && formatUtcOffset(utcOffsetMinutes),
  id: ({ id }) => id,
};

/** Returns the journal's moments, newest first, as a CSV file that `journalExport` reads back. */
export function exportSpreadsheet(records: RecordReader): Uint8Array {
  const cellGetters = Object.values(COLUMNS);
  const { entries } = records.getIndex(Timeline);
  const lines = entries.map(({ moment }) =>
    csvFormatRow(
      cellGetters.map((getCell) => escapeFormula(String(getCell(moment, records) ?? '').trim())),
    ),
  );
  const text = [csvFormatRow(Object.keys(COLUMNS)), ...lines].join('\n');
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\n`);
}
