import * as v from 'valibot';
import { DecimalSchema, SCHEMA_BY_BROKER_TABLE } from './broker-payloads';
import type { TableName } from './schema';

const ObjectSchema = v.object({});

/**
 * The fields that figures are calculated from. Ranges are not checked, so that a
 * stricter entry rule in a later version cannot make an existing database unreadable.
 */
const SCHEMA_BY_TABLE: Record<TableName, v.GenericSchema> = {
  ...SCHEMA_BY_BROKER_TABLE,
  app_state: v.object({
    settings: v.object({ isAlertEnabled: ObjectSchema, nearCloseOutPercent: DecimalSchema }),
  }),
  scenarios: v.object({
    id: v.string(),
    moves: v.array(v.object({ target: ObjectSchema, movePercent: DecimalSchema })),
  }),
  accounts: v.object({
    thresholds: v.object({ marginCallPercent: DecimalSchema, closeOutPercent: DecimalSchema }),
  }),
  covers: v.object({
    dealId: v.string(),
    amount: DecimalSchema,
    position: ObjectSchema,
    releasedAt: v.nullable(v.number()),
  }),
  plans: v.object({
    id: v.string(),
    amount: DecimalSchema,
    size: DecimalSchema,
    status: v.picklist(['open', 'matched', 'cancelled']),
  }),
  funding_rates: v.object({ epic: v.string(), ratePercent: DecimalSchema }),
  typed_prices: v.object({ dealId: v.string(), price: DecimalSchema }),
};

/** Throws if `payload` is unreadable. The error names `table` and quotes no stored value. */
export function parsePayload(table: TableName, payload: string): unknown {
  let item: unknown;
  try {
    item = JSON.parse(payload);
  } catch {
    throw new Error(`Table "${table}" has a payload that is not JSON`);
  }
  if (!v.is(SCHEMA_BY_TABLE[table], item)) {
    throw new Error(`Table "${table}" has a payload with a missing or invalid field`);
  }
  return item;
}
