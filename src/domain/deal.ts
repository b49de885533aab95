import type { DecimalString } from './decimal';
import type { Instrument, Quote } from './market';
import type { CurrencyCode } from './money';
import type { Timestamp } from './time';

export type Direction = 'buy' | 'sell';

/** The fields that positions and pending orders share. */
export interface Deal {
  dealId: string;
  instrument: Instrument;
  quote: Quote;
  direction: Direction;
  /** Stake per point, contracts or shares. Always above 0. */
  size: DecimalString;
  /** The opening level of a position, or the level at which an order opens. */
  level: DecimalString;
  currency: CurrencyCode;
  createdAt: Timestamp | null;
  isStopGuaranteed: boolean;
}

export interface DatedPrice {
  price: DecimalString;
  recordedAt: Timestamp;
}

export interface Position extends Deal {
  stopLevel: DecimalString | null;
  /** The take-profit level. */
  limitLevel: DecimalString | null;
  /** The last closing price that IG sent. Set only while `quote` has no usable closing price. */
  lastPrice: DatedPrice | null;
}

export interface WorkingOrder extends Deal {
  stopDistancePoints: DecimalString | null;
}

/** A price that the user typed for a position that IG sends no price for. */
export interface TypedPrice extends DatedPrice {
  dealId: string;
}

export function getDirectionSign(direction: Direction): 1 | -1 {
  return direction === 'buy' ? 1 : -1;
}

/** A complete list response. Each row is validated separately. */
export interface DealList<T extends Deal> {
  deals: T[];
  /** One entry per row that failed validation: its deal id, or null if that is unreadable too. */
  unreadableDealIds: (string | null)[];
}
