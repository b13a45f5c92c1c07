import { fireEvent, screen } from '@testing-library/react-native';
import { buildId } from './builders';
import type { TestServices } from './createTestServices';
import { flushPromises, pressButton, setSwitch, typeText } from './renderApp';

/** WebCrypto answers from another thread, so one `flushPromises` is not enough. */
export async function waitForTransfer() {
  while (screen.queryByRole('progressbar')) await flushPromises();
}

export async function openExportScreen() {
  await pressButton('Settings');
  await pressButton(/^Export backup/);
}

export async function enterNewPassword(password: string, repeatedPassword = password) {
  await setSwitch('Protect with a password', true);
  await typeText('Password', password);
  await typeText('Repeat password', repeatedPassword);
}

export async function submitExportForm() {
  await pressButton('Create backup');
  await waitForTransfer();
}

/** Returns the bytes that the share sheet receives. */
export async function shareBackup(services: TestServices) {
  await pressButton('Save or share');
  return services.fileSystem.readFile(services.sharing.shareFile.mock.lastCall[0]);
}

export function setNextDocument(services: TestServices, bytes: Uint8Array) {
  const uri = `file:///container/tmp/${buildId()}`;
  services.fileSystem.files.set(uri, bytes);
  services.documentPicker.pickDocument.mockResolvedValueOnce({ uri, name: 'Backup.winejournal' });
}

export async function openImportScreen(services: TestServices, bytes: Uint8Array) {
  setNextDocument(services, bytes);
  await pressButton('Settings');
  await pressButton('Import backup');
  await waitForTransfer();
}

export async function submitPassword(password: string) {
  await typeText('Password', password);
  await pressButton('Open backup');
  await waitForTransfer();
}

/** Opens the confirmation of Replace. */
export async function requestReplace() {
  await fireEvent.press(screen.getByRole('radio', { name: 'Replace' }));
  await pressButton('Replace journal');
}

/** Returns the URIs of the files outside the documents directory. */
export function listTemporaryUris({ fileSystem }: TestServices) {
  return [...fileSystem.files.keys()].filter(
    (uri) => !uri.startsWith(fileSystem.documentDirectoryUri),
  );
}
