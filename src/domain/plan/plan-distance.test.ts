import { calculateTestPlan } from '../../../test/builders/plan';

test('the distance is no estimate when every position is projected', () => {
  expect(calculateTestPlan().preview.marginCallDistance.isEstimate).toBe(false);
});

test('the distance is an estimate when a position is left out', () => {
  const { preview } = calculateTestPlan({ snapshot: { unreadablePositionCount: 1 } });
  expect(preview.marginCallDistance.isEstimate).toBe(true);
});
