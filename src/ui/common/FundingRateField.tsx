import type { ComponentProps } from 'react';
import type { FundingRate } from '../../domain/costs/funding-rate';
import { calculateTotalHoldingCost } from '../../domain/costs/holding-cost';
import type { RateGroup } from '../../domain/costs/missing-rates';
import { formatHoldingCost } from '../../format/holding-cost-text';
import { NumberField } from '../components/NumberField';

export const FUNDING_RATE_HELP =
  'IG’s daily overnight funding rate\u00A0×\u00A0365. Tap ± for a credit.';

interface FundingRateFieldProps extends ComponentProps<typeof NumberField> {
  /** The positions that the rate applies to. */
  valuations: RateGroup['valuations'];
  /** The valid typed rate, whose cost replaces `hint`. */
  rate: FundingRate | null;
}

function formatTotalCost(valuations: RateGroup['valuations'], rate: FundingRate): string {
  const { daily, yearly, isEstimate } = calculateTotalHoldingCost(valuations, rate);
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
