import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { calculateBarSegments } from '../../domain/distance-scale';
import { radii } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Icon } from './Icon';

const SIZES = {
  large: { trackHeight: 8, tickHeight: 16 },
  row: { trackHeight: 4, tickHeight: 12 },
} as const;

const COLOR_BY_ZONE = {
  beforeMarginCall: 'neutral',
  marginCall: 'warningFill',
  closeOut: 'loss',
} as const;

interface DistanceBarProps {
  /**
   * Each distance divided by the bar's scale: 0 when the threshold is already reached, and above 1
   * (or `Infinity`) when it is beyond the scale. An unknown distance has no bar.
   */
  marginCallFraction: number;
  closeOutFraction: number;
  spokenSummary: string;
  size?: keyof typeof SIZES;
}

export function DistanceBar({
  marginCallFraction,
  closeOutFraction,
  spokenSummary,
  size = 'large',
}: DistanceBarProps) {
  const colors = useColors();
  const { trackHeight, tickHeight } = SIZES[size];
  const zones = calculateBarSegments(marginCallFraction, closeOutFraction, 1);
  const remainingFraction = zones.reduce((rest, zone) => rest - zone.lengthFraction, 1);
  const segments = [
    ...zones.map(({ zone, lengthFraction }) => ({ color: COLOR_BY_ZONE[zone], lengthFraction })),
    { color: 'surface', lengthFraction: remainingFraction } as const,
  ].filter(({ lengthFraction }) => lengthFraction > Number.EPSILON);
  return (
    <View
      // In a row, the row is the one element that a screen reader focuses.
      accessible={size === 'large'}
      role="img"
      aria-label={spokenSummary}
      style={styles.bar}
    >
      <View style={[styles.tick, { height: tickHeight, backgroundColor: colors.text }]} />
      <View style={styles.track}>
        {segments.map(({ color, lengthFraction }) => (
          <View
            key={color}
            style={[
              styles.segment,
              {
                flex: lengthFraction * 100,
                height: trackHeight,
                backgroundColor: colors[color],
              },
            ]}
          />
        ))}
      </View>
      {closeOutFraction > 1 && <Icon icon={ChevronRight} color="muted" size={tickHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  tick: { width: 3, borderRadius: radii.bar },
  track: { flex: 1, flexDirection: 'row', gap: 2 },
  segment: { minWidth: 3, borderRadius: radii.bar },
});
