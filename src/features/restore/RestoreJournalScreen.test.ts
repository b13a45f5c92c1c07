import { screen } from '@testing-library/react-native';
import { buildMoment, buildPhoto } from '../../../test/builders';
import {
  advanceTime,
  getButton,
  getRowTitles,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { listCloudNames, seedCloud } from '../../../test/syncDevices';
import { SEARCH_DURATION_MS } from './CloudRestore';

const gamay = buildMoment({ name: 'Gamay', photos: [buildPhoto()] });

async function startCloudRestore(moments, faults = {}) {
  const services = await renderApp();
  if (moments.length > 0) await seedCloud(services.cloudStorage.directory, { moments });
  services.cloudStorage.setFaults(faults);
  await pressButton('Restore or import a journal');
  await pressButton(/^Restore from iCloud/);
  return services;
}

test('an empty journal is restored from iCloud', async () => {
  await startCloudRestore([gamay]);

  await pressButton('Open journal');

  expect(getRowTitles()).toEqual(['Gamay']);
});

test('photos that are still downloading show as progress', async () => {
  await startCloudRestore([gamay], { undownloadedPrefix: 'photo' });

  expect(screen.getByRole('progressbar', { name: '1 photo to go' })).toBeOnTheScreen();
});

test('a photo that has not arrived shows a placeholder', async () => {
  await startCloudRestore([gamay], { undownloadedPrefix: 'photo' });

  await pressButton('Open journal');
  await pressButton(/^Gamay/);

  expect(screen.getByText(/photo hasn’t arrived/)).toBeOnTheScreen();
});

test('an empty first listing is not reported as a missing journal', async () => {
  await startCloudRestore([gamay], { unlistedPrefix: '' });

  expect(screen.getByText('Looking in iCloud')).toBeOnTheScreen();
});

test('an empty account reports that nothing was found, and stays empty', async () => {
  const services = await startCloudRestore([]);

  await advanceTime(services, SEARCH_DURATION_MS);

  expect(screen.getByText('No journal found yet')).toBeOnTheScreen();
  expect(await listCloudNames(services.cloudStorage.directory)).toEqual([]);
});

test('a device that is signed out says so', async () => {
  await startCloudRestore([gamay], { isSignedOut: true });

  expect(screen.getByText('Sync off — not signed in to iCloud')).toBeOnTheScreen();
});

test('turning sync off returns to the choices', async () => {
  await startCloudRestore([]);

  await pressButton('Turn off sync');

  expect(getButton(/^Restore from a backup/)).toBeOnTheScreen();
});

test('restoring from a backup opens the file picker', async () => {
  const { documentPicker } = await renderApp();
  await pressButton('Restore or import a journal');

  await pressButton(/^Restore from a backup/);

  expect(documentPicker.pickDocument).toHaveBeenCalledTimes(1);
});
