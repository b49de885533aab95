import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { isNegative } from 'dinero.js';
import type { ChargeSummary } from '../../../domain/costs/summarize-charges';
import { formatCost, formatCostParts } from '../../../format/charge-text';
import { formatDayAndMonth } from '../../../format/dates';
import { selectAccountData, selectIsConnected } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { HeroFigure } from '../../components/HeroFigure';
import { NavigationRow } from '../../components/NavigationRow';
import { Stack } from '../../components/Stack';
import { useAppState } from '../../hooks/use-app';
import { ChargesNotice } from './ChargesNotice';
import { ChargesPending } from './ChargesPending';
import { getCostTone } from './cost-tone';
import { CostChart } from './CostChart';
import { ExcludedRowsNote } from './ExcludedRowsNote';
import { MarketSplit } from './MarketSplit';
import { useChargeSummary } from './use-charge-summary';

function CostPerDayFigure({ costPerDay }: Pick<ChargeSummary, 'costPerDay'>) {
  const period = useAppState((state) => {
    const fetchedAt = selectAccountData(state).transactionsFetchedAt ?? state.now;
    const isCurrent = isSameDay(fetchedAt, state.now);
    return isCurrent ? 'last 30 days' : `30 days to ${formatDayAndMonth(fetchedAt)}`;
  });
  if (!costPerDay) {
    return (
      <HeroFigure
        label={`Overnight charges, ${period}`}
        major="None"
        caption="They appear here after you hold a position overnight."
      />
    );
  }
  const { amount } = costPerDay;
  const isCredit = isNegative(amount);
  const { major, minor } = formatCostParts(amount);
  return (
    <HeroFigure
      label={`Overnight ${isCredit ? 'credit' : 'charges'}, ${period}`}
      major={major}
      minor={`${minor} a day`}
      tone={getCostTone(amount)}
    />
  );
}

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
      <CostPerDayFigure costPerDay={costPerDay} />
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
