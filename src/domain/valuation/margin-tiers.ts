import { applyPercent, Decimal, ONE, ZERO } from '../decimal';
import type { MarketDetails } from '../market';
import type { CurrencyCode } from '../money';

export interface MarginTier {
  /** Null for the last tier, which has no upper bound. */
  maxSize: Decimal | null;
  /** A fraction: 5% is 0.05. */
  rate: Decimal;
}

/** Uses the bands in the deal's currency, else those of the first currency that IG lists. */
export function createMarginTiers(
  details: MarketDetails | null,
  dealCurrency: CurrencyCode,
): MarginTier[] {
  const allBands = details?.marginBands ?? [];
  const hasDealCurrency = allBands.some((band) => band.currency === dealCurrency);
  const currency = hasDealCurrency ? dealCurrency : allBands[0]?.currency;
  const bands = allBands.filter((band) => band.currency === currency);
  return bands.map(({ maxSize, marginPercent }, index) => ({
    maxSize: maxSize === null || index === bands.length - 1 ? null : new Decimal(maxSize),
    rate: applyPercent(ONE, marginPercent),
  }));
}

/** Returns the sum of each slice of `size` multiplied by the rate of its tier. */
export function calculateWeightedSize(
  tiers: readonly MarginTier[],
  filledSize: Decimal,
  size: Decimal,
): Decimal {
  let weightedSize = ZERO;
  let sliceStart = filledSize;
  let remainingSize = size;
  for (const { maxSize, rate } of tiers) {
    const freeSize = maxSize?.minus(sliceStart);
    if (!freeSize || remainingSize.isLessThanOrEqualTo(freeSize)) {
      return weightedSize.plus(remainingSize.times(rate));
    }
    if (freeSize.isNegative()) continue;
    weightedSize = weightedSize.plus(freeSize.times(rate));
    sliceStart = sliceStart.plus(freeSize);
    remainingSize = remainingSize.minus(freeSize);
  }
  return weightedSize;
}
