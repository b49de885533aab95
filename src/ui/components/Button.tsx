import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'surface', tone: 'text' },
  destructive: { fill: 'surface', tone: 'loss' },
  danger: { fill: 'loss', tone: 'onAccent' },
} as const;

const DISABLED_APPEARANCE = { fill: 'surface', tone: 'muted' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `destructive` opens a confirmation, and `danger` confirms it. */
  variant?: keyof typeof APPEARANCES;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const colors = useColors();
  const { fill, tone } = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator color={colors[tone]} />
        </View>
      )}
      <Text tone={tone} weight="semibold" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet + spacing.xs,
  },
  label: { flexShrink: 1 },
});
