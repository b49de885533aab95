import CircleCheck from 'lucide-react-native/icons/circle-check';
import { groupPositionsWithoutRate } from '../../../domain/costs/missing-rates';
import { selectAccountKey } from '../../../state/app-state';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { NoFigures } from '../../common/NoFigures';
import { FundingRatesForm } from './FundingRatesForm';

export function FundingRatesScreen({ navigation }: ScreenProps<'FundingRates'>) {
  const accountKey = useAppState(selectAccountKey);
  const summary = useAppState((state) => state.summary);
  if (!summary) {
    return (
      <Screen>
        <NoFigures
          connectTitle="Connect to enter rates"
          connectMessage="A funding rate gives the daily cost of holding a position."
        />
      </Screen>
    );
  }
  const groups = groupPositionsWithoutRate(summary.positions);
  if (groups.length > 0) return <FundingRatesForm key={accountKey} groups={groups} />;
  return (
    <Screen>
      <EmptyState
        icon={CircleCheck}
        title="No rates are missing"
        message="To change a rate, open its position."
        action={{
          label: 'See positions',
          onPress: () => navigation.popTo('Tabs', { screen: 'Positions' }),
        }}
      />
    </Screen>
  );
}
