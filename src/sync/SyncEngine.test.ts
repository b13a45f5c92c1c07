import { buildMoment, buildMoments, buildPhoto } from '../../test/builders';
import {
  createCloud,
  createDevice,
  listCloudNames,
  readCloudMomentNames,
  seedCloud,
  startDevice,
} from '../../test/syncDevices';
import { CLOUD_TIMEOUT_MS } from './CloudConnection';
import { PHOTO_BATCH_SIZE } from './copyPhotos';
import { RETRY_DELAY_MS, WRITE_DELAY_MS } from './SyncEngine';

test('a save is pending until the write delay has passed', async () => {
  const cloud = createCloud();
  const device = await startDevice(cloud);

  await device.logDrink('Gamay');
  await device.advanceTime(WRITE_DELAY_MS - 1);

  expect(device.getStatusKind()).toBe('pending');
  expect(await listCloudNames(cloud)).toEqual([]);
});

test('a save reaches another device after the write delay', async () => {
  const cloud = createCloud();
  const [first, second] = [await startDevice(cloud), await startDevice(cloud)];

  await first.logDrink('Gamay');
  await first.advanceTime(WRITE_DELAY_MS);

  expect(second.getMomentNames()).toEqual(['Gamay']);
  expect(first.getStatusKind()).toBe('upToDate');
});

test('a second save restarts the write delay', async () => {
  const cloud = createCloud();
  const device = await startDevice(cloud);

  for (const name of ['Gamay', 'Stout']) {
    await device.logDrink(name);
    await device.advanceTime(WRITE_DELAY_MS - 1);
  }

  expect(await listCloudNames(cloud)).toEqual([]);
});

test('leaving the foreground writes a pending save at once', async () => {
  const cloud = createCloud();
  const device = await startDevice(cloud);
  await device.logDrink('Gamay');

  await device.setLifecycleState('inactive');

  expect(await readCloudMomentNames(cloud)).toEqual(['Gamay']);
});

test('a save that commits in the background is written at once', async () => {
  const cloud = createCloud();
  const device = await startDevice(cloud);
  await device.setLifecycleState('background');

  await device.logDrink('Gamay');

  expect(await readCloudMomentNames(cloud)).toEqual(['Gamay']);
});

test('a pending save survives a restart', async () => {
  const cloud = createCloud();
  const device = await startDevice(cloud, { moments: [buildMoment({ name: 'Barolo' })] });
  await device.logDrink('Gamay');

  await device.restartApp();

  expect(await readCloudMomentNames(cloud)).toEqual(['Barolo', 'Gamay']);
});

test('two idle devices neither read nor write any file', async () => {
  const cloud = createCloud();
  const devices = [
    await startDevice(cloud, { moments: [buildMoment({ photos: [buildPhoto()] })] }),
    await startDevice(cloud, { moments: buildMoments(10) }),
  ];
  const spies = devices.flatMap(({ services }) =>
    ['copyToCloud', 'copyFromCloud', 'deleteFile'].map((method) =>
      jest.spyOn(services.cloudStorage, method),
    ),
  );

  for (const device of devices) {
    await device.advanceTime(RETRY_DELAY_MS);
    await device.setLifecycleState('background');
    await device.setLifecycleState('active');
    await device.restartApp();
  }

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a stopped engine abandons its running pass', async () => {
  const cloud = createCloud();
  const device = await createDevice(cloud, { moments: buildMoments(1) });
  await device.setCloudFaults({ responseDelayMs: 1 });
  await device.startSync();
  const listFiles = jest.spyOn(device.services.cloudStorage, 'listFiles');

  device.stopSync();
  await device.setCloudFaults({});
  await device.advanceTime(1);

  expect(listFiles).not.toHaveBeenCalled();
});

test.each(['listFiles', 'copyFromCloud', 'copyToCloud', 'deleteFile'])(
  'a save completes while %s never answers',
  async (method) => {
    const cloud = createCloud();
    await seedCloud(cloud, { moments: buildMoments(1) });
    const device = await createDevice(cloud, { moments: buildMoments(1) });
    const call = jest.spyOn(device.services.cloudStorage, method);
    call.mockReturnValue(new Promise(() => {}));
    await device.startSync();

    await device.logDrink('Gamay');

    expect(call).toHaveBeenCalled();
    expect(device.getMomentNames()).toContain('Gamay');
  },
);

test('a call that times out is waiting, and then retried', async () => {
  const device = await createDevice(createCloud(), { moments: buildMoments(1) });
  jest.spyOn(device.services.cloudStorage, 'listFiles').mockReturnValueOnce(new Promise(() => {}));
  await device.startSync();

  await device.advanceTime(CLOUD_TIMEOUT_MS);
  const kindAfterTimeout = device.getStatusKind();
  await device.advanceTime(RETRY_DELAY_MS);

  expect([kindAfterTimeout, device.getStatusKind()]).toEqual(['waiting', 'upToDate']);
});

test('a retry requested during a read that then fails repeats the read', async () => {
  const cloud = createCloud();
  await seedCloud(cloud, { moments: [buildMoment({ name: 'Gamay' })] });
  const device = await createDevice(cloud);
  jest.spyOn(device.services.cloudStorage, 'copyFromCloud').mockImplementationOnce(async () => {
    device.engine.syncNow();
    throw new Error('Read failed');
  });

  await device.startSync();

  expect(device.getMomentNames()).toEqual(['Gamay']);
});

test('an upload without progress changes from syncing to waiting', async () => {
  const device = await createDevice(createCloud(), { moments: buildMoments(1) });
  await device.setCloudFaults({ connection: 'stalled' });
  await device.startSync();
  const initialKind = device.getStatusKind();

  await device.advanceTime(RETRY_DELAY_MS);

  expect([initialKind, device.getStatusKind()]).toEqual(['syncing', 'waiting']);
});

test.each([
  [{ isSignedOut: true }, 'signedOut'],
  [{ connection: 'offline' }, 'waiting'],
  [{ isQuotaExceeded: true }, 'cloudFull'],
])('the fault %j shows as %s until it ends', async (faults, expectedKind) => {
  const device = await createDevice(createCloud(), { moments: buildMoments(1) });
  await device.setCloudFaults(faults);
  await device.startSync();
  const kindDuringFault = device.getStatusKind();

  await device.setCloudFaults({});

  expect([kindDuringFault, device.getStatusKind()]).toEqual([expectedKind, 'upToDate']);
});

test('the count of remaining photos falls after each batch', async () => {
  const moments = Array.from({ length: PHOTO_BATCH_SIZE + 2 }, () =>
    buildMoment({ photos: [buildPhoto()] }),
  );
  const device = await createDevice(createCloud(), { moments });
  const photoCounts = new Set();
  device.engine.subscribe(() => photoCounts.add(device.engine.getStatus().photoCount));

  await device.startSync();

  expect([...photoCounts].filter(Boolean)).toEqual([PHOTO_BATCH_SIZE + 2, 2]);
});
