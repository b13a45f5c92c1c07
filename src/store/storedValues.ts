import type { Timestamp } from '../domain/syncedRecord';

/** A typed key of the `values` table. */
export interface StoredValue<T> {
  key: string;
  defaultValue: T;
}

export function defineValue<T>(key: string, defaultValue: T): StoredValue<T> {
  return { key, defaultValue };
}

/** The only value that travels with sync and backups. */
export const SCAN_UNLOCKED_AT = defineValue<Timestamp | undefined>('scanUnlockedAt', undefined);

export const APP_LOCK_ENABLED = defineValue('appLock', false);

export const REFINEMENT_ENABLED = defineValue('refinementEnabled', false);
