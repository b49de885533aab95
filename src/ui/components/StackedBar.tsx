import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';

interface StackedBarProps {
  /** Widths are proportional to `value`. A segment whose `value` is not positive is omitted. */
  segments: readonly { value: number; color: ColorName }[];
  spokenSummary: string;
  height?: number;
}

export function StackedBar({ segments, spokenSummary, height = 14 }: StackedBarProps) {
  const colors = useColors();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = visibleSegments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      style={[styles.bar, { height }, total === 0 && { backgroundColor: colors.surface }]}
    >
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: (100 * value) / total, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, borderRadius: radii.bar },
  segment: { minWidth: 4, borderRadius: radii.bar },
});
