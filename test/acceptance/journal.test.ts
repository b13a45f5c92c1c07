import { screen } from '@testing-library/react-native';
import { buildMoment } from '../builders';
import {
  addStars,
  answerDialog,
  getRowTitles,
  loadStoredMoments,
  pressButton,
  renderApp,
  typeText,
} from '../renderApp';

test('check 1: a fresh install shows the empty journal and "0 of 10"', async () => {
  await renderApp();
  expect(screen.getByText('Log your first drink')).toBeOnTheScreen();

  await pressButton('Scan');

  expect(screen.getByText('0 of 10 moments logged')).toBeOnTheScreen();
});

test('check 2: a moment with only a name is listed and counts toward the unlock', async () => {
  await renderApp();
  await pressButton('Log a drink');
  await typeText('Drink name', 'Test Riesling');
  expect(screen.getByRole('radio', { name: 'Wine' })).toBeChecked();

  await pressButton('Save');

  expect(getRowTitles()).toEqual(['Test Riesling']);
  await pressButton('Scan');
  expect(screen.getByText('1 of 10 moments logged')).toBeOnTheScreen();
});

test('check 3: saving without a name shows an error and saves nothing', async () => {
  const services = await renderApp();
  await pressButton('Log a drink');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the drink’s name.');
  expect(await loadStoredMoments(services)).toEqual([]);
});

test('check 11: the "Top beers" preset lists only beers rated 4 or higher', async () => {
  const services = await renderApp({
    moments: [
      buildMoment({ name: 'Good Beer', category: 'beer', rating: 4 }),
      buildMoment({ name: 'Fair Beer', category: 'beer', rating: 3.5 }),
      buildMoment({ name: 'Unrated Beer', category: 'beer' }),
      buildMoment({ name: 'Good Wine', rating: 5 }),
    ],
  });
  await pressButton('Filters');
  await pressButton('Beer');
  await addStars('Minimum rating', 4);
  await pressButton('Save as preset');
  await answerDialog(services, 'Save', 'Top beers');
  await pressButton('All');
  expect(getRowTitles()).toHaveLength(4);

  await pressButton('Top beers');

  expect(getRowTitles()).toEqual(['Good Beer']);
});
