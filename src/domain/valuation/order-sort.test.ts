import { buildOrder, buildValuation } from '../../../test/builders/domain';
import { sortOrdersByUrgency } from './order-sort';

const QUOTE = { bid: '9999', offer: '10000' };

function sortDealIds(orders) {
  return sortOrdersByUrgency(buildValuation({ orders }).orders).map(({ order }) => order.dealId);
}

test('the order nearest to the market sorts first, on either side of it', () => {
  const orders = [
    buildOrder({ dealId: 'A', level: '9000', quote: QUOTE }),
    buildOrder({ dealId: 'B', level: '10100', quote: QUOTE }),
  ];
  expect(sortDealIds(orders)).toEqual(['B', 'A']);
});

test('an order with an unknown distance sorts before the nearest', () => {
  const orders = [
    buildOrder({ dealId: 'A', level: '10000', quote: QUOTE }),
    buildOrder({ dealId: 'B', quote: { bid: null, offer: null } }),
  ];
  expect(sortDealIds(orders)).toEqual(['B', 'A']);
});
