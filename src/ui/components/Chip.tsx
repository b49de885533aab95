import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Follows the label. */
  icon?: LucideIcon;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  /** Fills the width of its parent. */
  isStretched?: boolean;
  spokenLabel?: string;
}

export function Chip({ label, onPress, icon, isSelected, isStretched, spokenLabel }: ChipProps) {
  const colors = useColors();
  const tone = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.target, !isStretched && styles.fitted]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          { backgroundColor: isSelected ? colors.text : colors.surface },
        ]}
      >
        <Text variant="small" weight="medium" tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon icon={icon} color={tone} size={16} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children, label }: { children: ReactNode; label?: string }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  fitted: { alignSelf: 'flex-start' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  stretchedPill: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
