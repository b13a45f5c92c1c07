import type { ExpoConfig } from 'expo/config';

/** Must be registered to the Apple team that signs the app. */
const BUNDLE_IDENTIFIER = 'com.privatewinejournal.app';

const config: ExpoConfig = {
  name: 'Private Wine Journal',
  slug: 'private-wine-journal',
  scheme: 'winejournal',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: false,
    infoPlist: {
      // The full name would be truncated on the Home Screen.
      CFBundleDisplayName: 'Wine Journal',
      NSCameraUsageDescription:
        'Take photos of your drinks and of menus you want to scan. Menus are read on your iPhone.',
      NSPhotoLibraryUsageDescription:
        'Choose photos of your drinks and of menus you want to scan. Your journal keeps only the ones you pick.',
    },
  },
};

export default config;
