import { formatSyncTime } from '../../../format/dates';
import { formatProblem } from '../../../format/problem-text';
import { selectAccountData } from '../../../state/app-state';
import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/use-app';

/** Returns when charges were last downloaded, such as "14:30", or null before the first time. */
export function useChargesDownloadTime(): string | null {
  return useAppState((state) => {
    const { transactionsFetchedAt } = selectAccountData(state);
    return transactionsFetchedAt === null ? null : formatSyncTime(transactionsFetchedAt, state.now);
  });
}

/** Says why the last download of charges failed. */
export function ChargesNotice() {
  const problem = useAppState((state) => state.chargesProblem);
  const downloadTime = useChargesDownloadTime();
  if (!problem) return null;
  return (
    <Banner
      status="warning"
      title={downloadTime ? `Charges not updated since ${downloadTime}` : 'Charges not downloaded'}
      message={`${formatProblem(problem).title}. The app tries again in a few minutes.`}
    />
  );
}
