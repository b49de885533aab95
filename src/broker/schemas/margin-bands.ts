import * as v from 'valibot';
import { groupBy } from '../../domain/collections';
import type { MarginBand } from '../../domain/market';
import { createDecimalSchema, CurrencyCodeSchema, NonNegativeDecimalSchema } from './fields';

const MIN_MARGIN_PERCENT = 0.0001;
const MAX_MARGIN_PERCENT = 1000;

const MarginBandSchema = v.pipe(
  v.object({
    max: v.nullish(NonNegativeDecimalSchema),
    margin: createDecimalSchema(MIN_MARGIN_PERCENT, MAX_MARGIN_PERCENT),
    currency: CurrencyCodeSchema,
  }),
  v.transform(({ max, margin, currency }): MarginBand => ({
    maxSize: max ?? null,
    marginPercent: margin,
    currency,
  })),
);

function groupByCurrency(bands: MarginBand[]): MarginBand[][] {
  return [...groupBy(bands, ({ currency }) => currency).values()];
}

/** A second unbounded band has lost its `max`, and would hide the higher rates above it. */
function hasAtMostOneUnboundedBand(bands: MarginBand[]): boolean {
  return bands.filter(({ maxSize }) => maxSize === null).length <= 1;
}

function compareMaxSize(first: MarginBand, second: MarginBand): number {
  return Number(first.maxSize ?? Infinity) - Number(second.maxSize ?? Infinity);
}

/** One invalid band voids them all, because the remaining bands could understate margin. */
export const MarginBandsSchema = v.fallback(
  v.pipe(
    v.array(MarginBandSchema),
    v.transform(groupByCurrency),
    v.everyItem(hasAtMostOneUnboundedBand),
    v.transform((groups) => groups.flatMap((bands) => bands.sort(compareMaxSize))),
  ),
  () => [],
);
