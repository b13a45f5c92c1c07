export interface SplashScreen {
  /** The splash screen stays until this is called. Later calls do nothing. */
  hideSplash: () => void;
}
