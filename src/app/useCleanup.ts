import { useEffect } from 'react';
import { deleteStagingFiles } from '../backup/BackupSession';
import { useServices } from '../services/useServices';
import { purgeExpiredMoments } from '../store/commands/recentlyDeleted';
import type { Journal } from '../store/Journal';

/**
 * Deletes expired moments and unused files. A failure is not reported: it loses nothing, and the
 * next launch tries again.
 */
export function useCleanup(journal: Journal): void {
  const { fileSystem, lifecycle } = useServices();
  useEffect(() => {
    void Promise.allSettled([
      deleteStagingFiles(fileSystem),
      purgeExpiredMoments(journal),
      journal.deleteOrphanPhotos(),
    ]);
    // iOS can keep the process suspended for weeks.
    return lifecycle.subscribe((state) => {
      if (state === 'active') purgeExpiredMoments(journal).catch(() => undefined);
    });
  }, [fileSystem, journal, lifecycle]);
}
