import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDatabasePath, createFileRepository } from '../../test/builders/database';
import { migrations, schema } from './schema';

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures');

// The offset of `user_version` in the header of an SQLite file.
const USER_VERSION_OFFSET = 60;

const versions = Array.from({ length: schema.version }, (_, index) => index + 1);

it('has migrations from version 1 to the current version', () => {
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: schema.version });
});

describe.each(versions)('database version %i', (version) => {
  const fixturePath = join(FIXTURE_DIRECTORY, `database-v${version}`);

  it('has a fixture that was written by that version', () => {
    expect(readFileSync(`${fixturePath}.db`).readUInt32BE(USER_VERSION_OFFSET)).toBe(version);
  });

  it('opens with all of its data', async () => {
    const path = createDatabasePath();
    copyFileSync(`${fixturePath}.db`, path);
    const expected = JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));

    expect(await createFileRepository(path).load()).toEqual(expected);
  });
});
