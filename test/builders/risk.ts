import { createMoney } from '../../src/domain/money';
import { calculateAccountRisk } from '../../src/domain/risk/account-risk';
import { DEFAULT_STRESS_OPTIONS } from '../../src/domain/stress/stress-test';
import { IG_THRESHOLDS } from '../../src/domain/settings';
import { buildFunds, buildInstrument, buildMarketDetails, buildValuation } from './domain';

/** A market at 10,000 with one 5% margin tier, whose epic and market id are `marketId`. */
export function buildMarket(marketId, instrumentOverrides = {}, detailsOverrides = {}) {
  const instrument = buildInstrument({ epic: marketId, name: marketId, ...instrumentOverrides });
  return buildMarketDetails({ instrument, marketId, ...detailsOverrides });
}

/** Accepts `equity` and `marginUsed` beside the fields of a snapshot. */
export function buildRisk(
  { equity = 2000, marginUsed = 500, ...snapshotOverrides } = {},
  thresholds = IG_THRESHOLDS,
) {
  const funds = buildFunds({ balance: equity, marginUsed });
  return calculateAccountRisk(buildValuation({ funds, ...snapshotOverrides }), thresholds);
}

/** `covers` maps a deal id to an amount in GBP. */
export function buildStressInput(account = {}, { covers = {}, ...options } = {}) {
  const { model, thresholds } = buildRisk(account);
  return {
    model,
    thresholds,
    coverByDealId: new Map(
      Object.entries(covers).map(([dealId, amount]) => [dealId, createMoney(amount, 'GBP')]),
    ),
    options: { ...DEFAULT_STRESS_OPTIONS, ...options },
  };
}
