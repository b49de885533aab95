import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export const TABLE_NAMES = [
  'app_state',
  'scenarios',
  'accounts',
  'covers',
  'plans',
  'funding_rates',
  'typed_prices',
  'positions',
  'orders',
  'market_details',
  'transactions',
  'notices',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** The columns of every table. */
export interface Row {
  id: string;
  /** Empty in the tables that belong to no account. */
  account_key: string;
  /** The preceding row of the same table and account, or empty for the first. */
  previous_id: string;
  /** The domain object as JSON. */
  payload: string;
}

export const schema = appSchema({
  version: 1,
  tables: TABLE_NAMES.map((name) =>
    tableSchema({
      name,
      columns: [
        { name: 'account_key', type: 'string' },
        { name: 'previous_id', type: 'string' },
        { name: 'payload', type: 'string' },
      ],
    }),
  ),
});

/** Never remove a migration: WatermelonDB resets a database that it cannot migrate. */
export const migrations = schemaMigrations({ migrations: [] });
