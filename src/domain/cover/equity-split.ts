import { convertMoneyToNumber } from '../money';
import type { FreeFunds } from './free-funds';

/** The segments of Home's bar, in major units. None is negative. */
interface EquitySplit {
  cover: number;
  margin: number;
  free: number;
  shortfall: number;
}

/** A shortfall replaces the part of the cover, and then of the margin, that equity cannot fund. */
export function splitEquity(funds: FreeFunds): EquitySplit {
  const shortfall = funds.shortfall ? convertMoneyToNumber(funds.shortfall.amount) : 0;
  const totalCover = convertMoneyToNumber(funds.totalCover);
  const unfundedMargin = Math.max(0, shortfall - totalCover);
  return {
    cover: Math.max(0, totalCover - shortfall),
    margin: Math.max(0, convertMoneyToNumber(funds.uncoveredMargin) - unfundedMargin),
    free: convertMoneyToNumber(funds.freeFunds),
    shortfall,
  };
}
