import fc from 'fast-check';
import { buildOrder, buildPosition } from '../../../test/builders/domain';
import { buildMarket, buildRisk, buildStressInput } from '../../../test/builders/risk';
import { BUILT_IN_SCENARIOS } from '../stress/built-in-scenarios';
import { getDistancePercent } from './distance';
import { calculateMarginCurve } from '../stress/margin-curve';
import { evaluateMarketStress, prepareMarketStress } from '../stress/market-stress';
import { stressScenario } from '../stress/scenario-stress';

const RUN_OPTIONS = { seed: 20270111, numRuns: 100 };
const THRESHOLD_NAMES = ['marginCall', 'closeOut'];
const TOLERANCE_PERCENT = 1e-5;

const marketDetails = ['FT100', 'US500', 'GC'].map((marketId) => buildMarket(marketId));
const levelArbitrary = fc.integer({ min: 70, max: 130 }).map((level) => String(level * 100));
const dealFields = {
  instrument: fc.constantFrom(...marketDetails.map(({ instrument }) => instrument)),
  direction: fc.constantFrom('buy', 'sell'),
  size: fc.integer({ min: 1, max: 500 }).map((size) => String(size / 100)),
  level: levelArbitrary,
  quote: fc.constantFrom({ bid: '10000', offer: '10002' }, { bid: null, offer: null }),
};
const positionArbitrary = fc.record({
  ...dealFields,
  stopLevel: fc.option(levelArbitrary, { freq: 2 }),
  limitLevel: fc.option(levelArbitrary, { freq: 2 }),
  isStopGuaranteed: fc.boolean(),
});

function createAccountArbitrary(equity, marginUsed) {
  return fc.record({
    equity,
    marginUsed,
    marketDetails: fc.subarray(marketDetails),
    positions: fc
      .array(positionArbitrary, { minLength: 1, maxLength: 6 })
      .map((rows) => rows.map((row, index) => buildPosition({ ...row, dealId: `P${index}` }))),
    orders: fc
      .array(fc.record(dealFields), { maxLength: 3 })
      .map((rows) => rows.map((row, index) => buildOrder({ ...row, dealId: `O${index}` }))),
  });
}

const accountArbitrary = createAccountArbitrary(
  fc.integer({ min: 3000, max: 20000 }),
  fc.integer({ min: 500, max: 5000 }),
);
const extremeAccountArbitrary = createAccountArbitrary(
  fc.constantFrom(-1000, 0, 0.01, 5000, 1e12),
  fc.constantFrom(0, 0.01, 5000, 1e12),
);

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), RUN_OPTIONS);
}

function hasNaN(value) {
  if (typeof value === 'number') return Number.isNaN(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(hasNaN);
}

describe('projection properties', () => {
  test('first reaches the margin-call level at the reported move', () => {
    assertProperty(accountArbitrary, (account) => {
      const input = buildStressInput(account, { shouldFillOrders: false });
      for (const { dealId, marginCall } of buildRisk(account).positions) {
        if (marginCall.kind !== 'reachable') continue;
        const { market } = input.model.positions.find(
          ({ projected }) => projected.dealId === dealId,
        );
        const stress = prepareMarketStress(input, market);
        const getState = (movePercent) => evaluateMarketStress(stress, movePercent).state;
        const sign = marginCall.direction === 'fall' ? -1 : 1;
        expect(getState(marginCall.percent - TOLERANCE_PERCENT)).toBe('fine');
        expect(getState(TOLERANCE_PERCENT - marginCall.percent)).toBe('fine');
        expect(getState(sign * (marginCall.percent + TOLERANCE_PERCENT))).not.toBe('fine');
      }
    });
  });

  test.each(THRESHOLD_NAMES)('never puts the whole-account %s beyond that of a market', (name) => {
    assertProperty(accountArbitrary, (account) => {
      const { distances, positions } = buildRisk(account);
      const marketPercents = positions.map((position) => getDistancePercent(position[name]));
      expect(getDistancePercent(distances[name])).toBeLessThanOrEqual(Math.min(...marketPercents));
    });
  });

  test.each(THRESHOLD_NAMES)('never shortens a %s distance when equity rises', (name) => {
    const listPercents = ({ distances, distancesWithOrders, positions }) =>
      [
        distances,
        distancesWithOrders,
        ...[...positions].sort((a, b) => a.dealId.localeCompare(b.dealId)),
      ].map((row) => getDistancePercent(row[name]));
    assertProperty(accountArbitrary, fc.integer({ min: 1, max: 5000 }), (account, deposit) => {
      const percentsBefore = listPercents(buildRisk(account));
      const percentsAfter = listPercents(
        buildRisk({ ...account, equity: account.equity + deposit }),
      );
      expect(percentsAfter.filter((percent, index) => percent < percentsBefore[index])).toEqual([]);
    });
  });

  test('yields no NaN', () => {
    const movePercentArbitrary = fc.integer({ min: -100, max: 1000 });
    const scenarioArbitrary = fc.constantFrom(...BUILT_IN_SCENARIOS);
    assertProperty(
      extremeAccountArbitrary,
      movePercentArbitrary,
      scenarioArbitrary,
      (account, movePercent, scenario) => {
        const input = buildStressInput(account, { shouldFillStops: true });
        const stress = prepareMarketStress(input, input.model.positions[0].market);
        const results = [
          buildRisk(account),
          evaluateMarketStress(stress, movePercent),
          calculateMarginCurve(stress, stress.defaultRange),
          stressScenario(input, scenario),
        ];
        expect(hasNaN(results)).toBe(false);
      },
    );
  });
});
