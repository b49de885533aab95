import type { Decimal } from '../decimal';
import { getDirectionSign } from '../deal';
import type { Quote } from '../market';
import { convertMoneyToNumber, type Money } from '../money';
import { calculatePlannedMarginCallDistance } from '../risk/account-distance';
import { isApproximateDistance, type AccountRisk } from '../risk/account-risk';
import type { Distance } from '../risk/distance';
import { calculateClosingPrice } from './plan-spread';
import type { PlanTerms } from './plan-terms';

/** The whole-account distance to a margin call, without pending orders. */
export interface PlanDistance {
  before: Distance;
  after: Distance;
  isEstimate: boolean;
}

export function calculatePlanDistance(
  plan: { terms: PlanTerms; quote: Quote; size: Decimal; margin: Money },
  risk: AccountRisk,
): PlanDistance {
  const { terms, quote, size, margin } = plan;
  const { numerator, denominator } = terms.unitExposure;
  return {
    before: risk.distances.marginCall,
    after: calculatePlannedMarginCallDistance(risk.model, risk.thresholds, {
      marketKey: terms.contract.marketKey,
      sign: getDirectionSign(terms.direction),
      unitValue: size.times(numerator).dividedBy(denominator.times(terms.price)).toNumber(),
      openingPrice: terms.price.toNumber(),
      closingPrice: calculateClosingPrice(terms, quote).toNumber(),
      margin: convertMoneyToNumber(margin),
    }),
    isEstimate: isApproximateDistance(risk),
  };
}
