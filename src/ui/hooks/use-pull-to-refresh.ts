import { selectIsConnected } from '../../state/app-state';
import { refreshAccount } from '../../state/sync/sync-account';
import { useApp, useAppState } from './use-app';

/**
 * Returns the `onRefresh` of a screen. It stays set while a refresh is not allowed, when it does
 * nothing, because removing a refresh control remounts the scroll view on Android.
 */
export function usePullToRefresh(): (() => Promise<void>) | undefined {
  const app = useApp();
  return useAppState(selectIsConnected) ? () => refreshAccount(app) : undefined;
}
