import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useServices } from '../../services/useServices';
import { deleteScans } from '../../store/commands/scans';
import { useJournal } from '../../store/hooks/useJournal';
import { useRecords } from '../../store/hooks/useRecords';
import { formatCount } from '../../ui/format/formatText';
import { ButtonRow, ListRow } from '../../ui/ListRow';
import { useWriteErrorAlert } from '../../ui/writeErrors';

const TITLE = 'Clear scan history';

export function ScanHistoryRow(): ReactElement {
  const { dialogs } = useServices();
  const journal = useJournal();
  const showWriteError = useWriteErrorAlert();
  const scans = useRecords('scans');
  if (scans.length === 0) return <ListRow icon={Eraser} title="Scan history" subtitle="No scans" />;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${TITLE}?`,
      message: 'This deletes your scans and their menu photos. Moments you logged stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await deleteScans(journal, scans).catch(showWriteError);
  }

  return (
    <ButtonRow
      icon={Eraser}
      title={TITLE}
      subtitle={formatCount(scans.length, 'scan')}
      trailingIcon={null}
      onPress={() => void confirmClearing()}
    />
  );
}
