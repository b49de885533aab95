import { useMemo, useState } from 'react';
import type { Direction } from '../../../domain/deal';
import type { QuotedMarket } from '../../../domain/market';
import { getOpeningPrice } from '../../../domain/valuation/price';
import { parsePositiveNumber } from './use-plan-form';

/** IG's opening price, and the price that the user can type in its place. */
export function usePlanPrice(market: QuotedMarket | null, direction: Direction) {
  /** Null while the field is closed. */
  const [priceText, setPriceText] = useState<string | null>(null);
  const quotedPrice = useMemo(
    () =>
      market &&
      getOpeningPrice({ instrument: market.details.instrument, quote: market.quote, direction }),
    [market, direction],
  );
  const { value: typedPrice, error } = useMemo(
    () =>
      parsePositiveNumber(priceText ?? '', {
        kind: 'price',
        referencePrice: quotedPrice ?? undefined,
      }),
    [priceText, quotedPrice],
  );
  return { quotedPrice, typedPrice, error, priceText, setPriceText };
}

export type PlanPrice = ReturnType<typeof usePlanPrice>;
