import { waitUntil } from '../../../test/harness/wait-until';
import { setUpStandIn } from '../../../test/stand-in/raw-client';

const context = setUpStandIn();
const epic = 'IX.D.FTSE.DAILY.IP';
// POSITION1 is a £4 buy of the FTSE 100 at 9862, with a bid of 10000 and 5% margin.
const dealId = 'POSITION1';
const INITIAL_BALANCE = {
  balance: 16000,
  deposit: 5286.3,
  profitLoss: 740.54,
  available: 11454.24,
};

const getBalance = (target = {}) => context.controls.getAccount(target).account.balance;

const postControl = (name, input) =>
  fetch(`${context.standIn.url}/control/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });

test('a price fall lowers P/L and margin', () => {
  context.controls.movePrice({ epic, percent: -1 });
  expect(getBalance()).toEqual({
    balance: 16000,
    deposit: 5266.3,
    profitLoss: 340.54,
    available: 11074.24,
  });
});

test('a withheld price leaves the balance unchanged', () => {
  context.controls.setPrice({ epic, level: null });
  expect(getBalance()).toEqual(INITIAL_BALANCE);
});

test('a partial close realises its share of the P/L', () => {
  context.controls.closePosition({ dealId, size: 1 });
  expect(getBalance()).toEqual({
    balance: 16138,
    deposit: 4786.3,
    profitLoss: 602.54,
    available: 11954.24,
  });
});

test('reopening a closed position restores the balance', () => {
  context.controls.closePosition({ dealId });
  context.controls.reopenPosition({ dealId });
  expect(getBalance()).toEqual(INITIAL_BALANCE);
});

test('a roll opens the same size in the next contract', () => {
  const newDealId = context.controls.rollPosition({ dealId, expiry: 'SEP-27' });
  expect(context.controls.getAccount().positions.at(-1)).toMatchObject({
    position: { dealId: newDealId, size: 4, direction: 'BUY' },
    market: { instrumentName: 'FTSE 100', expiry: 'SEP-27' },
  });
});

test('new margin tiers change the deposit', () => {
  context.controls.setMarginTiers({
    epic,
    tiers: [
      { max: 2, margin: 5 },
      { max: null, margin: 10 },
    ],
  });
  expect(getBalance().deposit).toBe(6286.3);
});

test('a control limited to demo leaves live unchanged', () => {
  context.controls.setBalance({ environment: 'demo', balance: 1 });
  expect([getBalance().balance, getBalance({ environment: 'demo' }).balance]).toEqual([16000, 1]);
});

test('reset restores the initial fixture', () => {
  context.controls.loadFixture({ fixture: 'yen' });
  context.controls.reset();
  expect(getBalance()).toEqual(INITIAL_BALANCE);
});

test('a held response has the state at the time of its request', async () => {
  context.controls.holdResponses({ route: 'positions' });
  const pendingBody = context.client.getBody('/positions', 2);
  await waitUntil(() => context.controls.getHeldResponseCount() > 0);
  context.controls.closePosition({ dealId });
  context.controls.releaseResponses();
  expect((await pendingBody).positions).toHaveLength(6);
});

test('an unknown dealId throws an error that names it', () => {
  expect(() => context.controls.closePosition({ dealId: 'MISSING' })).toThrow('dealId "MISSING"');
});

test('a control runs over HTTP', async () => {
  await postControl('setBalance', { balance: 500 });
  expect(getBalance().balance).toBe(500);
});

test('invalid HTTP input returns an error that names the field', async () => {
  const response = await postControl('movePrice', { epic, percent: 'ten' });
  expect((await response.json()).error).toContain('percent');
});
