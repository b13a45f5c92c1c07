import { Switch, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createManualLifecycle } from '../dev/stand-ins/manualLifecycle';
import { createFakeDialogs } from './fakes/fakeDialogs';
import { createPickedPhoto, createStorageServices } from './testJournal';

/** One device. Pass the same services to `renderApp` again to simulate a restart. */
export async function createTestServices() {
  const storage = await createStorageServices();

  async function pickOneImage() {
    const { sourceUri, width, height } = createPickedPhoto(storage.fileSystem);
    return { kind: 'picked', images: [{ uri: sourceUri, width, height }] };
  }

  return {
    ...storage,
    DatePicker: (props: object) => <View {...props} />,
    dialogs: createFakeDialogs(),
    documentPicker: { pickDocument: jest.fn(async () => undefined) },
    haptics: { playFeedback: jest.fn() },
    lifecycle: createManualLifecycle(),
    photoPicker: { pickImages: jest.fn(pickOneImage), cropImage: jest.fn(pickOneImage) },
    SafeAreaProvider,
    sharing: { shareText: jest.fn(), shareFile: jest.fn(async () => undefined) },
    Switch,
    systemSettings: { openAppSettings: jest.fn() },
    textRecognizer: { recognizeText: jest.fn() },
  };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
