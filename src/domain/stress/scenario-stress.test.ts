import { buildPosition } from '../../../test/builders/domain';
import { buildMarket, buildStressInput } from '../../../test/builders/risk';
import { findAssetClass, findCurrencyPair } from './asset-class';
import { BUILT_IN_SCENARIOS } from './built-in-scenarios';
import { stressScenario } from './scenario-stress';

const getBuiltIn = (id) => BUILT_IN_SCENARIOS.find((scenario) => scenario.id === id);
const buildPair = (marketId) => buildMarket(marketId, { type: 'CURRENCIES' });
const buildShare = (marketId, country) => buildMarket(marketId, { type: 'SHARES' }, { country });
const moveCurrency = (currency, movePercent) => ({
  target: { kind: 'currency', currency },
  movePercent,
});

function stressMarkets(marketDetails, scenario, positionOverrides = {}) {
  const positions = marketDetails.map(({ instrument }) =>
    buildPosition({ dealId: instrument.epic, instrument, ...positionOverrides }),
  );
  const marginUsed = 500 * positions.length;
  return stressScenario(buildStressInput({ positions, marketDetails, marginUsed }), scenario);
}

function getMovePercents(...parameters) {
  const { movedMarkets } = stressMarkets(...parameters);
  return Object.fromEntries(
    movedMarkets.map(({ market, movePercent }) => [market.key, movePercent]),
  );
}

describe('market classification', () => {
  test.each([
    ['FT100', 'FTSE 100', 'INDICES', 'index'],
    ['BANKS', 'UK Banks', 'SECTORS', 'index'],
    ['VIX', 'Volatility Index', 'INDICES', 'volatilityIndex'],
    ['GOLD-US', 'Gold Fields', 'SHARES', 'share'],
    ['LCO', 'Oil - Brent Crude', 'COMMODITIES', 'commodity'],
    ['FGBL', 'Bund', 'RATES', 'bond'],
    ['GC', 'Spot Gold', 'CURRENCIES', 'preciousMetal'],
    [null, 'Spot Silver (5000oz)', 'CURRENCIES', 'preciousMetal'],
    ['BTCUSD', 'Bitcoin', 'CURRENCIES', 'crypto'],
    ['EURUSD', 'EUR/USD', 'CURRENCIES', null],
  ])('%s, named %s, of type %s is %s', (marketId, name, type, expectedClass) => {
    const details = buildMarket(marketId, { epic: 'EPIC', name, type });
    expect(findAssetClass({ details, instrument: details.instrument })).toBe(expectedClass);
  });

  test.each([
    ['name', { name: 'GBP/USD Mini', epic: 'EPIC' }],
    ['epic', { name: 'Cable', epic: 'CS.D.GBPUSD.TODAY.IP' }],
  ])('recognises a pair without market details by its %s', (_, fields) => {
    const market = { instrument: { ...fields, type: 'CURRENCIES' }, details: null };
    expect(findCurrencyPair(market)).toEqual({ base: 'GBP', quote: 'USD' });
  });
});

describe('saved scenario', () => {
  const indexMove = { target: { kind: 'assetClass', assetClass: 'index' }, movePercent: '-10' };
  const indices = [buildMarket('FT100'), buildMarket('US500')];

  test.each([
    ['-3', { FT100: -3, US500: -10 }],
    ['0', { US500: -10 }],
  ])('overrides the asset class with a market move of %s%%', (movePercent, expectedMoves) => {
    const marketMove = { target: { kind: 'market', marketKey: 'FT100' }, movePercent };
    expect(getMovePercents(indices, { moves: [indexMove, marketMove] })).toEqual(expectedMoves);
  });

  test('lists the markets that it leaves unmoved', () => {
    const { unmovedMarkets } = stressMarkets([...indices, buildMarket('VIX')], {
      moves: [indexMove],
    });
    expect(unmovedMarkets.map(({ key }) => key)).toEqual(['VIX']);
  });

  test('moves a pair with its base currency and inversely to its quote currency', () => {
    const pairs = ['GBPUSD', 'EURGBP', 'USDJPY'].map(buildPair);
    const moves = [moveCurrency('GBP', '-20')];
    expect(getMovePercents(pairs, { moves })).toEqual({ GBPUSD: -20, EURGBP: 25 });
  });

  test('combines the moves of both currencies of a pair', () => {
    const moves = [moveCurrency('GBP', '-10'), moveCurrency('USD', '20')];
    expect(getMovePercents([buildPair('GBPUSD')], { moves })).toEqual({ GBPUSD: -25 });
  });
});

describe('every market 5% against you', () => {
  const scenario = getBuiltIn('every-market-against-5');

  test.each([
    ['buy', -5],
    ['sell', 5],
  ])('moves a %s by %d%%', (direction, expectedPercent) => {
    expect(getMovePercents([buildMarket('GC')], scenario, { direction })).toEqual({
      GC: expectedPercent,
    });
  });

  test('stops just before an exit that would release margin', () => {
    const overrides = { stopLevel: '9700', isStopGuaranteed: true };
    const result = stressMarkets([buildMarket('GC')], scenario, overrides);
    expect(result.fills).toEqual([]);
    expect(result.movedMarkets[0].movePercent).toBeCloseTo(-3, 4);
  });
});

describe('historical scenario', () => {
  test('recognises an index by its name when the market id is unfamiliar', () => {
    const markets = [buildMarket('OTHER', { name: 'Wall Street Cash ($10)' })];
    expect(getMovePercents(markets, getBuiltIn('1987-10-19'))).toEqual({ OTHER: -22.6 });
  });

  test('leaves an index without a reported move unmoved', () => {
    expect(getMovePercents([buildMarket('FT100')], getBuiltIn('2025-04-09'))).toEqual({});
  });

  test('assumes that a share follows its home index', () => {
    const { movedMarkets } = stressMarkets([buildShare('AAPL-US', 'US')], getBuiltIn('2020-03-12'));
    expect(movedMarkets).toMatchObject([{ movePercent: -9.51, isAssumed: true }]);
  });

  test('prefers the reported move of a share to its index', () => {
    const { movedMarkets } = stressMarkets([buildShare('LLOY-UK', 'GB')], getBuiltIn('2016-06-24'));
    expect(movedMarkets).toMatchObject([{ movePercent: -21, isAssumed: false }]);
  });

  test('inverts a pair that was reported the other way round', () => {
    const { EURGBP } = getMovePercents([buildPair('EURGBP')], getBuiltIn('2016-06-24'));
    expect(EURGBP).toBeCloseTo(6.383, 3);
  });

  test('assumes the move of a franc pair that was not reported', () => {
    const { movedMarkets } = stressMarkets([buildPair('CHFJPY')], getBuiltIn('2015-01-15'));
    expect(movedMarkets).toMatchObject([{ movePercent: 39.7, isAssumed: true }]);
  });
});
