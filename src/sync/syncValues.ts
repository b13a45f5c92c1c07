import { defineValue } from '../store/storedValues';
import type { JournalVersion } from './getJournalVersion';

export const ICLOUD_SYNC_ENABLED = defineValue<boolean>('icloudSyncEnabled', false);

/** What this device knows about the files of one iCloud account. */
export interface SyncState {
  accountId?: string;
  /** The changeset that this device wrote last. */
  ownChangeset?: { name: string; byteCount: number };
  /** The version of each changeset that the journal includes, this device's too, by file name. */
  mergedVersions: Record<string, JournalVersion>;
  /** Photos that a moment has referenced. Only these can ever be deleted from iCloud. */
  trackedPhotoIds: string[];
}

/** Stands in `mergedVersions` for a changeset that must be replaced. No journal has this version. */
export const SUPERSEDED_VERSION: JournalVersion = 'superseded';

export const SYNC_STATE = defineValue<SyncState>('syncState', {
  mergedVersions: {},
  trackedPhotoIds: [],
});
