import { screen } from '@testing-library/react-native';
import { buildLabel, buildMoment, buildMoments } from '../../../test/builders';
import { getButton, getRowTitles, pressButton, renderApp } from '../../../test/renderApp';

const tag = buildLabel({ label: 'Roasty' });
const moments = [
  buildMoment({ name: 'Falk Riesling', rating: 5 }),
  buildMoment({ name: 'Lenz Riesling', rating: 4 }),
  buildMoment({ name: 'Night Shift', category: 'beer', rating: 4, tagIds: [tag.id] }),
];

async function openProfile(records = { moments, tags: [tag] }) {
  await renderApp(records);
  await pressButton('Profile');
}

test('two moments show the empty state', async () => {
  await openProfile({ moments: buildMoments(2) });

  expect(screen.getByText('Log 3 moments to see your taste')).toBeOnTheScreen();
});

test('the summary names what the drinker returns to', async () => {
  await openProfile();

  expect(screen.getByText('You keep coming back to Riesling.')).toBeOnTheScreen();
});

test('each category shows its count and average rating', async () => {
  await openProfile();

  expect(getButton('Wine, twice, 4.5 stars on average')).toBeOnTheScreen();
});

test.each([
  [/^Riesling/, ['Lenz Riesling', 'Falk Riesling']],
  [/^Roasty/, ['Night Shift']],
  [/^Beer/, ['Night Shift']],
])('tapping %s lists its moments', async (name, expectedTitles) => {
  await openProfile();

  await pressButton(name);

  expect(getRowTitles()).toEqual(expectedTitles);
});

test('the moments of a grape show their average rating', async () => {
  await openProfile();

  await pressButton(/^Riesling/);

  expect(screen.getByText('4.5 stars on average')).toBeOnTheScreen();
});

test('listing a category leaves the Journal unfiltered', async () => {
  await openProfile();

  for (const name of [/^Beer/, 'Back', 'Journal']) await pressButton(name);

  expect(getRowTitles()).toHaveLength(3);
});
