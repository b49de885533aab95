import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { RowFrame } from './RowFrame';
import { RowText, type RowTextProps } from './RowText';
import { joinSpokenParts } from './spoken-label';

export interface RowProps extends RowTextProps {
  onPress?: () => void;
  /** `leading`, `trailing` and `children` are for display: a screen reader cannot focus them. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the text, at full width. */
  children?: ReactNode;
  /** Appended to the row's sentence, to describe `leading`, `trailing` and `children`. */
  spokenDetail?: string;
}

/** A row of text alone renders again only when that text changes. */
export const Row = memo(function Row({
  onPress,
  leading,
  trailing,
  children,
  spokenDetail,
  ...text
}: RowProps) {
  const { label, detail, value, valueDetail } = text;
  return (
    <RowFrame
      spokenLabel={joinSpokenParts([label, detail, value, valueDetail, spokenDetail])}
      onPress={onPress}
    >
      <View style={styles.line}>
        {leading}
        <RowText labelTone={detail || onPress ? 'text' : 'muted'} {...text} />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {children}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  trailing: { maxWidth: '50%' },
});
