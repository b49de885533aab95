import type { DecimalString } from './decimal';
import type { Timestamp } from './time';

/** A row of IG's transaction history. It names no epic and no deal. */
export interface Transaction {
  /** Not unique: IG gives several rows the same reference. */
  reference: string;
  occurredAt: Timestamp;
  /** IG's `instrumentName`: a market name for a closed trade, otherwise the text of a charge. */
  description: string;
  /** IG's `transactionType`, such as "DEAL", "WITH" or "DEPO". */
  type: string;
  /** Negative when money left the account. */
  amount: DecimalString;
  /** The currency as IG spells it, such as "£", "E" or "A$". It is not an ISO code. */
  currencySymbol: string;
}
