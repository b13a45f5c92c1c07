import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  formatVerdict,
  groupVerdicts,
  type VerdictGroups,
  type VerdictItem,
} from '../../../domain/scan/groupVerdicts';
import { BUCKETS, type Bucket } from '../../../domain/scan/scan';
import type { RootScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { useRecord } from '../../../store/hooks/useRecords';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { Card, CardSegment, type CardPosition } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { NavigationBar } from '../../../ui/NavigationBar';
import { Screen } from '../../../ui/Screen';
import { SectionHeading } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { GUTTER } from '../../../ui/theme';
import { ResultRow } from './ResultRow';
import { useLineLogging } from './useLineLogging';
import { VerdictTiles } from './VerdictTiles';

const GROUP_TEXTS: Record<Bucket, { title: string; emptyMessage: string }> = {
  had: { title: 'Had before', emptyMessage: 'Nothing on this list is in your journal yet.' },
  match: {
    title: 'Matches your taste',
    emptyMessage: 'No clear match this time. The more drinks you rate, the better the picks.',
  },
  new: { title: 'New', emptyMessage: 'Nothing else on this list.' },
};

type ListItem =
  | { kind: 'heading'; bucket: Bucket; count: number }
  | ({ kind: 'result'; item: VerdictItem } & CardPosition);

function listItems(groups: VerdictGroups): ListItem[] {
  return BUCKETS.flatMap((bucket): ListItem[] => [
    { kind: 'heading', bucket, count: groups[bucket].length },
    ...groups[bucket].map((item, index, items): ListItem => ({
      kind: 'result',
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

function GroupHeading({ bucket, count }: { bucket: Bucket; count: number }): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionHeading title={GROUP_TEXTS[bucket].title} detail={count.toLocaleString()} />
      {count === 0 && (
        <Card>
          <Text variant="callout" color="textSecondary">
            {GROUP_TEXTS[bucket].emptyMessage}
          </Text>
        </Card>
      )}
    </View>
  );
}

export function ScanResultsScreen({
  navigation,
  route,
}: RootScreenProps<'ScanResults'>): ReactElement | null {
  const { sharing } = useServices();
  const logging = useLineLogging();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const scan = useRecord('scans', route.params.scanId);
  if (scan === undefined) return null;

  const groups = groupVerdicts(scan);
  const items = listItems(groups);

  function scrollToGroup(bucket: Bucket): void {
    const index = items.findIndex((item) => item.kind === 'heading' && item.bucket === bucket);
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <Screen>
      <NavigationBar
        title="Your verdict"
        trailing={
          <IconButton
            icon={Pencil}
            accessibilityLabel="Edit the list"
            onPress={() => navigation.popTo('ScanReview', route.params)}
          />
        }
      />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(row) => (row.kind === 'heading' ? row.bucket : row.item.lineId)}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === 'heading' ? (
            <GroupHeading bucket={row.bucket} count={row.count} />
          ) : (
            <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
              <ResultRow item={row.item} logging={logging} />
            </CardSegment>
          )
        }
        ListHeaderComponent={<VerdictTiles groups={groups} onSelect={scrollToGroup} />}
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <Button
          label="Share verdict"
          variant="secondary"
          icon={Share}
          onPress={() => sharing.shareText(formatVerdict(groups))}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  heading: { paddingTop: GUTTER },
});
