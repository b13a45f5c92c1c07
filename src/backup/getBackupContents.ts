import { EMPTY_CRITERIA, type FilterPreset } from '../domain/filterPreset';
import type { JournalRecords } from '../domain/journalRecords';
import type { LabelRecord } from '../domain/label';
import {
  collectPhotoIds,
  isRecentlyDeleted,
  toTombstone,
  type MomentRecord,
} from '../domain/moment';
import { isActiveRecord, toTimestamp } from '../domain/syncedRecord';
import type { Journal } from '../store/Journal';
import { getJournalRecords } from '../store/journalRecords';

/** Replaces the name of a deleted tag, person or preset, which cannot be empty. */
const REDACTED_NAME = '-';

export interface BackupContents {
  records: JournalRecords;
  photoIds: string[];
  /** Counts the photos that have not arrived on this device. */
  missingPhotoCount: number;
}

function redactMoment(record: MomentRecord): MomentRecord {
  if (!isRecentlyDeleted(record)) return record;
  // With an equal `updatedAt`, a merge would read this tombstone as a purge and empty Recently
  // Deleted on every device. One millisecond earlier, it still wins over each undeleted version.
  return toTombstone({ ...record, updatedAt: toTimestamp(Date.parse(record.updatedAt) - 1) });
}

function redactLabel(record: LabelRecord): LabelRecord {
  return isActiveRecord(record) ? record : { ...record, label: REDACTED_NAME };
}

function redactPreset(record: FilterPreset): FilterPreset {
  return isActiveRecord(record)
    ? record
    : { ...record, name: REDACTED_NAME, criteria: EMPTY_CRITERIA };
}

/** Returns what a backup made now would hold. Of a deleted record, that is only its deletion. */
export function getBackupContents(journal: Journal): BackupContents {
  const { moments, tags, people, presets, scanUnlockedAt } = getJournalRecords(journal.records);
  const records = {
    moments: moments.map(redactMoment),
    tags: tags.map(redactLabel),
    people: people.map(redactLabel),
    presets: presets.map(redactPreset),
    scanUnlockedAt,
  };
  const referencedIds = collectPhotoIds(records.moments);
  const photoIds = [...referencedIds].filter((photoId) => journal.momentPhotos.hasPhoto(photoId));
  return { records, photoIds, missingPhotoCount: referencedIds.size - photoIds.length };
}
