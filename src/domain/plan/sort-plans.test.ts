import { buildPlan } from '../../../test/builders/plan';
import { sortPlans } from './sort-plans';

test('sorts open plans first, then the newest first', () => {
  const plans = [
    buildPlan({ id: 'OPEN', createdAt: 1 }),
    buildPlan({ id: 'MATCHED', createdAt: 2, status: 'matched' }),
    buildPlan({ id: 'CANCELLED', createdAt: 3, status: 'cancelled' }),
  ];
  expect(sortPlans(plans).map(({ id }) => id)).toEqual(['OPEN', 'CANCELLED', 'MATCHED']);
});
