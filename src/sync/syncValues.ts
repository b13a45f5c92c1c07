import { defineValue } from '../store/storedValues';

export const ICLOUD_SYNC_ENABLED = defineValue<boolean>('icloudSyncEnabled', false);
