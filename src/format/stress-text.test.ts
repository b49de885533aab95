import { buildInstrument, buildOrder, buildPosition } from '../../test/builders/domain';
import { buildStressInput } from '../../test/builders/risk';
import { stressAllMarkets } from '../domain/stress/stress-test';
import { formatStressCaveat } from './stress-text';

const orders = [buildOrder({ quote: { bid: null, offer: null } })];
const positions = [
  buildPosition({ instrument: buildInstrument({ name: 'FTSE put', type: 'OPT_INDICES' }) }),
];

const formatCaveat = (account, options) =>
  formatStressCaveat(stressAllMarkets(buildStressInput(account, options), -10));

describe('the caveat of a stress result', () => {
  test('is empty when every deal is projected', () => {
    expect(formatCaveat({})).toBe('');
  });

  test('counts an order that is left out', () => {
    expect(formatCaveat({ orders })).toBe('Leaves out 1 pending order, so it could be worse.');
  });

  test('ignores that order when orders do not fill', () => {
    expect(formatCaveat({ orders }, { shouldFillOrders: false })).toBe('');
  });

  test('names a position that is left out before the orders', () => {
    expect(formatCaveat({ positions, orders })).toBe(
      'Leaves out FTSE put and 1 pending order, so it could be worse.',
    );
  });
});
