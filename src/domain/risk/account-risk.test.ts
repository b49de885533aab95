import {
  buildInstrument,
  buildMarketDetails,
  buildOrder,
  buildPosition,
} from '../../../test/builders/domain';
import { buildMarket, buildRisk } from '../../../test/builders/risk';

const gold = buildMarket('GC');
const marketDetails = [buildMarketDetails(), gold];
const option = buildPosition({
  dealId: 'OPTION',
  instrument: buildInstrument({ epic: 'OP.D.FTSE.CALL', name: 'FTSE call', type: 'OPT_INDICES' }),
});
const reachable = (percent) => ({ kind: 'reachable', percent });

describe('state', () => {
  test.each([
    [500.01, 'fine'],
    [500, 'marginCall'],
    [250.01, 'marginCall'],
    [250, 'closeOut'],
    [-10, 'closeOut'],
  ])('with equity %d and margin 500 is %s', (equity, expectedState) => {
    expect(buildRisk({ equity }).state).toBe(expectedState);
  });

  test('is on margin call exactly at a threshold that floating point cannot represent', () => {
    const thresholds = { marginCallPercent: '115', closeOutPercent: '50' };
    const risk = buildRisk({ equity: 115, marginUsed: 100 }, thresholds);
    expect([risk.state, risk.distances.marginCall.kind]).toEqual(['marginCall', 'atThreshold']);
  });

  test('has no equity-used figure when equity is not above 0', () => {
    expect(buildRisk({ equity: 0 }).equityUsedPercent).toBeNull();
  });
});

describe('whole-account distance', () => {
  test('is the excess equity as a share of the notional for one buy', () => {
    expect(buildRisk().distances).toEqual({ marginCall: reachable(15), closeOut: reachable(17.5) });
  });

  test('follows edited thresholds', () => {
    const { distances } = buildRisk({}, { marginCallPercent: '200', closeOutPercent: '80' });
    expect(distances).toEqual({ marginCall: reachable(10), closeOut: reachable(16) });
  });

  test('moves each market in the direction that hurts', () => {
    const quote = { bid: '9999', offer: '10000' };
    const sell = buildPosition({
      dealId: 'SELL',
      instrument: gold.instrument,
      direction: 'sell',
      quote,
    });
    const positions = [buildPosition(), sell];
    const risk = buildRisk({ positions, marketDetails, equity: 3050, marginUsed: 1000 });
    expect(risk.distances.marginCall).toEqual(reachable(10));
  });

  test('is 0 for a threshold already passed, and measured for the next one', () => {
    expect(buildRisk({ equity: 400 }).distances).toEqual({
      marginCall: { kind: 'atThreshold' },
      closeOut: reachable(1.5),
    });
  });

  test('does not exist without positions', () => {
    const risk = buildRisk({ positions: [], marginUsed: 0 });
    expect(risk).toMatchObject({
      state: 'fine',
      distances: { closeOut: { kind: 'noMargin' } },
      closestPosition: null,
    });
  });

  test('is unreachable when a fall to zero leaves enough equity', () => {
    expect(buildRisk({ equity: 10501 }).distances.marginCall).toEqual({ kind: 'unreachable' });
  });

  test('is 100% when a fall to zero exactly reaches the threshold', () => {
    expect(buildRisk({ equity: 10500 }).distances.marginCall).toEqual(reachable(100));
  });

  test('is unreachable beyond a rise of 1,000%', () => {
    const positions = [buildPosition({ direction: 'sell' })];
    expect(buildRisk({ positions, equity: 200000 }).distances.closeOut.kind).toBe('unreachable');
  });

  test.each([
    ['an option', { positions: [buildPosition(), option] }],
    ['an unreadable position', { unreadablePositionCount: 1 }],
  ])('is unknown when unreached while %s is left out', (_, snapshot) => {
    expect(buildRisk({ ...snapshot, equity: 50000 }).distances.closeOut).toEqual({
      kind: 'unknown',
      reason: 'positionsLeftOut',
    });
  });
});

