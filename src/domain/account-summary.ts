import type { AccountAssessment, PositionAssessment } from './account-assessment';
import { findChecks, type Check } from './checks';
import { indexBy } from './collections';
import type { Cover } from './cover/cover';
import { valueCover, type CoverValuation } from './cover/cover-valuation';
import { findDetachedCovers, type DetachedCover } from './cover/detached-covers';
import { calculateFreeFunds, type FreeFunds } from './cover/free-funds';
import { createMoney } from './money';
import type { Plan } from './plan/plan';

export interface PositionSummary extends PositionAssessment {
  cover: CoverValuation | null;
}

/** Every figure of one account. Screens, alerts and widgets all read this. */
export interface AccountSummary extends AccountAssessment {
  funds: FreeFunds;
  /** Nearest to close-out first. */
  positions: PositionSummary[];
  positionByDealId: ReadonlyMap<string, PositionSummary>;
  detachedCovers: DetachedCover[];
  checks: Check[];
}

export function calculateAccountSummary(
  assessment: AccountAssessment,
  covers: readonly Cover[],
  plans: readonly Plan[],
): AccountSummary {
  const { valuation } = assessment;
  const coverByDealId = indexBy(covers, (cover) => cover.dealId);
  const positions = assessment.positions.map((position): PositionSummary => {
    const amount = coverByDealId.get(position.dealId)?.amount;
    const cover = amount
      ? valueCover(position.valuation, createMoney(amount, valuation.account.currency))
      : null;
    return { ...position, cover };
  });
  const positionByDealId = indexBy(positions, (position) => position.dealId);
  const detachedCovers = findDetachedCovers(valuation, positionByDealId, covers);
  const funds = calculateFreeFunds(valuation, [
    ...positions.flatMap(({ cover }) => cover ?? []),
    // No margin is known for a detached cover, so all of it is deducted.
    ...detachedCovers.map(({ amount }) => ({ effectiveAmount: amount, amountAboveMargin: amount })),
  ]);

  return {
    ...assessment,
    funds,
    positions,
    positionByDealId,
    detachedCovers,
    checks: findChecks({ valuation, funds, positions, detachedCovers, coverByDealId, plans }),
  };
}
