import { useNavigation } from '@react-navigation/native';
import { formatCost } from '../../../format/charge-text';
import { selectIsConnected } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { NavigationRow } from '../../components/NavigationRow';
import { Stack } from '../../components/Stack';
import { useAppState } from '../../hooks/use-app';
import { ChargesNotice } from './ChargesNotice';
import { ChargesPending } from './ChargesPending';
import { getCostTone } from './cost-tone';
import { CostChart } from './CostChart';
import { CostPerDayFigure } from './CostPerDayFigure';
import { ExcludedRowsNote } from './ExcludedRowsNote';
import { MarketSplit } from './MarketSplit';
import { useChargeSummary } from './use-charge-summary';

/** The cost of holding, which leads the Account tab. It is empty without a selected account. */
export function CostsSection() {
  const navigation = useNavigation();
  const isConnected = useAppState(selectIsConnected);
  const summary = useChargeSummary();
  if (!isConnected) return null;
  if (!summary) return <ChargesPending />;
  const { costPerDay, dailyCosts, compactBySubject, totals } = summary;
  return (
    <Stack gap={spacing.md}>
      <ChargesNotice />
      <CostPerDayFigure summary={summary} />
      {costPerDay && <CostChart dailyCosts={dailyCosts} costPerDay={costPerDay} />}
      {costPerDay && <MarketSplit subjectCosts={compactBySubject} />}
      <ExcludedRowsNote totals={totals} />
      <NavigationRow
        label={costPerDay ? '30-day total and history' : 'History of charges'}
        value={costPerDay ? formatCost(totals.overnight) : undefined}
        valueTone={getCostTone(totals.overnight)}
        onPress={() => navigation.navigate('ChargeHistory')}
      />
    </Stack>
  );
}
