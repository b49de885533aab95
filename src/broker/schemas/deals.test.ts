import { buildOrderRow, buildPositionRow } from '../../../test/builders/ig-responses';
import { parseOrders, parsePositions } from './deals';

const parseRows = (...positions) => parsePositions({ positions });
const parsePosition = (position, market) => parseRows(buildPositionRow(position, market)).deals[0];

const EXPECTED_MARKET = {
  instrument: {
    epic: 'IX.D.FTSE.DAILY.IP',
    name: 'FTSE 100',
    type: 'INDICES',
    expiry: 'DFB',
    lotSize: '10',
    scalingFactor: '1',
  },
  quote: { bid: '10000.5', offer: '10001.5' },
};

describe('parsePositions', () => {
  test('maps a position, with its date in UTC', () => {
    expect(parsePosition()).toEqual({
      ...EXPECTED_MARKET,
      dealId: 'DEAL1',
      direction: 'buy',
      size: '2.5',
      level: '9900',
      currency: 'GBP',
      createdAt: Date.UTC(2026, 6, 1, 9, 30),
      isStopGuaranteed: false,
      stopLevel: '9500',
      limitLevel: null,
      lastPrice: null,
    });
  });

  test('writes a small number without an exponent', () => {
    expect(parsePosition({ level: 1.5e-7 }).level).toBe('0.00000015');
  });

  test('keeps a price of 0 distinct from no price', () => {
    expect(parsePosition({}, { bid: 0, offer: null }).quote).toEqual({ bid: '0', offer: null });
  });

  test('keeps an unknown instrument type', () => {
    expect(parsePosition({}, { instrumentType: 'NEW_TYPE' }).instrument.type).toBe('NEW_TYPE');
  });

  test('reads a row that has only the required fields', () => {
    const position = { dealId: 'DEAL1', direction: 'SELL', size: 1, level: 5, currency: 'GBP' };

    expect(parseRows({ position, market: { epic: 'A', scalingFactor: 1 } }).deals).toMatchObject([
      {
        instrument: { name: 'A', type: 'UNKNOWN', expiry: '-', lotSize: null },
        quote: { bid: null, offer: null },
        createdAt: null,
        stopLevel: null,
      },
    ]);
  });

  test.each([
    ['a null market block', { ...buildPositionRow(), market: null }],
    ['no scalingFactor', buildPositionRow({}, { scalingFactor: undefined })],
    ['a scalingFactor of 0', buildPositionRow({}, { scalingFactor: 0 })],
    ['a size of 0', buildPositionRow({ size: 0 })],
    ['an unknown direction', buildPositionRow({ direction: 'LONG' })],
    ['an invalid stopLevel', buildPositionRow({ stopLevel: 'n/a' })],
    ['an invalid limitLevel', buildPositionRow({ limitLevel: {} })],
    ['an invalid controlledRisk', buildPositionRow({ controlledRisk: 'false' })],
    ['a notional that overflows money', buildPositionRow({ size: 1e9, level: 1e9 })],
  ])('reports a row with %s as unreadable, and keeps the others', (_name, row) => {
    expect(parseRows(row, buildPositionRow({ dealId: 'DEAL2' }))).toMatchObject({
      deals: [{ dealId: 'DEAL2' }],
      unreadableDealIds: ['DEAL1'],
    });
  });

  test('reports null for each row without a deal id', () => {
    expect(parseRows(null, buildPositionRow({ dealId: 7 })).unreadableDealIds).toEqual([
      null,
      null,
    ]);
  });

  test.each([undefined, {}, { positions: null }])('never reads %j as no positions', (body) => {
    expect(() => parsePositions(body)).toThrow('invalidResponse');
  });
});

describe('rows that share a deal id', () => {
  test('count once when they are identical', () => {
    expect(parseRows(buildPositionRow(), buildPositionRow())).toEqual(
      parseRows(buildPositionRow()),
    );
  });

  test('are unreadable when they disagree about one deal', () => {
    expect(parseRows(buildPositionRow(), buildPositionRow({ size: 1 }))).toEqual({
      deals: [],
      unreadableDealIds: ['DEAL1'],
    });
  });

  test('each get a derived id when they are in different markets', () => {
    const createdDateUTC = '2026-08-01T00:00:00';
    const laterRow = buildPositionRow({ createdDateUTC }, { epic: 'GOLD' });

    expect(parseRows(buildPositionRow(), laterRow).deals).toMatchObject([
      { dealId: `DEAL1:IX.D.FTSE.DAILY.IP:${Date.UTC(2026, 6, 1, 9, 30)}` },
      { dealId: `DEAL1:GOLD:${Date.UTC(2026, 7, 1)}` },
    ]);
  });
});

describe('parseOrders', () => {
  test('maps an order', () => {
    expect(parseOrders({ workingOrders: [buildOrderRow()] }).deals).toEqual([
      {
        ...EXPECTED_MARKET,
        dealId: 'ORDER1',
        direction: 'sell',
        size: '1',
        level: '10200',
        currency: 'GBP',
        createdAt: Date.UTC(2026, 6, 2, 11),
        isStopGuaranteed: true,
        stopDistancePoints: '150',
      },
    ]);
  });

  test.each([{ stopDistance: 'n/a' }, { stopDistance: -5 }, { orderLevel: null }])(
    'reports an order with %j as unreadable',
    (overrides) => {
      expect(parseOrders({ workingOrders: [buildOrderRow(overrides)] })).toEqual({
        deals: [],
        unreadableDealIds: ['ORDER1'],
      });
    },
  );
});
