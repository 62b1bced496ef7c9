import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../Haptics';

const FEEDBACK_PLAYERS = {
  scan: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playFeedback(kind) {
    FEEDBACK_PLAYERS[kind]().catch((error: unknown) =>
      console.warn(`Haptic feedback failed: kind=${kind}`, error),
    );
  },
};
