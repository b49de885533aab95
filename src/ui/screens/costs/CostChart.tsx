import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createCostChart, type CostBar } from '../../../domain/costs/cost-chart';
import type { CostPerDay, DailyCost } from '../../../domain/costs/summarize-charges';
import { formatCostChartSummary, formatCostParts } from '../../../format/charge-text';
import { formatDayAndMonth } from '../../../format/dates';
import { spacing } from '../../../theme/layout';
import { typography } from '../../../theme/typography';
import { useColors } from '../../../theme/use-colors';
import { Text } from '../../components/Text';

const PLOT_HEIGHT = 76;
const MIN_BAR_HEIGHT = 2;

function Bar({ bar: { heightFraction }, axisY }: { bar: CostBar; axisY: number }) {
  const colors = useColors();
  const height = Math.max(Math.abs(heightFraction) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  const isCredit = heightFraction < 0;
  const costColor = heightFraction > 0 ? colors.cover : colors.line;
  return (
    <View
      style={[
        styles.bar,
        {
          height,
          marginTop: isCredit ? axisY : axisY - height,
          backgroundColor: isCredit ? colors.gain : costColor,
        },
      ]}
    />
  );
}

function AxisLabel({ bar }: { bar: CostBar | undefined }) {
  return (
    <Text variant="caption" tone="muted">
      {bar && formatDayAndMonth(bar.startsAt)}
    </Text>
  );
}

interface CostChartProps {
  dailyCosts: DailyCost[];
  costPerDay: CostPerDay;
}

export function CostChart({ dailyCosts, costPerDay }: CostChartProps) {
  const colors = useColors();
  const chart = createCostChart(dailyCosts, costPerDay.amount);
  const averageY = chart.averageOffset * PLOT_HEIGHT;
  const { major, minor } = formatCostParts(costPerDay.amount);
  return (
    <View
      accessible
      role="img"
      aria-label={formatCostChartSummary(chart, costPerDay)}
      style={styles.chart}
    >
      <View style={styles.plot}>
        <View style={styles.bars}>
          {chart.bars.map((bar) => (
            <Bar key={bar.startsAt} bar={bar} axisY={chart.axisOffset * PLOT_HEIGHT} />
          ))}
          <Svg width="100%" height={2} style={[styles.averageLine, { top: averageY - 1 }]}>
            <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.accent} strokeDasharray="3 3" />
          </Svg>
        </View>
        <View style={styles.axis}>
          <AxisLabel bar={chart.bars[0]} />
          <AxisLabel bar={chart.bars.at(-1)} />
        </View>
        <Text variant="caption" tone="muted">
          {chart.creditDayCount > 0
            ? 'Credits point down'
            : 'One charge a week covers three nights'}
        </Text>
      </View>
      {/* Beside the bars, where it cannot cover one. Its size is fixed so that it stays on its line. */}
      <Text
        variant="caption"
        weight="medium"
        tone="accent"
        maxFontSizeMultiplier={1}
        style={{ marginTop: averageY - typography.caption.lineHeight / 2 }}
      >
        {major + minor}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, paddingVertical: spacing.sm },
  plot: { flex: 1, gap: 6 },
  bars: { height: PLOT_HEIGHT, flexDirection: 'row', gap: 3 },
  bar: { flex: 1, borderRadius: 2.5 },
  averageLine: { position: 'absolute' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
