import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from '../../ui/Bar';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useIsLargeText } from '../../ui/theme';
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
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={`${label}, ${spokenValue}`}
      accessibilityHint="Shows these moments"
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Text
        variant="callout"
        numberOfLines={2}
        style={isLargeText ? styles.fullWidthLabel : styles.label}
      >
        {label}
      </Text>
      <Bar fraction={fraction} color={color} style={styles.bar} />
      <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', minHeight: MIN_TOUCH_SIZE },
  label: { flex: 9 },
  fullWidthLabel: { width: '100%', marginTop: 8 },
  bar: { flex: 6 },
  value: { flex: 5 },
});
