import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../services/haptics';

const PLAYERS_BY_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playFeedback: (feedback) => void PLAYERS_BY_FEEDBACK[feedback](),
};
