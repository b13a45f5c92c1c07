import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors, TextColor } from './colors';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, PILL_RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { label: TextColor; background?: keyof Colors }> = {
  primary: { label: 'onAccent', background: 'accent' },
  secondary: { label: 'accent', background: 'accentSubtle' },
  plain: { label: 'accent' },
  danger: { label: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { label: labelColor, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        size === 'regular' && styles.regular,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && Icon && <Icon color={colors[labelColor]} size={20} />}
      <Text variant="bodyStrong" color={labelColor} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
  regular: { minHeight: 54 },
  filled: { paddingHorizontal: 18 },
});
