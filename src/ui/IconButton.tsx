import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { layout } from './layout';
import { MIN_TOUCH_SIZE, PILL_RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

type IconButtonVariant = 'surface' | 'primary' | 'secondary' | 'plain';

const VARIANT_COLORS: Record<IconButtonVariant, { icon: keyof Colors; background?: keyof Colors }> =
  {
    surface: { icon: 'text', background: 'surface' },
    primary: { icon: 'onAccent', background: 'accent' },
    secondary: { icon: 'accent', background: 'accentSubtle' },
    plain: { icon: 'textSecondary' },
  };

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Makes the button a toggle, whose icon is filled while it is on. */
  isSelected?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isSelected,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { icon: iconColor, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[layout.center, styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon color={colors[iconColor]} fill={isSelected ? colors[iconColor] : 'none'} size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: PILL_RADIUS },
});
