import { act, screen } from '@testing-library/react-native';
import { buildArchive, createBackupBytes, PASSWORD } from '../../../../test/backupFiles';
import {
  listTemporaryUris,
  openImportScreen,
  requestReplace,
  setNextDocument,
  submitPassword,
  waitForTransfer,
} from '../../../../test/backupSteps';
import { buildJournalRecords, buildMoment, buildPhoto } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import {
  answerDialog,
  flushPromises,
  getButton,
  getRowTitles,
  loadStoredMoments,
  pressButton,
  renderApp,
} from '../../../../test/renderApp';
import { saveValue } from '../../../store/commands/values';
import { Journal } from '../../../store/Journal';
import { ICLOUD_SYNC_ENABLED } from '../../../sync/syncValues';

const ALBARINO = buildMoment({ name: 'Albariño', photos: [buildPhoto()] });
const BAROLO = buildMoment({ name: 'Barolo' });

/** Opens a backup that holds only the Albariño, in a journal that holds `moments`. */
async function renderPreview(moments = [ALBARINO, BAROLO], givenServices = undefined) {
  const bytes = await createBackupBytes({ moments: [ALBARINO] });
  const services = await renderApp({ moments }, givenServices);
  await openImportScreen(services, bytes);
  return services;
}

/** Makes the next call of `service[methodName]` wait. Returns a function that lets it continue. */
function suspendNextCall(service, methodName) {
  const method = service[methodName];
  let resolveSuspension;
  const suspension = new Promise((resolve) => (resolveSuspension = resolve));
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...parameters) => suspension.then(() => method(...parameters)));
  return async function resumeCall() {
    await act(() => resolveSuspension());
    await flushPromises();
  };
}

test('Merge keeps a moment that was logged after the export', async () => {
  await renderPreview();

  await pressButton('Merge into journal');
  await pressButton('Open journal');

  expect(getRowTitles()).toEqual(['Barolo', 'Albariño']);
});

test('Replace first says that 1 moment will be removed, and that moment stays recoverable', async () => {
  const services = await renderPreview();

  await requestReplace();
  const dialog = await answerDialog(services, 'Replace');

  expect(dialog.message).toMatch(/^1 moment will be removed\./);
  expect(await loadStoredMoments(services)).toMatchObject([{ name: 'Albariño' }]);

  await pressButton('Back');
  await pressButton('Recently Deleted, 1 moment');
  await pressButton(/^Barolo.*30 days left$/);
  await answerDialog(services, 'Restore');

  expect(await loadStoredMoments(services)).toHaveLength(2);
});

test('with sync on, the confirmation counts both kinds of loss and mentions other devices', async () => {
  const services = await createTestServices();
  await saveValue(await Journal.open(services), ICLOUD_SYNC_ENABLED, true);
  await renderPreview(
    [{ ...ALBARINO, note: 'Edited', updatedAt: TEST_NOW }, BAROLO, buildMoment()],
    services,
  );

  await requestReplace();

  expect((await answerDialog(services, 'Cancel')).message).toMatch(
    /^2 moments will be removed\. Newer edits to 1 moment.*Recently Deleted.*your other devices/s,
  );
});

test('cancelling the confirmation changes nothing', async () => {
  const services = await renderPreview();

  await requestReplace();
  await answerDialog(services, 'Cancel');

  expect(await loadStoredMoments(services)).toEqual([ALBARINO, BAROLO]);
});

test('a journal whose moments were all deleted says that Merge leaves them out, and offers Replace', async () => {
  await renderPreview([{ ...ALBARINO, updatedAt: TEST_NOW, deletedAt: TEST_NOW }]);

  expect(screen.getByLabelText('Deleted since, not added: 1')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Replace' })).toBeOnTheScreen();
});

test('a backup that lacks a photo says so', async () => {
  const bytes = await buildArchive({ records: buildJournalRecords({ moments: [ALBARINO] }) });

  await openImportScreen(await renderApp(), bytes);

  expect(screen.getByText('1 photo isn’t in this backup')).toBeOnTheScreen();
});

test.each([
  ['This file isn’t a backup', async () => new Uint8Array(100)],
  [
    'This backup is damaged',
    async () => (await createBackupBytes({ moments: [ALBARINO] })).slice(0, -1),
  ],
  ['Update the app to open this backup', () => buildArchive({ version: 2 })],
])('"%s" leaves the journal unchanged', async (expectedTitle, createBytes) => {
  const bytes = await createBytes();
  const services = await renderApp({ moments: [BAROLO] });

  await openImportScreen(services, bytes);

  expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
  expect(await loadStoredMoments(services)).toEqual([BAROLO]);
});

test('choosing another file replaces the refused one on the same screen', async () => {
  const bytes = await createBackupBytes({ moments: [ALBARINO] });
  const services = await renderApp();
  await openImportScreen(services, new Uint8Array(100));
  setNextDocument(services, bytes);

  await pressButton('Choose another file');
  await waitForTransfer();
  expect(getButton('Restore journal')).toBeOnTheScreen();

  await pressButton('Back');
  expect(getButton('Import backup')).toBeOnTheScreen();
  expect(listTemporaryUris(services)).toEqual([]);
});

test('after a full disk at the commit, trying again restores the photos without the password', async () => {
  const bytes = await createBackupBytes({ moments: [ALBARINO] }, PASSWORD);
  const services = await renderApp();
  await openImportScreen(services, bytes);
  await submitPassword(PASSWORD);
  services.faults.failWriteAfter(1);
  await pressButton('Restore journal');
  expect(screen.getByText('Your iPhone’s storage is full')).toBeOnTheScreen();

  await pressButton('Try again');
  await waitForTransfer();
  await pressButton('Restore journal');
  await pressButton('Open journal');

  expect(getRowTitles()).toEqual(['Albariño']);
  expect(screen.getByTestId('photo')).toBeOnTheScreen();
});

test('the picked file is deleted even if a full disk stopped the import at once', async () => {
  const services = await renderApp();
  services.faults.isStorageFull = true;
  await openImportScreen(services, new Uint8Array(100));

  await pressButton('Back');

  expect(listTemporaryUris(services)).toEqual([]);
});

test('Cancel during the check returns to Settings and leaves no file', async () => {
  const bytes = await buildArchive({});
  const services = await renderApp();
  setNextDocument(services, bytes);
  const resumeReading = suspendNextCall(services.fileSystem, 'openReader');
  await pressButton('Settings');
  await pressButton('Import backup');

  await pressButton('Cancel');
  await resumeReading();

  expect(getButton('Import backup')).toBeOnTheScreen();
  expect(listTemporaryUris(services)).toEqual([]);
});

test('Back is ignored during the commit, so its outcome is seen', async () => {
  const services = await renderPreview([]);
  const resumeCommit = suspendNextCall(services.database, 'runStatement');
  await pressButton('Restore journal');

  await pressButton('Back');
  await resumeCommit();

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
});
