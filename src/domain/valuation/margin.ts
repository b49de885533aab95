import { Decimal } from '../decimal';
import { createKnown, createUnknown, type Figure } from '../figure';
import { createMoney, type Money } from '../money';
import type { DealTerms } from './deal-terms';
import { calculateWeightedSize } from './margin-tiers';

interface MarginInput {
  terms: DealTerms;
  price: Decimal;
  /** The size that earlier deals in the same instrument occupy in its tiers. */
  filledSize: Decimal;
  /** The unrounded result at a guaranteed stop, or null without one. */
  guaranteedStopProfitLoss: Figure<Decimal> | null;
}

export function calculateMargin(input: MarginInput): Figure<Money> {
  const { terms, price, guaranteedStopProfitLoss } = input;
  if (!terms.isLinear) return createUnknown('notLinear');
  if (terms.marginTiers.length === 0) return createUnknown('marketDetailsUnavailable');
  if (!terms.contractValue.isKnown) return terms.contractValue;

  const tieredMargin = calculateWeightedSize(terms.marginTiers, input.filledSize, terms.size)
    .times(price)
    .times(terms.contractValue.value);
  const margin = guaranteedStopProfitLoss?.isKnown
    ? Decimal.max(tieredMargin, guaranteedStopProfitLoss.value.negated())
    : tieredMargin;
  return createKnown(createMoney(margin, terms.accountCurrency));
}
