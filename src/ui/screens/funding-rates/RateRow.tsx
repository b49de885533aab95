import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { FundingRate } from '../../../domain/costs/funding-rate';
import type { RateGroup } from '../../../domain/costs/missing-rates';
import type { Timestamp } from '../../../domain/time';
import { formatDirection } from '../../../format/deals';
import { parseFundingRate } from '../../../format/holding-cost-text';
import { formatCount } from '../../../format/text';
import { spacing } from '../../../theme/layout';
import { FundingRateField } from '../../common/FundingRateField';
import { getFieldName, type RateTexts } from './rates-form';

interface RateRowProps {
  group: RateGroup;
  control: Control<RateTexts, unknown, FundingRate[]>;
  now: Timestamp;
}

export function RateRow({ group, control, now }: RateRowProps) {
  const { valuations } = group;
  const [{ position }] = valuations;
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ name: getFieldName(group), control, defaultValue: '' });
  const result = parseFundingRate(value, position, now);
  const labelParts = [position.instrument.name, formatDirection(position.direction)];
  if (valuations.length > 1) labelParts.push(formatCount(valuations.length, 'position'));
  return (
    <View style={{ paddingTop: spacing.md }}>
      <FundingRateField
        label={labelParts.join(' · ')}
        valuations={valuations}
        rate={result.isValid ? result.value : null}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );
}
