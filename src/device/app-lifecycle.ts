import { AppState } from 'react-native';
import type { AppLifecycle } from '../services';

// iOS reports "inactive" under a Face ID or permission prompt, which must not interrupt a sync.
const isInForeground = () => AppState.currentState !== 'background';

export const appLifecycle: AppLifecycle = {
  isInForeground,
  subscribe(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isNowInForeground = state !== 'background';
      if (isNowInForeground === wasInForeground) return;
      wasInForeground = isNowInForeground;
      listener(isNowInForeground);
    });
    return () => subscription.remove();
  },
};
