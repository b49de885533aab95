import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { DISABLED_OPACITY } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  /** Aligns the icon, and not its larger touch target, with the content's right edge. */
  isAtRightEdge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'text',
  isAtRightEdge = false,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[isAtRightEdge ? styles.rightAligned : styles.centered, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors.muted} />
        </View>
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  rightAligned: { alignItems: 'flex-end' },
  disabled: { opacity: DISABLED_OPACITY },
});
