import { addNetworkStateListener } from 'expo-network';
import { createDeviceNetwork } from './createDeviceNetwork';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const subscription = { remove: jest.fn() };
const addListener = jest.mocked(addNetworkStateListener).mockReturnValue(subscription);

test('the device is offline until the system reports a connection', () => {
  expect(createDeviceNetwork().isOnline()).toBe(false);
});

test('a subscriber sees each change of the connection', () => {
  const network = createDeviceNetwork();
  const states = [];
  network.subscribe(() => states.push(network.isOnline()));
  const [emitState] = addListener.mock.lastCall!;

  emitState({ isConnected: true });
  emitState({ isConnected: false });

  expect(states).toEqual([true, false]);
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = createDeviceNetwork().subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
