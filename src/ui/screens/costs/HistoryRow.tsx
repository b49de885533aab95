import { isZero } from 'dinero.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChargeEntry } from '../../../domain/costs/charge-entries';
import type { ChargeDay, ChargeMonth } from '../../../domain/costs/charge-history';
import { formatChargeEntry, formatCost, formatExcludedRows } from '../../../format/charge-text';
import { formatMonth, formatWeekdayDate } from '../../../format/dates';
import { spacing } from '../../../theme/layout';
import { Row } from '../../components/Row';
import { SplitLine } from '../../components/SplitLine';
import { joinSpokenParts } from '../../components/spoken-label';
import { Text } from '../../components/Text';
import { getCostTone } from './cost-tone';
import type { HistoryItem } from './history-items';

function MonthHeader({ month: { startsAt, totals } }: { month: ChargeMonth }) {
  const { overnight, commission, stopPremium, total } = totals;
  const breakdown = [
    `Overnight ${formatCost(overnight)}`,
    !isZero(commission) && `Commission ${formatCost(commission)}`,
    !isZero(stopPremium) && `Stop premiums ${formatCost(stopPremium)}`,
  ].filter((part) => part !== false);
  const details = [
    breakdown.length > 1 ? breakdown.join(' · ') : undefined,
    formatExcludedRows(totals),
  ];
  const title = formatMonth(startsAt);
  return (
    <View
      accessible
      role="heading"
      aria-label={joinSpokenParts([title, formatCost(total), ...details])}
      style={styles.month}
    >
      <SplitLine
        start={
          <Text variant="heading" role="none">
            {title}
          </Text>
        }
        end={
          <Text variant="heading" role="none" tone={getCostTone(total)} isTabular>
            {formatCost(total)}
          </Text>
        }
      />
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="small" tone="muted">
          {detail}
        </Text>
      ))}
    </View>
  );
}

function DayHeader({ day: { startsAt, totals } }: { day: ChargeDay }) {
  const date = formatWeekdayDate(startsAt);
  const total = formatCost(totals.total);
  return (
    <View accessible role="group" aria-label={joinSpokenParts([date, total])} style={styles.day}>
      <SplitLine
        start={
          <Text variant="small" weight="medium" tone="muted">
            {date}
          </Text>
        }
        end={
          <Text variant="small" weight="medium" tone="muted" isTabular>
            {total}
          </Text>
        }
      />
    </View>
  );
}

function EntryRow({ entry }: { entry: ChargeEntry }) {
  const { cost, charge } = entry;
  const valueTone = cost && charge.kind !== 'unclassified' ? getCostTone(cost) : 'muted';
  return <Row {...formatChargeEntry(entry)} valueTone={valueTone} />;
}

export const HistoryRow = memo(function HistoryRow({ item }: { item: HistoryItem }) {
  switch (item.kind) {
    case 'month':
      return <MonthHeader month={item.month} />;
    case 'day':
      return <DayHeader day={item.day} />;
    case 'entry':
      return <EntryRow entry={item.entry} />;
  }
});

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xxl },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
