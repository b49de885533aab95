import { buildFunds, buildPosition, serializeMoney } from '../../../test/builders/domain';
import { buildMarket } from '../../../test/builders/risk';
import { buildSummary } from '../../../test/builders/summary';
import { Decimal } from '../decimal';
import {
  getDefaultScope,
  partitionPositions,
  proposeBulkCover,
  proposeCoverReduction,
} from './bulk-cover';

/** Notionals of 10,000 (SMALL) and 20,000 (LARGE), with margins of 500 and 1,000. */
function buildTwoPositions({ balance = 10_000, ...overrides } = {}) {
  return buildSummary({
    positions: [buildPosition({ dealId: 'SMALL' }), buildPosition({ dealId: 'LARGE', size: '2' })],
    funds: buildFunds({ balance, marginUsed: 1500 }),
    ...overrides,
  });
}

const createPercent = (value) => ({ field: 'coverPercent', value: new Decimal(value) });

function serializeAmounts({ changes }) {
  return Object.fromEntries(
    changes.map(({ valuation, after }) => [
      valuation.position.dealId,
      serializeMoney(after.amount),
    ]),
  );
}

describe('proposeBulkCover', () => {
  test('applies a cover % to the notional of each position', () => {
    const proposal = proposeBulkCover(buildTwoPositions(), createPercent(20), 'all');
    expect(serializeAmounts(proposal)).toEqual({ SMALL: '2000.00', LARGE: '4000.00' });
  });

  test('divides the notional of each position by a leverage', () => {
    const leverage = { field: 'leverage', value: new Decimal(3) };
    const proposal = proposeBulkCover(buildTwoPositions(), leverage, 'all');
    expect(serializeAmounts(proposal)).toEqual({ SMALL: '3333.33', LARGE: '6666.67' });
  });

  test('omits covered positions in the uncovered scope', () => {
    const summary = buildTwoPositions({ covers: { SMALL: '900' } });
    const proposal = proposeBulkCover(summary, createPercent(20), 'uncovered');
    expect(serializeAmounts(proposal)).toEqual({ LARGE: '4000.00' });
  });

  test('raises a cover below the margin to the margin', () => {
    const proposal = proposeBulkCover(buildTwoPositions(), createPercent(1), 'all');
    expect(serializeAmounts(proposal)).toEqual({ SMALL: '500.00', LARGE: '1000.00' });
  });

  test.each([
    [4.99, true],
    [5, false],
  ])('at %s%% cover and 5%% margin, isRaisedToMargin is %s', (percent, expected) => {
    const { changes } = proposeBulkCover(buildSummary(), createPercent(percent), 'all');
    expect(changes[0].isRaisedToMargin).toBe(expected);
  });

  test('proposes at least one minor unit when the margin is unknown', () => {
    const summary = buildSummary({ marketDetails: [] });
    const proposal = proposeBulkCover(summary, createPercent('0.000001'), 'all');
    expect(serializeAmounts(proposal)).toEqual({ POSITION1: '0.01' });
  });

  test('previews free funds without the covers that it replaces', () => {
    const summary = buildTwoPositions({ covers: { SMALL: '900' } });
    const { fundsAfter } = proposeBulkCover(summary, createPercent(20), 'all');
    expect(serializeMoney(fundsAfter.freeFunds)).toBe('4000.00');
  });

  test('previews the shortfall that it would cause', () => {
    const { fundsAfter } = proposeBulkCover(buildTwoPositions(), createPercent(50), 'all');
    expect(serializeMoney(fundsAfter.shortfall.amount)).toBe('5000.00');
  });
});

test('partitionPositions skips a position that is not linear', () => {
  const { instrument } = buildMarket('CALL', { type: 'OPT_INDICES' });
  const { positions } = buildSummary({
    positions: [buildPosition(), buildPosition({ dealId: 'OPTION', instrument })],
  });
  const { skipped } = partitionPositions(positions, 'all');
  expect(skipped.map(({ position }) => position.dealId)).toEqual(['OPTION']);
});

describe('getDefaultScope', () => {
  test('overwrites nothing while a position has no cover', () => {
    const { positions } = buildTwoPositions({ covers: { SMALL: '900' } });
    expect(getDefaultScope(positions)).toBe('uncovered');
  });

  test('is all positions when each has cover', () => {
    const { positions } = buildTwoPositions({ covers: { SMALL: '900', LARGE: '900' } });
    expect(getDefaultScope(positions)).toBe('all');
  });
});

describe('proposeCoverReduction', () => {
  const covers = { SMALL: '5000', LARGE: '15000' };

  test('reduces every cover by the same share', () => {
    const reduction = proposeCoverReduction(buildTwoPositions({ covers }));
    expect(serializeAmounts(reduction)).toEqual({ SMALL: '2500.00', LARGE: '7500.00' });
  });

  test('rounds the share up to the next 0.1%', () => {
    const reduction = proposeCoverReduction(buildTwoPositions({ covers, balance: 9999 }));
    expect(reduction.reductionPercent).toBe(50.1);
  });

  test('reduces further when a cover falls below its margin and frees nothing more', () => {
    const summary = buildTwoPositions({ covers: { SMALL: '500', LARGE: '19000' } });
    expect(serializeAmounts(proposeCoverReduction(summary)).LARGE).toBe('9500.00');
  });

  test('reduces a capped cover from its effective amount', () => {
    const summary = buildSummary({ covers: { POSITION1: '30000' } });
    expect(proposeCoverReduction(summary).reductionPercent).toBe(50);
  });

  test('is null without a shortfall', () => {
    expect(proposeCoverReduction(buildTwoPositions({ covers: { SMALL: '900' } }))).toBeNull();
  });

  test('is null on margin call', () => {
    expect(proposeCoverReduction(buildTwoPositions({ covers, balance: 1000 }))).toBeNull();
  });
});
