import { useController, type Control } from 'react-hook-form';
import type { RateGroup } from '../../../domain/costs/missing-rates';
import type { Timestamp } from '../../../domain/time';
import { formatDirection } from '../../../format/deals';
import { parseFundingRate } from '../../../format/holding-cost-text';
import { formatCount } from '../../../format/text';
import { FundingRateField } from '../../shared/FundingRateField';

export type RateTexts = Record<string, string>;

/** react-hook-form reads a "." in a field name as a nested path. */
export function getFieldName({ key }: RateGroup): string {
  return key.replace(/\./g, '/');
}

interface RateRowProps {
  group: RateGroup;
  control: Control<RateTexts>;
  now: Timestamp;
}

export function RateRow({ group, control, now }: RateRowProps) {
  const { valuations } = group;
  const [{ position }] = valuations;
  const validate = (text: string) => {
    const result = parseFundingRate(text, position, now);
    return text.trim() === '' || result.isValid || result.message;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name: getFieldName(group), control, defaultValue: '', rules: { validate } });
  const result = parseFundingRate(value, position, now);
  const labelParts = [position.instrument.name, formatDirection(position.direction)];
  if (valuations.length > 1) labelParts.push(formatCount(valuations.length, 'position'));
  return (
    <FundingRateField
      ref={ref}
      label={labelParts.join(' · ')}
      valuations={valuations}
      rate={result.isValid ? result.value : null}
      hint="Daily cost unknown"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
