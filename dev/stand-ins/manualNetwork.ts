import type { Network } from '../../src/services/network';

export interface ManualNetwork extends Network {
  setOnline: (isOnline: boolean) => void;
}

/** Starts online. */
export function createManualNetwork(): ManualNetwork {
  const listeners = new Set<() => void>();
  let isConnected = true;
  return {
    isOnline: () => isConnected,
    setOnline(isOnline) {
      isConnected = isOnline;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
