import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';

interface BarWithBadgeProps {
  /** A row-size `DistanceBar`, or the caption that replaces it. */
  bar: ReactNode;
  badge: ReactNode;
}

/** The bar's width does not depend on the badge's, so that all rows share one scale. */
export function BarWithBadge({ bar, badge }: BarWithBadgeProps) {
  return (
    <View style={styles.line}>
      <View style={styles.bar}>{bar}</View>
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm },
  bar: { width: '63%' },
  badge: { marginLeft: 'auto', maxWidth: '100%' },
});
