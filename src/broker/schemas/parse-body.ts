import * as v from 'valibot';
import { BrokerError } from '../../domain/broker-error';

/** A list whose rows are validated separately, so that one invalid row does not fail the rest. */
export const RowsSchema = v.array(v.unknown());

export function parseBody<Schema extends v.GenericSchema>(
  schema: Schema,
  body: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, body, { abortEarly: true });
  // valibot's issues reference the body, so they are never attached to the error.
  if (!result.success) throw new BrokerError('invalidResponse');
  return result.output;
}

/** Returns null when `row` is invalid. */
export function parseRow<T>(schema: v.GenericSchema<unknown, T>, row: unknown): T | null {
  const result = v.safeParse(schema, row, { abortEarly: true });
  return result.success ? result.output : null;
}

export function parseValidRows<T>(schema: v.GenericSchema<unknown, T>, rows: unknown[]): T[] {
  return rows.map((row) => parseRow(schema, row)).filter((value) => value !== null);
}
