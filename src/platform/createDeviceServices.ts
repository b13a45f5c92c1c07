import { Switch } from 'react-native';
import { systemClock } from '../services/clock';
import { createConfiguredRefiner } from '../services/httpNameRefiner';
import type { Services } from '../services/services';
import { createDeviceCloudStorage } from './createDeviceCloudStorage';
import { createDeviceDatabase } from './createDeviceDatabase';
import { createDeviceLinks } from './createDeviceLinks';
import { createDeviceNetwork } from './createDeviceNetwork';
import { createDevicePhotoPicker } from './createDevicePhotoPicker';
import { createDeviceSplashScreen } from './createDeviceSplashScreen';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceCrypto } from './deviceCrypto';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDialogs } from './deviceDialogs';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceHaptics } from './deviceHaptics';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceRandom } from './deviceRandom';
import { DeviceSafeAreaProvider } from './DeviceSafeAreaProvider';
import { deviceSharing } from './deviceSharing';
import { deviceSystemSettings } from './deviceSystemSettings';
import { deviceTextRecognizer } from './deviceTextRecognizer';

/** Call once per process: the result owns the database connection and the photo picker's lock. */
export function createDeviceServices(): Services {
  return {
    authenticator: deviceAuthenticator,
    clock: systemClock,
    cloudStorage: createDeviceCloudStorage(),
    crypto: deviceCrypto,
    database: createDeviceDatabase(),
    DatePicker: DeviceDatePicker,
    dialogs: deviceDialogs,
    documentPicker: deviceDocumentPicker,
    fileSystem: deviceFileSystem,
    haptics: deviceHaptics,
    lifecycle: deviceLifecycle,
    links: createDeviceLinks(),
    nameRefiner: createConfiguredRefiner(systemClock),
    network: createDeviceNetwork(),
    photoPicker: createDevicePhotoPicker(),
    random: deviceRandom,
    SafeAreaProvider: DeviceSafeAreaProvider,
    sharing: deviceSharing,
    splashScreen: createDeviceSplashScreen(),
    Switch,
    systemSettings: deviceSystemSettings,
    textRecognizer: deviceTextRecognizer,
  };
}
