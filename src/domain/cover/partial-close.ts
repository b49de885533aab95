import { maximum } from 'dinero.js';
import { Decimal, type DecimalString } from '../decimal';
import { createMoney, createMoneyFromMinorUnits, type Money } from '../money';
import type { PositionValuation } from '../valuation/position-valuation';
import type { Cover } from './cover';

export interface PartialClose {
  previousSize: DecimalString;
  /** The amount that keeps the cover % that the position would have at its previous size. */
  proportionalAmount: Money;
}

/** Returns null unless the position has shrunk since its cover was set. */
export function findPartialClose(
  { position, terms }: PositionValuation,
  cover: Cover,
): PartialClose | null {
  const previousSize = cover.position.size;
  if (position.size === previousSize || !terms.size.isLessThan(previousSize)) return null;
  const amount = new Decimal(cover.amount).times(terms.size).dividedBy(previousSize);
  return {
    previousSize,
    proportionalAmount: maximum([
      createMoney(amount, terms.accountCurrency),
      createMoneyFromMinorUnits(1, terms.accountCurrency),
    ]),
  };
}
