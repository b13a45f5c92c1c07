import { screen } from '@testing-library/react-native';
import { buildMoments } from '../../../../test/builders';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { advanceTime, getButton, loadStoredMoments, pressButton } from '../../../../test/renderApp';
import { getReviewLines, openReview } from '../../../../test/scanSteps';

async function openResults() {
  const services = await openReview(['Alta Malbec 2020 $11', 'Night Shift Oatmeal Stout $7']);
  await pressButton('Match');
  return services;
}

async function loadNewMoments(services) {
  return (await loadStoredMoments(services)).filter((moment) => moment.occurredAt === TEST_NOW);
}

test('quick-log saves a clean name with the fields that were found', async () => {
  const services = await openResults();

  await pressButton('Quick-log Alta Malbec 2020');

  expect(await loadNewMoments(services)).toMatchObject([
    { name: 'Alta Malbec', category: 'wine', vintage: 2020, grapes: ['Malbec'], price: '$11' },
  ]);
});

test('Undo removes a quick-logged moment', async () => {
  const services = await openResults();
  await pressButton('Quick-log Alta Malbec 2020');

  await pressButton('Undo');

  expect(await loadNewMoments(services)).toEqual([]);
});

test('Undo is offered for five seconds', async () => {
  const services = await openResults();
  await pressButton('Quick-log Alta Malbec 2020');
  await advanceTime(services, 4999);
  expect(getButton('Undo')).toBeOnTheScreen();

  await advanceTime(services, 1);

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('Log opens Capture with the drink filled in', async () => {
  await openResults();

  await pressButton(/^Log Night Shift/);

  expect(screen.getByRole('radio', { name: 'Beer' })).toBeChecked();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('$7');
});

test('a line logged through Capture links to its moment', async () => {
  await openResults();
  await pressButton('Log Alta Malbec 2020');

  await pressButton('Save');

  expect(getButton('Open your moment of Alta Malbec 2020')).toBeOnTheScreen();
});

test('a verdict without matches has no picks', async () => {
  const services = await openResults();

  await pressButton('Share verdict');

  expect(services.sharing.shareText).toHaveBeenCalledWith('Had 0 · Matches 0 · New 2');
});

test('"Edit the list" returns to Review', async () => {
  await openResults();

  await pressButton('Edit the list');

  expect(getReviewLines()).toHaveLength(2);
});

test('of two equal fits, the one with more liked features is the first pick', async () => {
  const journal = buildMoments(3, { grapes: ['Chardonnay'], region: 'Burgundy', rating: 5 });
  const services = await openReview(['Larkspur Chardonnay $11', 'Perrault Meursault $19'], journal);
  await pressButton('Match');

  await pressButton('Share verdict');

  expect(services.sharing.shareText.mock.calls[0][0]).toMatch(
    /picks: Perrault Meursault, Larkspur/,
  );
});

test('the caption of a new drink does not repeat its name', async () => {
  await openReview(['Rioja Crianza $11']);

  await pressButton('Match');

  expect(screen.getByText('Tempranillo · $11')).toBeOnTheScreen();
});
