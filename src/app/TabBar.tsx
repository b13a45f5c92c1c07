import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParamList } from '../navigation/routes';
import { FLOATING_SHADOW } from '../ui/colors';
import { GradientBackground } from '../ui/drawings/GradientBackground';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { PILL_RADIUS, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Journal: BookOpenText,
  Scan: ScanText,
  Profile: ChartPie,
  Settings,
};

/** A pill that floats over the content, which clears it through `useBottomInset`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom - 10, 12) }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <View style={layout.fill}>
          <GradientBackground
            direction="vertical"
            startColor={colors.background}
            startOpacity={0}
            endColor={colors.background}
          />
        </View>
        <View style={[layout.fill, { backgroundColor: colors.background }]} />
      </View>
      <View
        accessibilityRole="tabbar"
        style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.fill }]}
      >
        {state.routes.map(({ key, name, params }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const Icon = TAB_ICONS[name as keyof TabParamList];
          return (
            <Touchable
              key={key}
              accessibilityLabel={name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name, params);
              }}
              style={[
                layout.center,
                styles.tab,
                isSelected && { backgroundColor: colors.accentSubtle },
              ]}
            >
              <Icon color={colors[color]} size={23} strokeWidth={isSelected ? 2.25 : 1.6} />
              <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    marginHorizontal: 20,
    padding: 4,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, gap: 2, minHeight: 54, borderRadius: PILL_RADIUS },
});
