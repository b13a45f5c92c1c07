import { screen } from '@testing-library/react-native';
import { answerDialog, getButton, pressButton, typeText } from '../../../../test/renderApp';
import { getReviewLines, openReview, setNextMenu } from '../../../../test/scanSteps';

const MENU = ['Alta Malbec $11', 'Falk Riesling $12'];

test('selecting a line outlines it on the photo', async () => {
  await openReview(MENU);

  await pressButton('Options for line 2');

  expect(screen.getByTestId('line-outline')).toBeOnTheScreen();
});

test('merging joins the texts and keeps the first price', async () => {
  await openReview(MENU);
  await pressButton('Options for line 1');

  await pressButton('Merge with next');

  expect(getReviewLines()).toEqual(['Alta Malbec Falk Riesling']);
  expect(screen.getByText('$11')).toBeOnTheScreen();
});

test('a split without a cursor between words explains itself', async () => {
  await openReview(MENU);
  await pressButton('Options for line 1');

  await pressButton('Split here');

  expect(screen.getByText(/^Put the cursor/)).toBeOnTheScreen();
  expect(getReviewLines()).toHaveLength(2);
});

test('a deleted line can be restored with one tap', async () => {
  await openReview(MENU);
  await pressButton('Options for line 1');
  await pressButton('Delete line');
  expect(getReviewLines()).toEqual(['Falk Riesling']);
  await pressButton(/^Missing a drink/);

  await pressButton('Add Alta Malbec');

  expect(getReviewLines()).toEqual(['Falk Riesling', 'Alta Malbec']);
});

test('an edit is kept after leaving Review at once', async () => {
  await openReview(MENU);
  await typeText('Drink 1', 'Alta Malbec Reserva');

  await pressButton('Back');
  await pressButton(/Not matched yet/);

  expect(getReviewLines()[0]).toBe('Alta Malbec Reserva');
});

test('after "No drinks found", a drink can be added and matched', async () => {
  await openReview([]);
  expect(screen.getByText('No drinks found')).toBeOnTheScreen();
  await pressButton('Add drink');
  await typeText('Drink 1', 'Alta Malbec');

  await pressButton('Match');

  expect(getButton('Log Alta Malbec')).toBeOnTheScreen();
});

test('"Add page" appends the drinks of another photo', async () => {
  const services = await openReview(MENU);
  setNextMenu(services, ['Keller Pils $6']);
  await pressButton('Add page');

  await answerDialog(services, 'Take photo');

  expect(getReviewLines()).toEqual(['Alta Malbec', 'Falk Riesling', 'Keller Pils']);
});

test('cropping replaces the lines and the photo of the page', async () => {
  const services = await openReview(MENU);
  setNextMenu(services, ['Falk Riesling $12']);

  await pressButton('Crop and read again');

  expect(getReviewLines()).toEqual(['Falk Riesling']);
  expect(services.fileSystem.files.size).toBe(1);
});

test('cropping asks before it replaces edited lines', async () => {
  const services = await openReview(MENU);
  await typeText('Drink 1', 'Corrected');
  await pressButton('Crop and read again');

  await answerDialog(services, 'Cancel');

  expect(services.photoPicker.cropImage).not.toHaveBeenCalled();
});

test.each([
  [['Keller Pils $6'], '1 drink found on page 2'],
  [[], 'No drinks found on page 2'],
])('an added page of %j is shown and reported', async (texts, expectedMessage) => {
  const services = await openReview(MENU);
  setNextMenu(services, texts);
  await pressButton('Add page');

  await answerDialog(services, 'Take photo');

  expect(getButton('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a hint does not follow the drinker out of Review', async () => {
  await openReview(MENU);
  await pressButton('Options for line 1');
  await pressButton('Split here');

  await pressButton('Match');

  expect(screen.queryByText(/^Put the cursor/)).not.toBeOnTheScreen();
});
