import type { JournalRecords } from '../domain/journalRecords';
import { journalRecordsSchema } from '../domain/recordSchemas';

/** Increase it with any new field: an older app would drop the field from records that it merges. */
export const CHANGESET_FORMAT = 1;

export type DecodedChangeset =
  { kind: 'valid'; records: JournalRecords } | { kind: 'newerFormat' } | { kind: 'damaged' };

export function encodeChangeset(records: JournalRecords): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ format: CHANGESET_FORMAT, records }));
}

/** Accepts a changeset whole or not at all. */
export function decodeChangeset(bytes: Uint8Array): DecodedChangeset {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    const { format, records } = JSON.parse(text) as { format?: unknown; records?: unknown };
    if (typeof format === 'number' && format > CHANGESET_FORMAT) return { kind: 'newerFormat' };
    if (format !== CHANGESET_FORMAT) return { kind: 'damaged' };
    return { kind: 'valid', records: journalRecordsSchema.assert(records) };
  } catch {
    return { kind: 'damaged' };
  }
}
