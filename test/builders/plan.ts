import { calculateFreeFunds } from '../../src/domain/cover/free-funds';
import { Decimal } from '../../src/domain/decimal';
import { calculatePlan } from '../../src/domain/plan/calculate-plan';
import { calculateAccountRisk } from '../../src/domain/risk/account-risk';
import { IG_THRESHOLDS } from '../../src/domain/settings';
import { buildMarketDetails, buildValuation, fakeFxRates, NOW } from './domain';

/** An open plan to buy £1 a point of FTSE 100. */
export function buildPlan(overrides = {}) {
  const { epic, name, expiry } = buildMarketDetails().instrument;
  return {
    id: 'PLAN1',
    epic,
    marketName: name,
    expiry,
    direction: 'buy',
    amount: '2500',
    size: '1',
    sizeStep: '0.01',
    sizeUnit: 'amount',
    currency: 'GBP',
    existingDealIds: [],
    createdAt: NOW,
    status: 'open',
    matchedDealId: null,
    ...overrides,
  };
}

/** Plans a buy of FTSE 100 at 8,000 with 1,000 at 4×, in an account with 4,500 free to trade. */
export function calculateTestPlan({
  amount = '1000',
  leverage = '4',
  coverPercent = null,
  direction = 'buy',
  typedPrice = null,
  quote = { bid: '7990', offer: '8000' },
  details = {},
  snapshot = {},
  fundingRates = [],
} = {}) {
  const valuation = buildValuation(snapshot);
  const input = {
    market: { details: buildMarketDetails(details), quote },
    direction,
    amount: new Decimal(amount),
    ratio: coverPercent
      ? { field: 'coverPercent', value: new Decimal(coverPercent) }
      : { field: 'leverage', value: new Decimal(leverage) },
    typedPrice: typedPrice && new Decimal(typedPrice),
  };
  return calculatePlan(input, {
    valuation,
    freeFunds: calculateFreeFunds(valuation, []),
    risk: calculateAccountRisk(valuation, IG_THRESHOLDS),
    fundingRates,
    fxRates: fakeFxRates,
  });
}
