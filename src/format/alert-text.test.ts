import { buildFunds, buildOrder } from '../../test/builders/domain';
import { buildSummary } from '../../test/builders/summary';
import { findAlerts } from '../domain/alerts';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { formatAlertGroup } from './alert-text';

const SETTINGS = {
  ...DEFAULT_SETTINGS,
  isAlertEnabled: { ...DEFAULT_SETTINGS.isAlertEnabled, nearCloseOut: true },
};

/** The position alone is 17.5% from close-out. The order reaches close-out as it opens. */
function formatAlertBody(snapshot) {
  const orders = [buildOrder({ level: '9900.99', size: '10' })];
  const summary = buildSummary({ funds: buildFunds({ balance: 2000 }), orders, ...snapshot });
  return formatAlertGroup(findAlerts(summary, [], SETTINGS), 'live').body;
}

test('says when the distance depends on pending orders', () => {
  expect(formatAlertBody({})).toContain(
    'A move of 1.0% against you in all markets would reach it if your pending orders open.',
  );
});

test('labels the distance as an estimate when an order is left out', () => {
  expect(formatAlertBody({ unreadableOrderCount: 1 })).toContain('A move of about 1.0%');
});
