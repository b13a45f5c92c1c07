import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BACKUP_REMINDER_DISMISSED, LAST_BACKUP_AT } from '../../backup/backupValues';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { saveValue } from '../../store/commands/values';
import { useJournal } from '../../store/hooks/useJournal';
import { useMomentCount } from '../../store/hooks/useMomentCount';
import { useStoredValue } from '../../store/hooks/useRecords';
import { ICLOUD_SYNC_ENABLED } from '../../sync/syncValues';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CARD_RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useWriteErrorAlert } from '../../ui/writeErrors';

const MIN_MOMENT_COUNT = 10;
const TITLE = 'Back up your journal';
const MESSAGE = 'So far it’s only on this iPhone.';

/** Shown until the drinker makes a backup, turns on sync or dismisses it. */
export function BackupReminder(): ReactElement | null {
  const colors = useColors();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const showWriteError = useWriteErrorAlert();
  const momentCount = useMomentCount();
  const hasBackup = useStoredValue(LAST_BACKUP_AT) !== undefined;
  const isSyncEnabled = useStoredValue(ICLOUD_SYNC_ENABLED);
  const isDismissed = useStoredValue(BACKUP_REMINDER_DISMISSED);
  if (momentCount < MIN_MOMENT_COUNT || hasBackup || isSyncEnabled || isDismissed) return null;

  function dismissReminder(): void {
    saveValue(journal, BACKUP_REMINDER_DISMISSED, true).catch(showWriteError);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable
        accessibilityLabel={`${TITLE}. ${MESSAGE}`}
        onPress={() => navigation.navigate('ExportBackup')}
        style={[layout.mediaRow, styles.action]}
      >
        <IconTile icon={ShieldCheck} size={44} />
        <View style={layout.fill}>
          <Text variant="drinkName">{TITLE}</Text>
          <Text variant="callout" color="textSecondary">
            {MESSAGE}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        accessibilityLabel="Dismiss backup reminder"
        variant="plain"
        onPress={dismissReminder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: 12, borderRadius: CARD_RADIUS },
  action: { flex: 1, paddingRight: 0 },
});
