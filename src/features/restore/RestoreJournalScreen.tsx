import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { useFileImport } from '../../navigation/useFileImport';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useSync } from '../../sync/useSync';
import { RowGroup } from '../../ui/Card';
import { ButtonRow } from '../../ui/ListRow';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StatusPage } from '../../ui/StatusPage';
import { useWriteErrorAlert } from '../../ui/writeErrors';
import { CloudRestore } from './CloudRestore';

function RestoreChoices({ onChooseCloud }: { onChooseCloud: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const startImport = useFileImport();
  return (
    <StatusPage title="Bring your journal" message="Pick up where you left off.">
      <RowGroup>
        <ButtonRow
          icon={CloudDownload}
          title="Restore from iCloud"
          subtitle="Turns on iCloud sync"
          onPress={onChooseCloud}
        />
        <ButtonRow
          icon={ArchiveRestore}
          title="Restore from a backup"
          subtitle="Choose a file you exported"
          onPress={() => startImport('ImportBackup')}
        />
        <ButtonRow
          icon={FileInput}
          title="Import from another app"
          subtitle="Vivino, Untappd and more"
          onPress={() => navigation.navigate('ImportGuide')}
        />
      </RowGroup>
    </StatusPage>
  );
}

export function RestoreJournalScreen(): ReactElement {
  const sync = useSync(useWriteErrorAlert());
  const [isCloudChosen, setIsCloudChosen] = useState(false);

  function startCloudRestore(): void {
    setIsCloudChosen(true);
    if (sync.status.kind === 'off') sync.setEnabled(true);
    else sync.syncNow();
  }

  return (
    <Screen>
      <NavigationBar title="Restore" />
      {isCloudChosen && sync.status.kind !== 'off' ? (
        <CloudRestore {...sync} />
      ) : (
        <RestoreChoices onChooseCloud={startCloudRestore} />
      )}
    </Screen>
  );
}
