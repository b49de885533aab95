import { buildInstrument, buildMarketDetails, buildPosition } from '../../../test/builders/domain';
import { buildMarket, buildRisk } from '../../../test/builders/risk';

describe('position distance', () => {
  test('gives the move of a buy in percent, points and price', () => {
    expect(buildRisk().positions[0].marginCall).toEqual({
      kind: 'reachable',
      percent: 15,
      direction: 'fall',
      points: -1500,
      triggerPrice: 8500,
      isStopFirst: false,
    });
  });

  // https://www.analystforum.com/t/margin-call-for-short-position/12606
  test('reproduces the published margin-call price of a short position', () => {
    const quote = { bid: '50', offer: '50' };
    const risk = buildRisk({
      positions: [buildPosition({ direction: 'sell', level: '50', quote })],
      marketDetails: [
        buildMarketDetails({
          marginBands: [{ maxSize: null, marginPercent: '30', currency: 'GBP' }],
        }),
      ],
      equity: 20,
      marginUsed: 15,
    });
    expect(risk.positions[0].marginCall.triggerPrice).toBeCloseTo(53.8462, 4);
  });

  test('scales points by the scaling factor', () => {
    const instrument = buildInstrument({ scalingFactor: '10000' });
    const positions = [buildPosition({ instrument, level: '1', quote: { bid: '1', offer: '1' } })];
    expect(buildRisk({ positions }).positions[0].marginCall).toMatchObject({
      points: -1500,
      triggerPrice: 0.85,
    });
  });

  test.each([
    ['an estimate beside an option on the same underlying', 'FT100', true],
    ['no estimate beside an option on another underlying', 'GC', false],
  ])('is %s', (_name, marketId, expected) => {
    const option = buildMarket(marketId, { epic: 'OPTION', type: 'OPT_INDICES' });
    const risk = buildRisk({
      positions: [
        buildPosition(),
        buildPosition({ dealId: 'OPTION', instrument: option.instrument }),
      ],
      marketDetails: [buildMarketDetails(), option],
    });
    expect(risk.closestPosition.isEstimate).toBe(expected);
  });

  test('is shared by contracts on one underlying', () => {
    const dated = buildMarket('FT100', { epic: 'IX.D.FTSE.MONTH1.IP' });
    const risk = buildRisk({
      positions: [
        buildPosition(),
        buildPosition({ dealId: 'DATED', instrument: dated.instrument }),
      ],
      marketDetails: [buildMarketDetails(), dated],
      marginUsed: 1000,
    });
    expect(risk.positions.map(({ marginCall }) => marginCall.percent)).toEqual([5, 5]);
  });

  test('is a rise for a full hedge, whose margin grows', () => {
    const quote = { bid: '10000', offer: '10000' };
    const positions = [
      buildPosition(),
      buildPosition({ dealId: 'SELL', direction: 'sell', quote }),
    ];
    expect(buildRisk({ positions, marginUsed: 1000 }).positions[0]).toMatchObject({
      isHedged: true,
      marginCall: { direction: 'rise', percent: 100 },
    });
  });

  test('reports an ordinary stop as first only for a threshold beyond it', () => {
    const risk = buildRisk({ positions: [buildPosition({ stopLevel: '8400' })] });
    expect(risk.positions[0]).toMatchObject({
      marginCall: { isStopFirst: false },
      closeOut: { isStopFirst: true },
    });
  });

  test('does not exist with no margin in use', () => {
    expect(buildRisk({ marginUsed: 0 }).positions[0].closeOut).toEqual({ kind: 'noMargin' });
  });
});

describe('position order', () => {
  const rows = [
    ['SMALL_SELL', { size: '0.1', direction: 'sell' }],
    ['UNREACHABLE', { size: '0.2' }],
    ['FAR', { size: '1' }],
    ['NEAR', { size: '2' }],
    ['OPTION', {}, { type: 'OPT_INDICES' }],
  ];
  const marketDetails = rows.map(([dealId, , instrument]) => buildMarket(dealId, instrument));
  const positions = rows.map(([dealId, overrides], index) =>
    buildPosition({ dealId, instrument: marketDetails[index].instrument, ...overrides }),
  );
  const risk = buildRisk({ positions, marketDetails, equity: 5000, marginUsed: 1650 });

  test('is unknown, then nearest, then those beyond 100% by notional', () => {
    const dealIds = risk.positions.map(({ dealId }) => dealId);
    expect(dealIds).toEqual(['OPTION', 'NEAR', 'FAR', 'UNREACHABLE', 'SMALL_SELL']);
  });

  test('takes the first known distance as the closest', () => {
    expect(risk.closestPosition.dealId).toBe('NEAR');
  });
});
