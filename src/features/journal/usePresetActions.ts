import type { FilterPreset } from '../../domain/filterPreset';
import type { SheetAction } from '../../services/dialogs';
import { deletePreset, renamePreset } from '../../store/commands/presets';
import { useJournal } from '../../store/hooks/useJournal';
import { useNamePrompt } from '../../ui/useNamePrompt';
import { useWriteErrorAlert } from '../../ui/writeErrors';

/** The actions that a long press and VoiceOver offer on a preset's chip. */
export function usePresetActions(preset: FilterPreset): SheetAction[] {
  const journal = useJournal();
  const promptForName = useNamePrompt();
  const showWriteError = useWriteErrorAlert();
  return [
    {
      label: 'Rename',
      onSelect: () =>
        void promptForName(
          { title: 'Rename preset', confirmLabel: 'Rename', defaultValue: preset.name },
          (name) => renamePreset(journal, preset.id, name),
        ),
    },
    {
      label: 'Delete',
      isDestructive: true,
      onSelect: () => void deletePreset(journal, preset.id).catch(showWriteError),
    },
  ];
}
