import { add } from 'dinero.js';
import type { Account } from '../account';
import { indexBy } from '../collections';
import type { Deal, TypedPrice } from '../deal';
import { ZERO, type Decimal } from '../decimal';
import { createMoney, getMinorUnits, type Money } from '../money';
import type { AccountSnapshot } from '../stored-data';
import {
  createContractTerms,
  createDealTerms,
  type ContractTerms,
  type DealTerms,
} from './deal-terms';
import type { FxRates } from './exchange-rate';
import { compareMargins, type MarginComparison } from './margin-comparison';
import { valueOrder, type OrderValuation } from './order-valuation';
import { valuePosition, type PositionValuation } from './position-valuation';

/** The figures that follow from IG's data alone, before cover is taken into account. */
export interface AccountValuation {
  account: Account;
  balance: Money;
  profitLoss: Money;
  equity: Money;
  marginUsed: Money;
  available: Money;
  /** Null when no margin is in use. */
  marginLevelPercent: number | null;
  /** In the order in which they fill the margin tiers. */
  positions: PositionValuation[];
  orders: OrderValuation[];
  /** The size that positions and orders occupy in the margin tiers of each instrument. */
  filledSizeByEpic: ReadonlyMap<string, Decimal>;
  marginComparison: MarginComparison;
  unreadablePositionCount: number;
  unreadableOrderCount: number;
}

/** Deals without a creation time sort last. Ties sort by deal id, so that the order is stable. */
function sortByCreationTime<T extends Deal>(deals: readonly T[]): T[] {
  const getTime = (deal: Deal) => deal.createdAt ?? Number.MAX_SAFE_INTEGER;
  return [...deals].sort((a, b) => getTime(a) - getTime(b) || (a.dealId < b.dealId ? -1 : 1));
}

/** Returns a function that calculates the terms of each instrument and currency only once. */
function createTermsLookup(snapshot: AccountSnapshot, fxRates: FxRates) {
  const detailsByEpic = indexBy(snapshot.marketDetails, (details) => details.instrument.epic);
  const contractByKey = new Map<string, ContractTerms>();
  return (deal: Deal): DealTerms => {
    const { epic } = deal.instrument;
    const key = `${epic} ${deal.currency}`;
    const contract =
      contractByKey.get(key) ??
      createContractTerms(deal, detailsByEpic.get(epic) ?? null, snapshot.account, fxRates);
    contractByKey.set(key, contract);
    return createDealTerms(deal, contract);
  };
}

export function valueAccount(
  snapshot: AccountSnapshot,
  typedPrices: readonly TypedPrice[],
  fxRates: FxRates,
): AccountValuation {
  const { account, funds, unreadablePositionCount, unreadableOrderCount } = snapshot;
  const typedPriceByDealId = indexBy(typedPrices, (price) => price.dealId);
  const getTerms = createTermsLookup(snapshot, fxRates);

  const filledSizeByEpic = new Map<string, Decimal>();
  /** Adds `deal` to the tiers of its instrument and returns the size that preceded it. */
  const fillTiers = (deal: Deal, terms: DealTerms): Decimal => {
    const filledSize = filledSizeByEpic.get(deal.instrument.epic) ?? ZERO;
    filledSizeByEpic.set(deal.instrument.epic, filledSize.plus(terms.size));
    return filledSize;
  };

  const positions = sortByCreationTime(snapshot.positions).map((position) => {
    const typedPrice = typedPriceByDealId.get(position.dealId);
    const terms = getTerms(position);
    return valuePosition(position, terms, fillTiers(position, terms), typedPrice);
  });
  const orders = sortByCreationTime(snapshot.orders).map((order) => {
    const terms = getTerms(order);
    return valueOrder(order, terms, fillTiers(order, terms));
  });

  const balance = createMoney(funds.balance, account.currency);
  const profitLoss = createMoney(funds.profitLoss, account.currency);
  const marginUsed = createMoney(funds.marginUsed, account.currency);
  const equity = add(balance, profitLoss);
  const hasMargin = getMinorUnits(marginUsed) > 0;
  return {
    account,
    balance,
    profitLoss,
    equity,
    marginUsed,
    available: createMoney(funds.available, account.currency),
    marginLevelPercent: hasMargin
      ? (getMinorUnits(equity) * 100) / getMinorUnits(marginUsed)
      : null,
    positions,
    orders,
    filledSizeByEpic,
    marginComparison: compareMargins(
      marginUsed,
      { figures: positions.map(({ margin }) => margin), unreadableCount: unreadablePositionCount },
      { figures: orders.map(({ margin }) => margin), unreadableCount: unreadableOrderCount },
    ),
    unreadablePositionCount,
    unreadableOrderCount,
  };
}
