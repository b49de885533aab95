import { indexBy } from './collections';
import { getFundingRateKey, type FundingRate } from './costs/funding-rate';
import { calculateHoldingCost, type HoldingCost } from './costs/holding-cost';
import { getKnownValues } from './figure';
import { sumMoney, type Money } from './money';
import { calculateAccountRisk, type AccountRisk } from './risk/account-risk';
import type { PositionRisk } from './risk/position-risk';
import type { Thresholds } from './settings';
import type { AccountValuation } from './valuation/account-valuation';
import type { PositionValuation } from './valuation/position-valuation';

export interface PositionAssessment {
  dealId: string;
  valuation: PositionValuation;
  risk: PositionRisk;
  cost: HoldingCost;
}

/** The risk and cost of an account. Neither depends on cover. */
export interface AccountAssessment {
  valuation: AccountValuation;
  risk: AccountRisk;
  /** Nearest to close-out first. */
  positions: PositionAssessment[];
  /** The sum of the known notionals. It is incomplete if a position is not linear or not valued. */
  exposure: { amount: Money; isComplete: boolean };
}

function sumExposure({ account, positions, unreadablePositionCount }: AccountValuation) {
  const linearPositions = positions.filter(({ terms }) => terms.isLinear);
  const notionals = getKnownValues(linearPositions.map(({ notional }) => notional));
  return {
    amount: sumMoney(notionals, account.currency),
    isComplete: notionals.length === positions.length && unreadablePositionCount === 0,
  };
}

export function assessAccount(
  valuation: AccountValuation,
  thresholds: Thresholds,
  fundingRates: readonly FundingRate[],
): AccountAssessment {
  const risk = calculateAccountRisk(valuation, thresholds);
  const rateByKey = indexBy(fundingRates, getFundingRateKey);
  const valuationByDealId = indexBy(valuation.positions, ({ position }) => position.dealId);
  const positions = risk.positions.flatMap((positionRisk): PositionAssessment | [] => {
    const position = valuationByDealId.get(positionRisk.dealId);
    if (!position) return [];
    const { dealId, instrument, direction } = position.position;
    const rate = rateByKey.get(getFundingRateKey({ epic: instrument.epic, direction }));
    return {
      dealId,
      valuation: position,
      risk: positionRisk,
      cost: calculateHoldingCost(position, rate),
    };
  });
  return { valuation, risk, positions, exposure: sumExposure(valuation) };
}
