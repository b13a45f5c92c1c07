import type { ComponentType, PropsWithChildren } from 'react';
import type { SwitchProps } from 'react-native';
import type { Authenticator } from './authenticator';
import type { Clock } from './clock';
import type { CloudStorage } from './cloudStorage';
import type { Crypto } from './crypto';
import type { Database } from './database';
import type { DatePickerProps } from './datePicker';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { NameRefiner } from './nameRefiner';
import type { Network } from './network';
import type { PhotoPicker } from './photoPicker';
import type { Random } from './random';
import type { Sharing } from './sharing';
import type { SplashScreen } from './splashScreen';
import type { SystemSettings } from './systemSettings';
import type { TextRecognizer } from './textRecognizer';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  authenticator: Authenticator;
  clock: Clock;
  cloudStorage: CloudStorage;
  crypto: Crypto;
  database: Database;
  /** The system's compact date control. */
  DatePicker: ComponentType<DatePickerProps>;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: Links;
  /** Absent in a build that has no refinement server. */
  nameRefiner: NameRefiner | undefined;
  network: Network;
  photoPicker: PhotoPicker;
  random: Random;
  /** Provides the contexts of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  sharing: Sharing;
  splashScreen: SplashScreen;
  /** The system's switch. */
  Switch: ComponentType<SwitchProps>;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
}
