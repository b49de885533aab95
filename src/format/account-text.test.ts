import { formatAccountDetail } from './account-text';

const ACCOUNT = { accountId: 'ABC12', name: 'Spread Bet 2', type: 'spreadBet', currency: 'GBP' };

test('the detail omits a type that the name contains', () => {
  expect(formatAccountDetail(ACCOUNT)).toBe('ABC12 · GBP');
});

test('the detail of a renamed account starts with its type', () => {
  expect(formatAccountDetail({ ...ACCOUNT, name: 'Long term' })).toBe('Spread bet · ABC12 · GBP');
});
