import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { SplitLine } from './SplitLine';
import { Text } from './Text';

export interface RowTextProps {
  label: string;
  detail?: string;
  value?: string;
  valueDetail?: string;
  labelTone?: Tone;
  valueTone?: Tone;
  valueDetailTone?: Tone;
}

const MAX_SHORT_LABEL_LENGTH = 22;

/** `label` and `value` on the first line, with their details on the second. */
export function RowText({
  label,
  detail,
  value,
  valueDetail,
  labelTone,
  valueTone,
  valueDetailTone = 'muted',
}: RowTextProps) {
  return (
    <View style={styles.text}>
      <SplitLine
        isStartWrappable={label.length > MAX_SHORT_LABEL_LENGTH}
        start={
          <Text tone={labelTone} weight={detail ? 'medium' : 'regular'}>
            {label}
          </Text>
        }
        end={
          value && (
            <Text tone={valueTone} weight="medium" align="right" isTabular>
              {value}
            </Text>
          )
        }
      />
      {detail || valueDetail ? (
        <SplitLine
          start={
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          }
          end={
            valueDetail && (
              <Text variant="small" tone={valueDetailTone} align="right">
                {valueDetail}
              </Text>
            )
          }
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
