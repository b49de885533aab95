import { disconnectBroker } from '../../src/state/connection';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { connectStore, launchConnectedStore, setCovers } from '../harness/launch-store';
import { getState } from '../harness/store-helpers';
import workedExample from '../../dev/ig-stand-in/cases/worked-example.json';

const [account] = workedExample.accounts;
const [FTSE, US_500, GOLD] = account.positions.map((row) => ({
  ...row,
  position: { ...row.position, dealId: 'SHARED' },
}));

const buildFixture = (positions) => ({ accounts: [{ ...account, positions }] });

async function syncRows({ app, ig }, rows) {
  ig.loadFixture({ fixture: buildFixture(rows) });
  await refreshAccount(app);
}

const getEpic = ({ valuation }) => valuation.position.instrument.epic;
const listPositions = ({ app }) => getState(app).summary.positions;
const listCoveredEpics = (store) =>
  listPositions(store)
    .filter(({ cover }) => cover)
    .map(getEpic);

/** Connects with `rows`, which all have one deal id, and covers the FTSE position. */
async function launchWithCoveredFtse(rows) {
  const store = await launchConnectedStore({ fixture: buildFixture(rows) });
  const { dealId } = listPositions(store).find(
    (position) => getEpic(position) === FTSE.market.epic,
  );
  await setCovers(store.app, { [dealId]: 4000 });
  return store;
}

describe.each([
  ['while its position was alone', [FTSE]],
  ['while its position shared the id', [FTSE, US_500]],
])('a cover that was set %s', (_name, initialRows) => {
  async function launchWithSharedId() {
    const store = await launchWithCoveredFtse(initialRows);
    await syncRows(store, [US_500, FTSE]);
    return store;
  }

  test('stays with it while the id is shared', async () => {
    expect(listCoveredEpics(await launchWithSharedId())).toEqual([FTSE.market.epic]);
  });

  test('stays with it when the other position closes', async () => {
    const store = await launchWithSharedId();

    await syncRows(store, [FTSE]);

    expect(listCoveredEpics(store)).toEqual([FTSE.market.epic]);
  });

  test('stays with it while a row with the id is unreadable', async () => {
    const store = await launchWithSharedId();

    await syncRows(store, [FTSE, { ...US_500, position: { ...US_500.position, size: 'n/a' } }]);

    expect(listCoveredEpics(store)).toEqual([FTSE.market.epic]);
  });

  test.each([
    ['the remaining position', US_500],
    ['a new position', GOLD],
  ])('does not move to %s when its own closes', async (_position, row) => {
    const store = await launchWithSharedId();

    await syncRows(store, [row]);

    expect(listCoveredEpics(store)).toEqual([]);
  });

  test('does not move when its position closes during a disconnect', async () => {
    const store = await launchWithSharedId();
    await disconnectBroker(store.app);
    store.ig.loadFixture({ fixture: buildFixture([US_500]) });

    await connectStore(store.app);

    expect(listCoveredEpics(store)).toEqual([]);
  });
});
