import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../ui/Bar';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface BarRowProps {
  label: string;
  value: string;
  /** `value` as VoiceOver speaks it. */
  spokenValue?: string;
  fraction: number;
  color: string;
  onPress: () => void;
}

export function BarRow({
  label,
  value,
  spokenValue = value,
  fraction,
  color,
  onPress,
}: BarRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${label}, ${spokenValue}`}
      accessibilityHint="Shows these moments"
      onPress={onPress}
      style={styles.row}
    >
      <View style={layout.row}>
        <Text variant="calloutStrong" numberOfLines={2} style={layout.fill}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {value}
        </Text>
      </View>
      <Bar fraction={fraction} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingTop: 6, paddingBottom: 8 },
});
