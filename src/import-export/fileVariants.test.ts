import { csvFormatRows, csvParseRows, dsvFormat } from 'd3-dsv';
import { planFile, readFixture, toBytes } from '../../test/importFiles';
import { decodeText } from './table/decodeText';

const FIXTURE_NAMES = [
  'vivino-16-columns.csv',
  'untappd-32-columns.csv',
  'cellartracker-consumed-40-columns.csv',
  'cellartracker-notes-unverified.csv',
  'spreadsheet-beer-utc-offset.csv',
  'journal-export.csv',
];

function mapCells(rows, convertCell) {
  return rows.map((cells) => cells.map(convertCell));
}

function formatQuotedRows(rows, separator) {
  return mapCells(rows, (cell) => `"${cell.replaceAll('"', '""')}"`)
    .map((cells) => cells.join(separator))
    .join('\n');
}

function replaceInCells(pattern, replacement) {
  return (rows) => csvFormatRows(mapCells(rows, (cell) => cell.replace(pattern, replacement)));
}

const VARIANTS = {
  semicolons: (rows) => dsvFormat(';').formatRows(rows),
  tabs: (rows) => dsvFormat('\t').formatRows(rows),
  'semicolons between quoted cells': (rows) => formatQuotedRows(rows, ';'),
  'spaces between quoted cells': (rows) => formatQuotedRows(rows, ' , '),
  'CRLF line ends': (rows) => csvFormatRows(rows).replace(/\r?\n/g, '\r\n'),
  'UTF-16': (rows) => toBytes(`\ufeff${csvFormatRows(rows)}`, 'utf16le'),
  'decomposed accents': (rows) => csvFormatRows(rows).normalize('NFD'),
  'no-break spaces': replaceInCells(/ /g, '\xa0'),
  'decimal commas': replaceInCells(/^(\d+)\.(\d+)$/, '$1,$2'),
  'years with a thousands separator': replaceInCells(/^(\d)(0[0-2]\d)$/, '$1,$2'),
  'years with a decimal point': replaceInCells(/^(201\d|1001)$/, '$1.0'),
  'slashes in dates': replaceInCells(/^(\d{4})-(\d\d)-(\d\d)/, '$1/$2/$3'),
  'day-first dates': replaceInCells(/^(\d{4})-(\d\d)-(\d\d)/, '$3.$2.$1'),
  'month-first dates': replaceInCells(/^(\d{4})-(\d\d)-(\d\d)/, '$2/$3/$1'),
  'an upper-case header': ([header, ...rows]) =>
    csvFormatRows([header.map((name) => `${name.toUpperCase()} `), ...rows]),
  'reversed columns': (rows) => csvFormatRows(rows.map((cells) => [...cells].reverse())),
  'empty rows': (rows) => csvFormatRows(rows.flatMap((cells) => [[], cells, ['', ' ', '']])),
  'a title': (rows) => csvFormatRows([['My drinks, so far'], ['Date', '2025-01-01'], [], ...rows]),
  'a row of totals': (rows) => csvFormatRows([...rows, ['Total', '', '42', '-61.04']]),
};

test.each(FIXTURE_NAMES.flatMap((name) => Object.keys(VARIANTS).map((variant) => [name, variant])))(
  '%s saved with %s gives the same moments and ids',
  (fileName, variant) => {
    const bytes = readFixture(fileName);

    const content = VARIANTS[variant](csvParseRows(decodeText(bytes)));

    expect(planFile(content).plan).toEqual(planFile(bytes).plan);
  },
);
