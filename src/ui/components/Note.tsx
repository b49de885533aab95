import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

/** A centred, muted line with an icon, for use above a footer's button. */
export function Note({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} color="muted" size={14} />
      <Text variant="small" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
