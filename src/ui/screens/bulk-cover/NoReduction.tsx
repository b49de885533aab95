import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FreeFunds } from '../../../domain/cover/free-funds';
import { formatMoney } from '../../../format/money';
import { EmptyState } from '../../components/EmptyState';

const MESSAGE_BY_CAUSE = {
  marginCall: 'IG’s margin is more than your equity. Home shows what would end it.',
  cover:
    'Even the smallest cover on your open positions leaves a shortfall. See the checks on Home, or deposit at IG.',
} as const;

/** Explains why there is no reduction to offer. */
export function NoReduction({ funds: { shortfall, freeFunds } }: { funds: FreeFunds }) {
  const navigation = useNavigation();
  const action = { label: 'Done', onPress: () => navigation.goBack() };
  if (!shortfall) {
    return (
      <EmptyState
        icon={Check}
        title="No shortfall"
        message={`Your cover fits, with ${formatMoney(freeFunds)} free to trade.`}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Less cover can’t end this shortfall"
      message={MESSAGE_BY_CAUSE[shortfall.cause]}
      action={action}
    />
  );
}
