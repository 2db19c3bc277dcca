import * as Haptics from 'expo-haptics';

// A device without a vibrator can reject; feedback is optional.
function ignoreError() {}

export const haptics = {
  playSelection() {
    Haptics.selectionAsync().catch(ignoreError);
  },
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
};
