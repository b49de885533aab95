import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { PriceLevelKind } from '../../../../domain/risk/price-axis';
import { useColors } from '../../../../theme/use-colors';
import { Text } from '../../../components/Text';
import type { AxisSide, MarkLabel } from './axis-labels';
import { layOutLabels } from './label-layout';

const LEADER_HEIGHT = 14;
const LEADER_WIDTH = 1.5;
/** A leader ends at least this far inside its label. */
const LEADER_INSET = 6;
const UNMEASURED_SIZE = { width: 0, height: 34 };

interface AxisLabelsProps {
  labels: readonly MarkLabel[];
  side: AxisSide;
  axisWidth: number;
}

/** The labels on one side of the axis. They are measured, because their text size varies. */
export function AxisLabels({ labels, side, axisWidth }: AxisLabelsProps) {
  const colors = useColors();
  const [sizeByKind, setSizeByKind] = useState<Partial<Record<PriceLevelKind, LayoutRectangle>>>(
    {},
  );
  const sizedLabels = labels
    .filter((label) => label.side === side)
    .map((label) => {
      const { width, height } = sizeByKind[label.kind] ?? UNMEASURED_SIZE;
      const anchorX = Math.min(label.fraction * axisWidth, axisWidth - LEADER_WIDTH);
      return { ...label, anchorX, width, height };
    });
  if (sizedLabels.length === 0) return null;

  const isMeasured = axisWidth > 0 && sizedLabels.every(({ width }) => width > 0);
  // Unmeasured labels reserve one row, so that the content below does not jump.
  const positionedLabels = layOutLabels(sizedLabels, isMeasured ? axisWidth : Infinity);
  const rowHeight = Math.max(...sizedLabels.map((label) => label.height));
  const getRowOffset = (rowIndex: number) => LEADER_HEIGHT + rowIndex * rowHeight;
  const height = getRowOffset(Math.max(...positionedLabels.map((label) => label.rowIndex)) + 1);
  const getY = (offset: number) => (side === 'above' ? height - offset : offset);

  return (
    <View style={{ height, opacity: isMeasured ? 1 : 0 }}>
      <Svg width={axisWidth} height={height}>
        {positionedLabels.map(({ kind, tone, anchorX, left, width, rowIndex }) => (
          <Line
            key={kind}
            x1={anchorX}
            y1={getY(0)}
            x2={Math.min(Math.max(anchorX, left + LEADER_INSET), left + width - LEADER_INSET)}
            y2={getY(getRowOffset(rowIndex) - 2)}
            stroke={colors[tone]}
            strokeWidth={LEADER_WIDTH}
          />
        ))}
      </Svg>
      {positionedLabels.map(({ kind, name, priceText, tone, isPinned, left, rowIndex }) => (
        <View
          key={kind}
          onLayout={({ nativeEvent: { layout } }) =>
            setSizeByKind((sizes) => ({ ...sizes, [kind]: layout }))
          }
          style={[
            styles.label,
            side === 'above' ? { bottom: getRowOffset(rowIndex) } : { top: getRowOffset(rowIndex) },
            // A transform, because `left` would reduce the width that the text is measured in.
            { backgroundColor: colors.background, transform: [{ translateX: Math.round(left) }] },
          ]}
        >
          <Text variant="caption" weight="medium" tone={tone}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {isPinned ? `${priceText} →` : priceText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: 1,
  },
});
