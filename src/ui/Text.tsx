import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextColor } from './colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors, type TextVariant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
