import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Touchable } from './Touchable';

interface RowFrameProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  spokenLabel: string;
  onPress?: () => void;
  children: ReactNode;
}

/** The hairline and padding of a row, which is one element to a screen reader. */
export function RowFrame({ spokenLabel, onPress, children, ...roleProps }: RowFrameProps) {
  const colors = useColors();
  const style = [styles.row, { borderTopColor: colors.line }];
  return onPress ? (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={style} {...roleProps}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md, borderTopWidth: 1 },
});
