import { DEFAULT_ACCOUNT_ID } from '../../dev/stand-ins/directoryCloudStorage';
import { buildMoment, buildMoments, buildPhoto } from '../../test/builders';
import { createCloud, listCloudNames, startDevice, waitUntilIdle } from '../../test/syncDevices';
import { WRITE_DELAY_MS } from './SyncEngine';

const OTHER_ACCOUNT_ID = 'other';

async function switchSyncedDevice(moments = [buildMoment({ photos: [buildPhoto()] })]) {
  const cloud = createCloud();
  const device = await startDevice(cloud, { moments });
  device.services.cloudStorage.switchAccount(OTHER_ACCOUNT_ID);
  await waitUntilIdle();
  return { cloud, device };
}

test('nothing is uploaded to a different account, even after a restart', async () => {
  const { cloud, device } = await switchSyncedDevice();

  await device.restartApp();

  expect(device.getStatusKind()).toBe('accountChanged');
  expect(await listCloudNames(cloud, OTHER_ACCOUNT_ID)).toEqual([]);
});

test('consent uploads the changeset and the photos to the new account', async () => {
  const { cloud, device } = await switchSyncedDevice();

  await device.engine.switchAccount(OTHER_ACCOUNT_ID);
  await waitUntilIdle();

  expect(await listCloudNames(cloud, OTHER_ACCOUNT_ID)).toEqual([
    expect.stringMatching(/^changeset-/),
    expect.stringMatching(/^photo-/),
  ]);
});

test('returning to the accepted account needs no consent', async () => {
  const { device } = await switchSyncedDevice();

  device.services.cloudStorage.switchAccount(DEFAULT_ACCOUNT_ID);
  await waitUntilIdle();

  expect(device.getStatusKind()).toBe('upToDate');
});

test('an empty journal needs no consent', async () => {
  const { device } = await switchSyncedDevice([]);

  expect(device.getStatusKind()).toBe('upToDate');
});

test('an account change in the middle of a pass uploads nothing', async () => {
  const cloud = createCloud();
  const device = await startDevice(cloud, { moments: buildMoments(1) });
  const { fileSystem, cloudStorage } = device.services;
  jest.spyOn(fileSystem, 'writeFile').mockImplementationOnce(async (uri, bytes) => {
    fileSystem.files.set(uri, bytes);
    cloudStorage.switchAccount(OTHER_ACCOUNT_ID);
  });

  await device.logDrink('Gamay');
  await device.advanceTime(WRITE_DELAY_MS);

  expect(device.getStatusKind()).toBe('accountChanged');
  expect(await listCloudNames(cloud, OTHER_ACCOUNT_ID)).toEqual([]);
});
