import * as v from 'valibot';
import type { AccountFunds } from '../../domain/account';
import { isSupportedCurrency } from '../../domain/money';
import type { AccountListing } from '../../services';
import { createOptionalField, DecimalSchema, NonNegativeDecimalSchema, TextSchema } from './fields';
import { parseBody, parseValidRows, RowsSchema } from './parse-body';

const FundsSchema = v.pipe(
  v.object({
    balance: DecimalSchema,
    profitLoss: DecimalSchema,
    deposit: NonNegativeDecimalSchema,
    available: DecimalSchema,
  }),
  v.transform(({ deposit, ...funds }): AccountFunds => ({ ...funds, marginUsed: deposit })),
);

const SupportedAccountSchema = v.pipe(
  v.object({
    accountId: TextSchema,
    accountName: createOptionalField(TextSchema),
    accountAlias: createOptionalField(TextSchema),
    accountType: v.picklist(['SPREADBET', 'CFD']),
    status: createOptionalField(TextSchema),
    currency: v.pipe(v.string(), v.check(isSupportedCurrency)),
    balance: createOptionalField(FundsSchema),
  }),
  v.check(({ status }) => status !== 'DISABLED'),
  v.transform((row): AccountListing => ({
    account: {
      accountId: row.accountId,
      name: row.accountAlias ?? row.accountName ?? row.accountId,
      type: row.accountType === 'SPREADBET' ? 'spreadBet' : 'cfd',
      currency: row.currency,
    },
    funds: row.balance,
  })),
);

const AccountsSchema = v.object({ accounts: RowsSchema });

/** Omits share-dealing and disabled accounts, and those in an unsupported currency. */
export function parseAccounts(body: unknown): AccountListing[] {
  return parseValidRows(SupportedAccountSchema, parseBody(AccountsSchema, body).accounts);
}
