import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle';

export interface ManualLifecycle extends Lifecycle {
  setState: (state: LifecycleState) => void;
}

export function createManualLifecycle(): ManualLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
