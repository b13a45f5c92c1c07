import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement } from 'react';
import { hasFeature } from '../../domain/taste/hasFeature';
import { groupByMonth, type TimelineItem } from '../../domain/timeline/groupByMonth';
import { Timeline } from '../../domain/timeline/Timeline';
import type { RootScreenProps } from '../../navigation/routes';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { getTagResolver } from '../../store/labelDirectories';
import type { RecordReader } from '../../store/RecordStore';
import { EmptyState } from '../../ui/EmptyState';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { MomentList } from './MomentList';

function listFeatureMoments(records: RecordReader, featureKey: string): TimelineItem[] {
  const resolveTag = getTagResolver(records);
  const { entries } = records.getIndex(Timeline);
  return groupByMonth(entries.filter(({ moment }) => hasFeature(moment, featureKey, resolveTag)));
}

export function FeatureMomentsScreen({ route }: RootScreenProps<'FeatureMoments'>): ReactElement {
  const { featureKey, title } = route.params;
  const items = useJournalQuery(
    useCallback((records) => listFeatureMoments(records, featureKey), [featureKey]),
  );
  return (
    <Screen>
      <NavigationBar title={title} />
      {items.length > 0 ? (
        <MomentList items={items} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={SearchX}
            title="No moments found"
            message={`Moments with ${title} will appear here.`}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
