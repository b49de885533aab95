import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../../../theme/use-colors';
import { CHART_HEIGHT, PLOT, type ChartLayout } from './chart-layout';
import { createCursorPath } from './label-layout';

interface ChartCursorProps {
  layout: ChartLayout;
  movePercent: number;
  levelPercent: number | null;
}

/** The only part of the chart that a slider step redraws. */
export function ChartCursor({ layout, movePercent, levelPercent }: ChartCursorProps) {
  const colors = useColors();
  const x = layout.getX(movePercent);
  const y = levelPercent === null ? PLOT.top : layout.getY(levelPercent);
  return (
    <Svg width={layout.width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Path
        d={createCursorPath({ x, y }, PLOT.bottom, layout.labels)}
        fill="none"
        stroke={colors.accent}
        strokeDasharray="3 3"
      />
      {levelPercent !== null && (
        <Circle
          cx={x}
          cy={y}
          r={7}
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
