import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { darkColors } from '../../../theme/colors';
import type { WidgetContent } from './use-widget-content';
import { WidgetText } from './WidgetText';

const DIAMETER = 64;
const CENTER = DIAMETER / 2;
const STROKE_WIDTH = 5;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Longer text is scaled down to fit inside the ring. */
const MAX_GAUGE_TEXT_LENGTH = 5;

export function LockScreenGauge({ risk, age }: Omit<WidgetContent, 'funds'>) {
  const caption = [age.isStale && 'Old', risk.isDemo && 'Demo'].filter(Boolean).join(' ');
  return (
    <View style={styles.gauge}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...RING} stroke={darkColors.neutral} />
        {risk.gaugeFraction > 0 && (
          <Circle
            {...RING}
            stroke={darkColors.text}
            strokeLinecap="round"
            strokeDasharray={[risk.gaugeFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {caption !== '' && (
        <WidgetText fontSize={8} weight="semibold" style={styles.text}>
          {caption}
        </WidgetText>
      )}
      <WidgetText
        fontSize={risk.gaugeText.length > MAX_GAUGE_TEXT_LENGTH ? 10 : 13}
        weight="semibold"
        style={styles.text}
      >
        {risk.gaugeText}
      </WidgetText>
      <WidgetText fontSize={9} style={styles.text}>
        {age.gaugeText}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at its right edge, and the gauge starts at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { color: darkColors.text },
});
