import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import type { Action } from './action';
import { LinkButton } from './LinkButton';
import { SplitLine } from './SplitLine';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: Action;
  /** Muted text at the right edge, shown when there is no `action`. */
  note?: string;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  subtitle,
  action,
  note,
}: SectionHeaderProps) {
  const noteText = note && (
    <Text variant="small" tone="muted">
      {note}
    </Text>
  );
  return (
    <View>
      <SplitLine
        isStartWrappable={Boolean(action)}
        start={
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
        }
        end={action ? <LinkButton {...action} align="right" /> : noteText}
      />
      {subtitle ? (
        <View style={styles.subtitle}>
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  // Matches the height of `action`, so that headers with and without one are spaced alike.
  title: { paddingVertical: 10 },
  // It overlaps the touch target of `action`. Android ignores `pointerEvents` on a `Text`.
  subtitle: { marginTop: -spacing.sm, marginBottom: 10, pointerEvents: 'none' },
});
