import { Decimal } from '../domain/decimal';
import { convertToDecimal, formatNumber, roundNumber, type Numeric } from './digits';
import { selectNoun } from './text';

const MAX_PRICE_DECIMALS = 8;
const MIN_SIGNIFICANT_DIGITS = 5;

/** "9,862", "1.05847": a price that IG or the user gave, with its own decimals. */
export function formatPrice(price: Numeric): string {
  return formatNumber(price, { maxDecimals: MAX_PRICE_DECIMALS });
}

/** IG quotes to a tenth of a point. Low prices get more decimals, to keep five digits. */
function getPriceDecimals(currentPrice: Decimal, scalingFactor: Decimal): number {
  const tenthOfPointDecimals = (scalingFactor.e ?? 0) + 1;
  const significantDecimals = MIN_SIGNIFICANT_DIGITS - 1 - (currentPrice.e ?? 0);
  return Math.min(Math.max(tenthOfPointDecimals, significantDecimals, 0), MAX_PRICE_DECIMALS);
}

/** Rounds towards `currentPrice`, and never past it, so that a trigger never looks further away. */
export function roundTriggerPrice(
  triggerPrice: Numeric,
  currentPrice: Numeric,
  scalingFactor: Numeric,
): Decimal {
  const trigger = convertToDecimal(triggerPrice);
  const current = convertToDecimal(currentPrice);
  const maxDecimals = getPriceDecimals(current, convertToDecimal(scalingFactor));
  return trigger.isLessThan(current)
    ? Decimal.min(roundNumber(trigger, { maxDecimals, rounding: 'ceiling' }), current)
    : Decimal.max(roundNumber(trigger, { maxDecimals, rounding: 'floor' }), current);
}

/** "7,136.4": a calculated price, such as that of a margin call or the end of a cover. */
export function formatTriggerPrice(
  triggerPrice: Numeric,
  currentPrice: Numeric,
  scalingFactor: Numeric,
): string {
  return formatPrice(roundTriggerPrice(triggerPrice, currentPrice, scalingFactor));
}

function getPointDecimals(points: Decimal): number {
  if (points.abs().isLessThan(1)) return 2;
  return points.abs().isLessThan(100) ? 1 : 0;
}

/** "2,863 points", "12.5 points", "1 point": the magnitude of a distance, rounded down. */
export function formatPoints(points: Numeric): string {
  const magnitude = convertToDecimal(points).abs();
  const maxDecimals = getPointDecimals(magnitude);
  const digits = formatNumber(magnitude, { maxDecimals, rounding: 'floor' });
  return `${digits} ${selectNoun(Number(digits), 'point')}`;
}

/** "−2,500", "+12.5": a move in points, without the unit. */
export function formatSignedPoints(points: Numeric): string {
  const maxDecimals = getPointDecimals(convertToDecimal(points));
  return formatNumber(points, { maxDecimals, hasPlusSign: true });
}
