import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, type ReactElement } from 'react';
import type { LabelKind } from '../../domain/label';
import type { Label } from '../../domain/LabelDirectory';
import { LabelUsageIndex } from '../../domain/LabelUsageIndex';
import { useServices } from '../../services/useServices';
import { deleteLabel, renameLabel } from '../../store/commands/labels';
import { useJournal } from '../../store/hooks/useJournal';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { getLabelDirectory } from '../../store/labelDirectories';
import { formatCount } from '../../ui/format/formatText';
import { ButtonRow } from '../../ui/ListRow';
import { useNamePrompt } from '../../ui/useNamePrompt';
import { useWriteErrorAlert } from '../../ui/writeErrors';

interface LabelRowProps {
  kind: LabelKind;
  label: Label;
  icon: LucideIcon;
}

export function LabelRow({ kind, label, icon }: LabelRowProps): ReactElement {
  const { dialogs } = useServices();
  const journal = useJournal();
  const promptForName = useNamePrompt();
  const showWriteError = useWriteErrorAlert();
  const momentCount = useJournalQuery(
    useCallback((records) => records.getIndex(LabelUsageIndex).countMoments(label), [label]),
  );

  async function saveName(name: string): Promise<void> {
    const existing = getLabelDirectory(journal.records, kind).findByText(name);
    const isConfirmed =
      existing === undefined ||
      existing.id === label.id ||
      (await dialogs.requestConfirmation({
        title: 'Combine the two names?',
        message: 'That name is already in use. The moments of both will share it.',
        confirmLabel: 'Combine',
      }));
    if (isConfirmed) await renameLabel(journal, kind, label.id, name);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: kind === 'tags' ? 'Delete this tag?' : 'Delete this person?',
      message: `This removes the name from ${formatCount(momentCount, 'moment')}. No moment is deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteLabel(journal, kind, label.id).catch(showWriteError);
  }

  function showActions(): void {
    const renameRequest = { title: 'Rename', confirmLabel: 'Rename', defaultValue: label.label };
    dialogs.showActionSheet({
      title: label.label,
      actions: [
        { label: 'Rename', onSelect: () => void promptForName(renameRequest, saveName) },
        { label: 'Delete', isDestructive: true, onSelect: () => void confirmDeletion() },
      ],
    });
  }

  return (
    <ButtonRow
      icon={icon}
      title={label.label}
      subtitle={formatCount(momentCount, 'moment')}
      trailingIcon={Ellipsis}
      onPress={showActions}
    />
  );
}
