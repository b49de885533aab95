import { applyPercent } from '../decimal';
import type { UnknownReason } from '../figure';
import { isDatedContract } from '../market';
import { createMoney, sumMoney, type Money } from '../money';
import type { PositionValuation } from '../valuation/position-valuation';
import { DAYS_PER_YEAR, type FundingRate } from './funding-rate';

export type HoldingCost =
  /** A dated contract. */
  | { kind: 'noOvernightCharge' }
  | { kind: 'unknown'; reason: UnknownReason }
  | {
      kind: 'known';
      /** Both amounts are negative for a credit. */
      daily: Money;
      yearly: Money;
      rate: FundingRate;
      /** The rate is blended from a pooled charge, or the notional uses a fallback price. */
      isEstimate: boolean;
    };

export function calculateHoldingCost(
  { position, terms, price, exactNotional }: PositionValuation,
  rate: FundingRate | undefined,
): HoldingCost {
  if (isDatedContract(position.instrument)) return { kind: 'noOvernightCharge' };
  // The notional of a non-linear position is only its premium, which IG does not charge on.
  if (!terms.isLinear) return { kind: 'unknown', reason: 'notLinear' };
  if (!exactNotional.isKnown) return { kind: 'unknown', reason: exactNotional.reason };
  if (!rate) return { kind: 'unknown', reason: 'fundingRateMissing' };

  const yearlyCost = applyPercent(exactNotional.value, rate.ratePercent);
  return {
    kind: 'known',
    daily: createMoney(yearlyCost.dividedBy(DAYS_PER_YEAR), terms.accountCurrency),
    yearly: createMoney(yearlyCost, terms.accountCurrency),
    rate,
    isEstimate: rate.source === 'pooledCharge' || price.source !== 'live',
  };
}

/** Returns the combined cost at `rate` of positions that are in one account. */
export function calculateTotalHoldingCost(
  valuations: readonly [PositionValuation, ...PositionValuation[]],
  rate: FundingRate,
) {
  const { accountCurrency } = valuations[0].terms;
  const costs = valuations
    .map((valuation) => calculateHoldingCost(valuation, rate))
    .filter((cost) => cost.kind === 'known');
  return {
    daily: sumMoney(
      costs.map((cost) => cost.daily),
      accountCurrency,
    ),
    yearly: sumMoney(
      costs.map((cost) => cost.yearly),
      accountCurrency,
    ),
    isEstimate: costs.some((cost) => cost.isEstimate),
  };
}
