import type { AccountSummary } from '../../../domain/account-summary';
import { formatRemedy } from '../../../format/remedy-text';
import { selectIsStale } from '../../../state/app-state';
import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/use-app';
import { useSyncTime } from '../../hooks/use-sync-time';

export function MarginCallBanner({ summary }: { summary: AccountSummary }) {
  const isStale = useAppState(selectIsStale);
  const syncTime = useSyncTime();
  const { state, remedy } = summary.risk;
  if (!remedy) return null;
  const title = state === 'closeOut' ? 'Close-out level reached' : 'On margin call';
  return (
    <Banner
      status={state === 'closeOut' ? 'danger' : 'warning'}
      title={isStale ? `${title} at ${syncTime}` : title}
      message={formatRemedy(remedy, summary)}
    />
  );
}
