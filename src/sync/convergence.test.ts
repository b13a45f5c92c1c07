import * as fc from 'fast-check';
import { DEFAULT_ACCOUNT_ID } from '../../dev/stand-ins/directoryCloudStorage';
import { createFakeClock } from '../../test/fakes/fakeClock';
import {
  createCloud,
  listCloudNames,
  readCloudChangesets,
  SyncDevice,
  waitUntilIdle,
} from '../../test/syncDevices';
import { DEVICE_COUNT, runAction, scheduleArbitrary } from '../../test/syncSchedules';
import { buildPhotoBytes, createStorageServices } from '../../test/testJournal';
import { SYNCED_TABLE_IDS } from '../domain/journalRecords';
import { compareText } from '../domain/text';
import { StorageFullError } from '../services/errors';
import { getJournalRecords } from '../store/journalRecords';
import { prepareDatabase } from '../store/recordDatabase';
import { getPhotoName, isChangesetName } from './cloudFileNames';
import { getSyncedPhotoIds } from './planPhotos';
import { RETRY_DELAY_MS } from './SyncEngine';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 1000;
/** Covers a call's timeout, the retry after it, and the write delay after that retry's merge. */
const RECOVERY_ROUND_COUNT = 3;

function listRecords(records) {
  return SYNCED_TABLE_IDS.flatMap((tableId) => records[tableId]).sort((first, second) =>
    compareText(first.id, second.id),
  );
}

function listDeviceRecords(device: SyncDevice) {
  return listRecords(getJournalRecords(device.journal.records));
}

/** Ids take part in tie-breaks, so a schedule is reproducible only with fixed ones. */
function createSequentialRandom() {
  let callCount = 0;
  return {
    getRandomBytes(byteCount: number) {
      callCount += 1;
      const bytes = new Uint8Array(byteCount);
      new DataView(bytes.buffer).setUint32(0, callCount);
      return bytes;
    },
  };
}

/** Empties `storage` for reuse, because sql.js never frees an unclosed database. */
async function startEmptyDevice(storage, cloud, random) {
  await prepareDatabase(storage.database);
  await storage.database.executeScript('DELETE FROM records');
  storage.fileSystem.files.clear();
  const device = new SyncDevice({ ...storage, clock: createFakeClock(), random }, cloud);
  await device.restartApp();
  return device;
}

async function runStep(devices: SyncDevice[], { deviceIndex, action }) {
  await runAction(devices[deviceIndex], action).catch((error) => {
    if (!(error instanceof StorageFullError)) throw error;
  });
  return listDeviceRecords(devices[deviceIndex]);
}

async function waitForMicrotasks(microtaskCount: number) {
  for (let index = 0; index < microtaskCount; index += 1) await undefined;
}

async function recoverFromFaults(devices: SyncDevice[]) {
  for (const { services } of devices) {
    services.faults.failWriteAfter(Infinity);
    services.cloudStorage.setFaults({});
  }
  for (const device of devices) await device.setLifecycleState('active');
  for (let roundIndex = 0; roundIndex < RECOVERY_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) await device.advanceTime(RETRY_DELAY_MS);
  }
}

/** Returns the `versions` that no record of `records` equals or follows in time. */
function findLostVersions(versions, records) {
  return versions.filter(
    (version) =>
      !records.some(({ id, updatedAt }) => id === version.id && updatedAt >= version.updatedAt),
  );
}

async function expectTruthfulStatus(devices: SyncDevice[], cloud) {
  const cloudRecords = (await readCloudChangesets(cloud)).flatMap(listRecords);
  const upToDateDevices = devices.filter((device) => device.getStatusKind() === 'upToDate');
  expect(findLostVersions(upToDateDevices.flatMap(listDeviceRecords), cloudRecords)).toEqual([]);
}

async function expectConvergedRecords(devices: SyncDevice[], cloud, writtenVersions) {
  const finalRecords = listDeviceRecords(devices[0]);
  for (const device of devices) expect(listDeviceRecords(device)).toEqual(finalRecords);
  for (const changeset of await readCloudChangesets(cloud)) {
    expect(listRecords(changeset)).toEqual(finalRecords);
  }
  expect(findLostVersions(writtenVersions, finalRecords)).toEqual([]);
  expect(writtenVersions).toEqual(expect.arrayContaining(finalRecords));
}

/** A photo may be absent only if some version of its moment had removed it. */
async function expectConvergedPhotos(devices: SyncDevice[], cloud, writtenVersions) {
  const photoIds = [...getSyncedPhotoIds(devices[0].journal)];
  const storedIds = photoIds.filter((id) => devices.some((device) => device.getPhotoBytes(id)));
  for (const photoId of storedIds) {
    const bytes = buildPhotoBytes(photoId);
    for (const device of devices) expect(device.getPhotoBytes(photoId)).toEqual(bytes);
    expect(await cloud.readFile(DEFAULT_ACCOUNT_ID, getPhotoName(photoId))).toEqual(bytes);
  }
  for (const photoId of photoIds.filter((id) => !storedIds.includes(id))) {
    const hasPhoto = (version) => version.photos?.some(({ id }) => id === photoId);
    const original = writtenVersions.find(hasPhoto);
    const versionsWithoutPhoto = writtenVersions.filter((version) => !hasPhoto(version));
    expect(findLostVersions([original], versionsWithoutPhoto)).toEqual([]);
  }
  const cloudPhotoNames = (await listCloudNames(cloud)).filter((name) => !isChangesetName(name));
  expect(cloudPhotoNames).toEqual(storedIds.map(getPhotoName).sort());
  const expectedKind = storedIds.length === photoIds.length ? 'upToDate' : 'photosMissing';
  for (const device of devices) expect(device.getStatusKind()).toBe(expectedKind);
}

async function checkSchedule(storages, schedule) {
  const cloud = createCloud();
  const random = createSequentialRandom();
  const devices = await Promise.all(
    storages.map((storage) => startEmptyDevice(storage, cloud, random)),
  );
  const writtenVersions = new Set();
  try {
    for (const step of schedule) {
      for (const version of await runStep(devices, step)) writtenVersions.add(version);
      if (step.microtaskCount !== undefined) {
        await waitForMicrotasks(step.microtaskCount);
      } else {
        await waitUntilIdle();
        await expectTruthfulStatus(devices, cloud);
      }
    }
    await recoverFromFaults(devices);
    await expectTruthfulStatus(devices, cloud);
    await expectConvergedRecords(devices, cloud, [...writtenVersions]);
    await expectConvergedPhotos(devices, cloud, [...writtenVersions]);
  } finally {
    for (const device of devices) device.stopSync();
    for (const { faults } of storages) faults.failWriteAfter(Infinity);
    await waitUntilIdle();
  }
}

test(
  'three devices converge on the newest write of every record, whatever the schedule',
  async () => {
    const storages = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => createStorageServices()),
    );

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (schedule) => checkSchedule(storages, schedule)),
      { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true },
    );
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
