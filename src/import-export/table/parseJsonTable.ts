import { ImportError } from '../ImportError';
import { Table } from './Table';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('invalid_json', `The file is not valid JSON: ${String(error)}`);
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function toCell(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(toCell).join(',');
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** Reads an array of objects, with one column for each key that occurs. */
export function parseJsonTable(text: string): Table {
  const objects = parseJson(text);
  if (!Array.isArray(objects) || !objects.every(isObject)) {
    throw new ImportError('unsupported_format', 'The JSON value is not an array of objects');
  }
  const keys = [...new Set(objects.flatMap((object) => Object.keys(object)))];
  const rows = objects.map((object) => keys.map((key) => toCell(object[key])));
  return new Table(keys, rows);
}
