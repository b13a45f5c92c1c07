// Backups, imports, drafts and Recently Deleted, each combined with the sync engine.
import * as fc from 'fast-check';
import { toMomentForm, toMomentInput } from '../src/domain/capture/momentForm';
import { DAY_MS } from '../src/domain/localTime';
import { exportSpreadsheet } from '../src/import-export/exportSpreadsheet';
import { undoImport } from '../src/import-export/undoImport';
import { saveDraft } from '../src/store/commands/drafts';
import { deleteMoment, rateMoment, saveMoment } from '../src/store/commands/moments';
import {
  listRecentlyDeleted,
  purgeMoments,
  restoreMoments,
} from '../src/store/commands/recentlyDeleted';
import { getLabelTexts } from '../src/store/labelDirectories';
import { createBackupBytes, exportBytes, importBytes } from './backupFiles';
import { buildMoment, buildMomentInput, buildPhoto } from './builders';
import { importFile } from './importFiles';
import { createCloud, createDevice } from './syncDevices';
import { buildPhotoBytes } from './testJournal';

const FILE = 'Wine,Tags\nBarolo,Gift\nSoave,Picnic';
const photo = buildPhoto();
const moment = buildMoment({ name: 'Gamay', photos: [photo] });

/** Returns two devices with sync off, whose clocks differ. Only the first holds `moments`. */
async function createDevices(moments = []) {
  const cloud = createCloud();
  const devices = [await createDevice(cloud, { moments }), await createDevice(cloud)];
  await devices[1].advanceTime(DAY_MS);
  return devices;
}

/** Runs sync on each device in turn, twice, so that each receives the changes of the others. */
async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.startSync();
    device.stopSync();
  }
}

async function eraseMoment({ journal }, momentId) {
  await deleteMoment(journal, momentId);
  await purgeMoments(journal, [momentId]);
}

test('a replace moves a removed moment to Recently Deleted on the other device', async () => {
  const [first, second] = await createDevices([moment]);
  await syncDevices(first, second);

  await importBytes(first, await createBackupBytes({}), { mode: 'replace' });
  await syncDevices(first, second);

  expect(listRecentlyDeleted(second.journal.records)).toMatchObject([{ id: moment.id }]);
  expect(second.getPhotoBytes(photo.id)).toEqual(buildPhotoBytes(photo.id));
});

test('an edit that a replace overwrites is recoverable on the other device', async () => {
  const [first, second] = await createDevices([moment]);
  const backup = await exportBytes(first);
  await rateMoment(first.journal, moment.id, 5);

  await importBytes(first, backup, { mode: 'replace' });
  await syncDevices(first, second);

  expect(listRecentlyDeleted(second.journal.records)).toMatchObject([{ rating: 5 }]);
});

test('a replace returns a purged moment and its photo to the other device', async () => {
  const [first, second] = await createDevices([moment]);
  const backup = await exportBytes(first);
  await syncDevices(first, second);
  await eraseMoment(second, moment.id);
  await syncDevices(first, second);

  await importBytes(first, backup, { mode: 'replace' });
  await syncDevices(first, second);

  expect(second.getMomentNames()).toEqual(['Gamay']);
  expect(second.getPhotoBytes(photo.id)).toEqual(buildPhotoBytes(photo.id));
});

test('a restore from Recently Deleted survives a purge on the other device', async () => {
  const [first, second] = await createDevices([moment]);
  await deleteMoment(first.journal, moment.id);
  await syncDevices(first, second);

  await restoreMoments(first.journal, [moment.id]);
  await purgeMoments(second.journal, [moment.id]);
  await syncDevices(second, first);

  expect(second.getMomentNames()).toEqual(['Gamay']);
  expect(second.getPhotoBytes(photo.id)).toEqual(buildPhotoBytes(photo.id));
});

test('a draft keeps the photo of a moment that the other device purges', async () => {
  const [first, second] = await createDevices([moment]);
  const form = toMomentForm(moment);
  await saveDraft(first.journal, { ...form, id: moment.id });
  await syncDevices(first, second);
  await eraseMoment(second, moment.id);
  await syncDevices(first, second);

  await saveMoment(first.journal, moment.id, toMomentInput(form));
  await syncDevices(first, second);

  expect(second.getPhotoBytes(photo.id)).toEqual(buildPhotoBytes(photo.id));
});

