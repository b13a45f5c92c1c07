import Info from 'lucide-react-native/icons/info';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { RowGroup } from '../../ui/Card';
import { LargeTitle } from '../../ui/LargeTitle';
import { ButtonRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { FormSection } from '../../ui/Section';
import { AppLockRow } from './AppLockRow';
import { BackupSection } from './BackupSection';
import { RecentlyDeletedRow } from './RecentlyDeletedRow';
import { ScanHistoryRow } from './ScanHistoryRow';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <LargeTitle title="Settings" />
      <ScrollContent>
        <FormSection title="Privacy">
          <RowGroup>
            <AppLockRow />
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
