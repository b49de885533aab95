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
/** The distance from either edge to the centre of the thumb at its limit. */
export const SLIDER_TRACK_INSET = THUMB_SIZE / 2;
const MAX_DECIMAL_PLACES = 8;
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
  const getFraction = (point: number) => clampFraction((point - minimum) / (maximum - minimum));
  const stepCount = Math.round((maximum - minimum) / step);
  const stepIndex = Math.round(getFraction(value) * stepCount);

  // Comparing indexes leaves a typed `value` alone when it is between steps or out of range.
  function changeStepIndex(nextIndex: number) {
    if (nextIndex === stepIndex || nextIndex < 0 || nextIndex > stepCount) return;
    haptics.playStep();
    onChange(Number((minimum + nextIndex * step).toFixed(MAX_DECIMAL_PLACES)));
  }

  return (
    <View>
      <View
        accessible
        // iOS derives the adjustable trait from this role, and not from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeStepIndex(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View aria-hidden>
          <NativeSlider
            // One-based, because the library treats a `value` of 0 as absent.
            value={stepIndex + 1}
            minimumValue={1}
            maximumValue={stepCount + 1}
            step={1}
            onValueChange={(stepNumber) => changeStepIndex(Math.round(stepNumber) - 1)}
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
          fraction={getFraction(marker.value)}
          trackInset={SLIDER_TRACK_INSET}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
