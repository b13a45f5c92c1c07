import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from './layout';
import { useColors } from './theme';

/** The root of a screen. Scrolling content clears the bottom edge with `useBottomInset`. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  // Unlike useSafeAreaInsets, the native view has no top inset inside a modal sheet.
  return (
    <SafeAreaView edges={['top']} style={[layout.fill, { backgroundColor: colors.background }]}>
      {children}
    </SafeAreaView>
  );
}
