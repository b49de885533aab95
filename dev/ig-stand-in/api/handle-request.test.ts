import { setUpStandIn } from '../../../test/stand-in/raw-client';
import workedExample from '../cases/worked-example.json';

const context = setUpStandIn();
const FTSE = 'IX.D.FTSE.DAILY.IP';
const HISTORY_PATH = '/history/transactions?from=2026-10-01';

test('serves the positions of a case unchanged', async () => {
  context.controls.loadFixture({ fixture: 'worked-example' });
  const { positions } = await context.client.getBody('/positions', 2);
  expect(positions).toEqual(workedExample.accounts[0].positions);
});

test('refuses a version that it does not serve', async () => {
  expect(await context.client.getBody('/positions', 1)).toEqual({ errorCode: 'invalid.url' });
});

test('a batch omits unknown epics', async () => {
  const { marketDetails } = await context.client.getBody(`/markets?epics=UNKNOWN,${FTSE}`, 2);
  expect(marketDetails.map(({ instrument }) => instrument.epic)).toEqual([FTSE]);
});

test('refuses a batch of 51 epics', async () => {
  const body = await context.client.getBody(`/markets?epics=${Array(51).fill(FTSE)}`, 2);
  expect(body.errorCode).toBe('error.public-api.too-many-epics');
});

test('search returns one row per expiry', async () => {
  const { markets } = await context.client.getBody('/markets?searchTerm=nvidia');
  expect(markets.map(({ expiry }) => expiry)).toEqual(['DFB', 'MAR-27', 'JUN-27']);
});

test('transactions default to the last 600 seconds', async () => {
  context.controls.addTransaction({ instrumentName: 'Bank Deposit', amount: 2500 });
  const { transactions } = await context.client.getBody('/history/transactions', 2);
  expect(transactions.map(({ profitAndLoss }) => profitAndLoss)).toEqual(['£2,500.00']);
});

test('transactions default to 20 rows a page', async () => {
  const { metadata } = await context.client.getBody(HISTORY_PATH, 2);
  expect(metadata).toEqual({ size: 20, pageData: { pageSize: 20, pageNumber: 1, totalPages: 11 } });
});

test('pageSize 0 returns every transaction', async () => {
  const { transactions } = await context.client.getBody(`${HISTORY_PATH}&pageSize=0`, 2);
  expect(transactions).toHaveLength(context.controls.getAccount().transactions.length);
});

test('records a dealing request as refused', async () => {
  await context.client.sendRequest('POST', '/positions/otc', { version: 2, body: {} });
  expect(context.controls.getRequests().at(-1)).toEqual({
    method: 'POST',
    path: '/positions/otc',
    query: {},
    version: 2,
    timeMs: context.timeMs,
    environment: 'live',
    accountId: 'ABC12',
    route: 'dealing',
    status: 403,
  });
});
