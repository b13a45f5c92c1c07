import { DEFAULT_ACCOUNT_ID } from '../../dev/stand-ins/directoryCloudStorage';
import { buildMoment } from '../../test/builders';
import {
  createCloud,
  createDevice,
  listCloudNames,
  readCloudMomentNames,
  startDevice,
  waitUntilIdle,
} from '../../test/syncDevices';
import { RETRY_DELAY_MS, WRITE_DELAY_MS } from './SyncEngine';

async function startDeviceWithBarolo() {
  const cloud = createCloud();
  const device = await startDevice(cloud, { moments: [buildMoment({ name: 'Barolo' })] });
  const [changesetName] = await listCloudNames(cloud);
  return { cloud, device, changesetName };
}

test('a missing changeset is written again', async () => {
  const { cloud, changesetName } = await startDeviceWithBarolo();

  await cloud.deleteFile(DEFAULT_ACCOUNT_ID, changesetName);
  await waitUntilIdle();

  expect(await readCloudMomentNames(cloud)).toEqual(['Barolo']);
});

test('a device replaces its own truncated changeset', async () => {
  const { cloud, changesetName } = await startDeviceWithBarolo();

  await cloud.writeFile(DEFAULT_ACCOUNT_ID, changesetName, new Uint8Array(10));
  await waitUntilIdle();

  expect(await listCloudNames(cloud)).not.toContain(changesetName);
  expect(await readCloudMomentNames(cloud)).toEqual(['Barolo']);
});

test('a listing that stays empty does not multiply the changeset', async () => {
  const { cloud, device, changesetName } = await startDeviceWithBarolo();

  await device.setCloudFaults({ unlistedPrefix: '' });
  await device.advanceTime(RETRY_DELAY_MS);

  expect(await listCloudNames(cloud)).toEqual([changesetName]);
});

test('offline saves leave one changeset waiting for upload', async () => {
  const { device } = await startDeviceWithBarolo();
  await device.setCloudFaults({ connection: 'offline' });

  for (const name of ['Gamay', 'Mezcal', 'Stout']) {
    await device.logDrink(name);
    await device.advanceTime(WRITE_DELAY_MS);
  }

  const files = await device.services.cloudStorage.listFiles();
  expect(files.filter((file) => !file.isUploaded)).toHaveLength(1);
});

test('a phone restored from another phone’s database gets its own changeset', async () => {
  const { cloud, device } = await startDeviceWithBarolo();
  const clone = await createDevice(cloud, {}, device.services.database.exportBytes());
  await clone.setCloudFaults({ connection: 'offline' });
  await clone.logDrink('Gamay');
  await clone.startSync();
  await device.logDrink('Stout');
  await device.advanceTime(WRITE_DELAY_MS);

  await clone.setCloudFaults({});

  expect(device.getMomentNames()).toEqual(['Barolo', 'Gamay', 'Stout']);
  expect(clone.getMomentNames()).toEqual(['Barolo', 'Gamay', 'Stout']);
  expect(await listCloudNames(cloud)).toHaveLength(2);
});

test('a device that cannot read a later changeset does not rewrite its outdated one', async () => {
  const { cloud, device } = await startDeviceWithBarolo();
  await device.setCloudFaults({ truncatedPrefix: 'changeset' });
  const copyToCloud = jest.spyOn(device.services.cloudStorage, 'copyToCloud');

  await startDevice(cloud, { moments: [buildMoment()] });

  expect(copyToCloud).not.toHaveBeenCalled();
});
