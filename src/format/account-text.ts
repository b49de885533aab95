import type { Account, AccountType } from '../domain/account';
import { createMoney } from '../domain/money';
import type { BrokerData } from '../domain/stored-data';
import type { Timestamp } from '../domain/time';
import { formatSyncTime } from './dates';
import { formatMoney } from './money';

const LABEL_BY_TYPE: Record<AccountType, string> = { spreadBet: 'Spread bet', cfd: 'CFD' };

/** "ABC12 · GBP", after the account's type unless its name already says it. */
export function formatAccountDetail({ accountId, name, type, currency }: Account): string {
  const typeLabel = LABEL_BY_TYPE[type];
  const isTypeInName = name.toLowerCase().includes(typeLabel.toLowerCase());
  return [...(isTypeInName ? [] : [typeLabel]), accountId, currency].join(' · ');
}

/** "Balance £16,000.00 · updated 14:30", or undefined before the account's first sync. */
export function formatLastBalance(
  { snapshot, syncedAt }: Pick<BrokerData, 'snapshot' | 'syncedAt'>,
  now: Timestamp,
): string | undefined {
  if (!snapshot || syncedAt === null) return undefined;
  const balance = createMoney(snapshot.funds.balance, snapshot.account.currency);
  return `Balance ${formatMoney(balance)} · updated ${formatSyncTime(syncedAt, now)}`;
}
