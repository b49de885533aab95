import type { DatedPrice, Deal, Position } from '../deal';
import { Decimal, type DecimalString } from '../decimal';
import { isLinearInstrument } from '../market';
import type { Timestamp } from '../time';

export type PositionPrice = { value: Decimal } & (
  { source: 'live' | 'opening' } | { source: 'stored' | 'typed'; recordedAt: Timestamp }
);

type QuotedDeal = Pick<Deal, 'instrument' | 'quote' | 'direction'>;

/** A price of 0 is real for an option, but for a linear market it means that IG has no price. */
function parseUsablePrice(price: DecimalString | null, deal: QuotedDeal): Decimal | null {
  if (price === null) return null;
  const value = new Decimal(price);
  const isAboveZero = value.isPositive() && !value.isZero();
  return isAboveZero || !isLinearInstrument(deal.instrument) ? value : null;
}

const OPENING_SIDE = { buy: 'offer', sell: 'bid' } as const;
const CLOSING_SIDE = { buy: 'bid', sell: 'offer' } as const;

export function getOpeningPrice(deal: QuotedDeal): Decimal | null {
  return parseUsablePrice(deal.quote[OPENING_SIDE[deal.direction]], deal);
}

export function getClosingPrice(deal: QuotedDeal): Decimal | null {
  return parseUsablePrice(deal.quote[CLOSING_SIDE[deal.direction]], deal);
}

/** Returns the live closing price, else the newer of the stored and typed ones, else the level. */
export function selectPositionPrice(
  position: Position,
  typedPrice: DatedPrice | undefined,
): PositionPrice {
  const livePrice = getClosingPrice(position);
  if (livePrice) return { value: livePrice, source: 'live' };

  const { lastPrice } = position;
  if (typedPrice && (!lastPrice || typedPrice.recordedAt >= lastPrice.recordedAt)) {
    const { price, recordedAt } = typedPrice;
    return { value: new Decimal(price), source: 'typed', recordedAt };
  }
  if (lastPrice) {
    const { price, recordedAt } = lastPrice;
    return { value: new Decimal(price), source: 'stored', recordedAt };
  }
  return { value: new Decimal(position.level), source: 'opening' };
}
