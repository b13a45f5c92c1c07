import {
  buildId,
  buildJournalRecords,
  buildLabel,
  buildMoment,
  buildPreset,
} from '../../test/builders';
import { TEST_NOW } from '../../test/fakes/fakeClock';
import { mergeRecords } from '../domain/mergeRecords';
import { planReplace } from './planReplace';

const EDIT_TIME = '2026-09-01T12:00:00.000Z';
const FUTURE_TIME = '2030-01-01T00:00:00.000Z';
const ORIGINAL = buildMoment();
const DELETED_NOW = { updatedAt: TEST_NOW, deletedAt: TEST_NOW };

function replaceRecords(local, backup) {
  return planReplace(buildJournalRecords(local), buildJournalRecords(backup), TEST_NOW, buildId);
}

test('a moment that is not in the backup moves to Recently Deleted', () => {
  const plan = replaceRecords({ moments: [ORIGINAL] }, {});

  expect(plan.changes.moments).toEqual([{ ...ORIGINAL, ...DELETED_NOW }]);
  expect(plan.removedCount).toBe(1);
});

test('a moment that the backup holds as a tombstone keeps its content', () => {
  const tombstone = { id: ORIGINAL.id, updatedAt: EDIT_TIME, deletedAt: EDIT_TIME };

  const plan = replaceRecords({ moments: [ORIGINAL] }, { moments: [tombstone] });

  expect(plan.changes.moments).toEqual([{ ...ORIGINAL, ...DELETED_NOW }]);
});

test('a newer edit is overwritten, and copied to Recently Deleted under a new id', () => {
  const edited = { ...ORIGINAL, note: 'Edited', updatedAt: EDIT_TIME };

  const plan = replaceRecords({ moments: [edited] }, { moments: [ORIGINAL] });

  expect(plan.changes.moments).toEqual([
    { ...ORIGINAL, updatedAt: TEST_NOW },
    { ...edited, ...DELETED_NOW, id: expect.not.stringMatching(ORIGINAL.id) },
  ]);
  expect(plan).toMatchObject({ restoredCount: 1, removedCount: 0, overwrittenCount: 1 });
});

test.each([
  ['restored by an earlier replace', { ...ORIGINAL, updatedAt: EDIT_TIME }],
  ['deleted', { ...ORIGINAL, updatedAt: EDIT_TIME, deletedAt: EDIT_TIME }],
  ['purged', { id: ORIGINAL.id, updatedAt: EDIT_TIME, deletedAt: EDIT_TIME }],
])('a moment that was only %s is restored without a copy', (_, localMoment) => {
  const plan = replaceRecords({ moments: [localMoment] }, { moments: [ORIGINAL] });

  expect(plan.changes.moments).toEqual([{ ...ORIGINAL, updatedAt: TEST_NOW }]);
});

test.each([EDIT_TIME, FUTURE_TIME])(
  'the next sync does not undo a replace of records from %s',
  (updatedAt) => {
    const backup = { moments: [ORIGINAL], tags: [buildLabel()], presets: [buildPreset()] };
    const otherDevice = buildJournalRecords({
      moments: [{ ...ORIGINAL, note: 'Edited', updatedAt }, buildMoment({ updatedAt })],
      tags: [{ ...backup.tags[0], updatedAt, deletedAt: updatedAt }],
      people: [buildLabel({ updatedAt })],
      presets: [{ ...backup.presets[0], name: 'Renamed', updatedAt }, buildPreset({ updatedAt })],
    });

    const { changes } = replaceRecords(otherDevice, backup);

    expect(mergeRecords(changes, otherDevice)).toEqual(buildJournalRecords());
    expect(mergeRecords(otherDevice, changes)).toEqual(changes);
  },
);

test('tags and people are removed unless a moment in Recently Deleted needs them', () => {
  const [usedTag, unusedTag, usedPerson] = [buildLabel(), buildLabel(), buildLabel()];
  const moments = [
    buildMoment({ tagIds: [usedTag.id] }),
    buildMoment({ personIds: [usedPerson.id], deletedAt: EDIT_TIME }),
  ];

  const { changes } = replaceRecords(
    { moments, tags: [usedTag, unusedTag], people: [usedPerson] },
    {},
  );

  expect(changes).toMatchObject({ tags: [{ ...unusedTag, ...DELETED_NOW }], people: [] });
});

test('Scan stays unlocked after a replace with an older backup', () => {
  expect(replaceRecords({ scanUnlockedAt: EDIT_TIME }, {}).changes.scanUnlockedAt).toBe(EDIT_TIME);
});
