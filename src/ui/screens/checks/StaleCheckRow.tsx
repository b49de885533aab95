import { selectCanRefresh, selectIsStale } from '../../../state/app-state';
import { refreshAccount } from '../../../state/sync/sync-account';
import { CheckRow } from '../../components/CheckRow';
import { useApp, useAppState } from '../../hooks/use-app';
import { useRecoveryAction } from '../../hooks/use-recovery-action';
import { useSyncTime } from '../../hooks/use-sync-time';

/** Empty while the figures are current. */
export function StaleCheckRow() {
  const app = useApp();
  const isStale = useAppState(selectIsStale);
  const canRefresh = useAppState(selectCanRefresh);
  const syncTime = useSyncTime();
  const recoveryAction = useRecoveryAction(useAppState((state) => state.problem));
  if (!isStale) return null;
  const refreshAction = { label: 'Refresh now', onPress: () => void refreshAccount(app) };
  const action = recoveryAction ?? (canRefresh ? refreshAction : undefined);
  return (
    <CheckRow
      status="warning"
      label={`Figures are from ${syncTime}`}
      detail={action?.label ?? 'They update as soon as IG answers'}
      onPress={action?.onPress}
    />
  );
}
