import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/sharing';

export const deviceSharing: Sharing = {
  shareText: (text) => void Share.share({ message: text }),
  // Unlike `Share.share`, this also settles when a chosen activity is abandoned.
  shareFile: (uri) => shareAsync(uri),
};
