import type { PositionSummary } from './account-summary';
import type { Figure } from './figure';
import { getMinorUnits, type Money } from './money';

export type PositionSortKey = 'closeOut' | 'profitLoss' | 'cover' | 'exposure';

/** Below any amount, so that an unknown figure sorts first and is never overlooked. */
const UNKNOWN_RANK = Number.MIN_SAFE_INTEGER;

function rankMoney(figure: Figure<Money>, sign: 1 | -1): number {
  return figure.isKnown ? sign * getMinorUnits(figure.value) : UNKNOWN_RANK;
}

/** Cover without a percentage, as on an option, has no leverage and sorts last. */
function rankCover({ cover }: PositionSummary): number {
  if (!cover) return 0;
  return cover.ratios?.coverPercent ?? Number.MAX_SAFE_INTEGER;
}

function rankPosition(position: PositionSummary, sortKey: PositionSortKey): number {
  switch (sortKey) {
    case 'closeOut':
      return 0;
    case 'profitLoss':
      return rankMoney(position.valuation.profitLoss, 1);
    case 'cover':
      return rankCover(position);
    case 'exposure':
      return rankMoney(position.valuation.notional, -1);
  }
}

/**
 * Sorts the riskiest first: the largest loss, the lowest cover % or the largest exposure.
 * `positions` must be in the summary's order, nearest to close-out first, which also breaks ties.
 */
export function sortPositions(
  positions: readonly PositionSummary[],
  sortKey: PositionSortKey,
): PositionSummary[] {
  return positions
    .map((position) => ({ position, rank: rankPosition(position, sortKey) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ position }) => position);
}
