import { buildPosition, buildValuation } from '../../../test/builders/domain';
import { Decimal } from '../decimal';
import { calculateExitDistance } from './exit-distance';

/** The position opened at 9,900. A buy closes at 10,000 and a sell at 10,001. */
function calculateDistance(direction, kind, level) {
  const positions = [buildPosition({ direction, level: '9900' })];
  return calculateExitDistance(
    buildValuation({ positions }).positions[0],
    kind,
    new Decimal(level),
  );
}

test.each([
  ['buy', 'stop', 9700, 300],
  ['buy', 'takeProfit', 10500, 500],
  ['sell', 'stop', 10201, 200],
  ['sell', 'takeProfit', 9501, 500],
])('a %s with a %s at %d has %d points to go', (direction, kind, level, expectedPoints) => {
  expect(calculateDistance(direction, kind, level).remainingPoints.toNumber()).toBe(expectedPoints);
});

test.each([
  ['buy', 'stop', 10000],
  ['buy', 'takeProfit', 9990],
  ['sell', 'stop', 9990],
  ['sell', 'takeProfit', 10001],
])('a %s has already reached a %s at %d', (direction, kind, level) => {
  expect(calculateDistance(direction, kind, level).remainingPoints).toBeNull();
});

test('a level below the opening level is a negative distance from it', () => {
  expect(calculateDistance('buy', 'stop', 9700).pointsFromOpening.toNumber()).toBe(-200);
});
