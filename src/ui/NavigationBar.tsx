import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';
import { GUTTER } from './theme';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={() => navigation.goBack()} />
  );
}

interface NavigationBarProps {
  title?: string;
  /** Defaults to the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  leading = <BackButton />,
  trailing,
}: NavigationBarProps): ReactElement {
  return (
    <View style={[layout.row, styles.bar]}>
      <View style={[layout.row, styles.side]}>{leading}</View>
      {title !== undefined && (
        <Text
          variant="bodyStrong"
          align="center"
          accessibilityRole="header"
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
          style={layout.fill}
        >
          {title}
        </Text>
      )}
      <View style={[layout.row, styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
  /** Equal sides keep the title centered. */
  side: { minWidth: 76 },
  trailing: { justifyContent: 'flex-end' },
});
