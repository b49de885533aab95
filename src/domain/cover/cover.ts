import type { Direction } from '../deal';
import type { DecimalString } from '../decimal';
import type { Timestamp } from '../time';

/** The position as it was when its cover was last set. It outlives the position itself. */
export interface CoveredPosition {
  epic: string;
  name: string;
  expiry: string;
  marketId: string | null;
  direction: Direction;
  size: DecimalString;
}

/** Money set aside behind one position. Closing the position never deletes the record. */
export interface Cover {
  dealId: string;
  /** In the account currency. Always above 0. */
  amount: DecimalString;
  updatedAt: Timestamp;
  position: CoveredPosition;
  /** When a sync found the position closed, or null while it is open. */
  releasedAt: Timestamp | null;
  /** Open positions that the closed position may have rolled into, for the user to choose from. */
  rollCandidateDealIds: string[];
}
