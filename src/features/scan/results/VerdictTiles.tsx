import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerdictGroups } from '../../../domain/scan/groupVerdicts';
import { BUCKETS, type Bucket } from '../../../domain/scan/scan';
import { Text } from '../../../ui/Text';
import { CARD_RADIUS, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const TILE_LABELS: Record<Bucket, string> = { had: 'Had before', match: 'Your taste', new: 'New' };

interface VerdictTilesProps {
  groups: VerdictGroups;
  onSelect: (bucket: Bucket) => void;
}

export function VerdictTiles({ groups, onSelect }: VerdictTilesProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.tiles}>
      {BUCKETS.map((bucket) => {
        const count = groups[bucket].length.toLocaleString();
        const isAccented = bucket === 'match';
        const color = isAccented ? 'onAccent' : 'text';
        return (
          <Touchable
            key={bucket}
            accessibilityLabel={`${TILE_LABELS[bucket]}: ${count}`}
            accessibilityHint="Scrolls to this group"
            onPress={() => onSelect(bucket)}
            style={[styles.tile, { backgroundColor: isAccented ? colors.accent : colors.surface }]}
          >
            <Text variant="title" color={color}>
              {count}
            </Text>
            <Text variant="caption" color={color}>
              {TILE_LABELS[bucket]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, padding: 14, borderRadius: CARD_RADIUS },
});
