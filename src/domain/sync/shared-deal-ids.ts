import { indexBy } from '../collections';
import type { Deal, DealList, Position } from '../deal';
import type { AccountData } from '../stored-data';

/** IG's own deal ids are alphanumeric. */
const SEPARATOR = ':';

const isDerivedId = (dealId: string) => dealId.includes(SEPARATOR);
const getBrokerId = (dealId: string) => dealId.split(SEPARATOR)[0];

/** Identifies one of several deals that IG lists under one id. A derived id is returned as it is. */
export function deriveDealId({ dealId, instrument, createdAt }: Deal): string {
  return isDerivedId(dealId) ? dealId : [dealId, instrument.epic, createdAt ?? ''].join(SEPARATOR);
}

/**
 * A response has derived ids only while several of its rows share an id. This keeps each position
 * under its stored id when that starts or ends, so that a cover stays with its own position.
 */
export function stabilizeDealIds(
  { snapshot, covers }: AccountData,
  fetched: DealList<Position>,
): DealList<Position> {
  const storedPositions = snapshot?.positions ?? [];
  const storedByDerivedId = indexBy(storedPositions, deriveDealId);
  const storedDealIds = new Set(storedPositions.map(({ dealId }) => dealId));
  const coverByDealId = indexBy(covers, ({ dealId }) => dealId);
  const sharedIds = new Set(
    [...storedDealIds, ...coverByDealId.keys()].filter(isDerivedId).map(getBrokerId),
  );

  // After a disconnect, a cover is the only record of the position that had its id.
  function hasCoverOfAnotherMarket({ dealId, instrument }: Position): boolean {
    const cover = coverByDealId.get(dealId);
    return !!cover && !storedDealIds.has(dealId) && cover.position.epic !== instrument.epic;
  }

  function getStableId(position: Position): string {
    const derivedId = deriveDealId(position);
    const stored = storedByDerivedId.get(derivedId);
    if (stored) return stored.dealId;
    const isShared = sharedIds.has(position.dealId) || hasCoverOfAnotherMarket(position);
    return isShared ? derivedId : position.dealId;
  }

  return {
    deals: fetched.deals.map((position) => ({ ...position, dealId: getStableId(position) })),
    // An unreadable row with a shared id can be any of several positions.
    unreadableDealIds: fetched.unreadableDealIds.map((dealId) =>
      dealId !== null && sharedIds.has(dealId) ? null : dealId,
    ),
  };
}
