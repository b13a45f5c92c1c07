import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { listRecentlyDeleted } from '../../store/commands/recentlyDeleted';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { formatCount } from '../../ui/format/formatText';
import { ButtonRow } from '../../ui/ListRow';

export function RecentlyDeletedRow(): ReactElement {
  const navigation = useRootNavigation();
  const momentCount = useJournalQuery(listRecentlyDeleted).length;
  return (
    <ButtonRow
      icon={Trash}
      title="Recently Deleted"
      subtitle={momentCount > 0 ? formatCount(momentCount, 'moment') : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
