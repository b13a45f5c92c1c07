import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { NavigationBar } from '../../../ui/NavigationBar';
import { Screen } from '../../../ui/Screen';
import { StatusPage } from '../../../ui/StatusPage';
import { describeExportFailure } from '../describeFailure';
import { ProgressPage } from '../ProgressPage';
import { ExportForm } from './ExportForm';
import { ExportResult } from './ExportResult';
import { useBackupExport } from './useBackupExport';

function ExportStep(): ReactElement {
  const { state, percent, startExport, cancelExport } = useBackupExport();
  switch (state.kind) {
    case 'editing':
      return (
        <ExportForm
          initialPassword={state.password}
          onSubmit={(password) => void startExport(password)}
        />
      );
    case 'exporting':
      return (
        <ProgressPage
          title="Creating your backup"
          message="Keep the app open until it’s ready."
          percent={percent}
          onCancel={cancelExport}
        />
      );
    case 'failed':
      return (
        <StatusPage {...describeExportFailure(state.error)}>
          <Button label="Try again" onPress={() => void startExport(state.password)} />
        </StatusPage>
      );
    case 'exported':
      return <ExportResult backup={state.backup} />;
  }
}

export function ExportBackupScreen(): ReactElement {
  return (
    <Screen>
      <NavigationBar title="Export backup" />
      <ExportStep />
    </Screen>
  );
}
