import type { DecimalString } from './decimal';

/** Tells the user once that a sync changed their cover. It is stored until they dismiss it. */
export interface Notice {
  kind: 'coverReleased' | 'coverRolled' | 'planMatched';
  /** The position that lost or gained the cover. A position has at most one notice. */
  dealId: string;
  marketName: string;
  /** The cover, in the account currency. */
  amount: DecimalString;
}
