import {
  buildId,
  buildLabel,
  buildMoment,
  buildMomentInput,
  buildPhoto,
} from '../../../test/builders';
import { openTestJournal } from '../../../test/testJournal';
import { rateMoment, saveMoment } from './moments';

test('saving twice under one id stores one moment', async () => {
  const { journal } = await openTestJournal();
  const momentId = buildId();

  await Promise.all([1, 2].map(() => saveMoment(journal, momentId, buildMomentInput())));

  expect(journal.records.getActiveMoments()).toHaveLength(1);
});

test('a moment that a backup import would refuse is not saved', async () => {
  const { journal } = await openTestJournal();

  const command = saveMoment(journal, buildId(), buildMomentInput({ rating: 4.2 }));

  await expect(command).rejects.toThrow('rating');
  expect(journal.records.getActiveMoments()).toEqual([]);
});

test('a rating that a backup import would refuse is not stored', async () => {
  const moment = buildMoment();
  const { journal } = await openTestJournal({ moments: [moment] });

  await expect(rateMoment(journal, moment.id, 0)).rejects.toThrow('rating');

  expect(journal.records.getActiveMoments()).toEqual([moment]);
});

test('a tag typed in another letter case reuses the existing record', async () => {
  const tag = buildLabel({ label: 'Smoky' });
  const { journal } = await openTestJournal({ tags: [tag] });

  await saveMoment(journal, buildId(), buildMomentInput({ tags: ['SMOKY'] }));

  expect(journal.records.getActiveMoments()[0].tagIds).toEqual([tag.id]);
});

test('an edit on a slow clock is still newer than the version it replaces', async () => {
  const moment = buildMoment({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const { journal } = await openTestJournal({ moments: [moment] });

  await rateMoment(journal, moment.id, 4);

  expect(journal.records.getActiveMoment(moment.id).updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test.each([
  [4, 3.75],
  [5, undefined],
])(
  'saving a rating of %s over an imported 3.75 leaves sourceRating %s',
  async (rating, expected) => {
    const moment = buildMoment({ rating: 4, sourceRating: 3.75 });
    const { journal } = await openTestJournal({ moments: [moment] });

    await saveMoment(journal, moment.id, buildMomentInput({ rating }));

    expect(journal.records.getActiveMoment(moment.id).sourceRating).toBe(expected);
  },
);

test('an edit that removes a photo deletes its file', async () => {
  const moment = buildMoment({ photos: [buildPhoto()] });
  const { journal } = await openTestJournal({ moments: [moment] });

  await saveMoment(journal, moment.id, buildMomentInput({ photos: [] }));

  expect(journal.momentPhotos.hasPhoto(moment.photos[0].id)).toBe(false);
});
