import { screen } from '@testing-library/react-native';
import { listTemporaryUris } from '../../../test/backupSteps';
import { buildMoment } from '../../../test/builders';
import { planFile } from '../../../test/importFiles';
import { answerDialog, pressButton, renderApp } from '../../../test/renderApp';

const EXPORT_BUTTON = /^Export as spreadsheet/;

async function renderSettings(moments = [buildMoment({ name: 'Barolo' })]) {
  const services = await renderApp({ moments });
  await pressButton('Settings');
  return services;
}

test('the share sheet receives a dated CSV file of the journal', async () => {
  const { fileSystem, sharing } = await renderSettings();
  sharing.shareFile.mockImplementation(fileSystem.readFile);

  await pressButton(EXPORT_BUTTON);

  expect(sharing.shareFile.mock.lastCall[0]).toMatch(/\/Journal-2027-01-08\.csv$/);
  const bytes = await sharing.shareFile.mock.results[0].value;
  expect(planFile(bytes).moments).toMatchObject([{ name: 'Barolo' }]);
});

test('no file remains after the share sheet closes', async () => {
  const services = await renderSettings();

  await pressButton(EXPORT_BUTTON);

  expect(listTemporaryUris(services)).toEqual([]);
});

test('a share sheet that fails is reported and leaves no file', async () => {
  const services = await renderSettings();
  services.sharing.shareFile.mockRejectedValue(new Error('No presenting view controller'));

  await pressButton(EXPORT_BUTTON);

  expect((await answerDialog(services, 'OK')).title).toBe('The spreadsheet wasn’t exported');
  expect(listTemporaryUris(services)).toEqual([]);
});

test('full storage is named as the cause', async () => {
  const services = await renderSettings();
  services.faults.isStorageFull = true;

  await pressButton(EXPORT_BUTTON);

  expect((await answerDialog(services, 'OK')).title).toBe('Your iPhone’s storage is full');
});

test('an empty journal offers no export', async () => {
  await renderSettings([]);

  expect(screen.queryByRole('button', { name: EXPORT_BUTTON })).toBeNull();
});
