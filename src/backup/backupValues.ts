import type { Timestamp } from '../domain/syncedRecord';
import { defineValue } from '../store/storedValues';

/** The creation time of the last backup that is known to exist outside the app. */
export const LAST_BACKUP_AT = defineValue<Timestamp | undefined>('lastBackupAt', undefined);

export const BACKUP_REMINDER_DISMISSED = defineValue<boolean>('backupReminderDismissed', false);
