import * as v from 'valibot';
import type { MarketDetails, QuotedMarket } from '../../domain/market';
import {
  createOptionalField,
  CurrencyCodeSchema,
  NonNegativeDecimalSchema,
  PositiveDecimalSchema,
  TextSchema,
} from './fields';
import { MarginBandsSchema } from './margin-bands';
import { ExpirySchema, InstrumentTypeSchema, QUOTE_ENTRIES } from './market-summary';
import { parseBody, parseValidRows, RowsSchema } from './parse-body';

const SIZE_UNITS = { AMOUNT: 'amount', CONTRACTS: 'contracts', SHARES: 'shares' } as const;

const CurrencySchema = v.object({
  code: CurrencyCodeSchema,
  // The adjacent `exchangeRate` field is a stale constant.
  baseExchangeRate: createOptionalField(PositiveDecimalSchema),
  isDefault: v.fallback(v.boolean(), false),
});

const PremiumSchema = v.pipe(
  v.object({ value: NonNegativeDecimalSchema, unit: v.picklist(['POINTS', 'PERCENTAGE']) }),
  v.transform(({ value, unit }): MarketDetails['guaranteedStopPremium'] => ({
    value,
    unit: unit === 'POINTS' ? 'points' : 'percent',
  })),
);

const MarketSchema = v.object({
  instrument: v.object({
    epic: TextSchema,
    name: createOptionalField(TextSchema),
    type: InstrumentTypeSchema,
    expiry: ExpirySchema,
    lotSize: createOptionalField(PositiveDecimalSchema),
    marketId: createOptionalField(TextSchema),
    country: createOptionalField(TextSchema),
    unit: v.fallback(v.picklist(['AMOUNT', 'CONTRACTS', 'SHARES']), 'CONTRACTS'),
    currencies: v.fallback(RowsSchema, []),
    marginDepositBands: MarginBandsSchema,
    limitedRiskPremium: createOptionalField(PremiumSchema),
  }),
  dealingRules: createOptionalField(
    v.object({ minDealSize: v.object({ value: PositiveDecimalSchema }) }),
  ),
  snapshot: v.object({ ...QUOTE_ENTRIES, scalingFactor: PositiveDecimalSchema }),
});

function createQuotedMarket(row: v.InferOutput<typeof MarketSchema>): QuotedMarket {
  const { instrument, dealingRules, snapshot } = row;
  return {
    details: {
      instrument: {
        epic: instrument.epic,
        name: instrument.name ?? instrument.epic,
        type: instrument.type,
        expiry: instrument.expiry,
        lotSize: instrument.lotSize,
        scalingFactor: snapshot.scalingFactor,
      },
      marketId: instrument.marketId,
      country: instrument.country,
      sizeUnit: SIZE_UNITS[instrument.unit],
      minDealSize: dealingRules?.minDealSize.value ?? null,
      currencies: parseValidRows(CurrencySchema, instrument.currencies),
      marginBands: instrument.marginDepositBands,
      guaranteedStopPremium: instrument.limitedRiskPremium,
    },
    quote: { bid: snapshot.bid, offer: snapshot.offer },
  };
}

const MarketBatchSchema = v.object({ marketDetails: RowsSchema });

/** Omits a malformed entry, whose market then has no details. */
export function parseMarketDetails(body: unknown): QuotedMarket[] {
  const { marketDetails } = parseBody(MarketBatchSchema, body);
  return parseValidRows(MarketSchema, marketDetails).map(createQuotedMarket);
}
