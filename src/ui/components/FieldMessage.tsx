import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export const FieldMessage = memo(function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="small"
      tone={error ? 'loss' : 'muted'}
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
});

const styles = StyleSheet.create({
  message: { paddingHorizontal: 14, paddingTop: 6, paddingBottom: spacing.xs },
});
