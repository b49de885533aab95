import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services';

export const haptics: Haptics = {
  playStep: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
