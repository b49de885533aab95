import { loadFixture } from './fixtures/load-fixture';
import { calculateTotals } from './valuation';

test.each(['worked-example', 'tiered-margin', 'guaranteed-stop', 'same-market', 'one-short'])(
  'reproduces the deposit and P/L of the %s case',
  (name) => {
    const [account] = loadFixture(name, 0).accounts;
    const { deposit, profitLoss } = account.account.balance;
    expect(calculateTotals(account)).toEqual({
      deposit: expect.closeTo(deposit, 1),
      profitLoss: expect.closeTo(profitLoss, 1),
    });
  },
);
