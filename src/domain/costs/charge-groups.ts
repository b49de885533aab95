import { groupBy } from '../collections';
import { isDatedContract } from '../market';
import type { PositionValuation } from '../valuation/position-valuation';
import { getMarketNameKey, type PoolRegion } from './charge';
import { getLatestTime, type ChargeActivity, type ChargeRow } from './charge-activity';
import { getFundingCutoff } from './funding-cutoff';

/** The open positions that one subject's charges cover. They all have one direction. */
export interface ChargeGroup {
  source: 'charge' | 'pooledCharge';
  positions: PositionValuation[];
  charges: ChargeRow[];
}

const POOLED_TYPES = new Set(['SHARES', 'INDICES', 'SECTORS']);
const US_CANADA_COUNTRIES = new Set<string | null | undefined>(['US', 'CA']);

function getPositionNameKey({ position }: PositionValuation): string {
  return getMarketNameKey(position.instrument.name);
}

/** Returns null for a market that IG never pools. */
function getPoolRegion({ position, terms }: PositionValuation): PoolRegion | null {
  const { type } = position.instrument;
  if (!POOLED_TYPES.has(type)) return null;
  const isUsCanadaShare = type === 'SHARES' && US_CANADA_COUNTRIES.has(terms.details?.country);
  return isUsCanadaShare ? 'usCanada' : 'other';
}

function findMarketGroups(positions: PositionValuation[], activity: ChargeActivity): ChargeGroup[] {
  return [...groupBy(positions, getPositionNameKey)].flatMap(([nameKey, members]) => {
    const charges = activity.latestChargesBySubject.get(nameKey);
    const directionCount = new Set(members.map(({ position }) => position.direction)).size;
    return charges && directionCount === 1 ? { source: 'charge', positions: members, charges } : [];
  });
}

function findPoolGroups(positions: PositionValuation[], activity: ChargeActivity): ChargeGroup[] {
  const { latestChargesBySubject } = activity;
  const unnamedPositions = positions.filter(
    (valuation) => !latestChargesBySubject.has(getPositionNameKey(valuation)),
  );

  return [...latestChargesBySubject.values()].flatMap((charges) => {
    const pool = charges[0]?.subject;
    if (pool?.kind !== 'pool') return [];
    const candidates = unnamedPositions.filter(
      ({ position }) => position.direction === pool.direction,
    );
    // Without market details a share has no country, so the members of its pool are unknown.
    const hasUnknownRegion = candidates.some(
      ({ position, terms }) => position.instrument.type === 'SHARES' && terms.details === null,
    );
    if (hasUnknownRegion) return [];

    const members = candidates.filter((valuation) => getPoolRegion(valuation) === pool.region);
    return { source: 'pooledCharge', positions: members, charges };
  });
}

/** The charges then also cover a deal whose notional is no longer known. */
function hasTradeClosedSinceCharge(group: ChargeGroup, { closedTrades }: ChargeActivity): boolean {
  const cutoff = getFundingCutoff(getLatestTime(group.charges));
  const nameKeys = new Set(group.positions.map(getPositionNameKey));
  return closedTrades.some(
    ({ marketNameKey, closedAt }) => closedAt >= cutoff && nameKeys.has(marketNameKey),
  );
}

export function findChargeGroups(
  positions: readonly PositionValuation[],
  activity: ChargeActivity,
): ChargeGroup[] {
  const chargeablePositions = positions.filter(
    ({ position, terms }) => terms.isLinear && !isDatedContract(position.instrument),
  );
  return [
    ...findMarketGroups(chargeablePositions, activity),
    ...findPoolGroups(chargeablePositions, activity),
  ].filter((group) => !hasTradeClosedSinceCharge(group, activity));
}
