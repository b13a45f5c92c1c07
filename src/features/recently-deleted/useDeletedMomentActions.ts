import { formatDrinkTitle } from '../../domain/drink';
import { useServices } from '../../services/useServices';
import {
  purgeMoments,
  restoreMoments,
  type DeletedMoment,
} from '../../store/commands/recentlyDeleted';
import { useJournal } from '../../store/hooks/useJournal';
import { ICLOUD_SYNC_ENABLED } from '../../sync/syncValues';
import { formatCount } from '../../ui/format/formatText';
import { useToast } from '../../ui/Toast';
import { useWriteErrorAlert } from '../../ui/writeErrors';

interface DeletedMomentActions {
  restoreSelection: () => void;
  confirmPurge: () => Promise<void>;
}

function describeSelection(moments: readonly DeletedMoment[]): string {
  const [first] = moments;
  return first && moments.length === 1
    ? `“${formatDrinkTitle(first)}”`
    : formatCount(moments.length, 'moment');
}

export function useDeletedMomentActions(selection: readonly DeletedMoment[]): DeletedMomentActions {
  const { dialogs } = useServices();
  const journal = useJournal();
  const { showToast } = useToast();
  const showWriteError = useWriteErrorAlert();
  const momentIds = selection.map(({ id }) => id);
  return {
    restoreSelection() {
      const message = `Restored ${describeSelection(selection)}`;
      restoreMoments(journal, momentIds).then(() => showToast({ message }), showWriteError);
    },
    async confirmPurge() {
      const scope = journal.records.getValue(ICLOUD_SYNC_ENABLED) ? ', on all your devices' : '';
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Delete ${formatCount(selection.length, 'moment')} for good?`,
        message: `Notes and photos are erased too${scope}. This can’t be undone.`,
        confirmLabel: 'Delete now',
        isDestructive: true,
      });
      if (isConfirmed) await purgeMoments(journal, momentIds).catch(showWriteError);
    },
  };
}
