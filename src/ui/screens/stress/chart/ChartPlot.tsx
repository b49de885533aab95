import { memo } from 'react';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies, typography } from '../../../../theme/typography';
import { useColors } from '../../../../theme/use-colors';
import { CHART_HEIGHT, type ChartLayout } from './chart-layout';

const { fontSize } = typography.caption;

/** Everything in the chart that a slider step leaves unchanged. */
export const ChartPlot = memo(function ChartPlot({ layout }: { layout: ChartLayout }) {
  const colors = useColors();
  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <Rect {...layout.marginCallBand} fill={colors.warningTint} />
      <Rect {...layout.closeOutBand} fill={colors.lossTint} />
      <Path
        d={layout.path}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {layout.eventPoints.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3}
          fill={colors.background}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      ))}
      {layout.now && <Circle cx={layout.now.x} cy={layout.now.y} r={4} fill={colors.text} />}
      {layout.labels.map(({ text, tone, anchor, anchorX, y }, index) => (
        <SvgText
          key={index}
          x={anchorX}
          y={y + fontSize}
          textAnchor={anchor}
          fontFamily={fontFamilies.medium}
          fontSize={fontSize}
          fill={colors[tone]}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
