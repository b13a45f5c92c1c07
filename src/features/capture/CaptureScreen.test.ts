import { fireEvent, screen } from '@testing-library/react-native';
import { buildLabel, buildMoment } from '../../../test/builders';
import { TEST_NOW } from '../../../test/fakes/fakeClock';
import {
  addStars,
  answerDialog,
  flushPromises,
  getButton,
  getRowTitles,
  loadStoredMoments,
  loadStoredRecords,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openCapture(records = {}) {
  const services = await renderApp(records);
  await pressButton('Add moment');
  return services;
}

test('every field is saved', async () => {
  const services = await openCapture();
  const texts = {
    'Drink name': '  Cuvée  Nina ',
    Note: 'Line one\nLine two',
    Venue: 'Osteria',
    Producer: 'Rovere',
    Grapes: 'Gamay, Syrah',
    Style: 'Red',
    Region: 'Loire',
    Vintage: '2019',
    Price: '€12',
  };
  for (const [label, text] of Object.entries(texts)) await typeText(label, text);
  await addStars('Rating', 1.5);
  await pressButton('Favorite');

  await pressButton('Save');

  expect(await loadStoredMoments(services)).toMatchObject([
    {
      name: 'Cuvée Nina',
      category: 'wine',
      note: 'Line one\nLine two',
      venue: 'Osteria',
      producer: 'Rovere',
      grapes: ['Gamay', 'Syrah'],
      style: 'Red',
      region: 'Loire',
      vintage: 2019,
      price: '€12',
      rating: 1.5,
      favorite: true,
      occurredAt: TEST_NOW,
    },
  ]);
});

test('the date picker sets when the moment occurred', async () => {
  const services = await openCapture();
  await typeText('Drink name', 'Nina');

  await fireEvent(screen.getByLabelText('When'), 'change', new Date('2026-12-24T19:00:00.000Z'));
  await pressButton('Save');

  expect((await loadStoredMoments(services))[0].occurredAt).toBe('2026-12-24T19:00:00.000Z');
});

test('a person who is typed but not confirmed is still saved', async () => {
  const services = await openCapture();
  await typeText('Drink name', 'Nina');
  await typeText('People', 'Sam');

  await pressButton('Save');

  const records = await loadStoredRecords(services);
  const [personId] = records.getActiveMoments()[0].personIds;
  expect(records.getRecord('people', personId).label).toBe('Sam');
});

test('an existing tag is suggested while typing', async () => {
  const tag = buildLabel({ label: 'Smoky' });
  const services = await openCapture({ tags: [tag] });
  await typeText('Drink name', 'Nina');
  await typeText('Tags', 'smo');

  await pressButton('Smoky');
  await pressButton('Save');

  expect((await loadStoredMoments(services))[0].tagIds).toEqual([tag.id]);
});

test.each([
  ['Drink name', '   ', 'Enter the drink’s name.'],
  ['Drink name', 'x'.repeat(121), 'Keep this to 120 characters. It has 121.'],
  ['Vintage', '2028', 'Enter a year from 1900 to 2027.'],
  ['Vintage', '1899', 'Enter a year from 1900 to 2027.'],
  ['Note', 'x'.repeat(4001), 'Keep this to 4,000 characters. It has 4,001.'],
  ['Tags', 'x'.repeat(31), 'Keep each one to 30 characters.'],
])('invalid input %# in %s shows its message', async (label, text, expectedMessage) => {
  await openCapture();
  await typeText('Drink name', 'Nina');
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a double tap on Save creates one moment', async () => {
  const services = await openCapture();
  await typeText('Drink name', 'Nina');
  const { runStatement } = services.database;
  let finishWrite;
  const pendingWrite = new Promise((resolve) => (finishWrite = resolve));
  services.database.runStatement = (...values) => pendingWrite.then(() => runStatement(...values));

  await fireEvent.press(getButton('Save'));
  await fireEvent.press(getButton('Save'));
  finishWrite();
  await flushPromises();

  expect(getRowTitles()).toEqual(['Nina']);
});

test('on a full disk the save fails visibly, and succeeds unchanged once there is space', async () => {
  const services = await openCapture();
  await typeText('Drink name', 'Nina');
  await pressButton('Camera');
  services.faults.isStorageFull = true;
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);

  services.faults.isStorageFull = false;
  await pressButton('Save');

  expect(await loadStoredMoments(services)).toMatchObject([{ name: 'Nina', photos: [{}] }]);
});

test('Cancel closes an unchanged form without a question', async () => {
  await openCapture();

  await pressButton('Cancel');

  expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
});

test('"Keep editing" after Cancel keeps what was typed', async () => {
  const services = await openCapture();
  await typeText('Note', 'Roses');
  await pressButton('Cancel');

  await answerDialog(services, 'Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Roses');
});

test('swiping a changed form down asks before discarding it', async () => {
  const services = await openCapture();
  await typeText('Note', 'Roses');
  const [modal] = screen.container.queryAll(({ props }) => props.preventNativeDismiss === true);

  await fireEvent(modal, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await answerDialog(services, 'Discard');

  expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
});

test('an edit changes only the edited field', async () => {
  const tag = buildLabel();
  const moment = buildMoment({
    occurredAt: undefined,
    rating: 4,
    sourceRating: 3.75,
    tagIds: [tag.id],
  });
  const services = await renderApp({ moments: [moment], tags: [tag] });
  await pressButton(/^House Pour/);
  await pressButton('Edit');
  await typeText('Note', 'Better the next day');

  await pressButton('Save');

  expect(await loadStoredMoments(services)).toEqual([
    { ...moment, note: 'Better the next day', updatedAt: TEST_NOW },
  ]);
});

test('the date picker offers no future date', async () => {
  await openCapture();

  expect(screen.getByLabelText('When')).toHaveProp('maximumDate', new Date(TEST_NOW));
});
