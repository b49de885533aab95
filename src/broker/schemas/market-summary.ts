import * as v from 'valibot';
import type { Instrument, MarketSearchResult, Quote } from '../../domain/market';
import { createOptionalField, DecimalSchema, PositiveDecimalSchema, TextSchema } from './fields';
import { parseBody, parseValidRows, RowsSchema } from './parse-body';

/** An unknown type is not linear, so its margin and distances are reported as unknown. */
export const InstrumentTypeSchema = v.fallback(TextSchema, 'UNKNOWN');

/** An unknown expiry reads as undated, because a dated contract is shown as free to hold. */
export const ExpirySchema = v.fallback(TextSchema, '-');

export const QUOTE_ENTRIES = {
  bid: createOptionalField(DecimalSchema),
  offer: createOptionalField(DecimalSchema),
};

const SUMMARY_ENTRIES = {
  epic: TextSchema,
  instrumentName: createOptionalField(TextSchema),
  instrumentType: InstrumentTypeSchema,
  expiry: ExpirySchema,
  ...QUOTE_ENTRIES,
};

const SummarySchema = v.object(SUMMARY_ENTRIES);

function createSearchResult(row: v.InferOutput<typeof SummarySchema>): MarketSearchResult {
  return {
    epic: row.epic,
    name: row.instrumentName ?? row.epic,
    type: row.instrumentType,
    expiry: row.expiry,
    quote: { bid: row.bid, offer: row.offer },
  };
}

/** The `market` block of a position, and the `marketData` block of an order. */
export const DealMarketSchema = v.pipe(
  v.object({
    ...SUMMARY_ENTRIES,
    lotSize: createOptionalField(PositiveDecimalSchema),
    scalingFactor: PositiveDecimalSchema,
  }),
  v.transform((row): { instrument: Instrument; quote: Quote } => {
    const { quote, ...identity } = createSearchResult(row);
    const { lotSize, scalingFactor } = row;
    return { instrument: { ...identity, lotSize, scalingFactor }, quote };
  }),
);

const SearchSchema = v.object({ markets: RowsSchema });

export function parseMarketSearch(body: unknown): MarketSearchResult[] {
  const { markets } = parseBody(SearchSchema, body);
  return parseValidRows(SummarySchema, markets).map(createSearchResult);
}
