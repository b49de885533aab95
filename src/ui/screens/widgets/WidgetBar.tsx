import { StyleSheet, View } from 'react-native';
import type { DistanceBarSegment } from '../../../domain/distance-scale';
import { radii } from '../../../theme/layout';
import { useColors } from '../../../theme/use-colors';

const ZONE_COLORS = {
  beforeMarginCall: 'neutral',
  marginCall: 'warningFill',
  closeOut: 'loss',
} as const;

export function WidgetBar({ segments }: { segments: DistanceBarSegment[] }) {
  const colors = useColors();
  if (segments.length === 0) return null;
  return (
    <View style={styles.bar}>
      <View style={[styles.tick, { backgroundColor: colors.text }]} />
      {segments.map(({ zone, lengthFraction }) => (
        <View
          key={zone}
          style={[
            styles.segment,
            { width: `${lengthFraction * 100}%`, backgroundColor: colors[ZONE_COLORS[zone]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  tick: { width: 3, height: 12, borderRadius: radii.pill },
  segment: { flexShrink: 1, height: 5, borderRadius: radii.pill },
});
