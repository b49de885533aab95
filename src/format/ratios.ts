import { convertToDecimal, formatNumber, type Numeric } from './digits';

/** "5%", "3.33%": a margin rate, a threshold or a share. */
export function formatPercent(percent: Numeric, maxDecimals = 2): string {
  return `${formatNumber(percent, { maxDecimals })}%`;
}

/** "−25%", "+2.5%", "0%": a price move. */
export function formatSignedPercent(percent: Numeric, maxDecimals = 2): string {
  return `${formatNumber(percent, { maxDecimals, hasPlusSign: true })}%`;
}

function formatMagnitude(percent: Numeric): string {
  const magnitude = convertToDecimal(percent).abs();
  return `${formatNumber(magnitude, { minDecimals: 1, maxDecimals: 1, rounding: 'floor' })}%`;
}

/** "12.5%", "4.0%", "100%+": the magnitude of a distance, rounded down. */
export function formatDistance(percent: Numeric): string {
  return convertToDecimal(percent).abs().isGreaterThan(100) ? '100%+' : formatMagnitude(percent);
}

/** "28.6% fall", "250.0% rise": a distance with its direction, rounded down and not capped. */
export function formatDistanceMove(movePercent: Numeric): string {
  const move = convertToDecimal(movePercent);
  if (move.isZero()) return formatMagnitude(move);
  return `${formatMagnitude(move)} ${move.isNegative() ? 'fall' : 'rise'}`;
}

/** "316%": rounded down. */
export function formatMarginLevel(percent: Numeric): string {
  return `${formatNumber(percent, { maxDecimals: 0, rounding: 'floor' })}%`;
}

/**
 * "10%", "12.5%", "0.25%". It rounds to the nearest, because 25% that was rounded to a minor unit
 * can be 24.9999%. Only full cover reads "100%".
 */
export function formatCoverPercent(percent: Numeric): string {
  const value = convertToDecimal(percent);
  const maxDecimals = value.isLessThan(10) ? 2 : 1;
  const rounding = value.isGreaterThan(99.9) ? 'floor' : 'nearest';
  return `${formatNumber(value, { maxDecimals, rounding })}%`;
}

/** "2.00×" */
export function formatLeverage(leverage: Numeric): string {
  return `${formatNumber(leverage, { minDecimals: 2, maxDecimals: 2 })}×`;
}

/** "6.9% a year". A negative rate is a credit: "1.25% a year credit". */
export function formatFundingRate(ratePercent: Numeric): string {
  const rate = convertToDecimal(ratePercent);
  return `${formatPercent(rate.abs())} a year${rate.isLessThan(0) ? ' credit' : ''}`;
}
