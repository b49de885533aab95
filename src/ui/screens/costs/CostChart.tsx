import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createCostChart, type CostBar } from '../../../domain/costs/cost-chart';
import type { CostPerDay, DailyCost } from '../../../domain/costs/summarize-charges';
import { formatCostChartSummary } from '../../../format/charge-text';
import { formatDayAndMonth } from '../../../format/dates';
import { spacing } from '../../../theme/layout';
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

function DashedLine({ width }: { width: number | '100%' }) {
  const colors = useColors();
  return (
    <Svg width={width} height={2}>
      <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.accent} strokeDasharray="3 3" />
    </Svg>
  );
}

export function CostChart({
  dailyCosts,
  costPerDay,
}: {
  dailyCosts: DailyCost[];
  costPerDay: CostPerDay;
}) {
  const chart = createCostChart(dailyCosts, costPerDay.amount);
  return (
    <View accessible role="img" aria-label={formatCostChartSummary(chart, costPerDay)}>
      <View style={styles.legend}>
        <View style={styles.averageKey}>
          <DashedLine width={15} />
          <Text variant="caption" weight="medium" tone="accent">
            {`${costPerDay.dayCount}-day average`}
          </Text>
        </View>
        {chart.creditDayCount > 0 && (
          <Text variant="caption" weight="medium" tone="gain">
            Credits point down
          </Text>
        )}
      </View>
      <View style={styles.plot}>
        {chart.bars.map((bar) => (
          <Bar key={bar.startsAt} bar={bar} axisY={chart.axisOffset * PLOT_HEIGHT} />
        ))}
        <View style={[styles.averageLine, { top: chart.averageOffset * PLOT_HEIGHT - 1 }]}>
          <DashedLine width="100%" />
        </View>
      </View>
      <View style={styles.axis}>
        <AxisLabel bar={chart.bars[0]} />
        <Text variant="caption" tone="muted" align="center" style={styles.axisNote}>
          Fridays count three nights
        </Text>
        <AxisLabel bar={chart.bars.at(-1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  averageKey: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    gap: 3,
    marginTop: spacing.sm,
    marginBottom: 6,
  },
  bar: { flex: 1, borderRadius: 2.5 },
  averageLine: { position: 'absolute', left: 0, right: 0 },
  axis: { flexDirection: 'row', gap: spacing.sm },
  axisNote: { flex: 1 },
});
