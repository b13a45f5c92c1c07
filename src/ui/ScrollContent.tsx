import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { layout } from './layout';
import { useBottomInset } from './useBottomInset';

/** Leaves room under the focused field for its error or suggestions, and for a bottom bar. */
const KEYBOARD_CLEARANCE = 136;

/** The scrolling body of a screen, which keeps the focused field above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[layout.content, { flexGrow: 1, paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
