import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Colors, TextColor } from './colors';
import { layout } from './layout';
import { Text } from './Text';
import { GUTTER, MIN_TOUCH_SIZE, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ChipTone = 'surface' | 'inset' | 'subtle' | 'accent';

const TONE_COLORS: Record<ChipTone, { label: TextColor; background: keyof Colors }> = {
  surface: { label: 'text', background: 'surface' },
  inset: { label: 'text', background: 'background' },
  subtle: { label: 'accent', background: 'accentSubtle' },
  accent: { label: 'onAccent', background: 'accent' },
};

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

function Chip({
  label,
  tone = 'surface',
  icon: Icon,
  trailingIcon: TrailingIcon,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { label: labelColor, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {Icon && <Icon color={colors[labelColor]} size={16} />}
      <Text variant="callout" color={labelColor} style={layout.shrink}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon color={colors[labelColor]} size={16} />}
    </View>
  );
}

interface ChipButtonProps extends ChipProps, Partial<TouchableProps> {
  isSelected?: boolean;
}

export function ChipButton({
  label,
  tone,
  icon,
  trailingIcon,
  isSelected,
  ...touchableProps
}: ChipButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={layout.shrink}
      {...touchableProps}
    >
      <Chip
        label={label}
        tone={isSelected ? 'accent' : tone}
        icon={icon}
        trailingIcon={trailingIcon}
      />
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** Chips on one line that scrolls sideways. */
export function ChipStrip({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const CHIP_MARGIN = 4;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    // The margin is inside the touch target.
    minHeight: MIN_TOUCH_SIZE - 2 * CHIP_MARGIN,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: CHIP_MARGIN,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 18,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: 8, paddingHorizontal: GUTTER },
});
