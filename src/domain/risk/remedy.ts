import { applyPercent, Decimal, ZERO } from '../decimal';
import { mapFigure } from '../figure';
import {
  convertMoneyToDecimal,
  createMoneyFromMinorUnits,
  getMinorUnitDigits,
  getMinorUnits,
  type CurrencyCode,
  type Money,
} from '../money';
import { getSizeStep } from '../plan/size-step';
import type { Thresholds } from '../settings';
import type { AccountValuation } from '../valuation/account-valuation';
import { valuePosition, type PositionValuation } from '../valuation/position-valuation';
import { calculateExcessEquity } from './thresholds';

/** Two alternatives that each restore the margin-call level. */
export interface MarginCallRemedy {
  deposit: Money;
  /** Null when closing no single position is enough. */
  closing: { dealId: string; size: Decimal; isWholePosition: boolean } | null;
}

/** Rounds `deficit` up. An account exactly at the level is on call, so the least is 1 minor unit. */
export function createDeposit(deficit: Decimal | number, currency: CurrencyCode): Money {
  const minorUnits = new Decimal(deficit)
    .shiftedBy(getMinorUnitDigits(currency))
    .integerValue(Decimal.ROUND_CEIL);
  return createMoneyFromMinorUnits(Math.max(1, minorUnits.toNumber()), currency);
}

function getMarginMinorUnits({ margin }: PositionValuation): number {
  return margin.isKnown ? getMinorUnits(margin.value) : 0;
}

function findLargestMarginPosition(positions: readonly PositionValuation[]) {
  return positions.reduce<PositionValuation | null>(
    (largest, position) =>
      getMarginMinorUnits(position) > (largest ? getMarginMinorUnits(largest) : 0)
        ? position
        : largest,
    null,
  );
}

/** Returns the size that earlier positions occupy in the margin tiers of `target`. */
function calculateFilledSize(positions: readonly PositionValuation[], target: PositionValuation) {
  return positions
    .slice(0, positions.indexOf(target))
    .filter(({ position }) => position.instrument.epic === target.position.instrument.epic)
    .reduce((total, { terms }) => total.plus(terms.size), ZERO);
}

/** Values what remains after closing `closedSize`, because the highest tier is released first. */
function calculateReleasedMargin(
  { position, terms, price, margin }: PositionValuation,
  filledSize: Decimal,
  closedSize: Decimal,
): Decimal {
  const size = terms.size.minus(closedSize);
  const unitValue = mapFigure(terms.contractValue, (value) => value.times(size));
  // The newest fallback price wins, so the remainder is valued at the same price as the whole.
  const fallbackPrice = { price: price.value.toString(), recordedAt: Infinity };
  const rest = valuePosition(position, { ...terms, size, unitValue }, filledSize, fallbackPrice);
  if (!margin.isKnown || !rest.margin.isKnown) return ZERO;
  return convertMoneyToDecimal(margin.value).minus(convertMoneyToDecimal(rest.margin.value));
}

function findClosing(
  account: AccountValuation,
  deficit: Decimal,
  { marginCallPercent }: Thresholds,
): MarginCallRemedy['closing'] {
  // While IG offsets a hedge, closing a position is not known to release any margin.
  if (account.marginComparison.isHedgeOffset || getMinorUnits(account.equity) <= 0) return null;
  const target = findLargestMarginPosition(account.positions);
  if (!target?.terms.details) return null;

  const filledSize = calculateFilledSize(account.positions, target);
  const sizeStep = new Decimal(getSizeStep(target.terms.details));
  const getSize = (stepCount: number) => Decimal.min(sizeStep.times(stepCount), target.terms.size);
  const isEnough = (stepCount: number) => {
    const releasedMargin = calculateReleasedMargin(target, filledSize, getSize(stepCount));
    return applyPercent(releasedMargin, marginCallPercent).isGreaterThanOrEqualTo(deficit);
  };

  let insufficientCount = 0;
  let sufficientCount = Math.ceil(target.terms.size.dividedBy(sizeStep).toNumber());
  if (!Number.isSafeInteger(sufficientCount) || !isEnough(sufficientCount)) return null;
  while (sufficientCount - insufficientCount > 1) {
    const middleCount = Math.floor((insufficientCount + sufficientCount) / 2);
    if (isEnough(middleCount)) sufficientCount = middleCount;
    else insufficientCount = middleCount;
  }
  const size = getSize(sufficientCount);
  const isWholePosition = size.isEqualTo(target.terms.size);
  return { dealId: target.position.dealId, size, isWholePosition };
}

/** `account` must be at or below the margin-call level. */
export function calculateRemedy(
  account: AccountValuation,
  thresholds: Thresholds,
): MarginCallRemedy {
  const deficit = calculateExcessEquity(account, thresholds.marginCallPercent).negated();
  return {
    deposit: createDeposit(deficit, account.account.currency),
    closing: findClosing(account, deficit, thresholds),
  };
}
