import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Text } from './Text';

interface SliderMarkerProps {
  label: string;
  fraction: number;
  /** The distance from the slider's edge to the centre of its thumb at either limit. */
  trackInset: number;
}

export const SliderMarker = memo(function SliderMarker({
  label,
  fraction,
  trackInset,
}: SliderMarkerProps) {
  const colors = useColors();
  return (
    <View style={styles.marker}>
      <View style={{ marginHorizontal: trackInset }}>
        <View
          style={[styles.tick, { left: `${fraction * 100}%`, backgroundColor: colors.muted }]}
        />
      </View>
      {/* Proportional spacers keep the label below the tick and within both edges. */}
      <View style={styles.labelLine}>
        <View style={{ flexGrow: fraction }} />
        <Text variant="caption" tone="muted" style={styles.label}>
          {label}
        </Text>
        <View style={{ flexGrow: 1 - fraction }} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { marginTop: -14, gap: 2, paddingBottom: spacing.xs, pointerEvents: 'none' },
  tick: { width: 2, height: 8, marginLeft: -1, borderRadius: 1 },
  labelLine: { flexDirection: 'row' },
  label: { flexShrink: 1 },
});
