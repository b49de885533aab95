import { buildInstrument, buildOrder, buildValuation } from '../../../test/builders/domain';

function getDistance(overrides) {
  return buildValuation({ orders: [buildOrder(overrides)] }).orders[0].distance;
}

test.each([
  ['buy', '-1001'],
  ['sell', '-1000'],
])('a %s is measured from the side that would open it', (direction, points) => {
  expect(getDistance({ direction }).value.points.toString()).toBe(points);
});

test('the distance is unknown without a quote', () => {
  expect(getDistance({ quote: { bid: null, offer: null } }).reason).toBe('priceUnavailable');
});

test('an option that is quoted at 0 has a distance in points only', () => {
  const { points, percent } = getDistance({
    instrument: buildInstrument({ type: 'OPT_INDICES' }),
    direction: 'sell',
    level: '12',
    quote: { bid: '0', offer: '2' },
  }).value;
  expect([points.toString(), percent]).toEqual(['12', null]);
});
