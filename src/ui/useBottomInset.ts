import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from './theme';

/** Returns the padding that scrolling content needs to clear the tab bar or the home indicator. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return (tabBarHeight ?? bottom) + GUTTER;
}
