import * as v from 'valibot';
import type { TableName } from './schema';

export const DecimalSchema = v.pipe(v.string(), v.decimal());

const OptionalDecimalSchema = v.nullable(DecimalSchema);
const CurrencySchema = v.pipe(v.string(), v.length(3));

const InstrumentSchema = v.object({
  epic: v.string(),
  name: v.string(),
  type: v.string(),
  expiry: v.string(),
  lotSize: OptionalDecimalSchema,
  scalingFactor: DecimalSchema,
});

const DEAL_ENTRIES = {
  dealId: v.string(),
  instrument: InstrumentSchema,
  quote: v.object({ bid: OptionalDecimalSchema, offer: OptionalDecimalSchema }),
  direction: v.picklist(['buy', 'sell']),
  size: DecimalSchema,
  level: DecimalSchema,
  currency: CurrencySchema,
};

const MarketDetailsSchema = v.object({
  instrument: InstrumentSchema,
  currencies: v.array(v.object({ code: v.string(), baseExchangeRate: OptionalDecimalSchema })),
  marginBands: v.array(v.object({ maxSize: OptionalDecimalSchema, marginPercent: DecimalSchema })),
  guaranteedStopPremium: v.nullable(v.object({ value: DecimalSchema })),
});

/** The tables of `BrokerData`. An unreadable row in one of them does not fail a load. */
export const SCHEMA_BY_BROKER_TABLE = {
  positions: v.object({
    ...DEAL_ENTRIES,
    stopLevel: OptionalDecimalSchema,
    limitLevel: OptionalDecimalSchema,
    lastPrice: v.nullable(v.object({ price: DecimalSchema })),
  }),
  orders: v.object({ ...DEAL_ENTRIES, stopDistancePoints: OptionalDecimalSchema }),
  market_details: MarketDetailsSchema,
  transactions: v.object({
    occurredAt: v.number(),
    description: v.string(),
    type: v.string(),
    amount: DecimalSchema,
    currencySymbol: v.string(),
  }),
  notices: v.object({ dealId: v.string(), marketName: v.string(), amount: DecimalSchema }),
} satisfies Partial<Record<TableName, v.GenericSchema>>;

/** The part of `BrokerData` that is stored in a row of `accounts`. */
export const AccountBrokerFieldsSchema = v.object({
  snapshot: v.nullable(
    v.object({
      account: v.object({ currency: CurrencySchema }),
      funds: v.object({
        balance: DecimalSchema,
        profitLoss: DecimalSchema,
        marginUsed: DecimalSchema,
        available: DecimalSchema,
      }),
    }),
  ),
  detailsFetchedAtByEpic: v.record(v.string(), v.number()),
  supersededDetails: v.array(MarketDetailsSchema),
});
