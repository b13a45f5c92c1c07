import type { ComponentRef, ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, TYPOGRAPHY, useColors, type TextVariant } from './theme';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** Autocorrection is off unless a caller turns it on: it rewrites the names of drinks. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[
        // With a line height, iOS draws the text of a field below its center.
        { ...TYPOGRAPHY[variant], lineHeight: undefined },
        { color: colors.text, minHeight: MIN_TOUCH_SIZE, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
