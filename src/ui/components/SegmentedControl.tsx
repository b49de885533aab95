import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from './Chip';
import { HapticsContext } from './haptics-context';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects no option, as when a typed value matches no preset. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** The share of the width that is divided equally. The remainder leaves space for the gaps. */
const EQUAL_WIDTH_PERCENT = 84;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const haptics = useContext(HapticsContext);
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <View
          key={option.label}
          style={[styles.segment, { minWidth: `${EQUAL_WIDTH_PERCENT / options.length}%` }]}
        >
          <Chip
            label={option.label}
            isStretched
            isSelected={option.value === value}
            onPress={() => {
              haptics.playStep();
              onChange(option.value);
            }}
          />
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1, maxWidth: '100%' } });
