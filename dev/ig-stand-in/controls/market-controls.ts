import * as v from 'valibot';
import type { AccountState, StandInState } from '../state';
import { findDetails, updateAccount } from '../valuation';
import { roundTo } from '../wire-rows';
import type { MarketRow, Quote } from '../wire-types';
import {
  ACCOUNT_ENTRIES,
  defineControl,
  PositiveSchema,
  selectMarkets,
  selectMatches,
} from './define-control';

const PRICE_DECIMAL_COUNT = 6;
const MARKET_ENTRIES = { ...ACCOUNT_ENTRIES, epic: v.string() };

const getLastQuote = (account: AccountState, market: MarketRow): Quote =>
  market.bid === null ? (account.lastQuotes[market.epic] ?? market) : market;

function setQuote(account: AccountState, market: MarketRow, quote: Quote) {
  const { bid, offer } = getLastQuote(account, market);
  updateAccount(account, () => {
    account.lastQuotes[market.epic] = { bid, offer };
    const rows = [
      ...account.positions.map((row) => row.market),
      ...account.closedPositions.map((row) => row.market),
      ...account.workingOrders.map((row) => row.marketData),
    ].filter(({ epic }) => epic === market.epic);
    for (const row of rows) Object.assign(row, quote);
    const details = findDetails(account, market.epic);
    if (details) Object.assign(details.snapshot, quote);
  });
}

/** Sets the bid and keeps the spread. */
function setBid(account: AccountState, market: MarketRow, bid: number) {
  const lastQuote = getLastQuote(account, market);
  const spread = (lastQuote.offer ?? 0) - (lastQuote.bid ?? 0);
  setQuote(account, market, {
    bid: roundTo(bid, PRICE_DECIMAL_COUNT),
    offer: roundTo(bid + spread, PRICE_DECIMAL_COUNT),
  });
}

export function createMarketControls(state: StandInState) {
  return {
    /** `level` is the new bid; `null` withholds the bid and the offer. */
    setPrice: defineControl(
      { ...MARKET_ENTRIES, level: v.nullable(v.pipe(v.number(), v.minValue(0))) },
      (input) => {
        for (const { account, match } of selectMarkets(state, input)) {
          if (input.level === null) setQuote(account, match, { bid: null, offer: null });
          else setBid(account, match, input.level);
        }
      },
    ),

    movePrice: defineControl(
      { ...MARKET_ENTRIES, percent: v.pipe(v.number(), v.minValue(-100)) },
      (input) => {
        for (const { account, match } of selectMarkets(state, input)) {
          const { bid } = getLastQuote(account, match);
          if (bid === null) throw new Error(`epic "${input.epic}" has no price; use setPrice`);
          setBid(account, match, bid * (1 + input.percent / 100));
        }
      },
    ),

    /** `max` is a tier's upper deal size (`null` for the last); `margin` is a percentage. */
    setMarginTiers: defineControl(
      {
        ...MARKET_ENTRIES,
        tiers: v.pipe(
          v.array(v.object({ max: v.nullable(PositiveSchema), margin: PositiveSchema })),
          v.nonEmpty(),
        ),
      },
      ({ tiers, epic, ...target }) => {
        const matches = selectMatches(state, target, `details for epic "${epic}"`, (account) =>
          findDetails(account, epic),
        );
        for (const { account, match } of matches) {
          const { instrument } = match;
          const currency = instrument.marginDepositBands[0]?.currency ?? account.account.currency;
          updateAccount(account, () => {
            instrument.marginFactor = tiers[0]?.margin ?? instrument.marginFactor;
            instrument.marginDepositBands = tiers.map((tier, index) => ({
              min: tiers[index - 1]?.max ?? 0,
              ...tier,
              currency,
            }));
          });
        }
      },
    ),

    removeMarketDetails: defineControl(MARKET_ENTRIES, (input) => {
      for (const { account } of selectMarkets(state, input)) {
        account.epicsWithoutDetails = [...(account.epicsWithoutDetails ?? []), input.epic];
      }
    }),

    restoreMarketDetails: defineControl(MARKET_ENTRIES, (input) => {
      for (const { account } of selectMarkets(state, input)) {
        account.epicsWithoutDetails = account.epicsWithoutDetails?.filter(
          (epic) => epic !== input.epic,
        );
      }
    }),
  };
}
