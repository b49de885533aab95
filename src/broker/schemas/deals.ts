import * as v from 'valibot';
import type { Deal, Direction, Position, WorkingOrder, DealList } from '../../domain/deal';
import type { DecimalString } from '../../domain/decimal';
import { parseDealList } from './deal-list';
import {
  createOptionalField,
  CurrencyCodeSchema,
  DecimalSchema,
  MAX_MAGNITUDE,
  NonNegativeDecimalSchema,
  PositiveDecimalSchema,
  TextSchema,
  UtcTimestampSchema,
} from './fields';
import { DealMarketSchema } from './market-summary';
import { parseBody, parseRow, RowsSchema } from './parse-body';

const DEAL_ENTRIES = {
  dealId: TextSchema,
  direction: v.pipe(
    v.picklist(['BUY', 'SELL']),
    v.transform((direction): Direction => (direction === 'BUY' ? 'buy' : 'sell')),
  ),
  createdDateUTC: createOptionalField(UtcTimestampSchema),
};

/** Factors that are each within `MAX_MAGNITUDE` can still have a product that overflows money. */
function isNotionalInRange(deal: Deal, otherPrices: (DecimalString | null)[]): boolean {
  const { level, quote, size, instrument } = deal;
  const prices = [level, quote.bid, quote.offer, ...otherPrices];
  const highestPrice = Math.max(...prices.map((price) => Math.abs(Number(price))));
  // A spread bet ignores lotSize, so a lotSize below 1 must not reduce the bound.
  const contractSize = Number(instrument.scalingFactor) * Math.max(1, Number(instrument.lotSize));
  return Number(size) * contractSize * highestPrice <= MAX_MAGNITUDE;
}

const PositionSchema = v.pipe(
  v.object({
    position: v.object({
      ...DEAL_ENTRIES,
      size: PositiveDecimalSchema,
      level: DecimalSchema,
      currency: CurrencyCodeSchema,
      controlledRisk: v.nullish(v.boolean(), false),
      stopLevel: v.nullish(DecimalSchema),
      limitLevel: v.nullish(DecimalSchema),
    }),
    market: DealMarketSchema,
  }),
  v.transform(({ position, market }): Position => ({
    ...market,
    dealId: position.dealId,
    direction: position.direction,
    size: position.size,
    level: position.level,
    currency: position.currency,
    createdAt: position.createdDateUTC,
    isStopGuaranteed: position.controlledRisk,
    stopLevel: position.stopLevel ?? null,
    limitLevel: position.limitLevel ?? null,
    lastPrice: null,
  })),
  v.check((position) => isNotionalInRange(position, [position.stopLevel, position.limitLevel])),
);

const OrderSchema = v.pipe(
  v.object({
    workingOrderData: v.object({
      ...DEAL_ENTRIES,
      orderSize: PositiveDecimalSchema,
      orderLevel: DecimalSchema,
      currencyCode: CurrencyCodeSchema,
      guaranteedStop: v.nullish(v.boolean(), false),
      stopDistance: v.nullish(NonNegativeDecimalSchema),
    }),
    marketData: DealMarketSchema,
  }),
  v.transform(({ workingOrderData: order, marketData }): WorkingOrder => ({
    ...marketData,
    dealId: order.dealId,
    direction: order.direction,
    size: order.orderSize,
    level: order.orderLevel,
    currency: order.currencyCode,
    createdAt: order.createdDateUTC,
    isStopGuaranteed: order.guaranteedStop,
    stopDistancePoints: order.stopDistance ?? null,
  })),
  v.check((order) => isNotionalInRange(order, [order.stopDistancePoints])),
);

const DealIdSchema = v.object({ dealId: TextSchema });
const PositionIdSchema = v.object({ position: DealIdSchema });
const OrderIdSchema = v.object({ workingOrderData: DealIdSchema });

export function parsePositions(body: unknown): DealList<Position> {
  return parseDealList(
    parseBody(v.object({ positions: RowsSchema }), body).positions,
    PositionSchema,
    (row) => parseRow(PositionIdSchema, row)?.position.dealId,
  );
}

export function parseOrders(body: unknown): DealList<WorkingOrder> {
  return parseDealList(
    parseBody(v.object({ workingOrders: RowsSchema }), body).workingOrders,
    OrderSchema,
    (row) => parseRow(OrderIdSchema, row)?.workingOrderData.dealId,
  );
}
