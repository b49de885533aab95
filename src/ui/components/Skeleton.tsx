import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';

interface SkeletonProps {
  /** What a screen reader speaks, such as "Loading your positions". */
  label: string;
  hasHero?: boolean;
  rowCount?: number;
}

const PULSE_DURATION_MS = 900;

function Block({ width, height }: { width: DimensionValue; height: number }) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radii.bar, backgroundColor: colors.line }} />;
}

export function Skeleton({ label, hasHero = false, rowCount = 3 }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label}>
      <Animated.View style={pulseStyle}>
        {hasHero && (
          <View style={styles.hero}>
            <Block width={104} height={14} />
            <Block width={200} height={48} />
            <Block width="100%" height={14} />
          </View>
        )}
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.line}>
              <Block width={index % 2 === 0 ? '38%' : '28%'} height={14} />
              <Block width="22%" height={14} />
            </View>
            <Block width="52%" height={10} />
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingBottom: spacing.xl },
  row: { gap: 10, paddingVertical: spacing.lg },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
