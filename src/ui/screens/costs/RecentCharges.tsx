import { isNegative, isZero } from 'dinero.js';
import { useState } from 'react';
import { View } from 'react-native';
import type { ChargeSummary } from '../../../domain/costs/summarize-charges';
import type { Money } from '../../../domain/money';
import {
  formatChargeKind,
  formatChargeSubject,
  formatCost,
  formatCostParts,
} from '../../../format/charge-text';
import { formatDayAndMonth } from '../../../format/dates';
import { spacing } from '../../../theme/layout';
import { HeroFigure } from '../../components/HeroFigure';
import { LinkButton } from '../../components/LinkButton';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { getCostTone } from './cost-tone';
import { ExcludedRowsNote } from './ExcludedRowsNote';

const COLLAPSED_MARKET_COUNT = 6;

function CostRow({ label, cost }: { label: string; cost: Money }) {
  return <Row label={label} value={formatCost(cost)} valueTone={getCostTone(cost)} />;
}

function MarketCosts({ bySubject }: Pick<ChargeSummary, 'bySubject'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? bySubject : bySubject.slice(0, COLLAPSED_MARKET_COUNT);
  return (
    <View>
      <SectionHeader title="By market" />
      {visibleRows.map(({ subject, cost }) => {
        const label = formatChargeSubject(subject);
        return <CostRow key={label} label={label} cost={cost} />;
      })}
      {visibleRows.length < bySubject.length && (
        <LinkButton label={`Show all ${bySubject.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

/** The last 30 days: overnight charges by market and kind, and dealing charges apart. */
export function RecentCharges({ summary }: { summary: ChargeSummary }) {
  const { totals, bySubject, byKind, dailyCosts } = summary;
  const days = dailyCosts.map(({ startsAt }) => startsAt);
  const period = `${formatDayAndMonth(Math.min(...days))} to ${formatDayAndMonth(Math.max(...days))}`;
  const isCredit = isNegative(totals.overnight);
  return (
    <Stack gap={spacing.lg}>
      <View>
        <HeroFigure
          label={`Overnight ${isCredit ? 'credit' : 'charges'}, ${period}`}
          {...formatCostParts(totals.overnight)}
          tone={getCostTone(totals.overnight)}
        />
        <ExcludedRowsNote totals={totals} />
      </View>
      {bySubject.length > 0 && <MarketCosts bySubject={bySubject} />}
      {byKind.length > 0 && (
        <View>
          <SectionHeader title="By kind" />
          {byKind.map(({ kind, cost }) => (
            <CostRow key={kind} label={formatChargeKind(kind)} cost={cost} />
          ))}
        </View>
      )}
      <View>
        <SectionHeader title="Dealing charges" subtitle="On top of the overnight total" />
        <CostRow label={formatChargeKind('commission')} cost={totals.commission} />
        {!isZero(totals.stopPremium) && (
          <CostRow label={formatChargeKind('stopPremium')} cost={totals.stopPremium} />
        )}
      </View>
    </Stack>
  );
}
