import { statSync } from 'node:fs';
import fc from 'fast-check';
import {
  createDatabasePath,
  createFileRepository,
  createSavedDatabase,
} from '../../test/builders/database';
import { buildCover, buildPosition, buildSnapshot, NOW } from '../../test/builders/domain';
import { ACCOUNT_KEY, buildStoredData, updateAccountData } from '../../test/builders/stored-data';
import fullData from '../../test/fixtures/database-v1.json';
import { EMPTY_STORED_DATA } from '../domain/stored-data';

const [transaction] = fullData.accounts[ACCOUNT_KEY].transactions;

const buildPositions = (count, firstNumber = 0) =>
  Array.from({ length: count }, (_, index) =>
    buildPosition({ dealId: `DEAL${firstNumber + index}` }),
  );

/** Returns each row that a save of `after` over `before` writes, as "operation table". */
async function getWrittenRows(before, after) {
  const { adapter, repository } = await createSavedDatabase(before);
  const batch = jest.spyOn(adapter, 'batch');
  await repository.save(after);
  return batch.mock.calls.flatMap(([operations]) =>
    operations.map(([type, table]) => `${type} ${table}`),
  );
}

describe('load', () => {
  it('returns empty data for a new database', async () => {
    expect(await createFileRepository(createDatabasePath()).load()).toEqual(EMPTY_STORED_DATA);
  });

  it('returns every kind of record after a restart', async () => {
    const { path } = await createSavedDatabase(fullData);

    expect(await createFileRepository(path).load()).toEqual(fullData);
  });

  it('returns empty data after everything is erased', async () => {
    const { path, repository } = await createSavedDatabase(fullData);

    await repository.save(EMPTY_STORED_DATA);

    expect(await createFileRepository(path).load()).toEqual(EMPTY_STORED_DATA);
  });

  it('returns the last saved list, in order, for any ids and repeats', async () => {
    const { repository } = await createSavedDatabase(EMPTY_STORED_DATA);
    const dealIdArbitrary = fc.oneof(
      fc.constantFrom('', 'A', 'a', '1', '01', `'";--`, '\0', '\ud800', '__proto__'),
      fc.string({ unit: 'binary' }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(dealIdArbitrary), async (dealIds) => {
        const data = buildStoredData({ covers: dealIds.map((dealId) => buildCover({ dealId })) });
        await repository.save(data);
        expect(await repository.load()).toEqual(data);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('save', () => {
  it('writes nothing for equal data', async () => {
    expect(await getWrittenRows(fullData, JSON.parse(JSON.stringify(fullData)))).toEqual([]);
  });

  it('writes only the account row when a sync changes only syncedAt', async () => {
    const buildSyncedData = (syncedAt) =>
      buildStoredData({ snapshot: buildSnapshot({ positions: buildPositions(20) }), syncedAt });

    expect(await getWrittenRows(buildSyncedData(NOW), buildSyncedData(NOW + 1))).toEqual([
      'update accounts',
    ]);
  });

  it('writes two rows when one position of 2,000 closes', async () => {
    const positions = buildPositions(2000);
    const before = buildStoredData({ snapshot: buildSnapshot({ positions }) });
    const after = buildStoredData({ snapshot: buildSnapshot({ positions: positions.slice(1) }) });

    expect(await getWrittenRows(before, after)).toEqual([
      'destroyPermanently positions',
      'update positions',
    ]);
  });

  it('writes two rows when one transaction is added to 5,000', async () => {
    const transactions = Array.from({ length: 5001 }, (_, index) => ({
      ...transaction,
      occurredAt: NOW - index,
    }));
    const before = buildStoredData({ transactions: transactions.slice(1) });

    expect(await getWrittenRows(before, buildStoredData({ transactions }))).toEqual([
      'create transactions',
      'update transactions',
    ]);
  });

  it('keeps the file size flat while positions open and close', async () => {
    const { path, repository } = await createSavedDatabase(fullData);
    const runSyncs = async (firstNumber, lastNumber) => {
      for (let syncNumber = firstNumber; syncNumber <= lastNumber; syncNumber += 1) {
        const snapshot = buildSnapshot({ positions: buildPositions(10, syncNumber) });
        await repository.save(updateAccountData(fullData, { snapshot }));
      }
    };
    await runSyncs(100, 149);
    const initialSizeBytes = statSync(path).size;

    await runSyncs(150, 299);

    expect(statSync(path).size).toBe(initialSizeBytes);
  });
});
