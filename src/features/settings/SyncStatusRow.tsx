import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isSyncProblem, type SyncStatus } from '../../sync/syncStatus';
import type { SyncControls } from '../../sync/useSync';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { GUTTER, useColors } from '../../ui/theme';
import { describeSyncStatus } from './describeSyncStatus';

const STATUS_ICONS: Partial<Record<SyncStatus['kind'], LucideIcon>> = {
  upToDate: CloudCheck,
  pending: CloudUpload,
  syncing: CloudSync,
  photosMissing: CloudDownload,
  waiting: CloudOff,
  signedOut: CloudOff,
};

export function SyncStatusRow({ status, getRecoveryAction }: SyncControls): ReactElement {
  const colors = useColors();
  const { title, message } = describeSyncStatus(status);
  return (
    <View>
      <View accessible>
        <ListRow icon={STATUS_ICONS[status.kind] ?? CloudAlert} title={title} subtitle={message}>
          {status.kind === 'syncing' && <ActivityIndicator color={colors.accent} />}
        </ListRow>
      </View>
      {isSyncProblem(status) && (
        <Button
          {...getRecoveryAction(status)}
          variant="secondary"
          size="small"
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { margin: GUTTER, marginTop: 4 },
});
