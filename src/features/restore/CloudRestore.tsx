import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/useServices';
import { useMomentCount } from '../../store/hooks/useMomentCount';
import { SYNC_PROBLEM_TEXTS } from '../../sync/syncProblemTexts';
import { isSyncProblem } from '../../sync/syncStatus';
import type { SyncControls } from '../../sync/useSync';
import { Button } from '../../ui/Button';
import { formatCount, joinParts } from '../../ui/format/formatText';
import { StatusPage } from '../../ui/StatusPage';
import { useColors } from '../../ui/theme';
import { CloudPhotoProgress } from './CloudPhotoProgress';

/** On a new install, iCloud's first listing can be empty although it holds a journal. */
export const SEARCH_DURATION_MS = 15_000;

/** Shown while sync works and no moment has arrived; `children` are further buttons. */
function CloudSearch({ status, syncNow, children }: PropsWithChildren<SyncControls>): ReactElement {
  const colors = useColors();
  const { clock } = useServices();
  const [isSearching, setIsSearching] = useState(true);
  useEffect(() => {
    if (isSearching) return clock.startTimer(() => setIsSearching(false), SEARCH_DURATION_MS);
  }, [clock, isSearching]);

  function repeatSearch(): void {
    setIsSearching(true);
    syncNow();
  }

  if (isSearching || status.kind === 'syncing') {
    return (
      <StatusPage
        icon={CloudDownload}
        title="Looking in iCloud"
        message="This can take a little while."
      >
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
        {children}
      </StatusPage>
    );
  }
  return (
    <StatusPage
      icon={SearchX}
      title="No journal found yet"
      message="Check that your other device has iCloud sync on and uses the same account. Sync stays on here, so your moments will appear if they arrive later."
    >
      <Button label="Look again" onPress={repeatSearch} />
      {children}
    </StatusPage>
  );
}

/** Presents the first sync of an empty journal. */
export function CloudRestore(sync: SyncControls): ReactElement {
  const { status, setEnabled, getRecoveryAction } = sync;
  const navigation = useRootNavigation();
  const momentCount = useMomentCount();
  const exitButton =
    momentCount > 0 ? (
      <Button
        label="Open journal"
        variant={isSyncProblem(status) ? 'plain' : 'primary'}
        onPress={() => navigation.goBack()}
      />
    ) : (
      <Button label="Turn off sync" variant="plain" onPress={() => setEnabled(false)} />
    );

  if (isSyncProblem(status)) {
    return (
      <StatusPage icon={CloudAlert} {...SYNC_PROBLEM_TEXTS[status.kind]}>
        <Button {...getRecoveryAction(status)} />
        {exitButton}
      </StatusPage>
    );
  }
  if (momentCount === 0) return <CloudSearch {...sync}>{exitButton}</CloudSearch>;

  const restoredText = `Restored ${formatCount(momentCount, 'moment')}.`;
  if (status.kind === 'syncing') {
    return (
      <StatusPage
        icon={CloudDownload}
        title="Restoring your journal"
        message={`${restoredText} You can browse while the rest arrives.`}
      >
        {status.photoCount > 0 && <CloudPhotoProgress remainingCount={status.photoCount} />}
        {exitButton}
      </StatusPage>
    );
  }
  const missingText =
    status.kind === 'photosMissing' &&
    `Your other device still has to upload ${formatCount(status.photoCount, 'photo')}.`;
  return (
    <StatusPage
      icon={CloudCheck}
      title="Your journal is back"
      message={joinParts([restoredText, missingText, 'iCloud sync stays on.'], ' ')}
    >
      {exitButton}
    </StatusPage>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 16 },
});
