import { add } from 'dinero.js';
import { getKnownValues, type Figure } from '../figure';
import { convertMoneyToDecimal, getCurrencyCode, sumMoney, type Money } from '../money';
import { applyPercent, Decimal } from '../decimal';

const MIN_TOLERANCE = 1;
const TOLERANCE_PERCENT = '2';

/** The calculated margins compared with the margin that IG reports in use. */
export interface MarginComparison {
  /** `incomplete` means that the margin of a position is unknown. */
  status: 'matches' | 'differs' | 'incomplete';
  /** The sums of the margins that are known. */
  positionMargin: Money;
  orderMargin: Money;
  /** IG already counts the pending orders in the margin in use. */
  isOrderMarginHeld: boolean;
  /** IG holds less than the positions' margins add up to, so it is offsetting a hedge. */
  isHedgeOffset: boolean;
}

interface Margins {
  figures: Figure<Money>[];
  unreadableCount: number;
}

function isComplete({ figures, unreadableCount }: Margins): boolean {
  return unreadableCount === 0 && figures.every((figure) => figure.isKnown);
}

export function compareMargins(
  marginUsed: Money,
  positions: Margins,
  orders: Margins,
): MarginComparison {
  const currency = getCurrencyCode(marginUsed);
  const reported = convertMoneyToDecimal(marginUsed);
  const tolerance = Decimal.max(MIN_TOLERANCE, applyPercent(reported, TOLERANCE_PERCENT));
  const calculateExcess = (total: Money) => convertMoneyToDecimal(total).minus(reported);
  const isMatch = (total: Money) => calculateExcess(total).abs().isLessThanOrEqualTo(tolerance);

  const positionMargin = sumMoney(getKnownValues(positions.figures), currency);
  const orderMargin = sumMoney(getKnownValues(orders.figures), currency);
  const isOrderMarginHeld =
    isComplete(positions) &&
    isComplete(orders) &&
    !isMatch(positionMargin) &&
    isMatch(add(positionMargin, orderMargin));

  const completeStatus = isMatch(positionMargin) || isOrderMarginHeld ? 'matches' : 'differs';
  return {
    status: isComplete(positions) ? completeStatus : 'incomplete',
    positionMargin,
    orderMargin,
    isOrderMarginHeld,
    isHedgeOffset: calculateExcess(positionMargin).isGreaterThan(tolerance),
  };
}
