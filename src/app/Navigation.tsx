import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useIsCovered } from '../features/lock/LockGate';
import type { RootStackParamList } from '../navigation/routes';
import { useServices } from '../services/useServices';
import { useJournal } from '../store/hooks/useJournal';
import type { RecordReader } from '../store/RecordStore';
import { useColors } from '../ui/theme';
import { openLink } from './openLink';
import { RootNavigator } from './RootNavigator';

/** A stored draft means that the system ended the app while Capture was open, so it reopens. */
function getInitialState(records: RecordReader): InitialState | undefined {
  const [draft] = records.getRecords('drafts');
  return (
    draft && { routes: [{ name: 'Tabs' }, { name: 'Capture', params: { momentId: draft.id } }] }
  );
}

export function Navigation(): ReactElement {
  const { background } = useColors();
  const isDark = useColorScheme() === 'dark';
  const { records } = useJournal();
  const [initialState] = useState(() => getInitialState(records));

  const { links } = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const isCovered = useIsCovered();
  useEffect(() => {
    // A link waits while it has no subscriber.
    if (isReady && !isCovered) return links.subscribe((url) => openLink(navigationRef, url));
  }, [isCovered, isReady, links, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      initialState={initialState}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
