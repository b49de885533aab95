import type { DecimalString } from './decimal';
import type { CurrencyCode } from './money';

export type Environment = 'live' | 'demo';

export type AccountType = 'spreadBet' | 'cfd';

export interface Account {
  accountId: string;
  name: string;
  type: AccountType;
  currency: CurrencyCode;
}

/** IG's own figures for an account, in the account currency. */
export interface AccountFunds {
  balance: DecimalString;
  profitLoss: DecimalString;
  /** IG sends this as `deposit`. */
  marginUsed: DecimalString;
  available: DecimalString;
}

/** Identifies stored data. The same account id can exist in both environments. */
export type AccountKey = `${Environment}:${string}`;

export function createAccountKey(environment: Environment, accountId: string): AccountKey {
  return `${environment}:${accountId}`;
}
