import { pickDrinkFields } from '../../domain/drink';
import { RETENTION_DAYS, type Moment } from '../../domain/moment';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/useServices';
import { deleteMoment } from '../../store/commands/moments';
import { useJournal } from '../../store/hooks/useJournal';
import { useWriteErrorAlert } from '../../ui/writeErrors';

interface MomentActions {
  editMoment: () => void;
  repeatMoment: () => void;
  confirmDeletion: () => Promise<void>;
}

export function useMomentActions(moment: Moment): MomentActions {
  const { dialogs } = useServices();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const showWriteError = useWriteErrorAlert();
  return {
    editMoment: () => navigation.navigate('Capture', { momentId: moment.id }),
    repeatMoment: () => navigation.navigate('Capture', { prefill: pickDrinkFields(moment) }),
    async confirmDeletion() {
      const isConfirmed = await dialogs.requestConfirmation({
        // An open alert stays above the lock screen, so it names nothing from the journal.
        title: 'Delete this moment?',
        message: `You can restore it from Recently Deleted, in Settings, for ${RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteMoment(journal, moment.id).then(() => navigation.goBack(), showWriteError);
    },
  };
}
