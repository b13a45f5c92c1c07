import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createDeviceSplashScreen } from './createDeviceSplashScreen';

jest.mock('expo-splash-screen');

beforeEach(() => jest.clearAllMocks());

test('the splash screen stays past the first render', () => {
  createDeviceSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});

test('hideSplash hides the splash screen', () => {
  createDeviceSplashScreen().hideSplash();

  expect(hide).toHaveBeenCalled();
});
