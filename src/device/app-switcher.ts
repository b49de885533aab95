import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

let activityCount = 0;

/** Hides the app's content in the app switcher. Call it each time the root component mounts. */
export function protectAppSwitcherPreview(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  // Android sets the flag on one activity, which the JavaScript runtime can outlive, and the
  // library ignores a key that it has already seen.
  activityCount += 1;
  return preventScreenCaptureAsync(`activity-${activityCount}`);
}
