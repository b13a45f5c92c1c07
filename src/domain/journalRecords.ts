import type { FilterPreset } from './filterPreset';
import type { LabelRecord } from './label';
import type { MomentRecord } from './moment';
import type { Timestamp } from './syncedRecord';

/** Everything that travels through sync and backups. */
export interface JournalRecords {
  moments: readonly MomentRecord[];
  tags: readonly LabelRecord[];
  people: readonly LabelRecord[];
  presets: readonly FilterPreset[];
  scanUnlockedAt?: Timestamp;
}

export const SYNCED_TABLE_IDS = ['moments', 'tags', 'people', 'presets'] as const;
