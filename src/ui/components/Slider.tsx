import NativeSlider from '@react-native-community/slider';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { clampFraction } from './fraction';
import { HapticsContext } from './haptics-context';
import { SliderMarker } from './SliderMarker';

interface SliderProps {
  label: string;
  /** What a screen reader speaks for `value`, such as "15% cover". */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  /** For a non-linear scale, keep the default and use `value` as an index into the scale. */
  step?: number;
  onChange: (value: number) => void;
  marker?: { value: number; label: string };
}

const THUMB_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
  marker,
}: SliderProps) {
  const colors = useColors();
  const haptics = useContext(HapticsContext);
  const clampValue = (candidate: number) => Math.min(maximum, Math.max(minimum, candidate));

  function changeValue(candidate: number) {
    const nextValue = clampValue(candidate);
    if (nextValue === value) return;
    haptics.playStep();
    onChange(nextValue);
  }

  return (
    <View>
      <View
        accessible
        // iOS derives the adjustable trait from this role, and not from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round((maximum - minimum) / step)}
        aria-valuenow={Math.round((clampValue(value) - minimum) / step)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
      >
        <View aria-hidden>
          <NativeSlider
            value={clampValue(value)}
            minimumValue={minimum}
            maximumValue={maximum}
            step={step}
            onValueChange={changeValue}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={colors.accent}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.line}
            style={styles.slider}
          />
        </View>
      </View>
      {marker && (
        <SliderMarker
          label={marker.label}
          fraction={clampFraction((marker.value - minimum) / (maximum - minimum))}
          trackInset={THUMB_SIZE / 2}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
