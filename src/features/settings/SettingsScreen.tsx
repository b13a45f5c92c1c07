import FileInput from 'lucide-react-native/icons/file-input';
import Info from 'lucide-react-native/icons/info';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/useServices';
import { RowGroup } from '../../ui/Card';
import { LargeTitle } from '../../ui/LargeTitle';
import { ButtonRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { FormSection } from '../../ui/Section';
import { AppLockRow } from './AppLockRow';
import { BackupSection } from './BackupSection';
import { RecentlyDeletedRow } from './RecentlyDeletedRow';
import { RefinementRow } from './RefinementRow';
import { ScanHistoryRow } from './ScanHistoryRow';
import { SpreadsheetExportRow } from './SpreadsheetExportRow';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const { nameRefiner } = useServices();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <LargeTitle title="Settings" />
      <ScrollContent>
        <FormSection title="Privacy">
          <RowGroup>
            <AppLockRow />
            {nameRefiner && <RefinementRow />}
            <ScanHistoryRow />
          </RowGroup>
        </FormSection>
        <SyncSection />
        <BackupSection />
        <FormSection title="Your journal">
          <RowGroup>
            <ButtonRow
              icon={Tag}
              title="Tags and people"
              onPress={() => navigation.navigate('TagsAndPeople')}
            />
            <ButtonRow
              icon={FileInput}
              title="Import from another app"
              subtitle="Vivino, Untappd, CellarTracker or CSV"
              onPress={() => navigation.navigate('ImportGuide')}
            />
            <SpreadsheetExportRow />
            <RecentlyDeletedRow />
          </RowGroup>
        </FormSection>
        <RowGroup>
          <ButtonRow icon={Info} title="About" onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
