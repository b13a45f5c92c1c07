import { setImmediate } from 'node:timers/promises';
import { CloudDirectory } from '../dev/stand-ins/CloudDirectory';
import {
  createDirectoryCloudStorage,
  DEFAULT_ACCOUNT_ID,
} from '../dev/stand-ins/directoryCloudStorage';
import { createManualLifecycle } from '../dev/stand-ins/manualLifecycle';
import { createMemoryFileSystem } from '../dev/stand-ins/memoryFileSystem';
import type { JournalRecords } from '../src/domain/journalRecords';
import { collectPhotoIds } from '../src/domain/moment';
import { saveMoment } from '../src/store/commands/moments';
import { Journal } from '../src/store/Journal';
import { decodeChangeset, encodeChangeset } from '../src/sync/changesetFormat';
import { getChangesetName, getPhotoName, isChangesetName } from '../src/sync/cloudFileNames';
import { SyncEngine } from '../src/sync/SyncEngine';
import { buildId, buildJournalRecords, buildMomentInput } from './builders';
import { buildPhotoBytes, createStorageServices, seedJournal } from './testJournal';

type StorageServices = Awaited<ReturnType<typeof createStorageServices>>;

/** Lets every device finish the work that needs no timer. The stand-ins use only promises. */
export function waitUntilIdle() {
  return setImmediate();
}

/** A journal and its sync engine, without screens. */
export class SyncDevice {
  readonly services;
  journal: Journal;
  engine: SyncEngine;
  stopSync = () => {};

  constructor(storage: StorageServices, cloud: CloudDirectory) {
    this.services = {
      ...storage,
      cloudStorage: createDirectoryCloudStorage(storage, cloud),
      lifecycle: createManualLifecycle(),
    };
  }

  async openJournal() {
    this.journal = await Journal.open(this.services);
    this.engine = new SyncEngine(this.journal, this.services);
  }

  async startSync() {
    this.stopSync = this.engine.start();
    await waitUntilIdle();
  }

  async restartApp() {
    this.stopSync();
    await waitUntilIdle();
    await this.openJournal();
    await this.startSync();
  }

  async logDrink(name: string, fields = {}) {
    await saveMoment(this.journal, buildId(), buildMomentInput({ name, ...fields }));
    await waitUntilIdle();
  }

  async advanceTime(durationMs: number) {
    this.services.clock.advanceTime(durationMs);
    await waitUntilIdle();
  }

  async setLifecycleState(state) {
    this.services.lifecycle.setState(state);
    await waitUntilIdle();
  }

  async setCloudFaults(faults) {
    this.services.cloudStorage.setFaults(faults);
    await waitUntilIdle();
  }

  getStatusKind() {
    return this.engine.getStatus().kind;
  }

  getMomentNames() {
    return this.journal.records
      .getActiveMoments()
      .map(({ name }) => name)
      .sort();
  }

  getPhotoBytes(photoId: string) {
    return this.services.fileSystem.files.get(this.journal.momentPhotos.getPhotoUri(photoId));
  }
}

export function createCloud() {
  return new CloudDirectory(createMemoryFileSystem());
}

/** Returns a device that holds `records`, with sync not started. */
export async function createDevice(
  cloud: CloudDirectory,
  records: Partial<JournalRecords> = {},
  databaseBytes?: Uint8Array,
) {
  const device = new SyncDevice(await createStorageServices(databaseBytes), cloud);
  await device.openJournal();
  await seedJournal(device.journal, device.services.fileSystem, records);
  return device;
}

export async function startDevice(cloud: CloudDirectory, records: Partial<JournalRecords> = {}) {
  const device = await createDevice(cloud, records);
  await device.startSync();
  return device;
}

export async function listCloudNames(cloud: CloudDirectory, accountId = DEFAULT_ACCOUNT_ID) {
  return [...(await cloud.listFiles(accountId)).keys()].sort();
}

export async function readCloudChangesets(cloud: CloudDirectory): Promise<JournalRecords[]> {
  const names = (await listCloudNames(cloud)).filter(isChangesetName);
  const files = await Promise.all(names.map((name) => cloud.readFile(DEFAULT_ACCOUNT_ID, name)));
  return files.flatMap((bytes) => decodeChangeset(bytes).records ?? []);
}

/** Returns the distinct drink names that any changeset holds. */
export async function readCloudMomentNames(cloud: CloudDirectory) {
  const moments = (await readCloudChangesets(cloud)).flatMap((records) => records.moments);
  return [...new Set(moments.flatMap((moment) => moment.name ?? []))].sort();
}

/** Adds a changeset file with any content, and returns its name. */
export async function addChangesetFile(cloud: CloudDirectory, bytes: Uint8Array) {
  const name = getChangesetName(buildId());
  await cloud.writeFile(DEFAULT_ACCOUNT_ID, name, bytes);
  return name;
}

/** Adds the files of a device that synced `records`, and returns its changeset's name. */
export async function seedCloud(cloud: CloudDirectory, records: Partial<JournalRecords>) {
  for (const photoId of collectPhotoIds(records.moments ?? [])) {
    await cloud.writeFile(DEFAULT_ACCOUNT_ID, getPhotoName(photoId), buildPhotoBytes(photoId));
  }
  return addChangesetFile(cloud, encodeChangeset(buildJournalRecords(records)));
}
