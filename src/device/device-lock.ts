import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import type { DeviceLock, UnlockResult } from '../services';

async function showUnlockPrompt(promptMessage: string): Promise<UnlockResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
  // The default options fall back to the passcode on both platforms.
  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'unlocked' : 'cancelled';
}

/** Concurrent requests share one prompt, because Android cancels a second one. */
export function createDeviceLock(): DeviceLock {
  let pendingResult: Promise<UnlockResult> | null = null;
  return {
    requestUnlock(promptMessage) {
      pendingResult ??= showUnlockPrompt(promptMessage).finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },
  };
}
