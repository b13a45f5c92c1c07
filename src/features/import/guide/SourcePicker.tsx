import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Glass } from '../../../ui/drawings/Glass';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CARD_RADIUS, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { SOURCE_GUIDES, type SourceGuide } from './sourceGuides';

/** Above this text size, "CellarTracker" no longer fits half of a small screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.1;

interface SourcePickerProps {
  value: SourceGuide;
  onChange: (guide: SourceGuide) => void;
}

export function SourcePicker({ value, onChange }: SourcePickerProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Import from" style={styles.grid}>
      {SOURCE_GUIDES.map((guide) => (
        <Touchable
          key={guide.name}
          accessibilityRole="radio"
          accessibilityLabel={guide.name}
          aria-checked={guide === value}
          onPress={() => onChange(guide)}
          style={[
            layout.row,
            styles.tile,
            {
              flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%',
              backgroundColor: colors.surface,
              borderColor: guide === value ? colors.accent : colors.surface,
            },
          ]}
        >
          <Glass {...guide.glass} size={40} />
          <Text
            variant="calloutStrong"
            color={guide === value ? 'accent' : 'text'}
            style={layout.shrink}
          >
            {guide.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
  },
});
