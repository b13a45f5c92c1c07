import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ExportBackupScreen } from '../features/backup/export/ExportBackupScreen';
import { ImportBackupScreen } from '../features/backup/import/ImportBackupScreen';
import { CaptureScreen } from '../features/capture/CaptureScreen';
import { ImportGuideScreen } from '../features/import/guide/ImportGuideScreen';
import { ImportFileScreen } from '../features/import/ImportFileScreen';
import { FiltersScreen } from '../features/journal/filters/FiltersScreen';
import { RelatedMomentsScreen } from '../features/journal/RelatedMomentsScreen';
import { MomentDetailScreen } from '../features/moment/MomentDetailScreen';
import { PhotoViewerScreen } from '../features/moment/PhotoViewerScreen';
import { RecentlyDeletedScreen } from '../features/recently-deleted/RecentlyDeletedScreen';
import { RestoreJournalScreen } from '../features/restore/RestoreJournalScreen';
import { ScanResultsScreen } from '../features/scan/results/ScanResultsScreen';
import { ScanReviewScreen } from '../features/scan/review/ScanReviewScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { TagsAndPeopleScreen } from '../features/settings/TagsAndPeopleScreen';
import type { RootStackParamList } from '../navigation/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="MomentDetail"
        component={MomentDetailScreen}
        // From iOS 26, the back swipe can start anywhere, and would take a drag on the stars.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="RelatedMoments" component={RelatedMomentsScreen} />
      <Stack.Screen name="ScanReview" component={ScanReviewScreen} />
      <Stack.Screen name="ScanResults" component={ScanResultsScreen} />
      <Stack.Screen name="TagsAndPeople" component={TagsAndPeopleScreen} />
      <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
      <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
      <Stack.Screen name="ImportGuide" component={ImportGuideScreen} />
      <Stack.Screen name="ImportFile" component={ImportFileScreen} />
      <Stack.Screen name="RestoreJournal" component={RestoreJournalScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Filters" component={FiltersScreen} />
      </Stack.Group>
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
