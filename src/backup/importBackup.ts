import { collectPhotoIds } from '../domain/moment';
import type { Timestamp } from '../domain/syncedRecord';
import type { Journal } from '../store/Journal';
import { getJournalRecords, putJournalRecords } from '../store/journalRecords';
import type { BackupSession } from './BackupSession';
import { LAST_BACKUP_AT } from './backupValues';
import { indexById } from './compareRecords';
import type { Manifest } from './manifest';
import { planMerge, type MergePlan } from './planMerge';
import { planReplace, type ReplacePlan } from './planReplace';
import { getStagedPhotoUri } from './stageBackup';

export type ImportPlan = MergePlan | ReplacePlan;

export type ImportMode = ImportPlan['mode'];

export function planImport(
  journal: Journal,
  manifest: Manifest,
  mode: ImportMode,
  now: Timestamp,
): ImportPlan {
  const local = getJournalRecords(journal.records);
  return mode === 'merge'
    ? planMerge(local, manifest.records, now)
    : planReplace(local, manifest.records, now, () => journal.createId());
}

/** Counts the photos of the backup's moments that are neither in the backup nor on this device. */
export function countMissingPhotos(journal: Journal, manifest: Manifest): number {
  const includedIds = new Set(manifest.photoIds);
  return [...collectPhotoIds(manifest.records.moments)].filter(
    (photoId) => !includedIds.has(photoId) && !journal.momentPhotos.hasPhoto(photoId),
  ).length;
}

/**
 * Stores the backup that `stageBackup` returned, in one transaction. The plan is computed inside
 * the command, since a sync can change the journal after a preview. A rejection leaves the journal
 * unchanged but consumes staged photos, so a retry starts at `stageBackup`.
 */
export function importBackup(
  session: BackupSession,
  manifest: Manifest,
  mode: ImportMode,
): Promise<ImportPlan> {
  const { journal } = session;
  return session.runTask(() =>
    journal.runCommand((transaction) => {
      const plan = planImport(journal, manifest, mode, transaction.now);
      putJournalRecords(transaction, plan.changes);

      // Unchanged moments count too: the backup can hold a photo that has not arrived from iCloud.
      const localMoments = journal.records.getRecords('moments');
      const finalMoments = indexById([...localMoments, ...plan.changes.moments]);
      const referencedIds = collectPhotoIds([...finalMoments.values()]);
      for (const photoId of manifest.photoIds.filter((id) => referencedIds.has(id))) {
        const sourceUri = getStagedPhotoUri(session, photoId);
        transaction.addPhoto({ directory: journal.momentPhotos, photoId, sourceUri, mode: 'move' });
      }

      // On a fresh install, this backup holds the whole journal.
      if (localMoments.length === 0) transaction.setValue(LAST_BACKUP_AT, manifest.createdAt);
      return plan;
    }),
  );
}
