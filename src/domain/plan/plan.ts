import type { Direction } from '../deal';
import type { DecimalString } from '../decimal';
import type { MarketDetails } from '../market';
import type { CurrencyCode } from '../money';
import type { Timestamp } from '../time';

export interface Plan {
  id: string;
  epic: string;
  marketName: string;
  expiry: string;
  direction: Direction;
  /** In the account currency. It becomes the cover of the matching position. */
  amount: DecimalString;
  size: DecimalString;
  sizeStep: DecimalString;
  sizeUnit: MarketDetails['sizeUnit'];
  /** The currency that the deal would be opened in. */
  currency: CurrencyCode;
  /** Positions that were already open in `epic` when the plan was saved. They never match. */
  existingDealIds: string[];
  createdAt: Timestamp;
  status: 'open' | 'matched' | 'cancelled';
  matchedDealId: string | null;
}
