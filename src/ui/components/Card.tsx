import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import type { Tone } from '../../theme/colors';
import { CardFrame } from './CardFrame';
import { joinSpokenParts } from './spoken-label';
import { Text } from './Text';

interface CardProps {
  label: string;
  detail?: string;
  value?: string;
  valueTone?: Tone;
  /** Shown below `value`, in its tone. */
  valueDetail?: string;
  /** Link-coloured text such as "Change", shown at the right edge. */
  actionLabel?: string;
  /** Makes the card one option of a radio group. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Card({
  label,
  detail,
  value,
  valueTone,
  valueDetail,
  actionLabel,
  isSelected,
  onPress,
}: CardProps) {
  return (
    <CardFrame
      spokenLabel={joinSpokenParts([label, detail, value, valueDetail, actionLabel])}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.text, actionLabel !== undefined && styles.textBeforeAction]}>
        <Text weight="medium">{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <View style={styles.value}>
          <Text variant="heading" role="none" tone={valueTone} isTabular style={styles.end}>
            {value}
          </Text>
          {valueDetail ? (
            <Text variant="caption" weight="medium" tone={valueTone} style={styles.end}>
              {valueDetail}
            </Text>
          ) : null}
        </View>
      ) : null}
      {actionLabel ? (
        <Text variant="small" weight="medium" tone="accent" style={styles.end}>
          {actionLabel}
        </Text>
      ) : null}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexBasis: '60%' },
  // With large text, the action wraps below before a long word has to break.
  textBeforeAction: { flexBasis: '70%' },
  value: { maxWidth: '100%' },
  end: { maxWidth: '100%', textAlign: 'right' },
});
