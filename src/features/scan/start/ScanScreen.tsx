import type { ReactElement } from 'react';
import { useStoredValue } from '../../../store/hooks/useRecords';
import { SCAN_UNLOCKED_AT } from '../../../store/storedValues';
import { LargeTitle } from '../../../ui/LargeTitle';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { MenuDrawing } from './MenuDrawing';
import { RecentScans } from './RecentScans';
import { ScanStart } from './ScanStart';
import { UnlockProgress } from './UnlockProgress';

export function ScanScreen(): ReactElement {
  const isUnlocked = useStoredValue(SCAN_UNLOCKED_AT) !== undefined;
  return (
    <Screen>
      <LargeTitle title="Scan a menu" />
      {isUnlocked ? (
        <ScrollContent>
          <ScanStart />
          <RecentScans />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <MenuDrawing />
          <UnlockProgress />
        </ScrollContent>
      )}
    </Screen>
  );
}
