import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { joinSpokenParts } from './spoken-label';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function Stat({ label, value, tone }: StatProps) {
  return (
    <View accessible role="group" aria-label={joinSpokenParts([label, value])} style={styles.stat}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="heading" role="none" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function StatGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { maxWidth: '100%' },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
