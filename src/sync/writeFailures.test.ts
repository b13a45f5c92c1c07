import { buildLabel, buildMoment, buildPhoto } from '../../test/builders';
import {
  createCloud,
  createDevice,
  listCloudNames,
  readCloudMomentNames,
  seedCloud,
} from '../../test/syncDevices';
import { buildPhotoBytes } from '../../test/testJournal';
import { Journal } from '../store/Journal';
import { getJournalRecords } from '../store/journalRecords';
import { getPhotoName } from './cloudFileNames';

const [localPhoto, remotePhoto] = [buildPhoto(), buildPhoto()];
const tag = buildLabel();
const localRecords = { moments: [buildMoment({ name: 'Barolo', photos: [localPhoto] })] };
const remoteRecords = {
  moments: [
    buildMoment({ name: 'Gamay', photos: [remotePhoto] }),
    buildMoment({ name: 'Mezcal', tagIds: [tag.id] }),
  ],
  tags: [tag],
};

async function prepareSync() {
  const cloud = createCloud();
  await seedCloud(cloud, remoteRecords);
  const device = await createDevice(cloud, localRecords);
  const { cloudStorage, fileSystem, faults } = device.services;
  // Each write to iCloud starts with a local one, so that `faults` counts and fails it too.
  for (const method of ['copyToCloud', 'deleteFile']) {
    const write = cloudStorage[method];
    cloudStorage[method] = async (...parameters) => {
      await fileSystem.writeFile('file:///container/tmp/write', new Uint8Array());
      return write(...parameters);
    };
  }
  return { cloud, device, faults };
}

/** Stops the engine at the failure, so that no retry hides the state that it left. */
async function runFailingSync(skipCount: number) {
  const { cloud, device, faults } = await prepareSync();
  faults.failWriteAfter(skipCount);
  device.engine.subscribe(() => device.getStatusKind() === 'deviceFull' && device.stopSync());
  await device.startSync();
  return { cloud, device };
}

let oldRecords, newRecords, skipCounts;

beforeAll(async () => {
  const { device, faults } = await prepareSync();
  const initialWriteCount = faults.writeCount;
  oldRecords = getJournalRecords(device.journal.records);
  await device.startSync();
  newRecords = getJournalRecords(device.journal.records);
  skipCounts = Array.from({ length: faults.writeCount - initialWriteCount }, (_, index) => index);
});

test('each failed write leaves the old records or the new ones', async () => {
  expect.hasAssertions();
  for (const skipCount of skipCounts) {
    const { device } = await runFailingSync(skipCount);

    const storedRecords = getJournalRecords((await Journal.open(device.services)).records);
    expect(device.getStatusKind()).toBe('deviceFull');
    expect([oldRecords, newRecords]).toContainEqual(storedRecords);
    expect(getJournalRecords(device.journal.records)).toEqual(storedRecords);
  }
});

test('each failed write leaves iCloud with the old moments or the new ones', async () => {
  for (const skipCount of skipCounts) {
    const { cloud } = await runFailingSync(skipCount);

    expect(['Gamay,Mezcal', 'Barolo,Gamay,Mezcal']).toContain(
      (await readCloudMomentNames(cloud)).join(),
    );
  }
});

test('no failed write leaves a staging file', async () => {
  for (const skipCount of skipCounts) {
    const { fileSystem } = (await runFailingSync(skipCount)).device.services;

    expect([...fileSystem.files.keys()].join()).not.toContain(fileSystem.cacheDirectoryUri);
  }
});

test('after each failed write, the next launch completes the sync', async () => {
  for (const skipCount of skipCounts) {
    const { cloud, device } = await runFailingSync(skipCount);

    await device.restartApp();

    expect(getJournalRecords(device.journal.records)).toEqual(newRecords);
    expect(device.getPhotoBytes(remotePhoto.id)).toEqual(buildPhotoBytes(remotePhoto.id));
    expect(await readCloudMomentNames(cloud)).toContain('Barolo');
    expect(await listCloudNames(cloud)).toContain(getPhotoName(localPhoto.id));
  }
});
