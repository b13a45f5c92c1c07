import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { saveValue } from '../../store/commands/values';
import { useJournal } from '../../store/hooks/useJournal';
import { useStoredValue } from '../../store/hooks/useRecords';
import { REFINEMENT_ENABLED } from '../../store/storedValues';
import { SwitchRow } from '../../ui/ListRow';
import { useWriteErrorAlert } from '../../ui/writeErrors';

export function RefinementRow(): ReactElement {
  const journal = useJournal();
  const showWriteError = useWriteErrorAlert();
  const isEnabled = useStoredValue(REFINEMENT_ENABLED);
  return (
    <SwitchRow
      icon={Sparkles}
      title="Name refinement"
      subtitle="“Refine names” sends a scan’s drink names to our server. Never the photo or your journal."
      value={isEnabled}
      onChange={(value) => void saveValue(journal, REFINEMENT_ENABLED, value).catch(showWriteError)}
    />
  );
}
