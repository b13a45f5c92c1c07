import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { JournalScreen } from '../features/journal/JournalScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ScanScreen } from '../features/scan/start/ScanScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParamList } from '../navigation/routes';
import { useToast } from '../ui/Toast';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { hideToast } = useToast();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenListeners={{ tabPress: hideToast }}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
