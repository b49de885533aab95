import { useNavigation } from '@react-navigation/native';
import type { AccountSummary } from '../../../domain/account-summary';
import { getCoverBase } from '../../../domain/cover/cover-valuation';
import { selectAccountData } from '../../../state/app-state';
import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/use-app';

/** Offers Set all cover until the account has its first cover. Released covers count. */
export function CoverOffer({ summary }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const hasCover = useAppState((state) => selectAccountData(state).covers.length > 0);
  // On a margin call there is no money to set aside.
  if (hasCover || summary.risk.state !== 'fine') return null;
  if (!summary.positions.some(({ valuation }) => getCoverBase(valuation))) return null;
  return (
    <Banner
      status="info"
      title="Nothing is set aside yet"
      message="Put money behind your positions to see what’s really free."
      action={{ label: 'Set all cover', onPress: () => navigation.navigate('SetAllCover') }}
    />
  );
}
