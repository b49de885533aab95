import type { AccountRisk } from '../../../domain/risk/account-risk';
import { Banner } from '../../components/Banner';
import { APPEARANCE_BY_STATE } from './state-appearance';

export function CurrentStateBanner({ risk: { state } }: { risk: AccountRisk }) {
  if (state === 'fine') return null;
  return (
    <Banner
      status={APPEARANCE_BY_STATE[state].status}
      title={state === 'closeOut' ? 'Already at close-out' : 'Already on margin call'}
      message="Every test starts from there, so IG could act before any move."
    />
  );
}
