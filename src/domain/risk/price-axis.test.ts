import { buildPosition } from '../../../test/builders/domain';
import { buildRisk } from '../../../test/builders/risk';
import { createMoney } from '../money';
import { listPriceLevels } from './price-axis';

function listLevels(account, cover = null) {
  const { model, positions } = buildRisk(account);
  return listPriceLevels(model.valuation.positions[0], positions[0], cover);
}

describe('listPriceLevels', () => {
  test('orders the levels of a buy by price, with their points from now', () => {
    const positions = [buildPosition({ stopLevel: '9400', limitLevel: '10800' })];
    const levels = listLevels({ positions }, createMoney(1000, 'GBP'));
    expect(levels.map(({ kind, points }) => [kind, points])).toEqual([
      ['closeOut', -1750],
      ['marginCall', -1500],
      ['coverEnd', -1000],
      ['stop', -600],
      ['now', 0],
      ['takeProfit', 800],
    ]);
  });

  test('puts the thresholds of a sell above the current price', () => {
    const levels = listLevels({ positions: [buildPosition({ direction: 'sell' })] });
    expect(levels.map(({ kind }) => kind)).toEqual(['now', 'marginCall', 'closeOut']);
  });

  test('omits thresholds that are never reached', () => {
    expect(listLevels({ equity: 50000 }).map(({ kind }) => kind)).toEqual(['now']);
  });
});
