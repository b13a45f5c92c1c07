import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The plugin of expo-document-picker, which prebuild always applies, deletes this key from
 * `ios.entitlements`. Move the key there once it no longer does.
 */
const withICloudEnvironment: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.icloud-container-environment'] = 'Production';
    return modConfig;
  });

/** expo-widgets always declares Live Activities. Remove this once it has an option for that. */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

/** Corrects the capabilities that the plugins of libraries declare. */
const withCapabilities: ConfigPlugin = (config) =>
  withoutLiveActivities(withICloudEnvironment(config));

export default withCapabilities;
