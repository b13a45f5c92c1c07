import { buildId, buildMoment, buildPhoto } from '../../test/builders';
import {
  createCloud,
  listCloudNames,
  readCloudMomentNames,
  seedCloud,
  startDevice,
} from '../../test/syncDevices';
import { buildPhotoBytes } from '../../test/testJournal';
import { deleteMoment, discardMoment, toggleFavorite } from '../store/commands/moments';
import { getPhotoName } from './cloudFileNames';
import { WRITE_DELAY_MS } from './SyncEngine';

const photo = buildPhoto();
const moment = buildMoment({ name: 'Gamay', photos: [photo] });

/** The device that wrote the first changeset never runs again. */
async function restoreFromRetiredDevice() {
  const cloud = createCloud();
  await seedCloud(cloud, { moments: [moment] });
  return { cloud, device: await startDevice(cloud) };
}

async function purgeMoment(device) {
  await discardMoment(device.journal, moment.id);
  await device.advanceTime(WRITE_DELAY_MS);
}

test('a purge removes the content from iCloud, also from a retired device’s changeset', async () => {
  const { cloud, device } = await restoreFromRetiredDevice();

  await purgeMoment(device);

  expect(await readCloudMomentNames(cloud)).toEqual([]);
  expect(await listCloudNames(cloud)).not.toContain(getPhotoName(photo.id));
});

test('a purge made while sync was off removes the photo later', async () => {
  const { cloud, device } = await restoreFromRetiredDevice();
  device.stopSync();
  await purgeMoment(device);

  await device.restartApp();

  expect(await listCloudNames(cloud)).not.toContain(getPhotoName(photo.id));
});

test('a moment in Recently Deleted keeps its photo in iCloud', async () => {
  const { cloud, device } = await restoreFromRetiredDevice();

  await deleteMoment(device.journal, moment.id);
  await device.advanceTime(WRITE_DELAY_MS);

  expect(await listCloudNames(cloud)).toContain(getPhotoName(photo.id));
});

test('a photo that arrives before its changeset is not deleted', async () => {
  const { cloud, device } = await restoreFromRetiredDevice();
  const earlyPhotoName = getPhotoName(buildId());
  await device.services.cloudStorage.addRemoteFile(earlyPhotoName, 'JPEG');

  await purgeMoment(device);

  expect(await listCloudNames(cloud)).toContain(earlyPhotoName);
});

test.each([
  ['damaged', '{"format":1,"rec', {}],
  ['in a newer format', '{"format":2}', {}],
  ['not downloaded', '{}', { undownloadedPrefix: 'changeset' }],
])('nothing is deleted while a changeset is %s', async (_description, text, faults) => {
  const { cloud, device } = await restoreFromRetiredDevice();
  await device.setCloudFaults(faults);
  await device.services.cloudStorage.addRemoteChangeset(text);
  const initialNames = await listCloudNames(cloud);

  await purgeMoment(device);

  expect(await listCloudNames(cloud)).toEqual(expect.arrayContaining(initialNames));
});

test('nothing is deleted until the replacing changeset is uploaded', async () => {
  const { cloud, device } = await restoreFromRetiredDevice();
  await device.setCloudFaults({ isQuotaExceeded: true });
  const initialNames = await listCloudNames(cloud);

  await purgeMoment(device);

  expect(await listCloudNames(cloud)).toEqual(initialNames);
});

test('a later offline edit restores a purged moment with its photo', async () => {
  const { cloud, device } = await restoreFromRetiredDevice();
  const offlineDevice = await startDevice(cloud);
  await offlineDevice.setCloudFaults({ connection: 'offline' });
  await purgeMoment(device);
  await offlineDevice.advanceTime(WRITE_DELAY_MS);
  await toggleFavorite(offlineDevice.journal, moment.id);

  await offlineDevice.setCloudFaults({});

  expect(device.getPhotoBytes(photo.id)).toEqual(buildPhotoBytes(photo.id));
});
