import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_RADIUS, GUTTER, useColors } from './theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card. A virtualized list uses it directly, since its rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<CardPosition>): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderColor: colors.fill, overflow: 'hidden' },
        isFirst ? styles.firstSegment : styles.laterSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a separator between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: GUTTER, borderRadius: CARD_RADIUS },
  firstSegment: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  laterSegment: { borderTopWidth: 1 },
  lastSegment: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
