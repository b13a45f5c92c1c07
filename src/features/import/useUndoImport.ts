import { listUndoableMoments, undoImport } from '../../import-export/undoImport';
import { useServices } from '../../services/useServices';
import { useJournal } from '../../store/hooks/useJournal';
import { formatCount } from '../../ui/format/formatText';
import { useToast } from '../../ui/Toast';
import { useWriteErrorAlert } from '../../ui/writeErrors';

/** Returns a function that asks for confirmation, undoes the last import and calls `onUndone`. */
export function useUndoImport(onUndone?: () => void): () => void {
  const { dialogs } = useServices();
  const journal = useJournal();
  const { showToast } = useToast();
  const showWriteError = useWriteErrorAlert();

  async function confirmUndo(): Promise<void> {
    const undoableCount = listUndoableMoments(journal.records).length;
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${formatCount(undoableCount, 'imported moment')}?`,
      message: 'Any you’ve edited stay. You can import the file again later.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const removedCount = await undoImport(journal);
    showToast({ message: `Removed ${formatCount(removedCount, 'moment')}` });
    onUndone?.();
  }

  return () => void confirmUndo().catch(showWriteError);
}