describe('exits', () => {
  const sell = buildPosition({
    dealId: 'SELL',
    direction: 'sell',
    limitLevel: '9500',
    quote: { bid: '10000', offer: '10000' },
  });

  test('ignores an ordinary stop', () => {
    const positions = [buildPosition({ stopLevel: '9500' })];
    expect(buildRisk({ positions }).distances.marginCall).toEqual(reachable(15));
  });

  test('cannot reach a threshold beyond a guaranteed stop', () => {
    const positions = [buildPosition({ stopLevel: '9600', isStopGuaranteed: true })];
    expect(buildRisk({ positions }).distances.marginCall.kind).toBe('unreachable');
  });

  test('treats a guaranteed stop with an unknown premium as ordinary', () => {
    const positions = [buildPosition({ stopLevel: '9600', isStopGuaranteed: true })];
    expect(buildRisk({ positions, marketDetails: [] }).distances.marginCall).toEqual(reachable(15));
  });

  test('ignores an exit that the price has already reached', () => {
    const positions = [buildPosition({ stopLevel: '10000', isStopGuaranteed: true })];
    expect(buildRisk({ positions }).distances.marginCall).toEqual(reachable(15));
  });

  test('ends a hedge at its take-profit and releases its margin', () => {
    const risk = buildRisk({ positions: [buildPosition(), sell], marginUsed: 1000 });
    expect(risk.distances.marginCall).toEqual(reachable(20));
  });

  test('releases no margin while IG offsets the hedge', () => {
    const risk = buildRisk({ positions: [buildPosition(), sell], marginUsed: 500 });
    expect(risk.distances.marginCall).toEqual(reachable(20));
  });
});

describe('pending orders', () => {
  test('shorten only the distance with orders', () => {
    const risk = buildRisk({ orders: [buildOrder({ level: '9000' })], equity: 2350 });
    expect(risk.distances.marginCall).toEqual(reachable(18.5));
    expect(risk.shortestDistances.marginCall).toEqual(reachable(12));
  });

  test('trigger a margin call at their level when their margin exceeds the excess', () => {
    const orders = [buildOrder({ level: '9900.99', size: '4' })];
    expect(buildRisk({ orders }).distancesWithOrders.marginCall).toEqual(reachable(1));
  });

  test('add no margin when IG already holds it', () => {
    const risk = buildRisk({ orders: [buildOrder()], equity: 2350, marginUsed: 950 });
    expect(risk.distancesWithOrders.marginCall).toEqual(reachable(12));
  });

  test('never lengthen the shortest distance', () => {
    const risk = buildRisk({ orders: [buildOrder({ direction: 'sell', level: '9900' })] });
    expect(risk.shortestDistances).toEqual(risk.distances);
  });

  test('open without the closing side of their quote', () => {
    const orders = [buildOrder({ quote: { bid: null, offer: '10000' } })];
    expect(buildRisk({ orders, equity: 2350 }).distancesWithOrders.marginCall).toEqual(
      reachable(12),
    );
  });

  test('are left out without a quote', () => {
    const orders = [buildOrder({ quote: { bid: null, offer: null } })];
    expect(buildRisk({ orders }).leftOut.orders.deals).toEqual([
      { dealId: 'ORDER1', marketName: 'FTSE 100', reason: 'priceUnavailable' },
    ]);
  });
});

describe('incomplete data', () => {
  test('counts options and unreadable rows as left out', () => {
    const risk = buildRisk({ positions: [option], unreadablePositionCount: 2 });
    expect(risk.leftOut.positions).toEqual({
      deals: [{ dealId: 'OPTION', marketName: 'FTSE call', reason: 'notLinear' }],
      unreadableCount: 2,
      totalCount: 3,
    });
  });

  test('leaves out a position without an exchange rate', () => {
    const risk = buildRisk({ positions: [buildPosition({ currency: 'JPY' })] });
    expect(risk.leftOut.positions.deals[0].reason).toBe('exchangeRateUnavailable');
  });

  test.each([
    ['live data', {}, false],
    ['no price', { positions: [buildPosition({ quote: { bid: null, offer: null } })] }, true],
    ['an unknown margin', { marketDetails: [] }, true],
  ])('with %s sets isEstimate', (_, snapshot, expectedIsEstimate) => {
    expect(buildRisk(snapshot).isEstimate).toBe(expectedIsEstimate);
  });
});
