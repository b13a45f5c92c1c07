import { fireEvent, screen } from '@testing-library/react-native';
import { buildMoment, buildMoments } from '../../../test/builders';
import { TEST_NOW } from '../../../test/fakes/fakeClock';
import {
  advanceTime,
  answerDialog,
  getRowTitles,
  loadStoredMoments,
  pressButton,
  renderApp,
  restartApp,
  setLifecycleState,
  typeText,
} from '../../../test/renderApp';
import { pickDrinkFields } from '../../domain/drink';
import { AUTOSAVE_DELAY_MS } from '../../services/useAutosave';

const HARBOR_LIGHT = buildMoment({
  name: 'Harbor Light',
  category: 'beer',
  producer: 'Low Tide',
  style: 'Hazy IPA',
  rating: 4,
  note: 'Mango',
  venue: 'The Slipway',
  favorite: true,
});

async function openCapture() {
  const services = await renderApp({ moments: [HARBOR_LIGHT] });
  await pressButton('Add moment');
  return services;
}

test('a repeat takes three taps from the Journal', async () => {
  await renderApp({ moments: [HARBOR_LIGHT] });

  for (const name of ['Add moment', /^Harbor Light/, 'Save']) await pressButton(name);

  expect(getRowTitles()).toEqual(['Harbor Light', 'Harbor Light']);
});

test('"Log again" and Save copy the drink, but not its rating, note or date', async () => {
  const services = await renderApp({ moments: [HARBOR_LIGHT] });
  await pressButton(/^Harbor Light/);

  for (const name of ['Log again', 'Save']) await pressButton(name);

  const now = { occurredAt: TEST_NOW, createdAt: TEST_NOW, updatedAt: TEST_NOW };
  const expected = buildMoment({
    ...pickDrinkFields(HARBOR_LIGHT),
    ...now,
    id: expect.any(String),
  });
  expect(await loadStoredMoments(services)).toEqual([HARBOR_LIGHT, expected]);
});

test('a suggestion for a partly typed name fills in the drink', async () => {
  await openCapture();
  await typeText('Drink name', 'harb');

  await pressButton(/^Harbor Light/);

  expect(screen.getByLabelText('Producer')).toHaveDisplayValue('Low Tide');
  expect(screen.getByRole('radio', { name: 'Beer' })).toBeChecked();
});

