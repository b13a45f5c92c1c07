import appIntents from 'expo-app-intents/plugin';
import localAuthentication from 'expo-local-authentication/plugin';
import splashScreen from 'expo-splash-screen/plugin';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** Must be registered to the Apple team that signs the app. */
const BUNDLE_IDENTIFIER = 'com.privatewinejournal.app';
const ICLOUD_CONTAINER_IDENTIFIER = `iCloud.${BUNDLE_IDENTIFIER}`;

/** Apple's reason codes for the required-reason APIs that the app's libraries call. */
const API_REASONS = {
  // Values of the app itself, and of its App Group.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's containers, and files that the user picked.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Whether there is enough space to write a file.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // Timers and elapsed time.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const QUICK_ACTIONS_WIDGET = {
  name: 'QuickActionsWidget',
  displayName: 'Quick Actions',
  description: 'Log a drink or scan a menu. Shows nothing from your journal.',
  ios: {
    // On iOS 16, a small widget is a single tap target, so it cannot hold two buttons.
    supportedFamilies: ['systemMedium'],
    contentMarginsDisabled: true,
    // Embeds the layout at build time, so that the widget works before the app's first launch.
    initialLayout: './widgets/QuickActionsWidget.tsx',
  },
};

const config: ExpoConfig = {
  // The Home Screen would truncate "Private Wine Journal".
  name: 'Wine Journal',
  slug: 'private-wine-journal',
  version,
  scheme: 'winejournal',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    deploymentTarget: '16.4',
    supportsTablet: false,
    icon: {
      light: './assets/icon-light.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_IDENTIFIER],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_IDENTIFIER],
    },
    infoPlist: {
      NSCameraUsageDescription:
        'Take photos of your drinks and of menus you want to scan. Menus are read on your iPhone.',
      NSPhotoLibraryUsageDescription:
        'Choose photos of your drinks and of menus you want to scan. Your journal keeps only the ones you pick.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  // Xcode extracts App Intents only from Swift that is compiled into the app target.
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    // Prebuild applies changes in reverse order, so these two see those of all other plugins.
    './plugins/withCapabilities',
    './plugins/withWidgetPrivacyManifest',
    'react-native-quick-crypto',
    appIntents(),
    localAuthentication({ faceIDPermission: 'Unlock your journal with Face ID.' }),
    splashScreen({
      image: './assets/splash-light.png',
      imageWidth: 280,
      backgroundColor: '#F8F3EC',
      dark: { image: './assets/splash-dark.png', backgroundColor: '#151012' },
    }),
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_IDENTIFIER}.widgets`,
        groupIdentifier: `group.${BUNDLE_IDENTIFIER}`,
        widgets: [QUICK_ACTIONS_WIDGET],
      },
    ],
  ],
};

export default config;
