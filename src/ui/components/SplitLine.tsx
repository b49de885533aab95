import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';

interface SplitLineProps {
  start: ReactNode;
  end?: ReactNode;
  /** Wraps the text of `start` first, so that a short `end` stays beside it. */
  isStartWrappable?: boolean;
}

/** Aligns `start` left and `end` right. `end` wraps to its own line when both do not fit. */
export function SplitLine({ start, end, isStartWrappable = false }: SplitLineProps) {
  return (
    <View style={styles.line}>
      <View style={[styles.start, isStartWrappable && styles.wrappableStart]}>{start}</View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  start: { flexGrow: 1, maxWidth: '100%' },
  wrappableStart: { flexBasis: '58%' },
  end: { maxWidth: '100%' },
});
