import { isSameDay } from 'date-fns/isSameDay';
import { isNegative } from 'dinero.js';
import type { ChargeSummary } from '../../../domain/costs/summarize-charges';
import { formatCostParts } from '../../../format/charge-text';
import { formatDayAndMonth } from '../../../format/dates';
import { selectAccountData } from '../../../state/app-state';
import { HeroFigure } from '../../components/HeroFigure';
import { useAppState } from '../../hooks/use-app';
import { getCostTone } from './cost-tone';
import { useExcludedRowsText } from './ExcludedRowsNote';

export function CostPerDayFigure({ summary: { costPerDay, totals } }: { summary: ChargeSummary }) {
  const hasExcludedRows = useExcludedRowsText(totals) !== undefined;
  const period = useAppState((state) => {
    const fetchedAt = selectAccountData(state).transactionsFetchedAt ?? state.now;
    const isCurrent = isSameDay(fetchedAt, state.now);
    return isCurrent ? 'last 30 days' : `30 days to ${formatDayAndMonth(fetchedAt)}`;
  });
  if (!costPerDay) {
    return (
      <HeroFigure
        label={`Overnight charges, ${period}`}
        major={hasExcludedRows ? 'Unknown' : 'None'}
        caption={
          hasExcludedRows
            ? 'IG’s history has items that the app can’t count.'
            : 'They appear here after you hold a position overnight.'
        }
      />
    );
  }
  const { amount, startsAt } = costPerDay;
  const isCredit = isNegative(amount);
  const { major, minor } = formatCostParts(amount);
  return (
    <HeroFigure
      label={`Overnight ${isCredit ? 'credit' : 'charges'}, ${period}`}
      major={major}
      minor={`${minor} a day`}
      tone={getCostTone(amount)}
      caption={startsAt === null ? undefined : `Average since ${formatDayAndMonth(startsAt)}`}
    />
  );
}
