import * as fc from 'fast-check';
import { EMPTY_CRITERIA } from '../src/domain/filterPreset';
import { DAY_MS } from '../src/domain/localTime';
import { isRecentlyDeleted, toTombstone } from '../src/domain/moment';
import { toTimestamp } from '../src/domain/syncedRecord';
import { deleteLabel } from '../src/store/commands/labels';
import { deleteMoment, saveMoment, toggleFavorite } from '../src/store/commands/moments';
import { createPreset } from '../src/store/commands/presets';
import { CLOUD_TIMEOUT_MS } from '../src/sync/CloudConnection';
import { RETRY_DELAY_MS, WRITE_DELAY_MS } from '../src/sync/SyncEngine';
import { buildId, buildMomentInput } from './builders';
import { TEST_NOW } from './fakes/fakeClock';
import type { SyncDevice } from './syncDevices';
import { createPickedPhoto } from './testJournal';

export const DEVICE_COUNT = 3;

/** Few moments, so that devices often edit the same one. */
const momentId = fc.constantFrom(buildId(), buildId(), buildId());

const cloudFaults = fc.constantFrom(
  {},
  { connection: 'offline' },
  { connection: 'stalled' },
  { isSignedOut: true },
  { isQuotaExceeded: true },
  { unlistedPrefix: '' },
  { unlistedPrefix: 'changeset' },
  { unlistedPrefix: 'photo' },
  { undownloadedPrefix: '' },
  { undownloadedPrefix: 'photo' },
  { truncatedPrefix: 'changeset' },
  { truncatedPrefix: 'photo' },
  { responseDelayMs: 1 },
  { responseDelayMs: CLOUD_TIMEOUT_MS + 1 },
);

function defineAction(weight: number, kind: string, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) };
}

const action = fc.oneof(
  defineAction(6, 'save', {
    momentId,
    name: fc.constantFrom('Barolo', 'Gamay', 'Mezcal', 'Stout'),
    tags: fc.subarray(['Smoky', 'Dry']),
    photoChange: fc.constantFrom('keep', 'replace', 'remove'),
  }),
  defineAction(2, 'toggleFavorite', { momentId }),
  defineAction(3, 'delete', { momentId }),
  defineAction(2, 'purge'),
  defineAction(1, 'deleteTag'),
  defineAction(1, 'createPreset'),
  defineAction(2, 'setClock', { skewMs: fc.constantFrom(-DAY_MS, 0, 1, DAY_MS) }),
  defineAction(5, 'advanceTime', {
    durationMs: fc.constantFrom(1, WRITE_DELAY_MS, RETRY_DELAY_MS),
  }),
  defineAction(4, 'setLifecycleState', { state: fc.constantFrom('active', 'background') }),
  defineAction(2, 'restart'),
  defineAction(3, 'setCloudFaults', { faults: cloudFaults }),
  defineAction(2, 'setCloudFaults', { faults: fc.constant({}) }),
  defineAction(1, 'failWrite', { skipCount: fc.nat(8) }),
);

/** A step waits for `microtaskCount` microtasks, so the next one can interrupt a pass, or for idle. */
export const scheduleArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    action,
    microtaskCount: fc.option(fc.nat(200), { freq: 2, nil: undefined }),
  }),
  { maxLength: 50, size: 'max' },
);

function runSave({ journal, services }: SyncDevice, { momentId, name, tags, photoChange }) {
  const keptPhotos =
    photoChange === 'keep' ? journal.records.getActiveMoment(momentId)?.photos : [];
  const photos = photoChange === 'replace' ? [createPickedPhoto(services.fileSystem)] : keptPhotos;
  return saveMoment(journal, momentId, buildMomentInput({ name, tags, photos: photos ?? [] }));
}

export async function runAction(device: SyncDevice, action) {
  const { journal, services } = device;
  switch (action.kind) {
    case 'save':
      return runSave(device, action);
    case 'toggleFavorite':
      return toggleFavorite(journal, action.momentId);
    case 'delete':
      return deleteMoment(journal, action.momentId);
    case 'purge':
      return journal.runCommand((transaction) => {
        for (const moment of journal.records.getRecords('moments').filter(isRecentlyDeleted)) {
          transaction.putRecord('moments', toTombstone(moment));
        }
      });
    case 'deleteTag':
      return deleteLabel(journal, 'tags', journal.records.getRecords('tags')[0]?.id);
    case 'createPreset':
      return createPreset(journal, 'Everything', EMPTY_CRITERIA);
    case 'setClock':
      return services.clock.setTime(toTimestamp(Date.parse(TEST_NOW) + action.skewMs));
    case 'advanceTime':
      return services.clock.advanceTime(action.durationMs);
    case 'setLifecycleState':
      return services.lifecycle.setState(action.state);
    case 'restart':
      return device.restartApp();
    case 'setCloudFaults':
      return services.cloudStorage.setFaults(action.faults);
    case 'failWrite':
      return services.faults.failWriteAfter(action.skipCount);
  }
}
