import { Linking } from 'react-native';
import type { SystemSettings } from '../services/systemSettings';

export const deviceSystemSettings: SystemSettings = {
  openAppSettings: () => void Linking.openSettings(),
};
