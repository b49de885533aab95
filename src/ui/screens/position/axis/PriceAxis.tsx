import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PositionSummary } from '../../../../domain/account-summary';
import { listPriceLevels } from '../../../../domain/risk/price-axis';
import {
  listAxisSegments,
  scalePriceLevels,
  type AxisZone,
} from '../../../../domain/risk/price-axis-scale';
import { formatPrice } from '../../../../format/prices';
import type { ColorName } from '../../../../theme/colors';
import { radii } from '../../../../theme/layout';
import { useColors } from '../../../../theme/use-colors';
import { Row } from '../../../components/Row';
import { createMarkLabels, formatAxisSummary } from './axis-labels';
import { AxisLabels } from './AxisLabels';

const TRACK_HEIGHT = 8;
const TICK_WIDTH = 3;
const TICK_OVERHANG = 9;

const COLOR_BY_ZONE: Record<AxisZone, ColorName> = {
  closeOut: 'loss',
  marginCall: 'warningFill',
  covered: 'cover',
  adverse: 'neutral',
  favourable: 'line',
};

export const PriceAxis = memo(function PriceAxis({ position }: { position: PositionSummary }) {
  const colors = useColors();
  const [axisWidth, setAxisWidth] = useState(0);
  const { valuation, risk, cover } = position;
  const levels = listPriceLevels(valuation, risk, cover?.amount ?? null);
  if (levels.length < 2) {
    const isLive = valuation.price.source === 'live';
    return isLive ? <Row label="Price now" value={formatPrice(valuation.price.value)} /> : null;
  }

  const marks = scalePriceLevels(levels);
  const labels = createMarkLabels(marks, position);
  const nowFraction = marks.find(({ kind }) => kind === 'now')?.fraction ?? 0;
  return (
    <View
      accessible
      role="img"
      aria-label={formatAxisSummary(labels)}
      onLayout={({ nativeEvent }) => setAxisWidth(nativeEvent.layout.width)}
    >
      <AxisLabels labels={labels} side="above" axisWidth={axisWidth} />
      <View style={styles.track}>
        {listAxisSegments(marks, valuation.terms.sign).map(
          ({ zone, startFraction, endFraction }, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  left: `${startFraction * 100}%`,
                  right: `${(1 - endFraction) * 100}%`,
                  backgroundColor: colors[COLOR_BY_ZONE[zone]],
                },
              ]}
            />
          ),
        )}
        <View
          style={[styles.tick, { left: `${nowFraction * 100}%`, backgroundColor: colors.text }]}
        />
      </View>
      <AxisLabels labels={labels} side="below" axisWidth={axisWidth} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, marginVertical: 2, zIndex: 1 },
  segment: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    marginHorizontal: 1,
    borderRadius: radii.bar,
  },
  tick: {
    position: 'absolute',
    top: -TICK_OVERHANG,
    bottom: -TICK_OVERHANG,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: radii.bar,
  },
});
