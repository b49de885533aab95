import {
  buildInstrument,
  buildMarketDetails,
  buildOrder,
  buildPosition,
  serializeMoney,
  serializeMoneyFigure,
} from '../../../test/builders/domain';
import { buildMarket, buildStressInput } from '../../../test/builders/risk';
import { calculateMarginCurve } from './margin-curve';
import { evaluateMarketStress, listStressMarkets, prepareMarketStress } from './market-stress';
import { extendRange } from './move-range';
import { calculateMovedPrice, convertPercentToPoints, convertPointsToPercent } from '../risk/move';

function prepareFtseStress(account = {}, options = {}) {
  const input = buildStressInput(account, options);
  return prepareMarketStress(input, input.model.marketByKey.get('FT100'));
}

function stressFtse(movePercent, account = {}, options = {}) {
  return evaluateMarketStress(prepareFtseStress(account, options), movePercent);
}

const listDealIds = (rows) => rows.map(({ dealId }) => dealId);
const gold = buildMarket('GC');
const twoMarkets = {
  positions: [
    buildPosition({ dealId: 'GOLD', instrument: gold.instrument, size: '2' }),
    buildPosition(),
  ],
  marketDetails: [buildMarketDetails(), gold],
  marginUsed: 1500,
};

describe('projected account', () => {
  test('keeps its margin in a fall', () => {
    expect(stressFtse(-10)).toMatchObject({
      unrounded: { equity: 1000, margin: 500 },
      marginLevelPercent: 200,
    });
  });

  test('needs more margin in a rise', () => {
    expect(serializeMoney(stressFtse(10).margin)).toBe('550.00');
  });

  test.each([
    [-14.99, 'fine'],
    [-15, 'marginCall'],
    [-17.5, 'closeOut'],
  ])('after a move of %d%% is %s', (movePercent, expectedState) => {
    expect(stressFtse(movePercent).state).toBe(expectedState);
  });

  test('gives the deposit that restores the margin-call level', () => {
    expect(serializeMoney(stressFtse(-16).depositNeeded)).toBe('100.00');
  });

  test('cannot fall below a price of zero', () => {
    expect(serializeMoney(stressFtse(-150).equity)).toBe('-8000.00');
  });

  test('lists the other markets as unmoved', () => {
    expect(stressFtse(-10, twoMarkets).unmovedMarkets.map(({ key }) => key)).toEqual(['GC']);
  });
});

describe('exits and orders', () => {
  const withStop = { positions: [buildPosition({ stopLevel: '9000' })] };
  const withGuaranteedStop = {
    positions: [buildPosition({ stopLevel: '9000', isStopGuaranteed: true })],
    marginUsed: 1001,
    equity: 1800,
  };

  test('ignores an ordinary stop by default', () => {
    expect(stressFtse(-20, withStop).fills).toEqual([]);
  });

  test('fills a stop that holds exactly at its level', () => {
    expect(stressFtse(-10, withStop, { shouldFillStops: true })).toMatchObject({
      fills: [{ dealId: 'POSITION1', marketName: 'FTSE 100', kind: 'stop', level: 9000 }],
      marginLevelPercent: null,
    });
  });

  test('pays the premium of a guaranteed stop', () => {
    expect(serializeMoney(stressFtse(-50, withGuaranteedStop).equity)).toBe('799.00');
  });

  test('reports a margin call that an exit later ends', () => {
    const result = stressFtse(-50, withGuaranteedStop);
    expect([result.state, serializeMoney(result.depositNeeded)]).toEqual(['marginCall', '201.00']);
  });

  test('opens an order at its level and adds its margin', () => {
    expect(stressFtse(-20, { orders: [buildOrder()] }).unrounded).toEqual({
      equity: -1000,
      margin: 950,
    });
  });

  test('grows the margin of an order with a rise above its level', () => {
    const orders = [buildOrder({ level: '11000' })];
    expect(serializeMoney(stressFtse(21, { orders }).margin)).toBe('1210.00');
  });

  test('opens no order when orders are switched off', () => {
    expect(stressFtse(-20, { orders: [buildOrder()] }, { shouldFillOrders: false }).fills).toEqual(
      [],
    );
  });
});

