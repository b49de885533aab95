import { buildOrder } from '../../test/builders/domain';
import { buildSummary } from '../../test/builders/summary';
import { formatCheck } from './check-text';

function formatOrderCheck(snapshot) {
  const { checks, valuation } = buildSummary({ orders: [buildOrder({ size: '12' })], ...snapshot });
  const check = checks.find(({ kind }) => kind === 'ordersExceedFreeFunds');
  return formatCheck(check, valuation.marginUsed).detail;
}

test('states the order shortfall when every margin is known', () => {
  expect(formatOrderCheck({})).toBe('£900.00 short if they all open');
});

test('states the order shortfall as a lower bound when a margin is unknown', () => {
  expect(formatOrderCheck({ unreadableOrderCount: 1 })).toBe(
    'At least £900.00 short if they all open',
  );
});
