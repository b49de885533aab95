import type { Database } from '@nozbe/watermelondb';
import { groupBy, indexBy } from '../domain/collections';
import type { StoredData } from '../domain/stored-data';
import type { Repository } from '../services';
import { openDatabase, readRows, writeChanges } from './database';
import type { RowChange, StorageAdapter } from './database';
import { TABLE_NAMES } from './schema';
import { createStoredList, findDeletions, findWrites, parseStoredList } from './stored-list';
import { getListId, joinStoredData, splitStoredData, type StoredLists } from './table-mapping';

async function readLists(database: Database): Promise<StoredLists> {
  const listsOfTables = await Promise.all(
    TABLE_NAMES.map(async (table) => {
      const rowsByAccount = groupBy(await readRows(database, table), (row) => row.account_key);
      return Array.from(rowsByAccount, ([key, rows]) => parseStoredList(table, key, rows));
    }),
  );
  return indexBy(listsOfTables.flat(), getListId);
}

/** Reuses each list of `savedLists` whose items are the same array in `data`. */
function createLists(data: StoredData, savedLists: StoredLists): StoredLists {
  const lists = splitStoredData(data).map((source) => {
    const savedList = savedLists.get(getListId(source));
    return savedList?.items === source.items ? savedList : createStoredList(source);
  });
  return indexBy(lists, getListId);
}

function findChanges(savedLists: StoredLists, nextLists: StoredLists): RowChange[] {
  return [
    ...[...savedLists].flatMap(([id, list]) => findDeletions(list, nextLists.get(id))),
    ...[...nextLists].flatMap(([id, list]) => findWrites(savedLists.get(id), list)),
  ];
}

/** The caller must wait for each `save` to settle before it starts the next. */
export function createRepository(createAdapter: () => StorageAdapter): Repository {
  let connection: { database: Database; savedLists: StoredLists } | null = null;

  return {
    async load() {
      const database = connection?.database ?? (await openDatabase(createAdapter));
      // After a failed read, `save` is refused and the next `load` opens the file again.
      connection = null;
      const savedLists = await readLists(database);
      const data = joinStoredData(savedLists);
      connection = { database, savedLists };
      return data;
    },

    async save(data) {
      if (!connection) throw new Error('save() requires a successful load()');
      const { database, savedLists } = connection;
      const nextLists = createLists(data, savedLists);
      await writeChanges(database, findChanges(savedLists, nextLists));
      connection = { database, savedLists: nextLists };
    },
  };
}
