import { screen } from '@testing-library/react-native';
import { buildMoment } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
  setSwitch,
  typeText,
} from '../../../test/renderApp';
import { listCloudNames, readCloudMomentNames } from '../../../test/syncDevices';
import { WRITE_DELAY_MS } from '../../sync/SyncEngine';

async function enableSync(faults = {}) {
  const services = await renderApp({ moments: [buildMoment({ name: 'Barolo' })] });
  services.cloudStorage.setFaults(faults);
  await pressButton('Settings');
  await setSwitch('iCloud sync', true);
  return services;
}

async function logDrinkAndWait(services) {
  await pressButton('Add moment');
  await typeText('Drink name', 'Gamay');
  await pressButton('Save');
  await advanceTime(services, WRITE_DELAY_MS);
}

test('nothing calls iCloud while sync is off', async () => {
  const services = await createTestServices();
  const readMember = jest.fn();
  await renderApp({}, { ...services, cloudStorage: new Proxy({}, { get: readMember }) });

  await logDrinkAndWait(services);
  await pressButton('Settings');
  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');

  expect(readMember).not.toHaveBeenCalled();
});

test('turning sync on uploads the journal', async () => {
  const { cloudStorage } = await enableSync();

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(await readCloudMomentNames(cloudStorage.directory)).toEqual(['Barolo']);
});

test('sync stays on after a restart', async () => {
  const services = await enableSync();

  await restartApp(services);
  await logDrinkAndWait(services);

  expect(await readCloudMomentNames(services.cloudStorage.directory)).toEqual(['Barolo', 'Gamay']);
});

test('turning sync off leaves iCloud as it was', async () => {
  const services = await enableSync();

  await setSwitch('iCloud sync', false);
  await pressButton('Journal');
  await logDrinkAndWait(services);

  expect(await readCloudMomentNames(services.cloudStorage.directory)).toEqual(['Barolo']);
});

test.each([
  [{ isSignedOut: true }, 'Sync off — not signed in to iCloud'],
  [{ connection: 'stalled' }, 'Syncing…'],
  [{ connection: 'offline' }, 'Waiting for iCloud'],
  [{ isQuotaExceeded: true }, 'iCloud storage is full'],
])('the fault %j shows "%s"', async (faults, expectedText) => {
  await enableSync(faults);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a different account is accepted with a button, without a dialog', async () => {
  const services = await enableSync();
  await setSwitch('iCloud sync', false);
  services.cloudStorage.switchAccount('other');
  await setSwitch('iCloud sync', true);

  await pressButton('Sync with this account');

  expect(services.dialogs.openDialogs).toEqual([]);
  expect(await listCloudNames(services.cloudStorage.directory, 'other')).toHaveLength(1);
});
