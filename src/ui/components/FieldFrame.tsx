import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Text } from './Text';

interface FieldFrameProps {
  label: string | undefined;
  isFocused: boolean;
  isInvalid: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The container of an input. A press anywhere on it focuses the input. */
export function FieldFrame({ label, isFocused, isInvalid, onPress, children }: FieldFrameProps) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.surface;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[
        styles.frame,
        {
          backgroundColor: isFocused ? colors.background : colors.surface,
          borderColor: isInvalid ? colors.loss : validBorderColor,
        },
      ]}
    >
      {label ? (
        <Text aria-hidden variant="caption" tone="muted" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radii.field,
  },
  // The input is taller than its text, to be a full touch target, so it overlaps the label.
  label: { marginTop: 10, marginBottom: -6 },
});
