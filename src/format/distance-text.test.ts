import { formatAccountDistance, formatPositionDistance } from './distance-text';

test.each([
  [{ kind: 'reachable', percent: 12.59 }, '12.5%', 'move to a margin call'],
  [{ kind: 'atThreshold' }, 'On call now', 'Margin call level reached'],
  [{ kind: 'unreachable' }, '100%+', 'move to a margin call'],
  [{ kind: 'noMargin' }, 'None', 'No margin in use'],
  [{ kind: 'unknown', reason: 'positionsLeftOut' }, 'Unknown', 'Some positions are left out'],
])('the account distance %j reads "%s"', (distance, figure, caption) => {
  expect(formatAccountDistance(distance, 'marginCall')).toEqual({ figure, caption });
});

test('an estimated distance is marked', () => {
  const distance = { kind: 'reachable', percent: 4 };
  expect(formatAccountDistance(distance, 'closeOut', true).figure).toBe('≈4.0%');
});

test('a position distance names its direction and points', () => {
  const distance = { kind: 'reachable', percent: 28.63, direction: 'fall', points: -2863.6 };
  expect(formatPositionDistance(distance, 'marginCall')).toEqual({
    figure: '28.6% fall',
    caption: '2,863 points',
  });
});
