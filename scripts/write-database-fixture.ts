import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { StoredData } from '../src/domain/stored-data';
import { createRepository } from '../src/storage/repository';
import { schema } from '../src/storage/schema';
import { createSqliteAdapter } from '../src/storage/sqlite-adapter';

/** Saves `database-vN.json` as `database-vN.db`, where N is the current schema version. */
async function writeDatabaseFixture(): Promise<void> {
  const basePath = resolve(__dirname, `../test/fixtures/database-v${schema.version}`);
  const databasePath = `${basePath}.db`;
  if (existsSync(databasePath)) {
    throw new Error(`${databasePath} exists. Delete it first if its version is unreleased.`);
  }
  const data = JSON.parse(readFileSync(`${basePath}.json`, 'utf8')) as StoredData;
  const repository = createRepository(() => createSqliteAdapter(databasePath));
  await repository.load();
  await repository.save(data);
  console.log(`Wrote ${databasePath}`);
}

void writeDatabaseFixture();
