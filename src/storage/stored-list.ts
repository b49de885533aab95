import { dequal } from 'dequal';
import { indexBy } from '../domain/collections';
import { SCHEMA_BY_BROKER_TABLE } from './broker-payloads';
import type { RowChange } from './database';
import { parsePayload } from './payload';
import type { Row, TableName } from './schema';

interface ListEntry {
  previousId: string;
  item: unknown;
}

/**
 * The rows of one table and account. They form a linked list, so that order is preserved while an
 * insertion or a deletion rewrites one other row at most.
 */
export interface StoredList {
  table: TableName;
  accountKey: string;
  items: readonly unknown[];
  entryById: Map<string, ListEntry>;
  /** Set when the rows are unreadable. `items` is then empty, and the next save replaces them. */
  isCorrupt?: true;
}

/** A list that is about to be saved. `getKeys` is called only if `items` changed. */
export interface ListSource extends Omit<StoredList, 'entryById'> {
  getKeys: () => string[];
}

export function createStoredList({ getKeys, ...list }: ListSource): StoredList {
  const entryById = new Map<string, ListEntry>();
  const countByKey = new Map<string, number>();
  let previousId = '';
  getKeys().forEach((key, index) => {
    // Keys can repeat: IG sends identical transactions.
    const occurrence = countByKey.get(key) ?? 0;
    countByKey.set(key, occurrence + 1);
    const id = JSON.stringify([list.accountKey, key, occurrence]);
    entryById.set(id, { previousId, item: list.items[index] });
    previousId = id;
  });
  return { ...list, entryById };
}

function parseLinkedRows(table: TableName, accountKey: string, rows: Row[]): StoredList {
  const rowByPreviousId = indexBy(rows, (row) => row.previous_id);
  const entryById = new Map<string, ListEntry>();
  let previousId = '';
  while (entryById.size < rows.length) {
    const row = rowByPreviousId.get(previousId);
    if (!row || entryById.has(row.id)) {
      throw new Error(`Table "${table}" has no row at index ${entryById.size} of a list`);
    }
    entryById.set(row.id, { previousId, item: parsePayload(table, row.payload) });
    previousId = row.id;
  }
  const items = Array.from(entryById.values(), ({ item }) => item);
  return { table, accountKey, items, entryById };
}

/** Throws for unreadable user data. IG's data can be downloaded again, so it is only marked. */
export function parseStoredList(table: TableName, accountKey: string, rows: Row[]): StoredList {
  try {
    return parseLinkedRows(table, accountKey, rows);
  } catch (error) {
    if (!(table in SCHEMA_BY_BROKER_TABLE)) throw error;
    const entryById = new Map(rows.map(({ id }) => [id, { previousId: '', item: undefined }]));
    return { table, accountKey, items: [], entryById, isCorrupt: true };
  }
}

export function findDeletions(saved: StoredList, next: StoredList | undefined): RowChange[] {
  if (saved === next) return [];
  return [...saved.entryById.keys()]
    .filter((id) => !next?.entryById.has(id))
    .map((id) => ({ type: 'delete', table: saved.table, id }));
}

export function findWrites(saved: StoredList | undefined, next: StoredList): RowChange[] {
  if (saved === next) return [];
  const changes: RowChange[] = [];
  next.entryById.forEach(({ previousId, item }, id) => {
    const savedEntry = saved?.entryById.get(id);
    if (savedEntry?.previousId === previousId && dequal(savedEntry.item, item)) return;
    const payload = JSON.stringify(item);
    const row = { id, account_key: next.accountKey, previous_id: previousId, payload };
    changes.push({ type: savedEntry ? 'update' : 'create', table: next.table, row });
  });
  return changes;
}
