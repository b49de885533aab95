import {
  buildFunds,
  buildMarketDetails,
  buildOrder,
  buildPosition,
  buildValuation,
  serializeMoneyFigure,
} from '../../../test/builders/domain';

const createBand = (maxSize, marginPercent, currency = 'GBP') => ({
  maxSize,
  marginPercent,
  currency,
});

const TWO_BANDS = [createBand('2', '5'), createBand(null, '10')];

function calculateMargins(marginBands, positions, orders = []) {
  const valuation = buildValuation({
    positions,
    orders,
    marketDetails: [buildMarketDetails({ marginBands })],
  });
  return [...valuation.positions, ...valuation.orders].map(({ margin }) =>
    serializeMoneyFigure(margin),
  );
}

test('each slice of a size takes the rate of its band', () => {
  expect(calculateMargins(TWO_BANDS, [buildPosition({ size: '3' })])).toEqual(['2000.00']);
});

test('the earlier position fills the bands first, whatever its direction', () => {
  const later = buildPosition({ dealId: 'A', createdAt: 2 });
  const earlier = buildPosition({ dealId: 'B', createdAt: 1, size: '2', direction: 'sell' });
  expect(calculateMargins(TWO_BANDS, [later, earlier])).toEqual(['1000.10', '1000.00']);
});

test('an order fills the bands after positions that are newer than it', () => {
  const margins = calculateMargins(
    TWO_BANDS,
    [buildPosition({ size: '2' })],
    [buildOrder({ createdAt: 1 })],
  );
  expect(margins[1]).toBe('900.00');
});

test('the last band has no upper bound even if IG sends one', () => {
  expect(calculateMargins([createBand('1', '5')], [buildPosition({ size: '3' })])).toEqual([
    '1500.00',
  ]);
});

test('bands in the deal currency take precedence', () => {
  const bands = [createBand(null, '20', 'USD'), createBand(null, '5')];
  expect(calculateMargins(bands, [buildPosition()])).toEqual(['500.00']);
});

test('without bands in the deal currency, those of the first currency apply', () => {
  const bands = [createBand(null, '20', 'USD'), createBand(null, '5', 'EUR')];
  expect(calculateMargins(bands, [buildPosition()])).toEqual(['2000.00']);
});

test('margin is unknown without bands', () => {
  expect(calculateMargins([], [buildPosition()])).toEqual(['marketDetailsUnavailable']);
});

describe('comparison with the margin in use', () => {
  const compare = (marginUsed, overrides = {}) =>
    buildValuation({ funds: buildFunds({ marginUsed }), ...overrides }).marginComparison;

  test.each([
    [510, 'matches'],
    [511, 'differs'],
  ])('%i in use against 500 calculated %s', (marginUsed, status) => {
    expect(compare(marginUsed).status).toBe(status);
  });

  test('is incomplete when a position has no known margin', () => {
    expect(compare(500, { marketDetails: [] }).status).toBe('incomplete');
  });

  test('finds that IG holds the margin of an order', () => {
    expect(compare(950, { orders: [buildOrder()] }).isOrderMarginHeld).toBe(true);
  });

  test('does not assume that IG holds order margin while an order is unreadable', () => {
    expect(
      compare(950, { orders: [buildOrder()], unreadableOrderCount: 1 }).isOrderMarginHeld,
    ).toBe(false);
  });
});
