import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import type { Action } from './action';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

export interface ToastProps {
  message: string;
  action?: Action;
}

export function Toast({ message, action }: ToastProps) {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Text role="alert" variant="small" weight="medium" tone="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text variant="small" weight="semibold" tone="background" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
});
