import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, useColors } from './theme';

const PADDING = 12;

/** Holds a screen's main action above the home indicator, or above the keyboard while it is open. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING }}>
      <View
        style={[
          styles.bar,
          { paddingBottom, backgroundColor: colors.background, borderColor: colors.fill },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingHorizontal: GUTTER, paddingTop: PADDING, borderTopWidth: 1 },
});
