import type { AccountSummary, PositionSummary } from './account-summary';
import { valueCover, type CoverValuation } from './cover/cover-valuation';
import type { DetachedCover } from './cover/detached-covers';
import { previewFreeFunds, type FreeFunds } from './cover/free-funds';
import type { Money } from './money';
import type { PositionValuation } from './valuation/position-valuation';

/** Returns the cover of `position` and the free funds once its cover is `amount`. */
export function previewCoverFix(
  { valuation, funds }: AccountSummary,
  position: PositionSummary,
  amount: Money,
): { cover: CoverValuation; funds: FreeFunds } {
  const cover = valueCover(position.valuation, amount);
  const changes = [{ before: position.cover, after: cover }];
  return { cover, funds: previewFreeFunds(valuation, funds, changes) };
}

/** Returns the free funds once a detached cover moves to `successor`, or is released if null. */
export function previewRollFix(
  { valuation, funds }: AccountSummary,
  { amount }: DetachedCover,
  successor: PositionValuation | null,
): FreeFunds {
  const before = { effectiveAmount: amount, amountAboveMargin: amount };
  const after = successor && valueCover(successor, amount);
  return previewFreeFunds(valuation, funds, [{ before, after }]);
}
