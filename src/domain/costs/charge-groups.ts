import { groupBy } from '../collections';
import { isDatedContract } from '../market';
import type { Timestamp } from '../time';
import type { PositionValuation } from '../valuation/position-valuation';
import { getMarketNameKey, type PoolRegion } from './charge';
import type { ChargeRow, RecentActivity } from './recent-activity';

/** The open positions that one subject's charges cover. They all have one direction. */
export interface ChargeGroup {
  source: 'charge' | 'pooledCharge';
  positions: PositionValuation[];
  charges: ChargeRow[];
  /** When deals that the charges may also have covered were closed. */
  closeTimes: Timestamp[];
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

function findMarketGroups(positions: PositionValuation[], activity: RecentActivity): ChargeGroup[] {
  return [...groupBy(positions, getPositionNameKey)].flatMap(([nameKey, members]) => {
    const charges = activity.latestChargesBySubject.get(nameKey);
    const directionCount = new Set(members.map(({ position }) => position.direction)).size;
    // The rate is derived once and is not labelled as an estimate, so it needs a live price.
    const hasLivePrices = members.every(({ price }) => price.source === 'live');
    if (!charges || directionCount > 1 || !hasLivePrices) return [];
    const closeTimes = activity.closedTrades
      .filter((trade) => trade.marketNameKey === nameKey)
      .map((trade) => trade.closedAt);
    return { source: 'charge', positions: members, charges, closeTimes };
  });
}

function findPoolGroups(positions: PositionValuation[], activity: RecentActivity): ChargeGroup[] {
  const { latestChargesBySubject, closedTrades } = activity;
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

    const isInRegion = (valuation: PositionValuation) => getPoolRegion(valuation) === pool.region;
    const outsideNameKeys = new Set([
      ...latestChargesBySubject.keys(),
      ...positions.filter((valuation) => !isInRegion(valuation)).map(getPositionNameKey),
    ]);
    const closeTimes = closedTrades
      .filter((trade) => !outsideNameKeys.has(trade.marketNameKey))
      .map((trade) => trade.closedAt);
    const members = candidates.filter(isInRegion);
    return { source: 'pooledCharge', positions: members, charges, closeTimes };
  });
}

export function findChargeGroups(
  positions: readonly PositionValuation[],
  activity: RecentActivity,
): ChargeGroup[] {
  const chargeablePositions = positions.filter(
    ({ position, terms }) => terms.isLinear && !isDatedContract(position.instrument),
  );
  return [
    ...findMarketGroups(chargeablePositions, activity),
    ...findPoolGroups(chargeablePositions, activity),
  ];
}
