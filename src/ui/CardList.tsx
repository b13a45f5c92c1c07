import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { CardSegment } from './Card';
import { GUTTER } from './theme';
import { useBottomInset } from './useBottomInset';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
}

/** A virtualized `RowGroup` that fills the rest of a screen. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
}: CardListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}
