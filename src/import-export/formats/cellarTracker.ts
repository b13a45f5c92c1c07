import { findGrapeNames } from '../../domain/dictionary/inferDrinkFields';
import type { SourceRow } from '../SourceRow';
import { parseDate, type SourceDate } from '../values/parseDate';
import { parseInteger } from '../values/parseNumber';
import type { ImportFormat, MappedRow } from './importFormat';

const REGION_COLUMNS = ['Appellation', 'SubRegion', 'Region', 'Country'];
const DATE_FIELD_COLUMNS = ['ConsumedYear', 'ConsumedMonth', 'ConsumedDay'];
const NUMERIC_ENTITY = /&#(\d{1,6}|x[\da-f]{1,5});/gi;

function getNote(row: SourceRow, column: string): string | undefined {
  // The leading 0 makes "xE9" a hexadecimal literal, and does not change a decimal one.
  return row
    .getText(column)
    ?.replace(NUMERIC_ENTITY, (_entity, code: string) => String.fromCodePoint(Number(`0${code}`)));
}

function removeProducer(wine?: string, producer?: string): string | undefined {
  return producer !== undefined && wine?.toLowerCase().startsWith(`${producer.toLowerCase()} `)
    ? wine.slice(producer.length)
    : wine;
}

function mapSharedColumns(row: SourceRow): Omit<MappedRow, 'date' | 'sourceKey'> {
  const producer = row.getKnownText('Producer');
  const amount = row.getKnownText('NativePrice');
  return {
    name: removeProducer(row.getKnownText('Wine'), producer),
    category: 'wine',
    producer,
    vintage: row.readVintage('Vintage'),
    region: REGION_COLUMNS.map((column) => row.getKnownText(column)).find(Boolean),
    style: row.getKnownText('Type'),
    grapes: findGrapeNames(row.getText('MasterVarietal') ?? ''),
    price: amount && [row.getText('NativePriceCurrency'), amount].join(' '),
  };
}

/** Prefers the separate fields, which do not depend on the account's regional setting. */
function readConsumptionDate(row: SourceRow): SourceDate | undefined {
  const fields = DATE_FIELD_COLUMNS.map((column) => parseInteger(row.getText(column) ?? ''));
  return parseDate(fields.join('-')) ?? row.readDate('Consumed');
}

export const cellarTrackerConsumed: ImportFormat = {
  id: 'cellartracker-consumed',
  requiredColumns: ['iWine', 'iConsumed'],
  getDateColumn: (_choices, table) =>
    DATE_FIELD_COLUMNS.every((column) => table.getValues(column).length === table.rows.length)
      ? undefined
      : 'Consumed',
  mapRow(row, _choices, table) {
    const date = readConsumptionDate(row);
    const note = getNote(row, 'ConsumptionNote');
    const isTasted =
      !table.hasColumn('ShortType') || /^drank/i.test(row.getText('ShortType') ?? '');
    return {
      ...mapSharedColumns(row),
      note,
      date,
      sourceKey: [row.getIdentifier('iWine') ?? row.getText('Wine'), date, note],
      skipReason: isTasted ? undefined : 'not_tasted',
    };
  },
};

export const cellarTrackerNotes: ImportFormat = {
  id: 'cellartracker-notes',
  requiredColumns: ['iWine', 'TastingDate'],
  getDateColumn: () => 'TastingDate',
  mapRow(row) {
    const date = row.readDate('TastingDate');
    const note = getNote(row, 'TastingNotes');
    const noteId = row.getIdentifier('iNote');
    return {
      ...mapSharedColumns(row),
      ...row.readRating('Rating', 100),
      note,
      date,
      tags: row.getText('Defective')?.toLowerCase() === 'true' ? ['flawed'] : [],
      venue: row.getKnownText('EventLocation'),
      sourceKey: noteId === undefined ? [row.getIdentifier('iWine'), date, note] : [noteId],
    };
  },
};
