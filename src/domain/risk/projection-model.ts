import type { Deal } from '../deal';
import type { UnknownReason } from '../figure';
import type { Instrument, MarketDetails } from '../market';
import { convertMoneyToNumber } from '../money';
import type { AccountValuation } from '../valuation/account-valuation';
import type { DealTerms } from '../valuation/deal-terms';
import type { PositionValuation } from '../valuation/position-valuation';
import {
  createProjectedOrder,
  createProjectedPosition,
  type ProjectedPosition,
} from './projected-deal';
import type { EquityAndMargin, MarketDeals } from './projection';

/** The deals on one underlying, which move together. */
export interface ProjectedMarket extends MarketDeals {
  key: string;
  /** The instrument, details and closing price are those of the first deal. */
  instrument: Instrument;
  details: MarketDetails | null;
  price: number;
}

export interface ModelledPosition {
  valuation: PositionValuation;
  projected: ProjectedPosition;
  market: ProjectedMarket;
}

export interface LeftOutDeal {
  dealId: string;
  marketName: string;
  reason: UnknownReason;
}

export interface LeftOutDeals {
  deals: LeftOutDeal[];
  /** Rows that IG sent and that failed validation. */
  unreadableCount: number;
  /** `deals.length + unreadableCount`. */
  totalCount: number;
}

/** An account converted to floating point once, for every projection of it. */
export interface ProjectionModel {
  valuation: AccountValuation;
  current: EquityAndMargin;
  marketByKey: ReadonlyMap<string, ProjectedMarket>;
  positions: ModelledPosition[];
  leftOut: { positions: LeftOutDeals; orders: LeftOutDeals };
  /** A projected position has a fallback price or an unknown margin. */
  isEstimate: boolean;
}

function createLeftOutDeal({ dealId, instrument }: Deal, reason: UnknownReason): LeftOutDeal {
  return { dealId, marketName: instrument.name, reason };
}

function countLeftOutDeals(deals: LeftOutDeal[], unreadableCount: number): LeftOutDeals {
  return { deals, unreadableCount, totalCount: deals.length + unreadableCount };
}

export function isEstimatedPosition({ price, margin }: PositionValuation): boolean {
  return price.source !== 'live' || !margin.isKnown;
}

export function createProjectionModel(account: AccountValuation): ProjectionModel {
  const { isHedgeOffset, isOrderMarginHeld } = account.marginComparison;
  const marketByKey = new Map<string, ProjectedMarket>();
  const getOrCreateMarket = ({ instrument }: Deal, terms: DealTerms, price: number) => {
    const { marketKey, details } = terms;
    const newMarket = { key: marketKey, instrument, details, price, positions: [], orders: [] };
    const market: ProjectedMarket = marketByKey.get(marketKey) ?? newMarket;
    marketByKey.set(marketKey, market);
    return market;
  };

  const positions: ModelledPosition[] = [];
  const leftOutPositions: LeftOutDeal[] = [];
  for (const valuation of account.positions) {
    const projected = createProjectedPosition(valuation, isHedgeOffset);
    if (projected.isKnown) {
      const market = getOrCreateMarket(valuation.position, valuation.terms, projected.value.price);
      market.positions.push(projected.value);
      positions.push({ valuation, projected: projected.value, market });
    } else {
      leftOutPositions.push(createLeftOutDeal(valuation.position, projected.reason));
    }
  }

  const leftOutOrders: LeftOutDeal[] = [];
  for (const valuation of account.orders) {
    const projected = createProjectedOrder(valuation, isOrderMarginHeld);
    if (projected.isKnown) {
      const { price } = projected.value;
      getOrCreateMarket(valuation.order, valuation.terms, price).orders.push(projected.value);
    } else {
      leftOutOrders.push(createLeftOutDeal(valuation.order, projected.reason));
    }
  }

  return {
    valuation: account,
    current: {
      equity: convertMoneyToNumber(account.equity),
      margin: convertMoneyToNumber(account.marginUsed),
    },
    marketByKey,
    positions,
    leftOut: {
      positions: countLeftOutDeals(leftOutPositions, account.unreadablePositionCount),
      orders: countLeftOutDeals(leftOutOrders, account.unreadableOrderCount),
    },
    isEstimate: positions.some(({ valuation }) => isEstimatedPosition(valuation)),
  };
}
