import { buildInstrument, buildPosition, NOW } from '../../../test/builders/domain';
import { buildPlan } from '../../../test/builders/plan';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { findPlanSizeMismatches, matchPlans } from './match-plans';

const buildNewPosition = (overrides = {}) =>
  buildPosition({ createdAt: NOW + HOUR_MS, ...overrides });
const serializePairs = (pairs) => pairs.map(({ plan, position }) => [plan.id, position.dealId]);
const listMatches = (plans, positions, coveredDealIds = []) =>
  serializePairs(matchPlans(plans, positions, new Set(coveredDealIds)));
const listMismatches = (plans, positions) =>
  serializePairs(findPlanSizeMismatches(plans, positions, new Set()));

test.each(['0.99', '1', '1.01'])('matches a new position of size %s, within one step', (size) => {
  expect(listMatches([buildPlan()], [buildNewPosition({ size })])).toEqual([
    ['PLAN1', 'POSITION1'],
  ]);
});

test.each([
  ['size', { size: '1.02' }],
  ['direction', { direction: 'sell' }],
  ['instrument', { instrument: buildInstrument({ epic: 'OTHER' }) }],
])('does not match a position with another %s', (_name, overrides) => {
  expect(listMatches([buildPlan()], [buildNewPosition(overrides)])).toEqual([]);
});

test('never gives a plan to a position that was open when it was saved', () => {
  const plan = buildPlan({ existingDealIds: ['POSITION1'] });
  expect(listMatches([plan], [buildPosition({ createdAt: null })])).toEqual([]);
});

test('never gives a plan to an older position that had not synced yet', () => {
  expect(listMatches([buildPlan()], [buildPosition({ createdAt: NOW - 2 * MINUTE_MS })])).toEqual(
    [],
  );
});

test("matches when the device's clock is seconds ahead of IG's", () => {
  expect(
    listMatches([buildPlan()], [buildPosition({ createdAt: NOW - 20 * SECOND_MS })]),
  ).toHaveLength(1);
});

test('matches two plans and one position once, to the earlier plan', () => {
  const plans = [buildPlan({ id: 'PLAN2', createdAt: NOW + 1 }), buildPlan()];
  expect(listMatches(plans, [buildNewPosition()])).toEqual([['PLAN1', 'POSITION1']]);
});

test('matches one plan and two positions once, to the closer size', () => {
  const positions = [buildNewPosition({ size: '1.01' }), buildNewPosition({ dealId: 'POSITION2' })];
  expect(listMatches([buildPlan()], positions)).toEqual([['PLAN1', 'POSITION2']]);
});

test('does not match a position that has cover', () => {
  expect(listMatches([buildPlan()], [buildNewPosition()], ['POSITION1'])).toEqual([]);
});

test('does not match a position again after its cover is removed', () => {
  const plans = [
    buildPlan({ status: 'matched', matchedDealId: 'POSITION1' }),
    buildPlan({ id: 'PLAN2' }),
  ];
  expect(listMatches(plans, [buildNewPosition()])).toEqual([]);
});

test('does not match a cancelled plan', () => {
  expect(listMatches([buildPlan({ status: 'cancelled' })], [buildNewPosition()])).toEqual([]);
});

test('offers to link a position that differs only in size', () => {
  expect(listMismatches([buildPlan()], [buildNewPosition({ size: '2' })])).toEqual([
    ['PLAN1', 'POSITION1'],
  ]);
});

test('does not offer to link a position that matches another plan', () => {
  const plans = [buildPlan(), buildPlan({ id: 'PLAN2', size: '2' })];
  expect(listMismatches(plans, [buildNewPosition({ size: '2' })])).toEqual([]);
});
