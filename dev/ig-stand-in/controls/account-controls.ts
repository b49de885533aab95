import * as v from 'valibot';
import type { StandInState } from '../state';
import { adjustBalance } from '../valuation';
import { buildOrderRow, buildTransactionRow, formatTimestamp, getDealCurrency } from '../wire-rows';
import {
  ACCOUNT_ENTRIES,
  AmountSchema,
  createDealId,
  defineControl,
  DirectionSchema,
  PositiveSchema,
  selectAccounts,
  selectMarkets,
  selectMatches,
} from './define-control';

export function createAccountControls(state: StandInState) {
  return {
    /** Returns the dealId. An order does not change `deposit`. */
    addOrder: defineControl(
      {
        ...ACCOUNT_ENTRIES,
        epic: v.string(),
        direction: DirectionSchema,
        size: PositiveSchema,
        level: PositiveSchema,
        dealId: v.optional(v.string()),
        stopDistance: v.nullish(PositiveSchema, null),
        isGuaranteed: v.optional(v.boolean(), false),
      },
      ({ dealId = createDealId(state), ...input }) => {
        for (const { account, match: market } of selectMarkets(state, input)) {
          const row = buildOrderRow(market, {
            dealId,
            direction: input.direction,
            orderSize: input.size,
            orderLevel: input.level,
            stopDistance: input.stopDistance,
            guaranteedStop: input.isGuaranteed,
            currencyCode: getDealCurrency(account, input.epic),
            createdDateUTC: formatTimestamp(state.getTime()),
          });
          account.workingOrders.push(row);
        }
        return dealId;
      },
    ),

    removeOrder: defineControl({ ...ACCOUNT_ENTRIES, dealId: v.string() }, (input) => {
      const matches = selectMatches(state, input, `order dealId "${input.dealId}"`, (account) =>
        account.workingOrders.find((row) => row.workingOrderData.dealId === input.dealId),
      );
      for (const { account, match } of matches) {
        account.workingOrders = account.workingOrders.filter((row) => row !== match);
      }
    }),

    setBalance: defineControl({ ...ACCOUNT_ENTRIES, balance: AmountSchema }, (input) => {
      for (const { account } of selectAccounts(state, input)) {
        adjustBalance(account, { balance: input.balance - account.balance.balance });
      }
    }),

    /** Books `amount` (negative for a charge) to the balance, at `timeMs` or the current time. */
    addTransaction: defineControl(
      {
        ...ACCOUNT_ENTRIES,
        instrumentName: v.string(),
        amount: AmountSchema,
        transactionType: v.optional(v.string()),
        timeMs: v.optional(PositiveSchema),
      },
      ({ timeMs = state.getTime(), ...input }) => {
        for (const { account, transactions } of selectAccounts(state, input)) {
          transactions.push(buildTransactionRow({ ...input, timeMs, currency: account.currency }));
          adjustBalance(account, { balance: input.amount });
        }
      },
    ),
  };
}
