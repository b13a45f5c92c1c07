import { Switch, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDialogAuthenticator } from '../dev/stand-ins/dialogAuthenticator';
import { createDirectoryCloudStorage } from '../dev/stand-ins/directoryCloudStorage';
import { createFakeNameRefiner } from '../dev/stand-ins/fakeNameRefiner';
import { createManualLifecycle } from '../dev/stand-ins/manualLifecycle';
import { createManualNetwork } from '../dev/stand-ins/manualNetwork';
import { webCrypto } from '../dev/stand-ins/webCrypto';
import { createLinkQueue } from '../src/services/links';
import { createFakeDialogs } from './fakes/fakeDialogs';
import { createPickedPhoto, createStorageServices } from './testJournal';

/** One device. Pass the same services to `renderApp` again to simulate a restart. */
export async function createTestServices() {
  const storage = await createStorageServices();
  const dialogs = createFakeDialogs();

  async function pickOneImage() {
    const { sourceUri, width, height } = createPickedPhoto(storage.fileSystem);
    return { kind: 'picked', images: [{ uri: sourceUri, width, height }] };
  }

  return {
    ...storage,
    authenticator: createDialogAuthenticator(dialogs),
    cloudStorage: createDirectoryCloudStorage(storage),
    crypto: webCrypto,
    DatePicker: (props: object) => <View {...props} />,
    dialogs,
    documentPicker: { pickDocument: jest.fn(async () => undefined) },
    haptics: { playFeedback: jest.fn() },
    lifecycle: createManualLifecycle(),
    links: createLinkQueue(),
    nameRefiner: createFakeNameRefiner(),
    network: createManualNetwork(),
    photoPicker: { pickImages: jest.fn(pickOneImage), cropImage: jest.fn(pickOneImage) },
    SafeAreaProvider,
    sharing: { shareText: jest.fn(), shareFile: jest.fn(async () => undefined) },
    splashScreen: { hideSplash: jest.fn() },
    Switch,
    systemSettings: { openAppSettings: jest.fn() },
    textRecognizer: { recognizeText: jest.fn() },
  };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
