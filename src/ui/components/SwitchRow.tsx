import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { HapticsContext } from './haptics-context';
import { RowFrame } from './RowFrame';
import { RowText } from './RowText';
import { joinSpokenParts } from './spoken-label';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const haptics = useContext(HapticsContext);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <RowFrame
      role="switch"
      aria-checked={value}
      spokenLabel={joinSpokenParts([label, detail])}
      onPress={() => {
        haptics.playStep();
        onChange(!value);
      }}
    >
      <View style={styles.line}>
        <RowText label={label} detail={detail} />
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.neutral }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
          />
        </View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
