import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, useColors, useIsLargeText } from './theme';
import { Touchable } from './Touchable';

export interface Segment<T> {
  value: T;
  label: string;
  icon?: ReactNode;
}

interface SegmentedControlProps<T> {
  accessibilityLabel: string;
  segments: readonly Segment<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            accessibilityRole="radio"
            accessibilityLabel={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isLargeText && styles.wideSegment,
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            {segment.icon}
            <Text
              variant={isSelected ? 'calloutStrong' : 'callout'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 25 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: 22,
  },
  wideSegment: { minWidth: '45%' },
});
