import workedExample from '../../dev/ig-stand-in/cases/worked-example.json';
import { serializeMoney, serializeMoneyFigure } from '../../test/builders/domain';
import { getKnownValues } from '../domain/figure';
import { sumMoney } from '../domain/money';
import { valueAccount } from '../domain/valuation/account-valuation';
import { bundledFxRates } from '../fx/bundled-fx-rates';
import { EXAMPLE_SNAPSHOT } from './example-account';

const valuation = valueAccount(EXAMPLE_SNAPSHOT, [], bundledFxRates);

const findPosition = (dealId) =>
  valuation.positions.find(({ position }) => position.dealId === dealId);

function sumPositions(key) {
  const amounts = getKnownValues(valuation.positions.map((position) => position[key]));
  return serializeMoney(sumMoney(amounts, 'GBP'));
}

test('the running profit is the total of the positions', () => {
  expect(serializeMoney(valuation.profitLoss)).toBe(sumPositions('profitLoss'));
});

test('the margin in use is the total of the positions', () => {
  expect(serializeMoney(valuation.marginUsed)).toBe(sumPositions('margin'));
});

test.each(Object.entries(workedExample.expected.positions))(
  '%s has the figures of the worked-example case',
  (dealId, expected) => {
    const { notional, profitLoss, margin } = findPosition(dealId);
    expect([notional, profitLoss, margin].map(serializeMoneyFigure)).toEqual([
      expected.notional,
      expected.profitLoss,
      expected.margin,
    ]);
  },
);

test('the foreign-currency position uses the bundled rate', () => {
  expect(findPosition('POSITION7').terms.exchangeRate.value.source).toBe('bundled');
});
