import type { Decimal } from '../decimal';

/** Beyond this, a typed price is more likely a slip or in the wrong unit than an order level. */
const MAX_PRICE_DEVIATION = 0.25;

export function isFarFromQuotedPrice(typedPrice: Decimal, quotedPrice: Decimal): boolean {
  return typedPrice.minus(quotedPrice).abs().isGreaterThan(quotedPrice.times(MAX_PRICE_DEVIATION));
}
