import { useState } from 'react';
import { createMoney } from '../../../domain/money';
import { formatTrimmedMoney, getCurrencySymbol } from '../../../format/money';
import { FieldGroup } from '../../components/FieldGroup';
import { NumberField } from '../../components/NumberField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { PlanForm } from './use-plan-form';

const DIRECTION_OPTIONS = [
  { value: 'buy', label: 'Buy' },
  { value: 'sell', label: 'Sell' },
] as const;

/** Groups the digits once typing ends, so that a zero too many or too few is easy to see. */
function AmountField({ form }: { form: PlanForm }) {
  const { amount, amountText, currency } = form;
  const [isFocused, setIsFocused] = useState(false);
  const symbol = getCurrencySymbol(currency);
  const groupedText =
    amount && formatTrimmedMoney(createMoney(amount, currency)).replace(symbol, '');
  return (
    <NumberField
      label="Amount"
      prefix={symbol}
      value={isFocused ? amountText : (groupedText ?? amountText)}
      onChangeText={form.setAmountText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      isInvalid={form.amountError !== undefined}
    />
  );
}

export function PlanFields({ form }: { form: PlanForm }) {
  const { amountError, ratioFields } = form;
  return (
    <>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={form.direction}
        onChange={form.setDirection}
      />
      <FieldGroup error={amountError ?? ratioFields.error}>
        <AmountField form={form} />
        <NumberField {...ratioFields.coverPercentProps} />
        <NumberField {...ratioFields.leverageProps} />
      </FieldGroup>
    </>
  );
}
