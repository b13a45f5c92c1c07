import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { passAuthentication, renderLockedApp } from '../lockSteps';
import { renderApp } from '../renderApp';

/** `test/ios` checks that the widget's "Log a drink" button has this URL. */
async function tapWidgetBeforeLaunch() {
  const services = await createTestServices();
  services.links.receiveLink('winejournal://capture');
  return services;
}

test('check 12: "Log a drink" on the widget opens the app on Capture', async () => {
  await renderApp({}, await tapWidgetBeforeLaunch());

  expect(screen.getByLabelText('Drink name')).toBeOnTheScreen();
});

test('check 12: with App Lock on, the widget opens Capture after the unlock', async () => {
  const services = await renderLockedApp(await tapWidgetBeforeLaunch());
  expect(screen.queryByLabelText('Drink name', { includeHiddenElements: true })).toBeNull();

  await passAuthentication(services);

  expect(screen.getByLabelText('Drink name')).toBeOnTheScreen();
});
