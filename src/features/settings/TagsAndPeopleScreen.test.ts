import { fireEvent, screen } from '@testing-library/react-native';
import { buildLabel, buildMoment } from '../../../test/builders';
import { answerDialog, getButton, pressButton, renderApp } from '../../../test/renderApp';

async function openTagsAndPeople() {
  const tags = [buildLabel({ label: 'Smoky' }), buildLabel({ label: 'Peated' })];
  const person = buildLabel({ label: 'Sam' });
  const moments = tags.map((tag) =>
    buildMoment({ name: `${tag.label} Dram`, tagIds: [tag.id], personIds: [person.id] }),
  );
  const services = await renderApp({ tags, people: [person], moments });
  await pressButton('Settings');
  await pressButton('Tags and people');
  return services;
}

test('a person can be renamed', async () => {
  const services = await openTagsAndPeople();
  await fireEvent.press(screen.getByRole('radio', { name: 'People' }));
  await pressButton('Sam, 2 moments');
  await answerDialog(services, 'Rename');

  await answerDialog(services, 'Rename', 'Samira');

  expect(getButton('Samira, 2 moments')).toBeOnTheScreen();
});

test('renaming a tag to an existing name combines the two after a question', async () => {
  const services = await openTagsAndPeople();
  await pressButton('Peated, 1 moment');
  await answerDialog(services, 'Rename');
  await answerDialog(services, 'Rename', 'smoky');

  await answerDialog(services, 'Combine');

  expect(getButton('Smoky, 2 moments')).toBeOnTheScreen();
});

test('a deleted tag disappears from its moments', async () => {
  const services = await openTagsAndPeople();
  await pressButton('Smoky, 1 moment');
  await answerDialog(services, 'Delete');
  await answerDialog(services, 'Delete');

  for (const name of ['Back', 'Journal', /^Smoky Dram/]) await pressButton(name);

  expect(screen.getByText('Sam')).toBeOnTheScreen();
  expect(screen.queryByText('Smoky')).not.toBeOnTheScreen();
});
