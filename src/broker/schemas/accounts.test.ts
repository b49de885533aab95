import { buildAccountRow } from '../../../test/builders/ig-responses';
import { parseAccounts } from './accounts';

const parseAccount = (overrides) => parseAccounts({ accounts: [buildAccountRow(overrides)] })[0];

test('maps an account, with deposit as the margin in use', () => {
  expect(parseAccount({})).toEqual({
    account: { accountId: 'BET01', name: 'Spread bet', type: 'spreadBet', currency: 'GBP' },
    funds: { balance: '9000', profitLoss: '-106', marginUsed: '1200.5', available: '7693.5' },
  });
});

test.each([{ accountType: 'PHYSICAL' }, { status: 'DISABLED' }, { currency: 'ZZZ' }])(
  'omits an account with %j',
  (overrides) => {
    expect(parseAccount(overrides)).toBeUndefined();
  },
);

test('keeps an account that is suspended from dealing', () => {
  expect(parseAccount({ status: 'SUSPENDED_FROM_DEALING' }).account.accountId).toBe('BET01');
});

test.each([
  null,
  { balance: 9000, deposit: null, profitLoss: 0, available: 9000 },
  { balance: 1e300, deposit: 0, profitLoss: 0, available: 9000 },
])('has no funds for the balance %j', (balance) => {
  expect(parseAccount({ balance }).funds).toBeNull();
});
