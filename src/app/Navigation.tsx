import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useJournal } from '../store/hooks/useJournal';
import type { RecordReader } from '../store/RecordStore';
import { useColors } from '../ui/theme';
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
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
