import {
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

test.each([
  [0, [2], 'none'],
  [1, [2], 'passcode'],
  [3, [1], 'touchId'],
  [3, [2], 'faceId'],
])('enrolled level %s with hardware types %j is %s', async (level, types, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await deviceAuthenticator.getMethod()).toBe(expected);
});

test.each([
  [{ success: true, error: null }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required' }, 'failed'],
])('the native result %j is %s', async (nativeResult, expected) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(expected);
});

test('the prompt keeps the passcode fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await deviceAuthenticator.authenticateUser('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});
