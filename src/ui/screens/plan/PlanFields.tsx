import { getCurrencySymbol } from '../../../format/money';
import { FieldGroup } from '../../components/FieldGroup';
import { NumberField } from '../../components/NumberField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { PlanForm } from './use-plan-form';

const DIRECTION_OPTIONS = [
  { value: 'buy', label: 'Buy' },
  { value: 'sell', label: 'Sell' },
] as const;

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
        <NumberField
          label="Amount"
          prefix={getCurrencySymbol(form.currency)}
          value={form.amountText}
          onChangeText={form.setAmountText}
          onBlur={form.groupAmountDigits}
          isInvalid={amountError !== undefined}
        />
        <NumberField {...ratioFields.coverPercentProps} />
        <NumberField {...ratioFields.leverageProps} />
      </FieldGroup>
    </>
  );
}
