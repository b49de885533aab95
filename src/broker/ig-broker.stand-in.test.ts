import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { startIgStandIn } from '../../dev/ig-stand-in/server';
import { DAY_MS } from '../domain/time';
import { createIgBroker } from './ig-broker';

const NOW = Date.UTC(2027, 0, 11, 14, 30);
const CFD_ACCOUNT_ID = 'CFD34';

let standIn;
let session;
beforeEach(async () => {
  standIn = await startIgStandIn({ getTime: () => NOW });
  session = await createIgBroker({ baseUrls: standIn.baseUrls }).signIn(STAND_IN_CREDENTIALS.live);
});
afterEach(() => standIn.close());

const getDealIds = ({ deals }) => deals.map(({ dealId }) => dealId);
const getEpics = (markets) => markets.map(({ details }) => details.instrument.epic);
const getServedPositionIds = (target = {}) =>
  standIn.controls.getAccount(target).positions.map(({ position }) => position.dealId);

test('lists the leveraged accounts and omits share dealing', async () => {
  const listings = await session.getAccounts();

  expect(listings.map(({ account }) => account.type)).toEqual(['spreadBet', 'cfd']);
});

test('reads every position of the default account', async () => {
  expect(getDealIds(await session.getPositions())).toEqual(getServedPositionIds());
});

test('reads every order', async () => {
  const { workingOrders } = standIn.controls.getAccount({});

  expect(getDealIds(await session.getOrders())).toEqual(
    workingOrders.map(({ workingOrderData }) => workingOrderData.dealId),
  );
});

test('reads the positions of the selected account after a switch', async () => {
  await session.selectAccount(CFD_ACCOUNT_ID);

  expect(getDealIds(await session.getPositions())).toEqual(
    getServedPositionIds({ accountId: CFD_ACCOUNT_ID }),
  );
});

test('finds a market by name', async () => {
  const results = await session.searchMarkets('ftse');

  expect(results.map(({ epic }) => epic)).toContain('IX.D.FTSE.DAILY.IP');
});

test('omits an epic that IG leaves out of a batch', async () => {
  const markets = await session.getMarkets(['UNKNOWN.EPIC', 'IX.D.FTSE.DAILY.IP']);

  expect(getEpics(markets)).toEqual(['IX.D.FTSE.DAILY.IP']);
});

test('omits an epic that fails its whole batch', async () => {
  standIn.controls.injectFault({ name: 'unknown-epic-fails-batch' });
  const markets = await session.getMarkets(['UNKNOWN.EPIC', 'IX.D.FTSE.DAILY.IP']);

  expect(getEpics(markets)).toEqual(['IX.D.FTSE.DAILY.IP']);
});

test('requests an epic again after a switch to an account that can read it', async () => {
  const epics = ['IX.D.FTSE.DAILY.IP', 'IX.D.FTSE.CFD.IP'];
  standIn.controls.injectFault({ name: 'unknown-epic-fails-batch' });
  await session.getMarkets(epics);
  await session.selectAccount(CFD_ACCOUNT_ID);

  expect(getEpics(await session.getMarkets(epics))).toContain('IX.D.FTSE.CFD.IP');
});

test('reads every transaction', async () => {
  const { transactions } = await session.getTransactionPage(NOW - 365 * DAY_MS, NOW, 1);

  expect(transactions).toHaveLength(standIn.controls.getAccount({}).transactions.length);
});

test('bypasses a caching proxy', async () => {
  standIn.controls.injectFault({ name: 'caching-proxy' });
  await session.getAccounts();
  standIn.controls.setBalance({ balance: 12345 });
  const [{ funds }] = await session.getAccounts();

  expect(funds.balance).toBe('12345');
});

test('reports expired tokens as sessionExpired', async () => {
  standIn.controls.expireTokens({});

  await expect(session.getPositions()).rejects.toMatchObject({ kind: 'sessionExpired' });
});
