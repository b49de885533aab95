import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import type { ChargeMonth } from '../../../domain/costs/charge-history';
import { formatCost, formatExcludedRows, formatTotalsBreakdown } from '../../../format/charge-text';
import { formatMonth } from '../../../format/dates';
import { spacing } from '../../../theme/layout';
import { useColors } from '../../../theme/use-colors';
import { Icon } from '../../components/Icon';
import { SplitLine } from '../../components/SplitLine';
import { joinSpokenParts } from '../../components/spoken-label';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getCostTone } from './cost-tone';

interface MonthHeaderProps {
  month: ChargeMonth;
  isExpanded: boolean;
  onPress: () => void;
}

export function MonthHeader({
  month: { startsAt, totals },
  isExpanded,
  onPress,
}: MonthHeaderProps) {
  const colors = useColors();
  const title = formatMonth(startsAt);
  const total = formatCost(totals.total);
  const details = [formatTotalsBreakdown(totals), formatExcludedRows(totals)].filter(Boolean);
  return (
    <Touchable
      aria-label={joinSpokenParts([title, total, ...details])}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.header, { borderTopColor: colors.line }]}
    >
      <SplitLine
        start={
          <View style={styles.title}>
            <Text weight="semibold">{title}</Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
          </View>
        }
        end={
          <Text weight="semibold" tone={getCostTone(totals.total)} isTabular>
            {total}
          </Text>
        }
      />
      {details.map((detail) => (
        <Text key={detail} variant="small" tone="muted">
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.lg, borderTopWidth: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
