import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import {
  backgroundApp,
  passAuthentication,
  PRIVATE_NAME,
  renderLockedApp,
  renderUnlockedApp,
} from '../../../test/lockSteps';
import {
  answerDialog,
  pressButton,
  renderApp,
  setLifecycleState,
  setSwitch,
  typeText,
} from '../../../test/renderApp';
import { TEST_NOW } from '../../../test/fakes/fakeClock';

const LOCK_TITLE = 'Your journal is locked';

test('a locked launch renders no content, even hidden', async () => {
  const services = await renderLockedApp();

  await answerDialog(services, 'Cancel');

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_NAME, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a return within 60 seconds does not lock', async () => {
  const services = await renderUnlockedApp();
  await backgroundApp(services, 59_000);

  await setLifecycleState(services, 'active');

  expect(screen.getByText(PRIVATE_NAME)).toBeOnTheScreen();
});

test.each([
  ['to when the app left', 120_000, TEST_NOW],
  ['to before the app left', 1000, '2026-01-01T00:00:00.000Z'],
])('setting the clock back %s still locks', async (_description, durationMs, timestamp) => {
  const services = await renderUnlockedApp();
  await backgroundApp(services, durationMs);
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

  const [overlay] = screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay');

  expect(overlay.props.accessibilityContainerViewIsModal).toBe(true);
  expect(within(overlay).getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('an open draft is hidden by the lock and intact after it', async () => {
  const services = await renderUnlockedApp();
  await pressButton('Add moment');
  await typeText('Drink name', 'Half-typed');
  await backgroundApp(services, 120_000);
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
