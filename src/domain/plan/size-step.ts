import { Decimal, ONE } from '../decimal';
import type { MarketDetails } from '../market';

const DEFAULT_SIZE_DECIMALS = 2;

/** IG sends no size step, so it is inferred from the size unit and the minimum deal size. */
export function getSizeStep(details: MarketDetails | null): Decimal {
  if (details?.sizeUnit === 'shares') return ONE;
  const minSizeDecimals = new Decimal(details?.minDealSize ?? 0).decimalPlaces() ?? 0;
  return ONE.shiftedBy(-Math.max(DEFAULT_SIZE_DECIMALS, minSizeDecimals));
}
