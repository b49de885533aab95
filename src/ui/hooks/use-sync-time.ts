import { formatSyncTime } from '../../format/dates';
import { selectAccountData } from '../../state/app-state';
import { useAppState } from './use-app';

/** Returns when the figures were received, such as "14:30", or null before the first sync. */
export function useSyncTime(): string | null {
  return useAppState((state) => {
    const { syncedAt } = selectAccountData(state);
    return syncedAt === null ? null : formatSyncTime(syncedAt, state.now);
  });
}
