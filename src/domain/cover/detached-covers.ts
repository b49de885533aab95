import { createMoney, type Money } from '../money';
import type { AccountValuation } from '../valuation/account-valuation';
import type { PositionValuation } from '../valuation/position-valuation';
import type { Cover } from './cover';
import type { CoverValuation } from './cover-valuation';

/** A cover without a listed position, which stays set aside because the position may be open. */
export interface DetachedCover {
  cover: Cover;
  amount: Money;
  /** Positions that it may have rolled into. Empty when its row from IG was unreadable. */
  rollCandidates: PositionValuation[];
}

type OpenPositions = ReadonlyMap<
  string,
  { valuation: PositionValuation; cover: CoverValuation | null }
>;

function findRollCandidates(cover: Cover, openPositions: OpenPositions): PositionValuation[] {
  return cover.rollCandidateDealIds.flatMap((dealId) => {
    const candidate = openPositions.get(dealId);
    return candidate && !candidate.cover ? candidate.valuation : [];
  });
}

export function findDetachedCovers(
  { account, unreadablePositionCount }: AccountValuation,
  openPositions: OpenPositions,
  covers: readonly Cover[],
): DetachedCover[] {
  return covers.flatMap((cover) => {
    if (openPositions.has(cover.dealId)) return [];
    const rollCandidates = findRollCandidates(cover, openPositions);
    const mayBeUnreadable = cover.releasedAt === null && unreadablePositionCount > 0;
    if (rollCandidates.length === 0 && !mayBeUnreadable) return [];
    return { cover, amount: createMoney(cover.amount, account.currency), rollCandidates };
  });
}
