import { indexBy, upsertBy } from '../collections';
import { Decimal, ZERO } from '../decimal';
import { getKnownValues } from '../figure';
import type { CurrencyCode } from '../money';
import type { Timestamp } from '../time';
import type { Transaction } from '../transaction';
import type { AccountValuation } from '../valuation/account-valuation';
import type { PositionValuation } from '../valuation/position-valuation';
import { findChargeGroups, type ChargeGroup } from './charge-groups';
import { getFundingCutoff } from './funding-cutoff';
import { DAYS_PER_YEAR, getFundingRateKey, type FundingRate } from './funding-rate';
import { findRecentActivity, getLatestTime, type ChargeRow } from './recent-activity';
import { isInCurrency } from './transaction-currency';

/** Enough to reproduce a charge to the minor unit on a notional of 12 digits. */
const RATE_DECIMALS = 10;

function selectChargedPositions(group: ChargeGroup, charge: ChargeRow): PositionValuation[] {
  const cutoff = getFundingCutoff(charge.transaction.occurredAt);
  return group.positions.filter(({ position }) => (position.createdAt ?? 0) < cutoff);
}

/** Returns the yearly rate of one row, or null when its amount or notional is uncertain. */
function calculateChargePercent(
  group: ChargeGroup,
  charge: ChargeRow,
  accountCurrency: CurrencyCode,
): Decimal | null {
  const { transaction, nightCount } = charge;
  if (nightCount === null || !isInCurrency(transaction, accountCurrency)) return null;

  const positions = selectChargedPositions(group, charge);
  // A fee from before every open position belongs to deals that are closed.
  if (positions.length === 0) return ZERO;
  const cutoff = getFundingCutoff(transaction.occurredAt);
  if (group.closeTimes.some((closedAt) => closedAt >= cutoff)) return null;

  const notionals = getKnownValues(positions.map(({ exactNotional }) => exactNotional));
  const notional = notionals.reduce((total, value) => total.plus(value), ZERO);
  if (notionals.length < positions.length || !notional.isGreaterThan(0)) return null;
  const cost = new Decimal(transaction.amount).negated();
  return cost.times(DAYS_PER_YEAR * 100).dividedBy(notional.times(nightCount));
}

function calculateRatePercent(group: ChargeGroup, accountCurrency: CurrencyCode): Decimal | null {
  if (group.positions.some(({ position }) => position.createdAt === null)) return null;
  let ratePercent = ZERO;
  for (const charge of group.charges) {
    const chargePercent = calculateChargePercent(group, charge, accountCurrency);
    if (chargePercent === null) return null;
    ratePercent = ratePercent.plus(chargePercent);
  }
  return ratePercent.decimalPlaces(RATE_DECIMALS);
}

function shouldReplaceRate(
  stored: FundingRate | undefined,
  source: ChargeGroup['source'],
  chargedAt: Timestamp,
): boolean {
  if (!stored) return true;
  if (source === 'pooledCharge' && stored.source === 'user') return false;
  if (source === 'charge' && stored.source === 'pooledCharge') return true;
  return chargedAt > stored.effectiveAt;
}

function deriveGroupRates(
  group: ChargeGroup,
  storedRateByKey: ReadonlyMap<string, FundingRate>,
  accountCurrency: CurrencyCode,
): FundingRate[] {
  const { source, charges } = group;
  const financing = charges.find((charge) => charge.kind === 'funding');
  if (!financing) return [];

  // The time of the latest row, so that a fee that posts after its financing updates the rate.
  const effectiveAt = getLatestTime(charges.map((charge) => charge.transaction));
  const targets = selectChargedPositions(group, financing)
    .map(({ position }) => ({ epic: position.instrument.epic, direction: position.direction }))
    .filter((target) =>
      shouldReplaceRate(storedRateByKey.get(getFundingRateKey(target)), source, effectiveAt),
    );
  if (targets.length === 0) return [];

  const ratePercent = calculateRatePercent(group, accountCurrency)?.toString();
  if (ratePercent === undefined) return [];
  return targets.map((target) => ({ ...target, ratePercent, source, effectiveAt }));
}

/**
 * Returns the rates to store next, or `storedRates` itself when no charge is newer than them.
 * A charge yields its rate once, so that the rate does not drift as prices move.
 */
export function deriveFundingRates(
  valuation: AccountValuation,
  transactions: readonly Transaction[],
  storedRates: FundingRate[],
): FundingRate[] {
  const storedRateByKey = indexBy(storedRates, getFundingRateKey);
  const updates = findChargeGroups(valuation.positions, findRecentActivity(transactions)).flatMap(
    (group) => deriveGroupRates(group, storedRateByKey, valuation.account.currency),
  );
  return updates.length === 0 ? storedRates : upsertBy(storedRates, updates, getFundingRateKey);
}
