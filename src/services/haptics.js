import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Haptic feedback is optional, so a failure must not interrupt the action that triggered it.
function ignoreError() {}

export const haptics = {
  playSuccess() {
    return notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },

  playSelection() {
    return selectionAsync().catch(ignoreError);
  },
};
