import '../domain/configureArktype';
import { type } from 'arktype';
import type { JournalRecords } from '../domain/journalRecords';
import { idSchema, journalRecordsSchema, timestampSchema } from '../domain/recordSchemas';
import type { Timestamp } from '../domain/syncedRecord';
import { BackupError } from './BackupError';

const FORMAT_NAME = 'private-wine-journal-backup';
const FORMAT_VERSION = 1;

export interface Manifest {
  createdAt: Timestamp;
  /** Whether the archive ends with a checksum list. */
  hasChecksums: boolean;
  /** The photos in the archive, in order. A moment can also reference one that had not arrived. */
  photoIds: string[];
  records: JournalRecords;
}

/** The part that every version shares. */
const envelopeSchema = type({ format: type.unit(FORMAT_NAME), version: 'number.integer >= 1' });

const manifestSchema = type({
  createdAt: timestampSchema,
  hasChecksums: 'boolean',
  photoIds: idSchema.array(),
  records: journalRecordsSchema,
});

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new BackupError('damaged', 'The manifest is not valid JSON', { cause });
  }
}

export function serializeManifest(manifest: Manifest): Uint8Array {
  const json = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...manifest });
  return new TextEncoder().encode(json);
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  if (!envelopeSchema.allows(json)) {
    throw new BackupError('notBackup', `The manifest's format is not ${FORMAT_NAME}`);
  }
  if (json.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `Manifest version ${json.version} exceeds ${FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema(json);
  if (manifest instanceof type.errors) throw new BackupError('damaged', manifest.summary);
  return manifest;
}