test('typing "Barolo 2018" visibly fills in the vintage, grape and region', async () => {
  await openCapture();

  await typeText('Drink name', 'Barolo 2018');

  expect(screen.getByText(/^Filled in: 2018 · Nebbiolo.*Barolo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vintage')).toHaveDisplayValue('2018');
});

test('a new name replaces what the previous name filled in', async () => {
  await openCapture();
  await typeText('Drink name', 'Barolo 2018');

  await typeText('Drink name', 'Hazy IPA');

  expect(screen.getByText('Filled in: Hazy IPA')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Beer' })).toBeChecked();
});

test('typing a name never overwrites a field that the drinker set', async () => {
  await openCapture();
  await typeText('Region', 'Piedmont');

  await typeText('Drink name', 'Barolo 2018');

  expect(screen.getByLabelText('Region')).toHaveDisplayValue('Piedmont');
});

test('typing a name never overwrites a category that the drinker confirmed', async () => {
  await openCapture();
  await fireEvent.press(screen.getByRole('radio', { name: 'Wine' }));

  await typeText('Drink name', 'Hazy IPA');

  expect(screen.getByRole('radio', { name: 'Wine' })).toBeChecked();
});

test.each([
  ['Venue', 'slip', 'The Slipway'],
  ['Region', 'sancer', 'Sancerre'],
])('%s suggests a value for "%s"', async (label, typedText, expected) => {
  await openCapture();
  await typeText(label, typedText);

  await pressButton(expected);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
});

test.each([
  ['Beer', 1],
  ['Wine', 0],
])('for category %s, Producer suggests a brewery %i times', async (category, expectedCount) => {
  await openCapture();
  await fireEvent.press(screen.getByRole('radio', { name: category }));

  await typeText('Producer', 'tid');

  expect(screen.queryAllByRole('button', { name: 'Low Tide' })).toHaveLength(expectedCount);
});

test('a chosen suggestion lists what it filled in', async () => {
  await openCapture();

  await pressButton(/^Harbor Light/);

  expect(screen.getByText('Filled in: Low Tide · Hazy IPA')).toBeOnTheScreen();
});

test.each(['', 'B'])('replacing a chosen suggestion with "%s" drops its fields', async (text) => {
  await openCapture();
  await pressButton(/^Harbor Light/);

  await typeText('Drink name', text);
  await typeText('Drink name', 'Barolo');

  expect(screen.getByLabelText('Producer')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Wine' })).toBeChecked();
});

test('replacing a chosen suggestion keeps a field that the drinker edited', async () => {
  await openCapture();
  await pressButton(/^Harbor Light/);
  await typeText('Producer', 'High Tide');

  await typeText('Drink name', '');

  expect(screen.getByLabelText('Producer')).toHaveDisplayValue('High Tide');
});

test('Edit does not claim to have filled in a stored vintage', async () => {
  await renderApp({ moments: [buildMoment({ name: 'Barolo 2018', vintage: 2018 })] });
  await pressButton(/^Barolo/);

  await pressButton('Edit');

  expect(screen.queryByText(/^Filled in/)).not.toBeOnTheScreen();
});

test('a moment that the search hides is confirmed in a toast', async () => {
  await renderApp({ moments: [HARBOR_LIGHT] });
  await typeText('Search', 'retsina');

  for (const name of ['Add moment', /^Harbor Light/, 'Save']) await pressButton(name);

  expect(screen.getByText('Logged Harbor Light')).toBeOnTheScreen();
});

test.each(['Add moment', 'Settings'])('"%s" dismisses the confirmation', async (buttonName) => {
  await openCapture();
  for (const name of [/^Harbor Light/, 'Save']) await pressButton(name);

  await pressButton(buttonName);

  expect(screen.queryByText('Logged Harbor Light')).not.toBeOnTheScreen();
});

test('the tenth moment offers Scan', async () => {
  await renderApp({ moments: buildMoments(9) });
  for (const name of [/^Drink 9/, 'Log again', 'Save']) await pressButton(name);

  await pressButton('Try it');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a draft and its photo survive the system ending the app', async () => {
  const services = await openCapture();
  await typeText('Drink name', 'Half-typed');
  await pressButton('Camera');
  const expectedBytes = [...services.fileSystem.files.values()];
  await setLifecycleState(services, 'background');

  await restartApp(services);
  await pressButton('Save');

  expect((await loadStoredMoments(services))[1]).toMatchObject({
    name: 'Half-typed',
    photos: [{}],
  });
  expect([...services.fileSystem.files.values()]).toEqual(expectedBytes);
});

test('a saved draft does not reopen', async () => {
  const services = await openCapture();
  await typeText('Drink name', 'Nina');
  await advanceTime(services, AUTOSAVE_DELAY_MS);
  await typeText('Note', 'Typed just before saving');
  await pressButton('Save');
  await advanceTime(services, AUTOSAVE_DELAY_MS);

  await restartApp(services);

  expect(getRowTitles()).toEqual(['Nina', 'Harbor Light']);
});

test('a discarded draft leaves no photo and does not reopen', async () => {
  const services = await openCapture();
  await pressButton('Camera');
  await advanceTime(services, AUTOSAVE_DELAY_MS);
  await pressButton('Cancel');
  await answerDialog(services, 'Discard');

  await restartApp(services);

  expect(getRowTitles()).toEqual(['Harbor Light']);
  expect(services.fileSystem.files.size).toBe(0);
});
