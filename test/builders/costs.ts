import { DAY_MS } from '../../src/domain/time';
import { buildInstrument } from './domain';

/** Friday 8 January, three hours after Thursday's cut-off. */
export const CHARGED_AT = Date.parse('2027-01-08T01:00:00Z');

/** One night of funding on FTSE 100: 7.3% a year on a notional of 10,000. */
export function buildCharge(overrides = {}) {
  return {
    reference: 'REFERENCE1',
    occurredAt: CHARGED_AT,
    description: 'Daily Financing Adjustment - Index Interest for 1 day FTSE 100',
    type: 'WITH',
    amount: '-2',
    currencySymbol: '£',
    ...overrides,
  };
}

/** One night's admin fee on FTSE 100: 3.65% a year on a notional of 10,000. */
export function buildAdminFee(overrides = {}) {
  const description = 'Daily Admin Fee - Index Interest for 1 day FTSE 100';
  return buildCharge({ description, amount: '-1', ...overrides });
}

export function buildFundingRate(overrides = {}) {
  return {
    epic: buildInstrument().epic,
    direction: 'buy',
    ratePercent: '5',
    source: 'user',
    effectiveAt: CHARGED_AT - DAY_MS,
    ...overrides,
  };
}
