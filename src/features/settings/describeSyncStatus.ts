import { SYNC_PROBLEM_TEXTS } from '../../sync/syncProblemTexts';
import type { SyncStatus } from '../../sync/syncStatus';
import { formatCount } from '../../ui/format/formatText';

export function describeSyncStatus(status: SyncStatus): { title: string; message: string } {
  switch (status.kind) {
    case 'off':
      return { title: 'Sync off', message: 'Your journal stays on this iPhone' };
    case 'upToDate':
      return { title: 'Up to date', message: 'All your changes are in iCloud' };
    case 'pending':
      return { title: 'Waiting to sync', message: 'Your changes upload in a few seconds' };
    case 'syncing':
      return {
        title: 'Syncing…',
        message:
          status.photoCount > 0
            ? `${formatCount(status.photoCount, 'photo')} to go`
            : 'You can keep using your journal',
      };
    case 'photosMissing':
      return {
        title: `Waiting for ${formatCount(status.photoCount, 'photo')}`,
        message: 'Everything else is up to date. Open the journal on your other device to finish.',
      };
    default:
      return SYNC_PROBLEM_TEXTS[status.kind];
  }
}
