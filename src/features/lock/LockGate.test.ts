import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import {
  moveAppToBackground,
  passAuthentication,
  PRIVATE_NAME,
  renderLockedApp,
  renderUnlockedApp,
} from '../../../test/lockSteps';
import {
  answerDialog,
  loadStoredMoments,
  loadStoredRecords,
  pressButton,
  renderApp,
  setLifecycleState,
  setSwitch,
  typeText,
} from '../../../test/renderApp';
import { TEST_NOW } from '../../../test/fakes/fakeClock';

const LOCK_TITLE = 'Your journal is locked';

function getOverlay() {
  return screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay')[0];
}

test('a locked launch renders no content, even hidden', async () => {
  const services = await renderLockedApp();

  await answerDialog(services, 'Cancel');

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_NAME, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a return within 60 seconds does not lock', async () => {
  const services = await renderUnlockedApp();
  await moveAppToBackground(services, 59_000);

  await setLifecycleState(services, 'active');

  expect(screen.getByText(PRIVATE_NAME)).toBeOnTheScreen();
});

test.each([
  ['to when the app left', 120_000, TEST_NOW],
  ['to before the app left', 1000, '2026-01-01T00:00:00.000Z'],
])('setting the clock back %s still locks', async (_description, durationMs, timestamp) => {
  const services = await renderUnlockedApp();
  await moveAppToBackground(services, durationMs);
  services.clock.setTime(timestamp);

  await setLifecycleState(services, 'active');

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('the content is covered in the app switcher', async () => {
  const services = await renderUnlockedApp();

  await setLifecycleState(services, 'inactive');

  expect(screen.queryByText(PRIVATE_NAME)).not.toBeOnTheScreen();
});

test('the lock is in a window overlay that is modal for VoiceOver', async () => {
  await renderLockedApp();

  const overlay = getOverlay();

  expect(overlay.props.accessibilityContainerViewIsModal).toBe(true);
  expect(within(overlay).getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('the lock screen does not reuse the overlay that mounted in the background', async () => {
  const services = await renderUnlockedApp();
  await moveAppToBackground(services, 120_000);
  const backgroundOverlay = getOverlay();

  await setLifecycleState(services, 'active');

  expect(getOverlay() === backgroundOverlay).toBe(false);
});

test('a launch that becomes active just after the first render shows the lock screen', async () => {
  const services = await createTestServices();
  const { lifecycle } = services;
  lifecycle.setState('background');
  jest.spyOn(lifecycle, 'getState').mockImplementationOnce(() => {
    lifecycle.setState('active');
    return 'background';
  });

  await renderLockedApp(services);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('a deletion confirmed above the lock screen deletes nothing', async () => {
  const services = await renderUnlockedApp();
  await pressButton(new RegExp(`^${PRIVATE_NAME}`));
  await pressButton('Delete');
  await moveAppToBackground(services, 120_000);
  await setLifecycleState(services, 'active');
  await answerDialog(services, 'Cancel');

  await answerDialog(services, 'Delete');

  expect(await loadStoredMoments(services)).toHaveLength(1);
});

test('a name entered above the lock screen is not saved', async () => {
  const services = await renderUnlockedApp();
  await pressButton('Filters');
  await pressButton('Save as preset');
  await moveAppToBackground(services, 120_000);
  await setLifecycleState(services, 'active');
  await answerDialog(services, 'Cancel');

  await answerDialog(services, 'Save', 'Top beers');

  expect((await loadStoredRecords(services)).getRecords('presets')).toEqual([]);
});

test('an open draft is hidden by the lock and intact after it', async () => {
  const services = await renderUnlockedApp();
  await pressButton('Add moment');
  await typeText('Drink name', 'Half-typed');
  await moveAppToBackground(services, 120_000);
  await setLifecycleState(services, 'active');
  expect(screen.queryByLabelText('Drink name')).not.toBeOnTheScreen();

  await passAuthentication(services);

  expect(screen.getByLabelText('Drink name')).toHaveDisplayValue('Half-typed');
});

test('a cancelled prompt does not reopen when the app becomes active again', async () => {
  const services = await renderLockedApp();
  await setLifecycleState(services, 'inactive');
  await answerDialog(services, 'Cancel');

  await setLifecycleState(services, 'active');

  expect(services.dialogs.openDialogs).toEqual([]);
});

test('Unlock prompts again after a cancellation', async () => {
  const services = await renderLockedApp();
  await answerDialog(services, 'Cancel');

  await pressButton('Unlock');
  await passAuthentication(services);

  expect(screen.getByText(PRIVATE_NAME)).toBeOnTheScreen();
});

test('a failed authentication stays locked and says so', async () => {
  const services = await createTestServices();
  services.authenticator.authenticateUser = async () => 'failed';

  await renderLockedApp(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
  expect(screen.queryByText(PRIVATE_NAME)).not.toBeOnTheScreen();
});

test('removing the device passcode does not lock the owner out', async () => {
  const services = await createTestServices();
  services.authenticator.authenticateUser = async () => 'noPasscode';

  await renderLockedApp(services);

  expect(screen.getByText(PRIVATE_NAME)).toBeOnTheScreen();
});

test('without a device passcode the toggle is disabled with an explanation', async () => {
  const services = await createTestServices();
  services.authenticator.getMethod = async () => 'none';
  await renderApp({}, services);

  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: 'App Lock' })).toHaveProp('disabled', true);
  expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
});

test.each([
  ['Recognize me', true],
  ['Cancel', false],
])('turning the lock on and answering "%s" leaves it %s', async (answer, expected) => {
  const services = await renderApp();
  await pressButton('Settings');
  await setSwitch('App Lock', true);

  await answerDialog(services, answer);

  expect(screen.getByRole('switch', { name: 'App Lock' })).toHaveProp('value', expected);
});

test('the lock stays on if the prompt to turn it off is cancelled', async () => {
  const services = await renderUnlockedApp();
  await pressButton('Settings');
  await setSwitch('App Lock', false);

  await answerDialog(services, 'Cancel');

  expect(screen.getByRole('switch', { name: 'App Lock' })).toBeChecked();
});
