import { buildFunds, buildValuation } from '../../../test/builders/domain';
import { createMoney } from '../money';
import { splitEquity } from './equity-split';
import { calculateFreeFunds } from './free-funds';

/** Splits an account with a margin of 500 and a cover on a position whose margin is unknown. */
function splitAccount({ balance, cover }) {
  const valuation = buildValuation({ funds: buildFunds({ balance, marginUsed: 500 }) });
  const amount = createMoney(cover, 'GBP');
  return splitEquity(
    calculateFreeFunds(valuation, [{ effectiveAmount: amount, amountAboveMargin: amount }]),
  );
}

test('without a shortfall the segments add up to the equity', () => {
  expect(splitAccount({ balance: 5000, cover: 1000 })).toEqual({
    cover: 1000,
    margin: 500,
    free: 3500,
    shortfall: 0,
  });
});

test('a shortfall replaces cover first', () => {
  expect(splitAccount({ balance: 1200, cover: 1000 })).toEqual({
    cover: 700,
    margin: 500,
    free: 0,
    shortfall: 300,
  });
});

test('a shortfall above the cover replaces margin too', () => {
  expect(splitAccount({ balance: 400, cover: 1000 })).toEqual({
    cover: 0,
    margin: 400,
    free: 0,
    shortfall: 1100,
  });
});

test('negative equity leaves only the shortfall', () => {
  expect(splitAccount({ balance: -100, cover: 1000 })).toEqual({
    cover: 0,
    margin: 0,
    free: 0,
    shortfall: 1600,
  });
});
