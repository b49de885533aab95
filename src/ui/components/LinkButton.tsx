import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface LinkButtonProps extends Action {
  tone?: 'accent' | 'loss' | 'text';
  align?: keyof typeof JUSTIFICATIONS;
  /** Follows the label. */
  icon?: LucideIcon;
  /** Replaces `label` for a screen reader, where that is ambiguous out of context. */
  spokenLabel?: string;
  isDisabled?: boolean;
}

export function LinkButton({
  label,
  onPress,
  tone = 'accent',
  align = 'left',
  icon,
  spokenLabel,
  isDisabled = false,
}: LinkButtonProps) {
  const color = isDisabled ? 'muted' : tone;
  return (
    <Touchable
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.link, { justifyContent: JUSTIFICATIONS[align] }]}
    >
      <Text variant="small" weight="medium" tone={color} align={align} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
