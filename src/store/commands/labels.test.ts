import { buildLabel, buildMoment } from '../../../test/builders';
import { openTestJournal } from '../../../test/testJournal';
import { getLabelTexts } from '../labelDirectories';
import { deleteLabel, renameLabel } from './labels';

const tags = [buildLabel({ label: 'Smoky' }), buildLabel({ label: 'smoky' })];
const tagIds = tags.map((tag) => tag.id);

test('records that differ only in letter case are read as one tag', async () => {
  const { journal } = await openTestJournal({ tags });

  expect(getLabelTexts(journal.records, 'tags', tagIds)).toEqual(['Smoky']);
});

test('records of one tag are renamed together', async () => {
  const { journal } = await openTestJournal({ tags });

  await renameLabel(journal, 'tags', tagIds[0], 'Peated');

  expect(getLabelTexts(journal.records, 'tags', tagIds)).toEqual(['Peated']);
});

test('records of one tag are deleted together', async () => {
  const { journal } = await openTestJournal({ tags });

  await deleteLabel(journal, 'tags', tagIds[1]);

  expect(getLabelTexts(journal.records, 'tags', tagIds)).toEqual([]);
});

test('deleting a tag rewrites no moment', async () => {
  const moment = buildMoment({ tagIds });
  const { journal } = await openTestJournal({ tags, moments: [moment] });

  await deleteLabel(journal, 'tags', tagIds[0]);

  expect(journal.records.getActiveMoment(moment.id)).toEqual(moment);
});

test.each(['  ', 'x'.repeat(31)])('the tag name "%s" is refused', async (text) => {
  const { journal } = await openTestJournal({ tags });

  await expect(renameLabel(journal, 'tags', tagIds[0], text)).rejects.toThrow('1 to 30 characters');
});
