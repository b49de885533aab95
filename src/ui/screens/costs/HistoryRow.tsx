import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChargeEntry } from '../../../domain/costs/charge-entries';
import type { ChargeDay } from '../../../domain/costs/charge-history';
import type { Timestamp } from '../../../domain/time';
import { formatChargeEntry, formatCost } from '../../../format/charge-text';
import { formatWeekdayDate } from '../../../format/dates';
import { spacing } from '../../../theme/layout';
import { Row } from '../../components/Row';
import { SplitLine } from '../../components/SplitLine';
import { joinSpokenParts } from '../../components/spoken-label';
import { Text } from '../../components/Text';
import { getCostTone } from './cost-tone';
import type { HistoryItem } from './history-items';
import { MonthHeader } from './MonthHeader';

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

interface HistoryRowProps {
  item: HistoryItem;
  onExpandedChange: (monthStart: Timestamp, isExpanded: boolean) => void;
}

export const HistoryRow = memo(function HistoryRow({ item, onExpandedChange }: HistoryRowProps) {
  switch (item.kind) {
    case 'month':
      return (
        <MonthHeader
          month={item.month}
          isExpanded={item.isExpanded}
          onPress={() => onExpandedChange(item.month.startsAt, !item.isExpanded)}
        />
      );
    case 'day':
      return <DayHeader day={item.day} />;
    case 'entry':
      return <EntryRow entry={item.entry} />;
  }
});

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
