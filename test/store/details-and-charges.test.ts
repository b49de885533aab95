import { generateFixture } from '../../dev/ig-stand-in/fixtures/generate-fixture';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { NOW } from '../builders/domain';
import { connectStore, launchConnectedStore, launchStore } from '../harness/launch-store';
import {
  getSelectedData,
  getState,
  listRequests,
  resumeAfter,
  runForSeconds,
  switchAndSync,
} from '../harness/store-helpers';
import { createTestEnvironment } from '../harness/test-environment';

const NEW_EPIC = 'IX.D.DOW.DAILY.IP';

const listBatches = (ig) =>
  listRequests(ig, 'marketDetails').map((request) => request.query.epics.split(','));
const listPageNumbers = (ig) =>
  listRequests(ig, 'transactions').map((request) => request.query.pageNumber);
const isMarginKnown = (app, dealId) =>
  getState(app).summary.positionByDealId.get(dealId).valuation.margin.isKnown;

describe('market details', () => {
  test('come in batches of 50', async () => {
    const fixture = generateFixture({ positionCount: 60, marketCount: 60, timeMs: NOW });

    const { ig } = await launchConnectedStore({ fixture });

    expect(listBatches(ig).map((batch) => batch.length)).toEqual([50, 10]);
  });

  test('come at once for a new market alone', async () => {
    const { app, ig } = await launchConnectedStore({ fixture: 'default' });
    ig.openPosition({ epic: NEW_EPIC, direction: 'BUY', size: 0.1 });
    ig.clearRequests();

    await refreshAccount(app);

    expect(listBatches(ig)).toEqual([[NEW_EPIC]]);
  });

  test('come again for a market that was closed and is held again', async () => {
    const { app, ig } = await launchConnectedStore();
    ig.closePosition({ dealId: 'POSITION2' });
    await refreshAccount(app);
    ig.reopenPosition({ dealId: 'POSITION2' });

    await refreshAccount(app);

    expect(isMarginKnown(app, 'POSITION2')).toBe(true);
  });

  test('come every 10 minutes', async () => {
    const store = await launchConnectedStore();

    await runForSeconds(store, 25 * 60);

    const minutes = listRequests(store.ig, 'marketDetails').map(
      (request) => (request.timeMs - NOW) / MINUTE_MS,
    );
    expect(minutes.map(Math.floor)).toEqual([0, 10, 20]);
  });

  test('are requested again by the next sync after a failure', async () => {
    const { app, ig } = await launchConnectedStore({ fixture: 'default' });
    const dealId = ig.openPosition({ epic: NEW_EPIC, direction: 'BUY', size: 0.1 });
    ig.injectFault({ name: 'bad-gateway', route: 'marketDetails', requestCount: 1 });
    await refreshAccount(app);

    await refreshAccount(app);

    expect(isMarginKnown(app, dealId)).toBe(true);
  });
});

describe('market details that keep failing', () => {
  async function launchWithFailingDetails(name, accountId = 'ABC12') {
    const store = await launchConnectedStore({ fixture: 'default' });
    await switchAndSync(store.app, accountId);
    store.ig.injectFault({ name, route: 'marketDetails' });
    return store;
  }

  const listRateSources = (app) =>
    getState(app).summary.valuation.positions.map(({ terms }) => terms.exchangeRate.value.source);

  test('are requested every 10 minutes once the retries have backed off', async () => {
    const store = await launchWithFailingDetails('bad-gateway');
    await runForSeconds(store, 30 * 60);
    store.ig.clearRequests();

    await runForSeconds(store, 20 * 60);

    expect(listBatches(store.ig)).toHaveLength(2);
  });

  test.each([
    ['bad-gateway', DAY_MS - 1, true],
    ['bad-gateway', DAY_MS, false],
    ['epic-not-found', DAY_MS, false],
  ])('with %s for %i ms leave margin.isKnown %s', async (name, durationMs, expected) => {
    const store = await launchWithFailingDetails(name);

    await resumeAfter(store, durationMs);

    expect(isMarginKnown(store.app, 'POSITION1')).toBe(expected);
  });

  test('replace the exchange rate from IG with the bundled one after a day', async () => {
    const store = await launchWithFailingDetails('bad-gateway', 'CFD34');

    await resumeAfter(store, DAY_MS);

    expect(new Set(listRateSources(store.app))).toEqual(new Set(['accountCurrency', 'bundled']));
  });
});

describe('transactions', () => {
  const fixture = generateFixture({
    positionCount: 2,
    marketCount: 2,
    transactionCount: 1200,
    timeMs: NOW,
  });

  test('are stored from every page', async () => {
    const { app } = await launchConnectedStore({ fixture });

    expect(getSelectedData(app).transactions).toHaveLength(1200);
  });

  test.each([
    [HOUR_MS - 1000, 0],
    [HOUR_MS, 1],
  ])('after %i ms are requested %i times', async (durationMs, requestCount) => {
    const store = await launchConnectedStore();
    store.ig.clearRequests();

    await resumeAfter(store, durationMs);

    expect(listPageNumbers(store.ig)).toHaveLength(requestCount);
  });

  test('are not requested again by a restart within the hour', async () => {
    const store = await launchConnectedStore();
    store.stop();
    store.ig.clearRequests();

    await launchStore(store);

    expect(listPageNumbers(store.ig)).toEqual([]);
  });

  test('are not duplicated by the next download', async () => {
    const store = await launchConnectedStore({ fixture });

    await resumeAfter(store, HOUR_MS);

    expect(getSelectedData(store.app).transactions).toHaveLength(1200);
  });

  async function launchPausedAfterFirstPage() {
    const environment = await createTestEnvironment({ fixture });
    const store = { ...environment, ...(await launchStore(environment)) };
    // The connect and the figures take 6 requests, which leaves one page.
    store.ig.setAllowance({ requestsPerMinute: 7 });
    await connectStore(store.app);
    store.ig.setAllowance({ requestsPerMinute: null });
    return store;
  }

  test('are stored once each when one is posted between two pages', async () => {
    const store = await launchPausedAfterFirstPage();
    store.ig.addTransaction({ instrumentName: 'Bank Deposit', amount: 100, timeMs: NOW + 1000 });

    await runForSeconds(store, 7 * 60);

    const { transactions } = getSelectedData(store.app);
    const distinctRows = new Set(transactions.map((row) => JSON.stringify(row)));
    expect([transactions.length, distinctRows.size]).toEqual([1201, 1201]);
  });

  test('keep identical rows on both sides of a page boundary', async () => {
    const [account] = fixture.accounts;
    const transactions = Array(501).fill(account.transactions[0]);

    const { app } = await launchConnectedStore({
      fixture: { accounts: [{ ...account, transactions }] },
    });

    expect(getSelectedData(app).transactions).toHaveLength(501);
  });

  test('resume at the refused page after a pause', async () => {
    const store = await launchPausedAfterFirstPage();

    await runForSeconds(store, 60);

    expect(listPageNumbers(store.ig)).toEqual(['1', '2', '2', '3']);
    expect(getSelectedData(store.app).transactions).toHaveLength(1200);
  });
});
