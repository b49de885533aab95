import { View } from 'react-native';
import type { SubjectCost } from '../../../domain/costs/charge-split';
import { formatChargeSubject, formatCost } from '../../../format/charge-text';
import { formatPercent } from '../../../format/ratios';
import type { ColorName } from '../../../theme/colors';
import { LegendRow } from '../../components/LegendRow';
import { Stack } from '../../components/Stack';
import { StackedBar } from '../../components/StackedBar';
import { getCostTone } from './cost-tone';

const SEGMENT_COLORS: readonly ColorName[] = ['cover', 'muted', 'neutral'];

export function MarketSplit({ subjectCosts }: { subjectCosts: readonly SubjectCost[] }) {
  const rows = subjectCosts.map(({ subject, cost, sharePercent }, index) => ({
    label: formatChargeSubject(subject),
    cost,
    value: sharePercent,
    color: SEGMENT_COLORS[index] ?? 'neutral',
  }));
  const segments = rows.filter(({ value }) => value > 0);
  const shares = segments.map(({ label, value }) => `${label} ${formatPercent(value, 0)}`);
  return (
    <Stack>
      {segments.length > 1 && (
        <StackedBar
          segments={segments}
          height={8}
          spokenSummary={`Share of charges: ${shares.join(', ')}`}
        />
      )}
      <View>
        {rows.map(({ label, cost, value, color }) => (
          <LegendRow
            key={label}
            label={label}
            value={formatCost(cost)}
            valueTone={getCostTone(cost)}
            color={value > 0 ? color : 'gain'}
          />
        ))}
      </View>
    </Stack>
  );
}
