import { hide, preventAutoHideAsync, setOptions } from 'expo-splash-screen';
import type { SplashScreen } from '../services/splashScreen';

const FADE_DURATION_MS = 200;

/** Call before the first render, which otherwise hides the splash screen. */
export function createDeviceSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  setOptions({ fade: true, duration: FADE_DURATION_MS });
  return { hideSplash: hide };
}
