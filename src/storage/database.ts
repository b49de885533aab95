import { Database, Model, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { TABLE_NAMES, type Row, type TableName } from './schema';

/** The SQLite adapter reports a failed setup through `initializingPromise`. */
export type StorageAdapter = DatabaseAdapter & { initializingPromise?: Promise<void> };

export type RowChange =
  | { type: 'create' | 'update'; table: TableName; row: Row }
  | { type: 'delete'; table: TableName; id: string };

// Errors reach the caller as rejections, and WatermelonDB's log can quote stored values.
logger.silence();

const MODEL_CLASSES = TABLE_NAMES.map(
  (name) =>
    class extends Model {
      static override table = name;
    },
);

export async function openDatabase(createAdapter: () => StorageAdapter): Promise<Database> {
  const adapter = createAdapter();
  await adapter.initializingPromise;
  return new Database({ adapter, modelClasses: MODEL_CLASSES });
}

export async function readRows(database: Database, table: TableName): Promise<Row[]> {
  const query = database.get(table).query();
  const [rows, rowCount] = await Promise.all([query.unsafeFetchRaw(), query.fetchCount()]);
  // The iOS driver ends a result set at a corrupt page without reporting an error.
  if (rows.length !== rowCount) {
    throw new Error(`Table "${table}" returned ${rows.length} of ${rowCount} rows`);
  }
  return rows as Row[];
}

function createBatchOperation(change: RowChange): BatchOperation {
  return change.type === 'delete'
    ? ['destroyPermanently', change.table, change.id]
    : [change.type, change.table, { ...change.row, _status: 'created', _changed: '' }];
}

/**
 * Writes `changes` in one transaction. It uses the adapter because `Database.batch` needs cached
 * `Model` instances, which keep their new values when the transaction fails.
 */
export async function writeChanges(database: Database, changes: RowChange[]): Promise<void> {
  if (changes.length > 0) await database.adapter.batch(changes.map(createBatchOperation));
}
