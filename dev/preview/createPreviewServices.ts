import { systemClock } from '../../src/services/clock';
import { createConfiguredRefiner } from '../../src/services/httpNameRefiner';
import { createLinkQueue, type LinkQueue } from '../../src/services/links';
import type { Services } from '../../src/services/services';
import { createDialogAuthenticator } from '../stand-ins/dialogAuthenticator';
import { createDirectoryCloudStorage } from '../stand-ins/directoryCloudStorage';
import { createFakeNameRefiner } from '../stand-ins/fakeNameRefiner';
import { createManualLifecycle, type ManualLifecycle } from '../stand-ins/manualLifecycle';
import { StorageFaults } from '../stand-ins/StorageFaults';
import { webCrypto } from '../stand-ins/webCrypto';
import { webRandom } from '../stand-ins/webRandom';
import { createPreviewDocumentPicker, downloadFile } from './browserFiles';
import { createBrowserNetwork } from './browserNetwork';
import { PhoneSafeAreaProvider } from './PhoneFrame';
import { PreviewDatePicker } from './PreviewDatePicker';
import { createPreviewDialogs, type PreviewDialogs } from './previewDialogs';
import { createPreviewPhotoPicker } from './previewPhotoPicker';
import { openPreviewDatabase, openPreviewFileSystem } from './previewStorage';
import { PreviewSwitch } from './PreviewSwitch';
import { createTesseractRecognizer } from './tesseractRecognizer';

/** The services, with the controls that their stand-ins add. */
export interface PreviewServices extends Services {
  cloudStorage: ReturnType<typeof createDirectoryCloudStorage>;
  dialogs: PreviewDialogs;
  faults: StorageFaults;
  lifecycle: ManualLifecycle;
  links: LinkQueue;
}

/** A hidden browser tab counts as the background. */
function createTabLifecycle(): ManualLifecycle {
  const lifecycle = createManualLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.setState(document.hidden ? 'background' : 'active'),
  );
  return lifecycle;
}

export async function createPreviewServices(storageName: string): Promise<PreviewServices> {
  const faults = new StorageFaults();
  const dialogs = createPreviewDialogs();
  const fileSystem = faults.wrapFileSystem(await openPreviewFileSystem(storageName));
  return {
    authenticator: createDialogAuthenticator(dialogs),
    clock: systemClock,
    cloudStorage: createDirectoryCloudStorage({
      fileSystem,
      clock: systemClock,
      random: webRandom,
    }),
    crypto: webCrypto,
    database: faults.wrapDatabase(await openPreviewDatabase(storageName)),
    DatePicker: PreviewDatePicker,
    dialogs,
    documentPicker: createPreviewDocumentPicker(fileSystem),
    faults,
    fileSystem,
    haptics: { playFeedback: () => undefined },
    lifecycle: createTabLifecycle(),
    links: createLinkQueue(),
    nameRefiner: createConfiguredRefiner(systemClock) ?? createFakeNameRefiner(),
    network: createBrowserNetwork(),
    photoPicker: createPreviewPhotoPicker(fileSystem, dialogs),
    random: webRandom,
    SafeAreaProvider: PhoneSafeAreaProvider,
    sharing: {
      shareText: (message) => void dialogs.showAlert({ title: 'Share sheet', message }),
      shareFile: (uri) => downloadFile(fileSystem, uri),
    },
    splashScreen: { hideSplash: () => undefined },
    Switch: PreviewSwitch,
    systemSettings: {
      openAppSettings: () => void dialogs.showAlert({ title: 'An iPhone opens Settings here' }),
    },
    textRecognizer: createTesseractRecognizer(fileSystem),
  };
}
