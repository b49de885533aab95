import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { statusColors, type Status } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Text } from './Text';

const APPEARANCES = {
  ...statusColors,
  neutral: { tone: 'text', fill: 'line' },
  muted: { tone: 'muted', fill: 'surface' },
} as const;

interface BadgeProps {
  label: string;
  status?: Status | 'neutral' | 'muted';
  size?: 'small' | 'large';
}

export const Badge = memo(function Badge({
  label,
  status = 'neutral',
  size = 'small',
}: BadgeProps) {
  const colors = useColors();
  const { tone, fill } = APPEARANCES[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant={size === 'large' ? 'small' : 'caption'} weight="medium" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radii.field,
  },
});
