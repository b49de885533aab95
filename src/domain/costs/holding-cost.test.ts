import { buildFundingRate } from '../../../test/builders/costs';
import {
  buildInstrument,
  buildPosition,
  buildValuation,
  serializeMoney,
} from '../../../test/builders/domain';
import { calculateHoldingCost } from './holding-cost';

function calculateCost(rate, positionOverrides = {}) {
  const { positions } = buildValuation({ positions: [buildPosition(positionOverrides)] });
  return calculateHoldingCost(positions[0], rate);
}

test('charges the rate on the notional by the day and by the year', () => {
  const { daily, yearly } = calculateCost(buildFundingRate());
  expect([daily, yearly].map(serializeMoney)).toEqual(['1.37', '500.00']);
});

test('keeps a credit negative', () => {
  expect(serializeMoney(calculateCost(buildFundingRate({ ratePercent: '-5' })).daily)).toBe(
    '-1.37',
  );
});

test('is unknown without a rate', () => {
  expect(calculateCost(undefined)).toEqual({ kind: 'unknown', reason: 'fundingRateMissing' });
});

test('has no overnight charge for a dated contract, even with a rate', () => {
  const instrument = buildInstrument({ expiry: 'MAR-27' });
  expect(calculateCost(buildFundingRate(), { instrument })).toEqual({ kind: 'noOvernightCharge' });
});

test('is unknown without an exchange rate', () => {
  expect(calculateCost(buildFundingRate(), { currency: 'JPY' }).reason).toBe(
    'exchangeRateUnavailable',
  );
});

test('is unknown for an undated position that is not linear', () => {
  const instrument = buildInstrument({ type: 'KNOCKOUTS_INDICES' });
  expect(calculateCost(buildFundingRate(), { instrument }).reason).toBe('notLinear');
});

test('is not an estimate with a typed rate and a live price', () => {
  expect(calculateCost(buildFundingRate()).isEstimate).toBe(false);
});

test('is an estimate with a pooled rate', () => {
  expect(calculateCost(buildFundingRate({ source: 'pooledCharge' })).isEstimate).toBe(true);
});

test('is an estimate with a fallback price', () => {
  expect(calculateCost(buildFundingRate(), { quote: { bid: null, offer: null } }).isEstimate).toBe(
    true,
  );
});
