import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMarginCurve } from '../../../../domain/stress/margin-curve';
import type { MarketStress } from '../../../../domain/stress/market-stress';
import type { MoveRange } from '../../../../domain/stress/move-range';
import { spacing } from '../../../../theme/layout';
import { calculateChartLayout, CHART_HEIGHT, type ChartData } from './chart-layout';
import { formatChartSummary } from './chart-summary';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';

interface MarginChartProps extends MoveRange {
  stress: MarketStress;
  movePercent: number;
  /** The margin level at `movePercent`, or null when no margin is in use there. */
  levelPercent: number | null;
}

export function MarginChart({
  stress,
  minPercent,
  maxPercent,
  stepPercent,
  movePercent,
  levelPercent,
}: MarginChartProps) {
  const [width, setWidth] = useState(0);
  const data = useMemo((): ChartData => {
    const { model, thresholds } = stress.fall.input;
    const range = { minPercent, maxPercent, stepPercent };
    const curve = calculateMarginCurve(stress, range);
    return { curve, range, thresholds, currentLevelPercent: model.valuation.marginLevelPercent };
  }, [stress, minPercent, maxPercent, stepPercent]);
  const summary = useMemo(() => formatChartSummary(data), [data]);
  const layout = useMemo(
    () => (width > 0 ? calculateChartLayout(data, width) : null),
    [data, width],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {layout && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <ChartPlot layout={layout} />
          <ChartCursor layout={layout} movePercent={movePercent} levelPercent={levelPercent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, marginTop: spacing.xs } });
