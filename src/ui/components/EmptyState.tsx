import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { radii, spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the default graphic, for an error or a search without results. */
  icon?: LucideIcon;
  action?: Action;
}

function EmptyListGraphic() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={210} height={64}>
        <Rect x={0} y={0} width={78} height={12} rx={4} fill={colors.line} />
        <Rect x={158} y={0} width={52} height={12} rx={4} fill={colors.line} />
        <Rect x={0} y={22} width={112} height={12} rx={4} fill={colors.line} />
        <Rect x={180} y={22} width={30} height={12} rx={4} fill={colors.line} />
        <Rect x={0} y={52} width={210} height={6} rx={3} fill={colors.line} />
        <Rect x={0} y={46} width={3} height={18} rx={1.5} fill={colors.neutral} />
      </Svg>
    </View>
  );
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <View style={styles.state}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors.surface }]}>
          <Icon icon={icon} color="muted" size={28} />
        </View>
      ) : (
        <EmptyListGraphic />
      )}
      <View style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  iconCircle: { padding: spacing.screenEdge, borderRadius: radii.pill },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 220, maxWidth: '100%' },
});
