import { DEFAULT_ACCOUNT_ID } from '../../dev/stand-ins/directoryCloudStorage';
import { buildMoment, buildPhoto } from '../../test/builders';
import {
  createCloud,
  createDevice,
  listCloudNames,
  seedCloud,
  startDevice,
  waitUntilIdle,
} from '../../test/syncDevices';
import { buildPhotoBytes } from '../../test/testJournal';
import { getPhotoName } from './cloudFileNames';

const photo = buildPhoto();
const moments = [buildMoment({ name: 'Gamay', photos: [photo] })];

test.each([
  [{ unlistedPrefix: 'photo' }, 'photosMissing'],
  [{ undownloadedPrefix: 'photo' }, 'syncing'],
  [{ truncatedPrefix: 'photo' }, 'waiting'],
])('with %j, a moment arrives as %s and its photo follows', async (faults, expectedKind) => {
  const cloud = createCloud();
  await seedCloud(cloud, { moments });
  const device = await createDevice(cloud);
  await device.setCloudFaults(faults);

  await device.startSync();
  expect(device.getMomentNames()).toEqual(['Gamay']);
  expect(device.getStatusKind()).toBe(expectedKind);
  expect(device.getPhotoBytes(photo.id)).toBeUndefined();

  await device.setCloudFaults({});
  await device.setLifecycleState('active');
  expect(device.getPhotoBytes(photo.id)).toEqual(buildPhotoBytes(photo.id));
});

test('a referenced photo that is missing from iCloud is uploaded again', async () => {
  const cloud = createCloud();
  await startDevice(cloud, { moments });

  await cloud.deleteFile(DEFAULT_ACCOUNT_ID, getPhotoName(photo.id));
  await waitUntilIdle();

  expect(await listCloudNames(cloud)).toContain(getPhotoName(photo.id));
});

test('one unreadable photo does not block the next', async () => {
  const cloud = createCloud();
  const nextPhoto = buildPhoto();
  await seedCloud(cloud, { moments: [buildMoment({ photos: [photo, nextPhoto] })] });
  const device = await createDevice(cloud);
  await device.setCloudFaults({ truncatedPrefix: getPhotoName(photo.id) });

  await device.startSync();

  expect(device.getPhotoBytes(nextPhoto.id)).toEqual(buildPhotoBytes(nextPhoto.id));
});

test.each(['scans', 'drafts'])('photos of %s are not uploaded', async (tableId) => {
  const cloud = createCloud();
  const device = await createDevice(cloud);
  const { journal, services } = device;
  services.fileSystem.files.set(journal.momentPhotos.getPhotoUri(photo.id), new Uint8Array(1));
  await journal.runCommand((transaction) =>
    transaction.putRecord(tableId, { id: journal.createId(), photos: [photo] }),
  );

  await device.startSync();

  expect(await listCloudNames(cloud)).toEqual([]);
});

test('the conflict version of a photo that two devices uploaded is discarded', async () => {
  const cloud = createCloud();
  await seedCloud(cloud, { moments });
  const device = await createDevice(cloud, { moments });
  const discardConflicts = jest.spyOn(device.services.cloudStorage, 'discardConflicts');
  await device.setCloudFaults({ connection: 'offline' });
  await device.startSync();

  await device.setCloudFaults({});

  expect(discardConflicts.mock.calls).toEqual([[getPhotoName(photo.id)]]);
});
