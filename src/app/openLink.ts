import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { parseLinkUrl } from '../domain/deepLinks';
import type { RootStackParamList } from '../navigation/routes';

export function openLink(
  navigation: NavigationContainerRef<RootStackParamList>,
  url: string,
): void {
  const target = parseLinkUrl(url);
  if (target === 'capture' && navigation.getCurrentRoute()?.name === 'Capture') return;

  // A screen with unsaved work prevents its own removal, and asks the drinker.
  navigation.dispatch(
    StackActions.popTo('Tabs', { screen: target === 'scan' ? 'Scan' : 'Journal' }),
  );
  if (target === 'capture') navigation.navigate('Capture');
}
