import { AppState } from 'react-native';
import { deviceLifecycle } from './deviceLifecycle';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('the app state %s is read as %s', (appState, expectedState) => {
  AppState.currentState = appState;

  expect(deviceLifecycle.getState()).toBe(expectedState);
});

test('a subscriber receives state changes', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, emitChange] = addEventListener.mock.lastCall!;

  emitChange('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = deviceLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
