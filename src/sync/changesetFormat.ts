import type { JournalRecords } from '../domain/journalRecords';
import type { MomentRecord } from '../domain/moment';
import { journalRecordsSchema } from '../domain/recordSchemas';

/** Increase it with any new field: an older app would drop the field from a record that it edits. */
const CHANGESET_FORMAT = 1;

export interface ValidChangeset {
  kind: 'valid';
  /** The moments that equal their stored version. */
  identicalMoments: MomentRecord[];
  /** Everything else. */
  records: JournalRecords;
}

export type DecodedChangeset = ValidChangeset | { kind: 'newerFormat' | 'damaged' };

export function encodeChangeset(records: JournalRecords): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ format: CHANGESET_FORMAT, records }));
}

/**
 * Accepts a changeset whole or not at all. Validation is most of a merge's cost, so it skips the
 * moments that equal the result of `getStoredMoment`, which are usually nearly all.
 */
export function decodeChangeset(
  bytes: Uint8Array,
  getStoredMoment?: (momentId: string) => MomentRecord | undefined,
): DecodedChangeset {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    const { format, records } = JSON.parse(text) as { format: unknown; records: JournalRecords };
    if (typeof format === 'number' && format > CHANGESET_FORMAT) return { kind: 'newerFormat' };
    if (format !== CHANGESET_FORMAT) return { kind: 'damaged' };

    const identicalMoments = new Set(
      records.moments.filter(
        (moment) => JSON.stringify(moment) === JSON.stringify(getStoredMoment?.(moment.id)),
      ),
    );
    const moments = records.moments.filter((moment) => !identicalMoments.has(moment));
    const otherRecords = { ...records, moments };
    if (!journalRecordsSchema.allows(otherRecords)) return { kind: 'damaged' };
    return { kind: 'valid', identicalMoments: [...identicalMoments], records: otherRecords };
  } catch {
    return { kind: 'damaged' };
  }
}
