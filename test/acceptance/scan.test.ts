import { fireEvent, screen } from '@testing-library/react-native';
import { buildMoment, buildMoments } from '../builders';
import { createRefiningServices } from '../refinementSteps';
import { getButton, pressButton } from '../renderApp';
import { getReviewLines, openReview, openUnlockedScan } from '../scanSteps';

const ZINFANDEL = buildMoment({ name: 'Old Vine Zinfandel', note: 'Jammy and warm' });
const RIESLINGS = buildMoments(4, { grapes: ['Riesling'], rating: 5 });

test('check 4: ten moments enable the camera and library buttons', async () => {
  await openUnlockedScan();

  expect(getButton('Take photo')).toBeEnabled();
  expect(getButton('Choose from library')).toBeEnabled();
});

test('check 5: offline, a photo gives a verdict in three groups without "Refine names"', async () => {
  const menu = ['Old Vine Zinfandel $14', 'Falk Riesling $12', 'Alta Malbec $11'];
  const services = await createRefiningServices();
  services.network.setOnline(false);
  await openReview(menu, [ZINFANDEL, ...RIESLINGS], services);
  expect(getReviewLines()).toEqual(['Old Vine Zinfandel', 'Falk Riesling', 'Alta Malbec']);
  expect(screen.queryByText('Refine names')).not.toBeOnTheScreen();

  await pressButton('Match');

  const headings = screen.getAllByRole('header').map((heading) => heading.props.children);
  expect(headings).toEqual(['Your verdict', 'Had before', 'Matches your taste', 'New']);
  expect(screen.getAllByRole('button', { name: /: 1$/ })).toHaveLength(3);
});

test('check 6: a line with a vintage and a price links to the past moment', async () => {
  await openReview(['Old Vine Zinfandel 2019 $14', 'Alta Malbec 2020 $11'], [ZINFANDEL]);
  await pressButton('Match');

  await pressButton(/^Old Vine Zinfandel.*Had once/);

  expect(screen.getByText('Jammy and warm')).toBeOnTheScreen();
});

test('check 7: splitting a line at the cursor gives two lines', async () => {
  await openReview(['Pinot Noir Chablis']);
  const input = screen.getByLabelText('Drink 1');
  const cursorIndex = 'Pinot Noir'.length;
  await fireEvent(input, 'focus');
  await fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: cursorIndex, end: cursorIndex } },
  });

  await pressButton('Split here');

  expect(getReviewLines()).toEqual(['Pinot Noir', 'Chablis']);
});

test('check 8: the shared verdict is text with the counts and at most three names', async () => {
  const rieslings = ['Falk', 'Lenz', 'Kern', 'Roth'].map((producer) => `${producer} Riesling $12`);
  const services = await openReview([...rieslings, 'Alta Malbec $11'], RIESLINGS);
  await pressButton('Match');

  await pressButton('Share verdict');

  expect(services.sharing.shareText.mock.calls).toEqual([
    ['Had 0 · Matches 4 · New 1 — picks: Falk Riesling, Lenz Riesling, Kern Riesling'],
  ]);
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
