import * as Haptics from 'expo-haptics';

export const haptics = {
  tap: () => void Haptics.selectionAsync(),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
