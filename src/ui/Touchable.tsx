import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

/** A control with a role, a label and visible pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