describe('positions at risk', () => {
  test('are none above the margin-call level', () => {
    expect(stressFtse(-10).positionsAtRisk).toEqual([]);
  });

  test('are all open positions on a margin call, largest loss first', () => {
    expect(listDealIds(stressFtse(-10, twoMarkets).positionsAtRisk)).toEqual(['POSITION1', 'GOLD']);
  });

  test('exclude a position that closed before the margin call', () => {
    const sell = buildPosition({ dealId: 'SELL', direction: 'sell', limitLevel: '9900' });
    const account = { positions: [buildPosition(), sell], marginUsed: 1000 };
    expect(listDealIds(stressFtse(-30, account).positionsAtRisk)).toEqual(['POSITION1']);
  });

  test('include an option on a margin call, with an unknown loss', () => {
    const instrument = buildInstrument({ epic: 'OP.D.FTSE.CALL', type: 'OPT_INDICES' });
    const positions = [buildPosition(), buildPosition({ dealId: 'OPTION', instrument })];
    const [, option] = stressFtse(-20, { positions }).positionsAtRisk;
    expect(serializeMoneyFigure(option.profitLossFromNow)).toBe('notLinear');
  });

  test('include one whose loss from opening exceeds its cover, at any level', () => {
    const account = { positions: [buildPosition({ level: '10200' })] };
    const [position] = stressFtse(-5, account, { covers: { POSITION1: 600 } }).positionsAtRisk;
    expect(position.isCoverExceeded).toBe(true);
    expect(serializeMoneyFigure(position.profitLossFromNow)).toBe('-500.00');
    expect(serializeMoneyFigure(position.profitLossFromOpening)).toBe('-700.00');
  });

  test('exclude one whose loss equals its cover', () => {
    expect(stressFtse(-5, {}, { covers: { POSITION1: 500 } }).positionsAtRisk).toEqual([]);
  });
});

describe('controls', () => {
  test('lists the market with the largest exposure first', () => {
    const markets = listStressMarkets(buildStressInput(twoMarkets).model);
    expect(markets.map(({ key }) => key)).toEqual(['GC', 'FT100']);
  });

  test('includes close-out in the default range', () => {
    const { defaultRange } = prepareFtseStress({ equity: 3050 });
    expect(defaultRange).toEqual({ minPercent: -35, maxPercent: 5, stepPercent: 0.5 });
  });

  test('starts with a rise for a sell', () => {
    const stress = prepareFtseStress({ positions: [buildPosition({ direction: 'sell' })] });
    expect(stress.defaultMovePercent).toBe(10);
  });

  test('extends the range to a typed move', () => {
    const range = extendRange({ minPercent: -35, maxPercent: 5, stepPercent: 0.5 }, 42);
    expect(range).toEqual({ minPercent: -35, maxPercent: 45, stepPercent: 1 });
  });

  test('converts between percent, points and price', () => {
    const market = { instrument: buildInstrument({ scalingFactor: '10000' }), price: 1.25 };
    expect(convertPercentToPoints(market, -10)).toBe(-1250);
    expect(convertPointsToPercent(market, -1250)).toBe(-10);
    expect(calculateMovedPrice(market, -10)).toBe(1.125);
  });
});

describe('calculateMarginCurve', () => {
  const orders = [buildOrder({ level: '9000', quote: { bid: '10000', offer: '10000' } })];
  const stress = prepareFtseStress({ orders, equity: 2900 });
  const curve = calculateMarginCurve(stress, { minPercent: -15, maxPercent: 5, stepPercent: 1 });

  test('has both sides of a jump', () => {
    const points = curve.points.filter(({ movePercent }) => movePercent === -10);
    expect(points.map(({ marginLevelPercent }) => marginLevelPercent)).toEqual([200, 380]);
  });

  test('spans the range', () => {
    expect([curve.points[0].movePercent, curve.points.at(-1).movePercent]).toEqual([-15, 5]);
  });

  test('labels the order that causes a jump', () => {
    expect(curve.events).toMatchObject([{ movePercent: -10, fills: [{ kind: 'order' }] }]);
  });

  test('ends at the level that the slider gives', () => {
    const { marginLevelPercent } = evaluateMarketStress(stress, 5);
    expect(curve.levelRange.maxPercent).toBe(marginLevelPercent);
  });
});
