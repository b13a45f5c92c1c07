import { screen } from '@testing-library/react-native';
import { moveAppToBackground, passAuthentication, renderUnlockedApp } from '../../test/lockSteps';
import {
  answerDialog,
  openLink,
  pressButton,
  renderApp,
  setLifecycleState,
  typeText,
} from '../../test/renderApp';

const CAPTURE_URL = 'winejournal://capture';
const SCAN_URL = 'winejournal://scan';

async function openDraft() {
  const services = await renderApp();
  await pressButton('Add moment');
  await typeText('Drink name', 'Half-typed');
  return services;
}

test.each([
  [CAPTURE_URL, 'Log a drink'],
  [SCAN_URL, 'Scan a menu'],
  ['WineJournal:///Scan/?source=widget', 'Scan a menu'],
  ['winejournal://cellar', 'Journal'],
  ['%', 'Journal'],
])('%s opens "%s" from another screen', async (url, expectedTitle) => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton('About');

  await openLink(services, url);

  expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
});

test('a linked Capture returns to the Journal', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await openLink(services, CAPTURE_URL);

  await pressButton('Cancel');

  expect(screen.getByRole('header', { name: 'Journal' })).toBeOnTheScreen();
});

test('the same link works a second time', async () => {
  const services = await renderApp();
  await openLink(services, SCAN_URL);
  await pressButton('Settings');

  await openLink(services, SCAN_URL);

  expect(screen.getByRole('header', { name: 'Scan a menu' })).toBeOnTheScreen();
});

test.each([CAPTURE_URL, SCAN_URL, 'winejournal://cellar'])(
  '%s keeps an open draft',
  async (url) => {
    const services = await openDraft();

    await openLink(services, url);

    expect(screen.getByLabelText('Drink name')).toHaveDisplayValue('Half-typed');
  },
);

test('a link continues once the drinker discards the draft', async () => {
  const services = await openDraft();
  await openLink(services, SCAN_URL);

  await answerDialog(services, 'Discard');

  expect(screen.getByRole('header', { name: 'Scan a menu' })).toBeOnTheScreen();
});

test.each([
  [CAPTURE_URL, 'Log a drink'],
  [SCAN_URL, 'Scan a menu'],
])('%s waits through a cancelled prompt, and opens after the unlock', async (url, title) => {
  const services = await renderUnlockedApp();
  await moveAppToBackground(services, 120_000);
  await openLink(services, url);
  await setLifecycleState(services, 'active');
  await answerDialog(services, 'Cancel');
  expect(screen.queryByText(title, { includeHiddenElements: true })).toBeNull();

  await pressButton('Unlock');
  await passAuthentication(services);

  expect(screen.getByRole('header', { name: title })).toBeOnTheScreen();
});
