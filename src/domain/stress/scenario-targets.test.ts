import { buildPosition } from '../../../test/builders/domain';
import { buildMarket, buildStressInput } from '../../../test/builders/risk';
import { listStressMarkets } from './market-stress';
import { listMoveTargets } from './scenario-targets';

function listCurrencies(marketId) {
  const details = buildMarket(marketId, { type: 'CURRENCIES' });
  const positions = [buildPosition({ instrument: details.instrument })];
  const { model } = buildStressInput({ positions, marketDetails: [details] });
  return listMoveTargets(listStressMarkets(model)).flatMap(({ currency }) => currency ?? []);
}

test('the currencies of a held pair are listed first', () => {
  expect(listCurrencies('USDZAR').slice(0, 3)).toEqual(['USD', 'ZAR', 'GBP']);
});

test('a currency that a backup would refuse is not listed', () => {
  expect(listCurrencies('USDCNH')).not.toContain('CNH');
});
