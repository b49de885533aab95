import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface InlineConfirmationProps {
  title: string;
  /** States what is lost and what is kept. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function InlineConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = true,
  isBusy = false,
}: InlineConfirmationProps) {
  const colors = useColors();
  useAnnouncement(`${title} ${message}`);
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.panel, { borderColor: colors.line }]}
    >
      <Text variant="heading">{title}</Text>
      <Text tone="muted">{message}</Text>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
        </View>
        <View style={styles.button}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, borderWidth: 1, borderRadius: radii.sheet },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
