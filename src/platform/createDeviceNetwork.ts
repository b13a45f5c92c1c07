import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../services/network';

/** Reads the connection from the system's `NWPathMonitor`, which sends no request. */
export function createDeviceNetwork(): Network {
  let isConnected = false;
  return {
    isOnline: () => isConnected,
    // The first listener starts the monitor, which reports the current path at once.
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => {
        isConnected = state.isConnected === true;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
