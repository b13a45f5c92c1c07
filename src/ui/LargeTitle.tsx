import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { GUTTER } from './theme';

/** The title of a tab; `children` are its buttons. */
export function LargeTitle({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={[layout.row, styles.bar]}>
      <Text
        variant="largeTitle"
        accessibilityRole="header"
        maxFontSizeMultiplier={1.5}
        style={layout.fill}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
});
