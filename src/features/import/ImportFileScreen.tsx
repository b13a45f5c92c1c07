import type { ReactElement } from 'react';
import { ImportError } from '../../import-export/ImportError';
import type { RootScreenProps } from '../../navigation/routes';
import { useFileImport } from '../../navigation/useFileImport';
import { BusyPage } from '../../ui/BusyPage';
import { Button } from '../../ui/Button';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StatusPage } from '../../ui/StatusPage';
import { describeFileFailure } from './describeFileFailure';
import { ImportSteps } from './ImportSteps';
import { useImportFile } from './useImportFile';

function FileContent({ documentUri }: { documentUri: string }): ReactElement {
  const pickFile = useFileImport();
  const state = useImportFile(documentUri);
  switch (state.kind) {
    case 'reading':
      return <BusyPage title="Reading your file" message="Nothing in your journal changes yet." />;
    case 'read':
      return <ImportSteps file={state.file} />;
    case 'failed':
      return (
        <StatusPage {...describeFileFailure(state.error)}>
          {state.error instanceof ImportError && state.error.code === 'backup_file' ? (
            <Button label="Import as a backup" onPress={() => pickFile('ImportBackup')} />
          ) : (
            <Button label="Choose another file" onPress={() => pickFile('ImportFile')} />
          )}
        </StatusPage>
      );
  }
}

export function ImportFileScreen({ route }: RootScreenProps<'ImportFile'>): ReactElement {
  const { uri } = route.params.document;
  return (
    <Screen>
      <NavigationBar title="Import" />
      {/* Choosing another file changes the route's parameters, and starts a new import. */}
      <FileContent key={uri} documentUri={uri} />
    </Screen>
  );
}
