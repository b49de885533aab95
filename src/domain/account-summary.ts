import { findChecks, type Check } from './checks';
import { indexBy } from './collections';
import { getFundingRateKey, type FundingRate } from './costs/funding-rate';
import { calculateHoldingCost, type HoldingCost } from './costs/holding-cost';
import type { Cover } from './cover/cover';
import { valueCover, type CoverValuation } from './cover/cover-valuation';
import { findDetachedCovers, type DetachedCover } from './cover/detached-covers';
import { calculateFreeFunds, type FreeFunds } from './cover/free-funds';
import { getKnownValues } from './figure';
import { createMoney, sumMoney, type Money } from './money';
import type { Plan } from './plan/plan';
import type { AccountRisk } from './risk/account-risk';
import type { PositionRisk } from './risk/position-risk';
import type { AccountValuation } from './valuation/account-valuation';
import type { PositionValuation } from './valuation/position-valuation';

export interface PositionSummary {
  dealId: string;
  valuation: PositionValuation;
  risk: PositionRisk;
  cover: CoverValuation | null;
  cost: HoldingCost;
}

/** Every figure of one account. Screens, alerts and widgets all read this. */
export interface AccountSummary {
  valuation: AccountValuation;
  risk: AccountRisk;
  funds: FreeFunds;
  /** Nearest to close-out first. */
  positions: PositionSummary[];
  positionByDealId: ReadonlyMap<string, PositionSummary>;
  detachedCovers: DetachedCover[];
  /** The sum of the known notionals. It is incomplete if a position is not linear or not valued. */
  exposure: { amount: Money; isComplete: boolean };
  checks: Check[];
}

function sumExposure({ account, positions, unreadablePositionCount }: AccountValuation) {
  const linearPositions = positions.filter(({ terms }) => terms.isLinear);
  const notionals = getKnownValues(linearPositions.map(({ notional }) => notional));
  return {
    amount: sumMoney(notionals, account.currency),
    isComplete: notionals.length === positions.length && unreadablePositionCount === 0,
  };
}

export function calculateAccountSummary(
  valuation: AccountValuation,
  risk: AccountRisk,
  covers: readonly Cover[],
  fundingRates: readonly FundingRate[],
  plans: readonly Plan[],
): AccountSummary {
  const { currency } = valuation.account;
  const coverByDealId = indexBy(covers, (cover) => cover.dealId);
  const rateByKey = indexBy(fundingRates, getFundingRateKey);

  const valuationByDealId = indexBy(valuation.positions, ({ position }) => position.dealId);
  const positions = risk.positions.flatMap((positionRisk): PositionSummary | [] => {
    const position = valuationByDealId.get(positionRisk.dealId);
    if (!position) return [];
    const { dealId, instrument, direction } = position.position;
    const cover = coverByDealId.get(dealId);
    const rate = rateByKey.get(getFundingRateKey({ epic: instrument.epic, direction }));
    return {
      dealId,
      valuation: position,
      risk: positionRisk,
      cover: cover ? valueCover(position, createMoney(cover.amount, currency)) : null,
      cost: calculateHoldingCost(position, rate),
    };
  });
  const positionByDealId = indexBy(positions, (position) => position.dealId);
  const detachedCovers = findDetachedCovers(valuation, positionByDealId, covers);
  const funds = calculateFreeFunds(valuation, [
    ...positions.flatMap(({ cover }) => cover ?? []),
    // No margin is known for a detached cover, so all of it is deducted.
    ...detachedCovers.map(({ amount }) => ({ effectiveAmount: amount, amountAboveMargin: amount })),
  ]);

  return {
    valuation,
    risk,
    funds,
    positions,
    positionByDealId,
    detachedCovers,
    exposure: sumExposure(valuation),
    checks: findChecks({ valuation, funds, positions, detachedCovers, coverByDealId, plans }),
  };
}
