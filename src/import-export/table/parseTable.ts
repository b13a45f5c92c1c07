import { ImportError } from '../ImportError';
import { parseDelimitedTable } from './parseDelimitedTable';
import { parseJsonTable } from './parseJsonTable';
import { getColumnKey, type Table } from './Table';

const PREFIX_LENGTH = 200;
/** A line that starts with "[ ]" and goes on is a check box in a note. */
const JSON_START = /^\s*(\[\s*\{|\[\s*\]\s*$|\{\s*")/m;
const MARKUP_OR_BINARY = /^\s*<|\0\0/;

export function parseTable(text: string, knownKeys: ReadonlySet<string>): Table {
  const prefix = text.slice(0, PREFIX_LENGTH);
  if (MARKUP_OR_BINARY.test(prefix)) {
    throw new ImportError('unsupported_format', 'The file is a web page or binary, not a table');
  }
  const table = JSON_START.test(prefix)
    ? parseJsonTable(text)
    : parseDelimitedTable(text, knownKeys);

  const [firstName = ''] = table.columnNames;
  if (table.columnNames.length === 1 && !knownKeys.has(getColumnKey(firstName))) {
    throw new ImportError('unsupported_format', 'The file is text without columns');
  }
  if (table.rows.length === 0) throw new ImportError('empty_file', 'The file has no data rows');
  return table;
}
