export interface SystemSettings {
  /** Opens this app's page in the Settings app, where permissions are granted. */
  openAppSettings: () => void;
}
