import { indexBy, upsertBy } from '../collections';
import { Decimal, ZERO } from '../decimal';
import type { CurrencyCode } from '../money';
import type { Timestamp } from '../time';
import type { Transaction } from '../transaction';
import type { AccountValuation } from '../valuation/account-valuation';
import { findChargeActivity, getLatestTime, type ChargeRow } from './charge-activity';
import { findChargeGroups, type ChargeGroup } from './charge-groups';
import { getFundingCutoff } from './funding-cutoff';
import { DAYS_PER_YEAR, getFundingRateKey, type FundingRate } from './funding-rate';
import { isInCurrency } from './transaction-currency';

/** Reproduces a charge on a notional of 12 digits. Rounding up keeps a tie away from zero. */
const RATE_DECIMALS = 10;

/** Returns the notional that was open at the cut-off, or null when it is 0 or unknown. */
function calculateChargedNotional({ positions, charges }: ChargeGroup): Decimal | null {
  const cutoff = getFundingCutoff(getLatestTime(charges));
  let notional = ZERO;
  for (const { position, exactNotional } of positions) {
    if (position.createdAt === null) return null;
    if (position.createdAt >= cutoff) continue;
    if (!exactNotional.isKnown) return null;
    notional = notional.plus(exactNotional.value);
  }
  return notional.isGreaterThan(0) ? notional : null;
}

/** Returns null when the nights or the currency of a row are unknown. */
function calculateCostPerNight(
  charges: ChargeRow[],
  accountCurrency: CurrencyCode,
): Decimal | null {
  let cost = ZERO;
  for (const { transaction, nightCount } of charges) {
    if (nightCount === null || !isInCurrency(transaction, accountCurrency)) return null;
    cost = cost.minus(new Decimal(transaction.amount).dividedBy(nightCount));
  }
  return cost;
}

function calculateRatePercent(group: ChargeGroup, accountCurrency: CurrencyCode): Decimal | null {
  const notional = calculateChargedNotional(group);
  const costPerNight = calculateCostPerNight(group.charges, accountCurrency);
  if (!notional || !costPerNight) return null;
  const ratePercent = costPerNight.times(DAYS_PER_YEAR * 100).dividedBy(notional);
  return ratePercent.decimalPlaces(RATE_DECIMALS, Decimal.ROUND_UP);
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
  // The time of the latest row, so that a fee that posts after its financing updates the rate.
  const effectiveAt = getLatestTime(charges);
  const targets = group.positions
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
  const updates = findChargeGroups(valuation.positions, findChargeActivity(transactions)).flatMap(
    (group) => deriveGroupRates(group, storedRateByKey, valuation.account.currency),
  );
  return updates.length === 0 ? storedRates : upsertBy(storedRates, updates, getFundingRateKey);
}
