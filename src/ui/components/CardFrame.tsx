import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../../theme/layout';
import { useColors } from '../../theme/use-colors';
import { Touchable } from './Touchable';

interface CardFrameProps {
  spokenLabel: string;
  /** Makes the card one option of a radio group. */
  isSelected?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The fill and selection outline of a card, which is one element to a screen reader. */
export function CardFrame({ spokenLabel, isSelected, onPress, style, children }: CardFrameProps) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.background, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.frame, colorStyle, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ frame: { borderWidth: 2, borderRadius: radii.field } });
