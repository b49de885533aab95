import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { RowText } from './RowText';
import { joinSpokenParts } from './spoken-label';

interface LegendRowProps {
  label: string;
  value: string;
  valueTone?: Tone;
  /** The colour of the matching `StackedBar` segment, if there is one. */
  color?: ColorName;
}

export function LegendRow({ color, ...text }: LegendRowProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={joinSpokenParts([text.label, text.value])}
      style={styles.row}
    >
      <View style={[styles.swatch, color && { backgroundColor: colors[color] }]} />
      <RowText {...text} labelTone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.xs + 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
