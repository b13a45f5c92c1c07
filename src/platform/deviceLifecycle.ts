import { AppState } from 'react-native';
import type { Lifecycle, LifecycleState } from '../services/lifecycle';

/** React Native can also report "unknown" or no state while the app launches. */
function convertAppState(appState: string | null | undefined): LifecycleState {
  return appState === 'active' || appState === 'background' ? appState : 'inactive';
}

export const deviceLifecycle: Lifecycle = {
  getState: () => convertAppState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) =>
      listener(convertAppState(appState)),
    );
    return () => subscription.remove();
  },
};
