import type { ComponentProps } from 'react';
import type { FundingRate } from '../../domain/costs/funding-rate';
import { calculateHoldingCost } from '../../domain/costs/holding-cost';
import type { RateGroup } from '../../domain/costs/missing-rates';
import { sumMoney } from '../../domain/money';
import { formatHoldingCost } from '../../format/holding-cost-text';
import { NumberField } from '../components/NumberField';

export const FUNDING_RATE_HELP =
  'Look for overnight funding in the market’s details at IG. Multiply a daily rate by 365. Use ± for a credit.';

interface FundingRateFieldProps extends ComponentProps<typeof NumberField> {
  /** The positions that the rate applies to. */
  valuations: RateGroup['valuations'];
  /** The valid typed rate, whose cost replaces `hint`. */
  rate: FundingRate | null;
}

function formatTotalCost(valuations: RateGroup['valuations'], rate: FundingRate): string {
  const costs = valuations
    .map((valuation) => calculateHoldingCost(valuation, rate))
    .filter((cost) => cost.kind === 'known');
  const { accountCurrency } = valuations[0].terms;
  const isEstimate = costs.some((cost) => cost.isEstimate);
  const daily = sumMoney(
    costs.map((cost) => cost.daily),
    accountCurrency,
  );
  const yearly = sumMoney(
    costs.map((cost) => cost.yearly),
    accountCurrency,
  );
  return `${formatHoldingCost(daily, 'day', isEstimate)} · ${formatHoldingCost(yearly, 'year', isEstimate)}`;
}

export function FundingRateField({ valuations, rate, hint, ...fieldProps }: FundingRateFieldProps) {
  return (
    <NumberField
      suffix="%"
      placeholder="e.g. 6.5"
      isSigned
      hint={rate ? formatTotalCost(valuations, rate) : hint}
      {...fieldProps}
    />
  );
}
