import { DEFAULT_ACCOUNT_ID } from '../../dev/stand-ins/directoryCloudStorage';
import { buildJournalRecords, buildMoment, buildPhoto } from '../../test/builders';
import {
  addChangesetFile,
  createCloud,
  createDevice,
  listCloudNames,
  readCloudMomentNames,
  seedCloud,
  startDevice,
  waitUntilIdle,
} from '../../test/syncDevices';
import { deleteMoment } from '../store/commands/moments';
import { getLabelDirectory } from '../store/labelDirectories';
import { encodeChangeset } from './changesetFormat';

test('one backup and one tag on two offline devices give one tag and no duplicates', async () => {
  const cloud = createCloud();
  const backup = { moments: [buildMoment({ name: 'Barolo', photos: [buildPhoto()] })] };
  const devices = [await createDevice(cloud, backup), await createDevice(cloud, backup)];
  await devices[0].logDrink('Mezcal', { tags: ['Smoky'] });
  await devices[1].logDrink('Rauchbier', { tags: ['smoky'] });

  for (const device of devices) await device.startSync();

  for (const device of devices) {
    expect(device.getMomentNames()).toEqual(['Barolo', 'Mezcal', 'Rauchbier']);
    expect(getLabelDirectory(device.journal.records, 'tags').labels).toHaveLength(1);
  }
});

test('a stale changeset neither restores a deleted moment nor removes a later one', async () => {
  const cloud = createCloud();
  const moment = buildMoment();
  const device = await startDevice(cloud, { moments: [moment] });
  await deleteMoment(device.journal, moment.id);
  await device.logDrink('Gamay');

  await seedCloud(cloud, { moments: [moment] });
  await waitUntilIdle();

  expect(device.getMomentNames()).toEqual(['Gamay']);
});

test('a changeset that only loses a tie is replaced', async () => {
  const cloud = createCloud();
  const winner = buildMoment({ name: 'Gamay' });
  const losingName = await seedCloud(cloud, { moments: [{ ...winner, name: 'Gamay Noir' }] });

  await startDevice(cloud, { moments: [winner] });

  expect(await listCloudNames(cloud)).not.toContain(losingName);
});

test('a half-written changeset is merged once it is complete', async () => {
  const cloud = createCloud();
  const bytes = encodeChangeset(buildJournalRecords({ moments: [buildMoment({ name: 'Gamay' })] }));
  const name = await addChangesetFile(cloud, bytes.subarray(0, 100));
  const device = await startDevice(cloud);

  await cloud.writeFile(DEFAULT_ACCOUNT_ID, name, bytes);
  await waitUntilIdle();

  expect(device.getMomentNames()).toEqual(['Gamay']);
});

test.each([
  ['damaged', '{"format":1,"rec'],
  ['newerFormat', '{"format":2}'],
])('a %s changeset is reported while the others still sync', async (expectedKind, text) => {
  const cloud = createCloud();
  const device = await createDevice(cloud, { moments: [buildMoment({ name: 'Barolo' })] });
  await device.services.cloudStorage.addRemoteChangeset(text);
  await seedCloud(cloud, { moments: [buildMoment({ name: 'Gamay' })] });

  await device.startSync();

  expect(device.getStatusKind()).toBe(expectedKind);
  expect(device.getMomentNames()).toEqual(['Barolo', 'Gamay']);
  expect(await readCloudMomentNames(cloud)).toEqual(['Barolo', 'Gamay']);
});
