import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RETENTION_DAYS } from '../../domain/moment';
import { useServices } from '../../services/useServices';
import { listRecentlyDeleted } from '../../store/commands/recentlyDeleted';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { CardList } from '../../ui/CardList';
import { formatCount } from '../../ui/format/formatText';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StatusPage } from '../../ui/StatusPage';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { DeletedMomentRow } from './DeletedMomentRow';
import { useDeletedMomentActions } from './useDeletedMomentActions';

const TITLE = 'Recently Deleted';

export function RecentlyDeletedScreen(): ReactElement {
  const { dialogs } = useServices();
  const moments = useJournalQuery(listRecentlyDeleted);
  const { restoreSelection, confirmPurge } = useDeletedMomentActions(moments);

  function showActions(): void {
    dialogs.showActionSheet({
      title: formatCount(moments.length, 'moment'),
      actions: [
        { label: 'Restore all', onSelect: restoreSelection },
        { label: 'Delete all now', isDestructive: true, onSelect: () => void confirmPurge() },
      ],
    });
  }

  if (moments.length === 0) {
    return (
      <Screen>
        <NavigationBar title={TITLE} />
        <StatusPage
          icon={Trash}
          title="No deleted moments"
          message={`A moment you delete waits here for ${RETENTION_DAYS} days, in case you change your mind.`}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationBar
        title={TITLE}
        trailing={
          <IconButton
            icon={Ellipsis}
            accessibilityLabel="Restore or delete all"
            onPress={showActions}
          />
        }
      />
      <CardList
        items={moments}
        renderRow={(moment) => <DeletedMomentRow moment={moment} />}
        header={
          <Text variant="callout" color="textSecondary" style={styles.explanation}>
            {`Moments stay here with their photos for ${RETENTION_DAYS} days, then they’re gone for good. Tap one to restore it.`}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: GUTTER },
});
