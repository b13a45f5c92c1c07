import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY_CRITERIA } from '../../domain/filterPreset';
import type { LocalDate } from '../../domain/localTime';
import type { Moment } from '../../domain/moment';
import { hasFeature } from '../../domain/taste/hasFeature';
import { filterEntries } from '../../domain/timeline/filterEntries';
import { groupByMonth } from '../../domain/timeline/groupByMonth';
import { Timeline, type TimelineEntry } from '../../domain/timeline/Timeline';
import type { RelatedMomentsParams, RootScreenProps } from '../../navigation/routes';
import { useToday } from '../../services/useToday';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { getLabelDirectory, getTagResolver } from '../../store/labelDirectories';
import type { RecordReader } from '../../store/RecordStore';
import { formatAverageRating } from '../../ui/format/formatText';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StatisticsCard } from '../../ui/StatisticsCard';
import { StatusPage } from '../../ui/StatusPage';
import { MomentList } from './MomentList';

function listRelatedEntries(
  records: RecordReader,
  { featureKey, filters }: RelatedMomentsParams,
  today: LocalDate,
): TimelineEntry[] {
  const tags = getLabelDirectory(records, 'tags');
  const people = getLabelDirectory(records, 'people');
  const resolveTag = getTagResolver(records);
  const { entries } = records.getIndex(Timeline);
  return filterEntries(entries, { ...EMPTY_CRITERIA, ...filters }, { tags, people, today }).filter(
    ({ moment }) => featureKey === undefined || hasFeature(moment, featureKey, resolveTag),
  );
}

function describeAverageRating(moments: Moment[]): string {
  const ratings = moments.flatMap(({ rating }) => rating ?? []);
  if (ratings.length === 0) return 'Not rated yet';
  const average = ratings.reduce((sum, rating) => sum + rating) / ratings.length;
  return `${formatAverageRating(average)} stars on average`;
}

function MomentStatistics({ moments }: { moments: Moment[] }): ReactElement {
  return (
    <View style={styles.statistics}>
      <StatisticsCard
        title={describeAverageRating(moments)}
        statistics={[
          { count: moments.length, noun: 'moment' },
          { count: moments.filter(({ favorite }) => favorite).length, noun: 'favorite' },
          {
            count: new Set(moments.flatMap(({ producer }) => producer ?? [])).size,
            noun: 'producer',
          },
        ]}
      />
    </View>
  );
}

export function RelatedMomentsScreen({ route }: RootScreenProps<'RelatedMoments'>): ReactElement {
  const { params } = route;
  const today = useToday();
  const entries = useJournalQuery(
    useCallback((records) => listRelatedEntries(records, params, today), [params, today]),
  );
  return (
    <Screen>
      <NavigationBar title={params.title} />
      {entries.length > 0 ? (
        <MomentList
          items={groupByMonth(entries)}
          header={<MomentStatistics moments={entries.map(({ moment }) => moment)} />}
        />
      ) : (
        <StatusPage
          icon={SearchX}
          title="No moments yet"
          message="Log one, and it will appear here."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statistics: { paddingBottom: 16 },
});
