import { readFileSync, writeFileSync } from 'node:fs';
import {
  createFileRepository,
  createSavedDatabase,
  executeSql,
} from '../../test/builders/database';
import { buildCover } from '../../test/builders/domain';
import { ACCOUNT_KEY, updateAccountData } from '../../test/builders/stored-data';
import fullData from '../../test/fixtures/database-v1.json';
import { EMPTY_BROKER_DATA, EMPTY_STORED_DATA } from '../domain/stored-data';

describe('a save that fails in its last row', () => {
  const editedData = updateAccountData(fullData, {
    covers: [buildCover({ amount: '1' })],
    syncedAt: 1,
  });

  async function failSave() {
    const { path, repository } = await createSavedDatabase(fullData);
    executeSql(
      path,
      `create trigger fail before update on accounts begin select raise(abort, 'disk full'); end`,
    );
    await expect(repository.save(editedData)).rejects.toMatchObject({ message: 'disk full' });
    executeSql(path, 'drop trigger fail');
    return { path, repository };
  }

  it('changes nothing on disk', async () => {
    const { path } = await failSave();

    expect(await createFileRepository(path).load()).toEqual(fullData);
  });

  it('is written whole when it is repeated', async () => {
    const { path, repository } = await failSave();

    await repository.save(editedData);

    expect(await createFileRepository(path).load()).toEqual(editedData);
  });
});

const runSql = (sql) => (path) => executeSql(path, sql);

describe.each([
  ['a newer version', runSql('pragma user_version = 999')],
  ['a corrupt header', (path) => writeFileSync(path, readFileSync(path).fill(7, 0, 100))],
  ['a truncated file', (path) => writeFileSync(path, readFileSync(path).subarray(0, 20_000))],
  ['a cover that is not JSON', runSql(`update covers set payload = '{"amount":'`)],
  [
    'a cover with no amount',
    runSql(`update covers set payload = json_remove(payload, '$.amount')`),
  ],
  ['a missing first cover', runSql(`delete from covers where previous_id = ''`)],
  ['a missing account row', runSql('delete from accounts')],
  ['a missing app state row', runSql('delete from app_state')],
])('a database with %s', (_, damageFile) => {
  async function failLoad() {
    const { path } = await createSavedDatabase(fullData);
    const intactBytes = readFileSync(path);
    damageFile(path);
    const damagedBytes = readFileSync(path);
    const repository = createFileRepository(path);
    await expect(repository.load()).rejects.toHaveProperty('message');
    return { path, repository, intactBytes, damagedBytes };
  }

  it('is left untouched by load', async () => {
    const { path, damagedBytes } = await failLoad();

    expect(readFileSync(path).equals(damagedBytes)).toBe(true);
  });

  it('refuses a save', async () => {
    const { repository } = await failLoad();

    await expect(repository.save(EMPTY_STORED_DATA)).rejects.toThrow('requires a successful load');
  });

  it('loads on a retry once the file is repaired', async () => {
    const { path, repository, intactBytes } = await failLoad();

    writeFileSync(path, intactBytes);

    expect(await repository.load()).toEqual(fullData);
  });
});

describe.each([
  ['a position that is not JSON', `update positions set payload = '{"size":'`],
  ['a position with no size', `update positions set payload = json_remove(payload, '$.size')`],
  ['an empty order', `update orders set payload = '{}'`],
  ['empty market details', `update market_details set payload = '{}'`],
  ['a broken transaction list', `update transactions set previous_id = 'absent'`],
  ['a notice that is not JSON', `update notices set payload = ''`],
  ['no funds', `update accounts set payload = json_remove(payload, '$.snapshot.funds')`],
])('an account with %s', (_, sql) => {
  const dataWithoutBrokerData = updateAccountData(fullData, EMPTY_BROKER_DATA);

  async function loadCorruptFile() {
    const { path } = await createSavedDatabase(fullData);
    executeSql(path, `${sql} where account_key = '${ACCOUNT_KEY}'`);
    const repository = createFileRepository(path);
    return { path, repository, data: await repository.load() };
  }

  it('loads with its user data and none of the data from IG', async () => {
    const { data } = await loadCorruptFile();

    expect(data).toEqual(dataWithoutBrokerData);
  });

  it('is repaired by the save of the next sync', async () => {
    const { path, repository } = await loadCorruptFile();

    await repository.save(fullData);

    expect(await createFileRepository(path).load()).toEqual(fullData);
  });
});

it('quotes no stored value in the error for an unreadable row', async () => {
  const { path } = await createSavedDatabase(fullData);
  executeSql(path, `update covers set payload = 'POSITION1 2000'`);

  await expect(createFileRepository(path).load()).rejects.toThrow(
    new Error('Table "covers" has a payload that is not JSON'),
  );
});
