import * as v from 'valibot';
import { Decimal } from '../../domain/decimal';

/** Keeps amounts in minor units, and sums of them, within the safe integer range. */
export const MAX_MAGNITUDE = 1e12;

/** Keeps the reciprocal of a size, rate or factor within `MAX_MAGNITUDE`. */
const MIN_POSITIVE_VALUE = 1 / MAX_MAGNITUDE;

export function createDecimalSchema(minValue: number, maxValue: number) {
  return v.pipe(
    v.number(),
    v.minValue(minValue),
    v.maxValue(maxValue),
    v.transform((value) => new Decimal(value).toString()),
  );
}

export const DecimalSchema = createDecimalSchema(-MAX_MAGNITUDE, MAX_MAGNITUDE);
export const NonNegativeDecimalSchema = createDecimalSchema(0, MAX_MAGNITUDE);
export const PositiveDecimalSchema = createDecimalSchema(MIN_POSITIVE_VALUE, MAX_MAGNITUDE);

export const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

export const CurrencyCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

/** IG omits the "Z" of a UTC date, without which `Date.parse` reads local time. */
export const UtcTimestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3})?Z?$/),
  v.transform((text) => Date.parse(text.endsWith('Z') ? text : `${text}Z`)),
  v.finite(),
);

/**
 * Reads an absent, null or invalid value as null. Only for fields where null means "unknown":
 * where it means "none", as for a stop, an invalid value must fail the row.
 */
export function createOptionalField<Schema extends v.GenericSchema>(schema: Schema) {
  return v.fallback(v.nullable(schema), null);
}
