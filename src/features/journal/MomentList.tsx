import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TimelineItem } from '../../domain/timeline/groupByMonth';
import { useToday } from '../../services/useToday';
import { CardSegment } from '../../ui/Card';
import { formatMonth } from '../../ui/format/formatDate';
import { formatCount } from '../../ui/format/formatText';
import { SectionHeading } from '../../ui/Section';
import { GUTTER } from '../../ui/theme';
import { useBottomInset } from '../../ui/useBottomInset';
import { MomentRow } from './MomentRow';

export type MomentListHandle = FlashListRef<TimelineItem>;

interface MomentListProps {
  items: TimelineItem[];
  header?: ReactElement;
  ref?: Ref<MomentListHandle>;
}

function getItemKey(item: TimelineItem): string {
  return item.kind === 'month' ? `month-${item.monthStartMs}` : item.moment.id;
}

export function MomentList({ items, header, ref }: MomentListProps): ReactElement {
  const today = useToday();
  const paddingBottom = useBottomInset();

  function renderItem({ item, index }: { item: TimelineItem; index: number }): ReactElement {
    if (item.kind === 'month') {
      return (
        <View style={index > 0 && styles.laterHeading}>
          <SectionHeading
            title={formatMonth(item.monthStartMs, today)}
            detail={formatCount(item.momentCount, 'moment')}
          />
        </View>
      );
    }
    return (
      <CardSegment
        isFirst={items[index - 1]?.kind !== 'moment'}
        isLast={items[index + 1]?.kind !== 'moment'}
      >
        <MomentRow moment={item.moment} today={today} />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      // The default would leave a newly logged first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: 16 },
});
