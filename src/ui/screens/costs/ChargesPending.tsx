import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { useAppState } from '../../hooks/use-app';
import { ChargesNotice } from './ChargesNotice';

/** Stands in for the charges until their first download has succeeded. */
export function ChargesPending() {
  const hasDownloadFailed = useAppState((state) => state.chargesProblem !== null);
  const isSyncStopped = useAppState((state) => state.problem !== null);
  if (hasDownloadFailed) return <ChargesNotice />;
  if (isSyncStopped) {
    return (
      <Banner
        status="info"
        title="Charges not downloaded yet"
        message="They appear after the next update from IG."
      />
    );
  }
  return <Skeleton label="Downloading your charges from IG" hasHero rowCount={1} />;
}
