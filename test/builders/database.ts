import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { createRepository } from '../../src/storage/repository';
import { createSqliteAdapter } from '../../src/storage/sqlite-adapter';

const temporaryDirectories = [];

afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'repository-'));
  temporaryDirectories.push(directory);
  return join(directory, 'test.db');
}

export function createFileRepository(path) {
  return createRepository(() => createSqliteAdapter(path));
}

/** Saves `data` to a new file. */
export async function createSavedDatabase(data) {
  const path = createDatabasePath();
  const adapter = createSqliteAdapter(path);
  const repository = createRepository(() => adapter);
  await repository.load();
  await repository.save(data);
  return { path, adapter, repository };
}

/** Changes the file through a second connection. */
export function executeSql(path, sql) {
  const database = new SqliteDatabase(path);
  database.exec(sql);
  database.close();
}
