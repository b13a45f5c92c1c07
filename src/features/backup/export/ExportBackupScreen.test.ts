import { act, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../../test/backupFiles';
import {
  enterNewPassword,
  listTemporaryUris,
  openExportScreen,
  shareBackup,
  submitExportForm,
  waitForTransfer,
} from '../../../../test/backupSteps';
import { buildMoment, buildPhoto } from '../../../../test/builders';
import {
  answerDialog,
  flushPromises,
  getButton,
  pressButton,
  renderApp,
  setSwitch,
  typeText,
} from '../../../../test/renderApp';

const MOMENT = buildMoment({ photos: [buildPhoto(), buildPhoto()] });

async function renderExportScreen() {
  const services = await renderApp({ moments: [MOMENT] });
  await openExportScreen();
  return services;
}

/** Starts an export that waits at its second photo. Returns a function that lets it continue. */
async function startSuspendedExport({ fileSystem }) {
  const { readFile } = fileSystem;
  let resolveRead;
  fileSystem.readFile = jest
    .fn(readFile)
    .mockImplementationOnce(readFile)
    .mockImplementationOnce(() => new Promise((resolve) => (resolveRead = resolve)));
  await pressButton('Create backup');
  while (resolveRead === undefined) await flushPromises();
  return async function resumeExport() {
    await act(() => resolveRead(new Uint8Array(1)));
    await flushPromises();
  };
}

test.each([
  ['1234567', '1234567', 'Use at least 8 characters.'],
  ['🍷🍷🍷🍷', '🍷🍷🍷🍷', 'Use at least 8 characters.'],
  ['12345678', '12345679', 'The two passwords don’t match.'],
])('the passwords "%s" and "%s" are refused', async (password, repeatedPassword, expectedError) => {
  await renderExportScreen();
  await enterNewPassword(password, repeatedPassword);

  await submitExportForm();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('correcting the first password clears the mismatch', async () => {
  await renderExportScreen();
  await enterNewPassword('correct hose', PASSWORD);
  await submitExportForm();

  await typeText('Password', PASSWORD);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('choosing a password warns that it cannot be recovered', async () => {
  await renderExportScreen();

  await setSwitch('Protect with a password', true);

  expect(screen.getByText('This password can’t be recovered')).toBeOnTheScreen();
});

test('turning protection off ignores a typed password', async () => {
  await renderExportScreen();
  await enterNewPassword('short');
  await setSwitch('Protect with a password', false);

  await submitExportForm();

  expect(screen.getByText(/KB · No password$/)).toBeOnTheScreen();
});

test('Settings shows the last backup once the drinker confirms that it is saved', async () => {
  const services = await renderExportScreen();
  await submitExportForm();
  await shareBackup(services);

  await pressButton('Yes, it’s saved');

  expect(getButton(/^Export backup, Last backup: Today, 8:42/)).toBeOnTheScreen();
  expect(listTemporaryUris(services)).toEqual([]);
});

test('closing the share sheet alone does not count as a backup', async () => {
  const services = await renderExportScreen();
  await submitExportForm();
  await shareBackup(services);

  await pressButton('Back');

  expect(getButton('Export backup, No backup yet')).toBeOnTheScreen();
});

test('a share sheet that fails is reported, and can be opened again', async () => {
  const services = await renderExportScreen();
  await submitExportForm();
  services.sharing.shareFile.mockRejectedValueOnce(new Error('No view controller'));

  await pressButton('Save or share');

  expect((await answerDialog(services, 'OK')).title).toBe('The backup couldn’t be shared');
  expect(getButton('Save or share')).toBeEnabled();
});

test('a photo that has not arrived is mentioned before and after the export', async () => {
  const { fileSystem } = await renderApp({ moments: [MOMENT] });
  await fileSystem.deleteFile(
    `${fileSystem.documentDirectoryUri}/photos/${MOMENT.photos[1].id}.jpg`,
  );

  await openExportScreen();
  expect(screen.getByText('1 photo hasn’t arrived from iCloud yet')).toBeOnTheScreen();

  await submitExportForm();
  expect(screen.getByText(/1 photo missing$/)).toBeOnTheScreen();
});

test('an export shows its progress', async () => {
  await startSuspendedExport(await renderExportScreen());

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test.each([
  ['Cancel', 'Create backup'],
  ['Back', 'Export backup, No backup yet'],
])('%s stops an export and leaves no file', async (label, expectedButton) => {
  const services = await renderExportScreen();
  const resumeExport = await startSuspendedExport(services);

  await pressButton(label);
  await resumeExport();

  expect(getButton(expectedButton)).toBeOnTheScreen();
  expect(listTemporaryUris(services)).toEqual([]);
});

test('cancelling an export keeps its password in the form', async () => {
  const services = await renderExportScreen();
  await enterNewPassword(PASSWORD);
  await startSuspendedExport(services);

  await pressButton('Cancel');

  expect(screen.getByLabelText('Repeat password')).toHaveDisplayValue(PASSWORD);
});

test('after a full disk, trying again uses the same password', async () => {
  const services = await renderExportScreen();
  await enterNewPassword(PASSWORD);
  services.faults.failWriteAfter(2);
  await submitExportForm();
  expect(screen.getByText('Your iPhone’s storage is full')).toBeOnTheScreen();
  expect(listTemporaryUris(services)).toEqual([]);

  await pressButton('Try again');
  await waitForTransfer();

  expect(screen.getByText(/Password protected$/)).toBeOnTheScreen();
});