test('a spreadsheet export read on a new device does not remove photos', async () => {
  const [first, second] = await createDevices([moment]);

  await importFile(second.journal, exportSpreadsheet(first.journal.records));
  await syncDevices(second, first);

  expect(second.journal.records.getActiveMoments()).toEqual([moment]);
});

test('a photo that an edit removes does not return from the other device', async () => {
  const [first, second] = await createDevices([moment]);
  await syncDevices(first, second);

  await saveMoment(second.journal, moment.id, buildMomentInput({ photos: [] }));
  await syncDevices(second, first);

  expect(first.journal.records.getActiveMoment(moment.id).photos).toEqual([]);
});

test('an undo removes the import from a device that received it', async () => {
  const [first, second] = await createDevices();
  await importFile(first.journal, FILE);
  await syncDevices(first, second);
  await first.advanceTime(DAY_MS);

  await undoImport(first.journal);
  await syncDevices(first, second);

  expect(second.getMomentNames()).toEqual([]);
});

test('the undo of a repeated import reaches a device that received only the first', async () => {
  const [first, second] = await createDevices();
  await importFile(first.journal, FILE);
  await syncDevices(first, second);
  await undoImport(first.journal);
  await first.advanceTime(DAY_MS);
  await importFile(first.journal, FILE);

  await undoImport(first.journal);
  await syncDevices(first, second);

  expect(second.getMomentNames()).toEqual([]);
});

test.each([0, 1])(
  'an undo spares the other device’s own import of the file, if device %i syncs first',
  async (deviceIndex) => {
    const devices = await createDevices();
    for (const { journal } of devices) await importFile(journal, FILE);

    await undoImport(devices[1].journal);
    await syncDevices(devices[deviceIndex], devices[1 - deviceIndex]);

    for (const device of devices) expect(device.getMomentNames()).toEqual(['Barolo', 'Soave']);
  },
);

test('an undo does not block a backup that holds another import of the file', async () => {
  const [first, second] = await createDevices();
  for (const { journal } of [first, second]) await importFile(journal, FILE);
  await undoImport(second.journal);

  await importBytes(second, await exportBytes(first));

  const { records } = second.journal;
  expect(
    records.getActiveMoments().map(({ tagIds }) => getLabelTexts(records, 'tags', tagIds)),
  ).toEqual([['Gift'], ['Picnic']]);
});

test('a backup that holds an undo removes nothing of another import of the file', async () => {
  const [first, second] = await createDevices();
  for (const { journal } of [first, second]) await importFile(journal, FILE);
  await undoImport(second.journal);

  const plan = await importBytes(first, await exportBytes(second));

  expect(plan.removedCount).toBe(0);
  expect(first.getMomentNames()).toEqual(['Barolo', 'Soave']);
});

test('an undo after a sync spares the other device’s earlier import of the file', async () => {
  const [first, second] = await createDevices();
  for (const { journal } of [first, second]) await importFile(journal, FILE);
  await syncDevices(first, second);

  await undoImport(second.journal);
  await syncDevices(first, second);

  expect(first.getMomentNames()).toEqual(['Barolo', 'Soave']);
});

test('three devices converge after any sequence of imports, undos and syncs', async () => {
  const actions = {
    importFile: (device) => importFile(device.journal, FILE),
    undoImport: (device) => undoImport(device.journal),
    syncDevice: (device) => syncDevices(device),
  };
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(actions)));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 16 }), async (steps) => {
      const cloud = createCloud();
      const devices = await Promise.all([0, 1, 2].map(() => createDevice(cloud)));
      for (const [deviceIndex, actionName] of steps) {
        for (const device of devices) await device.advanceTime(DAY_MS);
        await actions[actionName](devices[deviceIndex]);
      }

      await syncDevices(...devices);

      const [first, ...others] = devices.map(({ journal }) =>
        journal.records.getRecords('moments'),
      );
      expect(others).toEqual([first, first]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
