import type { ReactElement } from 'react';
import { BackupError } from '../../../backup/BackupError';
import type { RootScreenProps } from '../../../navigation/routes';
import { showJournal } from '../../../navigation/showJournal';
import { useFileImport } from '../../../navigation/useFileImport';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import type { PickedDocument } from '../../../services/documentPicker';
import { BottomBar } from '../../../ui/BottomBar';
import { BusyPage } from '../../../ui/BusyPage';
import { Button } from '../../../ui/Button';
import { NavigationBar } from '../../../ui/NavigationBar';
import { Screen } from '../../../ui/Screen';
import { StatusPage } from '../../../ui/StatusPage';
import { describeImportFailure } from '../describeFailure';
import { ProgressPage } from '../ProgressPage';
import { ImportPreview } from './ImportPreview';
import { PlanCounts } from './PlanCounts';
import { UnlockBackupForm } from './UnlockBackupForm';
import { useBackupImport } from './useBackupImport';

function ImportStep({ file }: { file: PickedDocument }): ReactElement {
  const navigation = useRootNavigation();
  const pickFile = useFileImport();
  const { state, percent, submitPassword, startImport, retryImport } = useBackupImport(file.uri);
  switch (state.kind) {
    case 'staging':
      return (
        <ProgressPage
          title="Checking your backup"
          message="Nothing in your journal changes yet."
          percent={percent}
          onCancel={() => navigation.goBack()}
        />
      );
    case 'locked':
      return (
        <UnlockBackupForm
          fileName={file.name}
          isPasswordIncorrect={state.isPasswordIncorrect}
          onSubmit={submitPassword}
        />
      );
    case 'staged':
      return (
        <ImportPreview manifest={state.manifest} onImport={(mode) => void startImport(mode)} />
      );
    case 'importing':
      return (
        <BusyPage title="Saving to your journal" message="Keep the app open until it’s done." />
      );
    case 'imported':
      return (
        <>
          <StatusPage
            title="Backup imported"
            message="Your journal is ready. Keep the backup file, in case you need it again."
          >
            <PlanCounts plan={state.plan} />
          </StatusPage>
          <BottomBar>
            <Button label="Open journal" onPress={() => showJournal(navigation)} />
          </BottomBar>
        </>
      );
    case 'failed':
      return (
        <StatusPage {...describeImportFailure(state.error)}>
          {state.error instanceof BackupError ? (
            <Button label="Choose another file" onPress={() => pickFile('ImportBackup')} />
          ) : (
            <Button label="Try again" onPress={retryImport} />
          )}
        </StatusPage>
      );
  }
}

export function ImportBackupScreen({ route }: RootScreenProps<'ImportBackup'>): ReactElement {
  const file = route.params.document;
  return (
    <Screen>
      <NavigationBar title="Import backup" />
      {/* Choosing another file changes the route's parameters, and starts a new import. */}
      <ImportStep key={file.uri} file={file} />
    </Screen>
  );
}
