import { screen } from '@testing-library/react-native';
import { moveAppToBackground, PRIVATE_NAME, renderUnlockedApp } from '../lockSteps';
import { setLifecycleState } from '../renderApp';

test('check 10: after two minutes in the background, the lock comes before any content', async () => {
  const services = await renderUnlockedApp();
  expect(screen.getByText(PRIVATE_NAME)).toBeOnTheScreen();
  await moveAppToBackground(services, 120_000);

  await setLifecycleState(services, 'active');

  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE_NAME)).not.toBeOnTheScreen();
});
