import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { statusColors, type Status } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import type { Action } from './action';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { joinSpokenParts } from './spoken-label';
import { statusIcons } from './status-icons';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  status: Status;
  title: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({ status, title, message, action, onDismiss }: BannerProps) {
  const colors = useColors();
  const { tone, fill } = statusColors[status];
  const isUrgent = status === 'warning' || status === 'danger';
  useAnnouncement(isUrgent ? title : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.icon}>
        <Icon icon={statusIcons[status]} color={tone} />
      </View>
      <View style={[styles.body, !action && styles.bodyWithoutAction]}>
        <View
          accessible
          role={isUrgent ? 'alert' : 'group'}
          aria-label={joinSpokenParts([title, message])}
        >
          <Text weight="medium" tone={tone}>
            {title}
          </Text>
          {message ? <Text variant="small">{message}</Text> : null}
        </View>
        {action && <LinkButton {...action} />}
      </View>
      {onDismiss && (
        <View>
          <IconButton icon={X} label="Dismiss" color="muted" onPress={onDismiss} isAtRightEdge />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', paddingHorizontal: 14, borderRadius: radii.field },
  icon: { paddingTop: spacing.md + 1, paddingRight: spacing.md },
  body: { flex: 1, paddingTop: spacing.md },
  bodyWithoutAction: { paddingBottom: spacing.md },
});
