import {
  buildCover,
  buildFunds,
  buildOrder,
  buildPosition,
  buildValuation,
  NOW,
  serializeMoney,
} from '../../test/builders/domain';
import { buildPlan } from '../../test/builders/plan';
import { assessAccount } from './account-assessment';
import { calculateAccountSummary } from './account-summary';
import { IG_THRESHOLDS } from './settings';

const FUNDING_RATE = {
  epic: buildPosition().instrument.epic,
  direction: 'buy',
  ratePercent: '7',
  source: 'user',
  effectiveAt: NOW,
};

/** By default: one covered, priced position with a funding rate, and 3,000 free to trade. */
function summarize({
  covers = [buildCover()],
  fundingRates = [FUNDING_RATE],
  plans = [],
  ...snapshot
} = {}) {
  const valuation = buildValuation(snapshot);
  const assessment = assessAccount(valuation, IG_THRESHOLDS, fundingRates);
  return calculateAccountSummary(assessment, covers, plans);
}

const listKinds = (input) => summarize(input).checks.map((check) => check.kind);
const findCheck = (kind, input) => summarize(input).checks.find((check) => check.kind === kind);
const listDealIds = (positions) => positions.map(({ position }) => position.dealId);

const releasedCover = buildCover({ dealId: 'CLOSED', releasedAt: NOW });
const undecidedCover = { ...releasedCover, rollCandidateDealIds: ['POSITION1'] };

describe('checks', () => {
  test('an account in order has only the margin comparison', () => {
    expect(summarize().checks).toMatchObject([
      { kind: 'marginComparison', comparison: { status: 'matches' } },
    ]);
  });

  test('a margin that differs from IG’s is reported', () => {
    const check = findCheck('marginComparison', { funds: buildFunds({ marginUsed: 600 }) });

    expect(check.comparison.status).toBe('differs');
  });

  test('unreadable rows are counted', () => {
    const input = { unreadablePositionCount: 1, unreadableOrderCount: 2 };

    expect(findCheck('unreadableRows', input)).toMatchObject({ positionCount: 1, orderCount: 2 });
  });

  test('too much cover raises the shortfall', () => {
    const check = findCheck('coverShortfall', { covers: [buildCover({ amount: '6000' })] });

    expect(serializeMoney(check.amount)).toBe('1000.00');
  });

  test('a margin call is not blamed on cover', () => {
    expect(listKinds({ funds: buildFunds({ balance: 400 }) })).not.toContain('coverShortfall');
  });

  test('orders that need more than is free raise the difference', () => {
    const check = findCheck('ordersExceedFreeFunds', { orders: [buildOrder({ size: '10' })] });

    expect(serializeMoney(check.amount)).toBe('1500.00');
  });

  test('an undecided roll lists its candidates', () => {
    const { detachedCover } = findCheck('rollAmbiguous', { covers: [undecidedCover] });

    expect(listDealIds(detachedCover.rollCandidates)).toEqual(['POSITION1']);
  });

  test('a partial close offers the amount that keeps the cover %', () => {
    const check = findCheck('partialClose', { positions: [buildPosition({ size: '0.4' })] });

    expect(serializeMoney(check.partialClose.proportionalAmount)).toBe('800.00');
  });

  test('a partial close never offers a cover of 0', () => {
    const covers = [buildCover({ amount: '0.01' })];

    const check = findCheck('partialClose', {
      covers,
      positions: [buildPosition({ size: '0.1' })],
    });

    expect(serializeMoney(check.partialClose.proportionalAmount)).toBe('0.01');
  });

  test.each(['1.00', '2'])('a size of %s after a cover at 1 is no partial close', (size) => {
    expect(listKinds({ positions: [buildPosition({ size })] })).not.toContain('partialClose');
  });

  test('a position that differs from a plan only in size offers a link', () => {
    const positions = [buildPosition({ createdAt: NOW })];
    const input = { covers: [], positions, plans: [buildPlan({ size: '2' })] };

    expect(findCheck('planSizeMismatch', input).match).toMatchObject({
      plan: { id: 'PLAN1' },
      position: { dealId: 'POSITION1' },
    });
  });

  test.each([
    ['11999.99', false],
    ['12000', true],
  ])('a buy at %s has exhausted a cover of 2,000 at 10,000: %s', (level, isExhausted) => {
    const kinds = listKinds({ positions: [buildPosition({ level })] });

    expect(kinds.includes('coverExhausted')).toBe(isExhausted);
  });

  test('positions without cover are listed', () => {
    const positions = [buildPosition(), buildPosition({ dealId: 'POSITION2' })];

    expect(listDealIds(findCheck('coverMissing', { positions }).positions)).toEqual(['POSITION2']);
  });

  test('positions without a live price are listed', () => {
    const positions = [buildPosition({ quote: { bid: null, offer: null } })];

    expect(listDealIds(findCheck('priceMissing', { positions }).positions)).toEqual(['POSITION1']);
  });

  test('a missing funding rate is listed once for an instrument and direction', () => {
    const positions = [buildPosition(), buildPosition({ dealId: 'POSITION2' })];

    const check = findCheck('fundingRateMissing', { positions, fundingRates: [] });

    expect(check.positions).toHaveLength(1);
  });

  test('the most urgent come first', () => {
    const covers = [buildCover({ amount: '6000' })];

    expect(listKinds({ covers, fundingRates: [], unreadableOrderCount: 1 })).toEqual([
      'unreadableRows',
      'coverShortfall',
      'fundingRateMissing',
      'marginComparison',
    ]);
  });
});

describe('free to trade, with 4,500 available and a cover of 2,000 that has no position', () => {
  test.each([
    ['released', { covers: [releasedCover] }, '4500.00'],
    ['awaiting a roll decision', { covers: [undecidedCover] }, '2500.00'],
    [
      'possibly behind an unreadable row',
      { covers: [buildCover({ dealId: 'UNSEEN' })], unreadablePositionCount: 1 },
      '2500.00',
    ],
  ])('when the cover is %s', (_, input, expected) => {
    expect(serializeMoney(summarize(input).funds.freeFunds)).toBe(expected);
  });
});
