import { applyPercent, Decimal, ZERO } from '../decimal';
import { createKnown, createUnknown, type Figure } from '../figure';
import type { MarginBand, MarketDetails } from '../market';
import { createMoney, type CurrencyCode, type Money } from '../money';
import type { DealTerms } from './deal-terms';

/** Returns the bands in the deal's currency, else those of the first currency that IG lists. */
export function selectMarginBands(
  details: MarketDetails | null,
  dealCurrency: CurrencyCode,
): MarginBand[] {
  const bands = details?.marginBands ?? [];
  const hasDealCurrency = bands.some((band) => band.currency === dealCurrency);
  const currency = hasDealCurrency ? dealCurrency : bands[0]?.currency;
  return bands.filter((band) => band.currency === currency);
}

/** Returns the sum of each slice of `size` multiplied by the margin rate of its band. */
function calculateWeightedSize(bands: MarginBand[], filledSize: Decimal, size: Decimal): Decimal {
  const endSize = filledSize.plus(size);
  let weightedSize = ZERO;
  let sliceStart = filledSize;
  for (const band of bands) {
    const maxSize = band === bands.at(-1) ? null : band.maxSize;
    if (maxSize === null || endSize.isLessThanOrEqualTo(maxSize)) {
      return weightedSize.plus(applyPercent(endSize.minus(sliceStart), band.marginPercent));
    }
    if (sliceStart.isLessThan(maxSize)) {
      const sliceEnd = new Decimal(maxSize);
      weightedSize = weightedSize.plus(
        applyPercent(sliceEnd.minus(sliceStart), band.marginPercent),
      );
      sliceStart = sliceEnd;
    }
  }
  return weightedSize;
}

interface MarginInput {
  terms: DealTerms;
  dealCurrency: CurrencyCode;
  price: Decimal;
  /** The size that earlier deals in the same instrument occupy in its tiers. */
  filledSize: Decimal;
  /** The unrounded result at a guaranteed stop, or null without one. */
  guaranteedStopProfitLoss: Figure<Decimal> | null;
}

export function calculateMargin(input: MarginInput): Figure<Money> {
  const { terms, price, guaranteedStopProfitLoss } = input;
  if (!terms.isLinear) return createUnknown('notLinear');
  const bands = selectMarginBands(terms.details, input.dealCurrency);
  if (bands.length === 0) return createUnknown('marketDetailsUnavailable');
  if (!terms.contractValue.isKnown) return terms.contractValue;

  const tieredMargin = calculateWeightedSize(bands, input.filledSize, terms.size)
    .times(price)
    .times(terms.contractValue.value);
  const margin = guaranteedStopProfitLoss?.isKnown
    ? Decimal.max(tieredMargin, guaranteedStopProfitLoss.value.negated())
    : tieredMargin;
  return createKnown(createMoney(margin, terms.accountCurrency));
}
