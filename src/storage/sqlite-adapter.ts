import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { migrations, schema } from './schema';

/** Depends on the WatermelonDB patch, without which a newer or corrupt file is deleted. */
export function createSqliteAdapter(dbName: string): SQLiteAdapter {
  return new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
}
