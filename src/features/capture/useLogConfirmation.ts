import { useEffect, useState } from 'react';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useJournal } from '../../store/hooks/useJournal';
import type { RecordReader } from '../../store/RecordStore';
import { SCAN_UNLOCKED_AT } from '../../store/storedValues';
import { useToast } from '../../ui/Toast';

function isScanUnlocked(records: RecordReader): boolean {
  return records.getValue(SCAN_UNLOCKED_AT) !== undefined;
}

/**
 * Returns a function that confirms a new moment in a toast. The screen behind Capture may not show
 * the moment: it can be another moment, another tab or a filtered list.
 */
export function useLogConfirmation(): (drinkName: string) => void {
  const { records } = useJournal();
  const navigation = useRootNavigation();
  const { showToast, hideToast } = useToast();
  const [wasScanUnlocked] = useState(() => isScanUnlocked(records));

  // The previous moment's toast would cover this form.
  useEffect(() => hideToast(), [hideToast]);

  function openScan(): void {
    navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
  }

  return (drinkName) =>
    showToast(
      !wasScanUnlocked && isScanUnlocked(records)
        ? {
            message: 'Logged. You can now scan a menu.',
            action: { label: 'Try it', onPress: openScan },
          }
        : { message: `Logged ${drinkName}` },
    );
}
