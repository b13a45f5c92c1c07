import { notificationAsync, selectionAsync } from 'expo-haptics';
import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('selection plays the selection feedback', () => {
  deviceHaptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each(['success', 'error'] as const)('%s plays the matching notification', (feedback) => {
  deviceHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
