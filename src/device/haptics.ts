import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../services';

const iosHaptics: Haptics = {
  playStep: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};

// On Android the functions above drive the vibrator directly, for 50 ms or more. These follow the
// system's touch feedback setting, and exist at every API level.
const androidHaptics: Haptics = {
  playStep: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

export const haptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
