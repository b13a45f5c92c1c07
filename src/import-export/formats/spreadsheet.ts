import { validate as isUuid } from 'uuid';
import type { ColumnMapping, ImportChoices } from '../importChoices';
import type { SourceRow } from '../SourceRow';
import type { Table } from '../table/Table';
import { parseBoolean } from '../values/parseBoolean';
import { parseCategory } from '../values/parseCategory';
import { parseDate } from '../values/parseDate';
import { parseNumber } from '../values/parseNumber';
import type { ImportFormat, KeyPart } from './importFormat';

const DIGIT = /\d/;

export function listUnmappedColumns(table: Table, columns: ColumnMapping): string[] {
  const mappedNames = Object.values(columns);
  return table.filledColumnNames.filter((name) => !mappedNames.includes(name));
}

function getNote(row: SourceRow, choices: ImportChoices, table: Table): string | undefined {
  const note = row.getText(choices.columns.note);
  if (!choices.keepsUnmappedColumns) return note;
  const lines = listUnmappedColumns(table, choices.columns).flatMap((name) => {
    const text = row.getText(name);
    return text === undefined ? [] : `${name}: ${text}`;
  });
  return [note, lines.join('\n')].filter(Boolean).join('\n\n');
}

/** Returns every value of the row, whatever the mapping, the column order and the spelling. */
function getSourceKey(row: SourceRow, { dateOrder }: ImportChoices, table: Table): KeyPart[] {
  return table.sortedColumnKeys
    .map((column) => row.getText(column))
    .filter((text) => text !== undefined)
    .map((text) =>
      DIGIT.test(text) ? (parseDate(text, dateOrder) ?? parseNumber(text) ?? text) : text,
    );
}

/** Recognizes a row of this app's export, also after the drinker has removed other columns. */
function getMomentId(row: SourceRow, table: Table): string | undefined {
  const id = row.getText('id')?.toLowerCase();
  return table.hasColumn('category') && isUuid(id) ? id : undefined;
}

/** Any table, read through the columns that the drinker chose. */
export const spreadsheet: ImportFormat = {
  id: 'spreadsheet',
  requiredColumns: [],
  getDateColumn: ({ columns }) => columns.date,
  mapRow(row, choices, table) {
    const { columns } = choices;
    const producer = row.getText(columns.producer);
    const momentId = getMomentId(row, table);
    return {
      name: row.getText(columns.name) ?? producer,
      category: row.readValue('category', columns.category, parseCategory) ?? choices.category,
      producer,
      vintage: row.readVintage(columns.vintage),
      style: row.getText(columns.style),
      grapes: row.getList(columns.grapes),
      region: row.getText(columns.region),
      favorite: row.readValue('favorite', columns.favorite, parseBoolean),
      note: getNote(row, choices, table),
      date: row.readDate(columns.date),
      venue: row.getText(columns.venue),
      price: row.getText(columns.price),
      tags: row.getList(columns.tags),
      people: row.getList(columns.people),
      sourceKey: momentId === undefined ? getSourceKey(row, choices, table) : [],
      momentId,
      ...row.readRating(columns.rating, choices.ratingScale),
    };
  },
};
