import { buildFunds, buildInstrument, buildPosition } from '../../../test/builders/domain';
import { buildSummary } from '../../../test/builders/summary';
import { createPositionRowContent } from './position-row-content';

const OPTIONS = { accountType: 'spreadBet', nearCloseOutPercent: 5, isExposureShown: false };

/** By default, a buy with a notional of 10,000 and a margin of 500. */
function createContent({ balance = 5000, position = {}, ...overrides } = {}) {
  const { positions } = buildSummary({
    funds: buildFunds({ balance }),
    positions: [buildPosition(position)],
    ...overrides,
  });
  return createPositionRowContent(positions[0], OPTIONS);
}

test.each([
  ['far from close-out', 5000, '47.5% away', 'neutral'],
  ['near close-out', 700, '4.5% away', 'danger'],
  ['past close-out', 200, 'At close-out', 'danger'],
  ['unable to reach close-out', 50_000, '100%+', 'muted'],
])('the badge of a position that is %s', (_, balance, badgeLabel, badgeStatus) => {
  expect(createContent({ balance })).toMatchObject({ badgeLabel, badgeStatus });
});

test('a margin call turns the badge of a distant close-out to a warning', () => {
  expect(createContent({ balance: 400, position: { size: '0.1' } }).badgeStatus).toBe('warning');
});

test('a caption replaces the bar when no threshold is reachable', () => {
  expect(createContent({ balance: 50_000 }).caption).toBe('Alone, it can’t close you out');
});

test('the bar stays when only the margin call is reachable', () => {
  expect(createContent({ balance: 10_400 })).toMatchObject({
    caption: null,
    marginCallFraction: 0.99,
    closeOutFraction: Infinity,
  });
});

test('a sell that needs a rise above 100% is not called unreachable', () => {
  const { caption } = createContent({ balance: 50_000, position: { direction: 'sell' } });
  expect(caption).toBe('Alone, it would have to more than double');
});

test('an unknown distance gives its reason', () => {
  const position = { instrument: buildInstrument({ type: 'OPT_INDICES' }) };
  expect(createContent({ position })).toMatchObject({
    badgeLabel: 'Unknown',
    caption: 'Not calculated for this product',
  });
});

test('a position without a price has an unknown P/L and an estimated distance', () => {
  expect(createContent({ position: { quote: { bid: null, offer: null } } })).toMatchObject({
    profitLoss: 'P/L unknown',
    badgeLabel: '≈47.5% away',
    note: 'No price from IG · Estimate',
  });
});

test('a hedge is named', () => {
  const positions = [buildPosition(), buildPosition({ dealId: 'SELL', direction: 'sell' })];
  expect(createContent({ positions }).note).toBe('Hedged');
});

test('a dated contract shows its expiry', () => {
  const position = { instrument: buildInstrument({ expiry: 'MAR-27' }) };
  expect(createContent({ position }).deal).toBe('Buy £1 a point · Mar 2027');
});

test('a capped cover shows the amount that counts', () => {
  expect(createContent({ covers: { POSITION1: '12000' } }).cover).toBe('£10,000 · capped at 100%');
});
