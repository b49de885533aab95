import * as v from 'valibot';
import type { AccountState, StandInState } from '../state';
import {
  adjustBalance,
  calculateProfitLoss,
  findDetails,
  getClosingPrice,
  updateAccount,
} from '../valuation';
import {
  buildPositionRow,
  buildTransactionRow,
  formatTimestamp,
  getDealCurrency,
  listMarkets,
  roundTo,
} from '../wire-rows';
import type { MarketRow, PositionRow } from '../wire-types';
import {
  ACCOUNT_ENTRIES,
  createDealId,
  defineControl,
  DirectionSchema,
  PositiveSchema,
  selectMarkets,
  selectMatches,
} from './define-control';

const DEAL_ENTRIES = { ...ACCOUNT_ENTRIES, dealId: v.string() };

/** Realises the P/L of `size` and books it as a DEAL transaction. */
function closeSize(account: AccountState, row: PositionRow, size: number, timeMs: number) {
  const { position, market } = row;
  if (size > position.size) {
    throw new Error(`size must be at most ${position.size}, received ${size}`);
  }
  const amount = calculateProfitLoss(account, { market, position: { ...position, size } });
  updateAccount(account, () => {
    if (size < position.size) {
      position.size = roundTo(position.size - size, 8);
    } else {
      account.positions = account.positions.filter((candidate) => candidate !== row);
      account.closedPositions.push(row);
    }
  });
  adjustBalance(account.account, { balance: amount });
  const { currency } = account.account;
  account.transactions.push({
    ...buildTransactionRow({ instrumentName: market.instrumentName, amount, currency, timeMs }),
    transactionType: 'DEAL',
    openDateUtc: position.createdDateUTC,
    period: market.expiry,
    openLevel: String(position.level),
    closeLevel: String(getClosingPrice(account, row)),
    size: `${position.direction === 'BUY' ? '+' : '-'}${size}`,
  });
}

/** Returns the contract `epic`, first listing it as a copy of `source` if it is unknown. */
function ensureContract(account: AccountState, source: MarketRow, epic: string, expiry: string) {
  const existingMarket = listMarkets(account).find((market) => market.epic === epic);
  if (existingMarket) return existingMarket;
  const details = findDetails(account, source.epic);
  if (details) {
    account.marketDetails.push({
      ...details,
      instrument: { ...details.instrument, epic, expiry },
      snapshot: { ...details.snapshot },
    });
  }
  return { ...source, epic, expiry };
}

const addPosition = (account: AccountState, row: PositionRow) =>
  updateAccount(account, () => account.positions.push(row));

export function createPositionControls(state: StandInState) {
  const selectPositions = (
    target: v.InferOutput<v.ObjectSchema<typeof DEAL_ENTRIES, undefined>>,
    list: 'positions' | 'closedPositions' = 'positions',
  ) =>
    selectMatches(state, target, `dealId "${target.dealId}" in ${list}`, (account) =>
      account[list].find(({ position }) => position.dealId === target.dealId),
    );

  return {
    /** Opens at the current quote unless `level` is given. Returns the dealId. */
    openPosition: defineControl(
      {
        ...ACCOUNT_ENTRIES,
        epic: v.string(),
        direction: DirectionSchema,
        size: PositiveSchema,
        level: v.optional(PositiveSchema),
        dealId: v.optional(v.string()),
        stopLevel: v.nullish(PositiveSchema, null),
        limitLevel: v.nullish(PositiveSchema, null),
        isGuaranteed: v.optional(v.boolean(), false),
      },
      ({ direction, size, stopLevel, limitLevel, dealId = createDealId(state), ...input }) => {
        for (const { account, match: market } of selectMarkets(state, input)) {
          const level = input.level ?? (direction === 'BUY' ? market.offer : market.bid);
          if (level === null) throw new Error(`level is required: "${input.epic}" has no price`);
          const row = buildPositionRow(market, {
            dealId,
            direction,
            size,
            level,
            stopLevel,
            limitLevel,
            controlledRisk: input.isGuaranteed,
            currency: getDealCurrency(account, input.epic),
            createdDateUTC: formatTimestamp(state.getTime()),
          });
          addPosition(account, row);
        }
        return dealId;
      },
    ),

    /** Closes `size` of the position, or all of it. */
    closePosition: defineControl({ ...DEAL_ENTRIES, size: v.optional(PositiveSchema) }, (input) => {
      for (const { account, match: row } of selectPositions(input)) {
        closeSize(account, row, input.size ?? row.position.size, state.getTime());
      }
    }),

    /** Undoes a full close: the same dealId returns, and its realised P/L is reversed. */
    reopenPosition: defineControl(DEAL_ENTRIES, (input) => {
      for (const { account, match: row } of selectPositions(input, 'closedPositions')) {
        account.closedPositions = account.closedPositions.filter((closedRow) => closedRow !== row);
        adjustBalance(account.account, { balance: -calculateProfitLoss(account, row) });
        addPosition(account, row);
      }
    }),

    /** Replaces the position with an equal one in the contract `epic`. Returns the new dealId. */
    rollPosition: defineControl(
      { ...DEAL_ENTRIES, epic: v.optional(v.string()), expiry: v.optional(v.string(), 'JUN-27') },
      (input) => {
        const dealId = createDealId(state);
        for (const { account, match: row } of selectPositions(input)) {
          const epic = input.epic ?? row.market.epic.replace(/[^.]+(?=\.IP$)/, dealId);
          const market = ensureContract(account, row.market, epic, input.expiry);
          const level = getClosingPrice(account, { ...row, market });
          const createdDateUTC = formatTimestamp(state.getTime());
          closeSize(account, row, row.position.size, state.getTime());
          const fields = { ...row.position, dealId, level, createdDateUTC };
          addPosition(account, buildPositionRow(market, fields));
        }
        return dealId;
      },
    ),

    /** Adds or moves the stop; a `null` level removes it. */
    setStop: defineControl(
      {
        ...DEAL_ENTRIES,
        level: v.nullable(PositiveSchema),
        isGuaranteed: v.optional(v.boolean()),
      },
      ({ level, isGuaranteed, ...target }) => {
        for (const { account, match } of selectPositions(target)) {
          const { position } = match;
          updateAccount(account, () => {
            position.stopLevel = level;
            position.controlledRisk = level !== null && (isGuaranteed ?? position.controlledRisk);
          });
        }
      },
    ),

    /** Adds or moves the limit; a `null` level removes it. */
    setLimit: defineControl({ ...DEAL_ENTRIES, level: v.nullable(PositiveSchema) }, (input) => {
      for (const { match } of selectPositions(input)) match.position.limitLevel = input.level;
    }),
  };
}
